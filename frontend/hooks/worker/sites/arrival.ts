import type { Site } from '@crewstamp/core';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useFieldServices } from '../../../contexts/FieldServicesContext';
import type { ArrivalPermissions } from '../../../services/arrival';
import { selectPromptSite } from '../../../services/arrival/visits';
import { selectActiveSites } from '../../../services/store/selectors';
import { useFieldStore, useRecords } from '../useFieldStore';

export interface AutoDetect {
  /** `NeedsPermission` is also off. */
  status: 'Loading' | 'On' | 'Off' | 'NeedsPermission';
  permissions: ArrivalPermissions;
  runsInBackground: boolean;
  /** True between the foreground and the background permission prompts. */
  isExplanationVisible: boolean;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  acceptExplanation(): Promise<void>;
  dismissExplanation(): void;
  requestNotifications(): Promise<void>;
}

function getStatus(isDisabled: boolean, { geofencing }: ArrivalPermissions): AutoDetect['status'] {
  if (isDisabled) return 'Off';
  if (geofencing === null) return 'Loading';
  return geofencing === 'Granted' ? 'On' : 'NeedsPermission';
}

export function useAutoDetect(): AutoDetect {
  const { arrival, platform } = useFieldServices();
  const { locator, geofencer, notifier, system } = platform;
  const permissions = useStore(arrival.permissions);
  const isDisabled = useFieldStore(({ device }) => device.isAutoDetectDisabled ?? false);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  async function requestRemainingPermissions(): Promise<void> {
    if ((await geofencer.permission.request()) === 'Granted') await notifier.permission.request();
    await arrival.refresh();
  }

  return {
    status: getStatus(isDisabled, permissions),
    permissions,
    runsInBackground: geofencer.runsInBackground,
    isExplanationVisible,
    async turnOn() {
      void arrival.setEnabled(true);
      if ((await locator.permission.request()) !== 'Granted') return arrival.refresh();
      // Google Play requires an explanation before the background prompt.
      const backgroundStatus = await geofencer.permission.getStatus();
      const willPrompt = backgroundStatus === 'Undetermined' || backgroundStatus === 'Denied';
      if (willPrompt) setIsExplanationVisible(true);
      else await requestRemainingPermissions();
    },
    turnOff: () => arrival.setEnabled(false),
    acceptExplanation() {
      setIsExplanationVisible(false);
      return requestRemainingPermissions();
    },
    dismissExplanation: () => setIsExplanationVisible(false),
    async requestNotifications() {
      // Android reveals only in reply to a request that it shows no more prompts.
      const isBlocked = (await notifier.permission.request()) === 'Blocked';
      if (isBlocked && permissions.notifications === 'Denied') await system.openSettings?.();
      await arrival.refresh();
    },
  };
}

export function useArrivalPrompt(): { site: Site | undefined; dismiss: () => Promise<void> } {
  return {
    site: useFieldStore(selectPromptSite),
    dismiss: useFieldServices().arrival.dismissPrompt,
  };
}

export function useActiveSite(siteId: string): Site | undefined {
  return useRecords((records) => selectActiveSites(records).find(({ id }) => id === siteId));
}
