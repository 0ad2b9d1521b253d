import { SECOND_MS, type DeviceStatus } from '@crewstamp/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import {
  selectAccessStage,
  selectDeviceStatus,
  type AccessStage,
} from '../../services/access/deviceStatus';
import { signIn, signOut } from '../../services/access/signIn';
import { getCurrentLanguage } from '../../services/i18n';
import type { SignInNotice } from '../../services/store/fieldState';
import { selectServerState } from '../../services/store/selectors';
import { selectUnsentCount } from '../../services/sync/queue';
import { useFieldStore, useRecords } from './useFieldStore';

const STATUS_POLL_INTERVAL_MS = 10 * SECOND_MS;

export function useAccessStage(): { stage: AccessStage; retryLoad(): void } {
  const { sync } = useFieldServices();
  return { stage: useFieldStore(selectAccessStage), retryLoad: () => void sync.runNow() };
}

export function useDevice(): { code: string; status: DeviceStatus; unsentCount: number } {
  return useFieldStore(
    useShallow((state) => ({
      code: state.deviceCode,
      status: selectDeviceStatus(state),
      unsentCount: selectUnsentCount(state),
    })),
  );
}

interface DeviceStatusCheck {
  checkStatus(): Promise<void>;
  /** The progress of the latest `checkStatus` call. Polling does not change it. */
  phase: 'Idle' | 'Checking' | 'Checked';
  hasFailed: boolean;
}

/** Polls the device's status while the caller is mounted and the app is visible. */
export function useDeviceStatusCheck(): DeviceStatusCheck {
  const { sync } = useFieldServices();
  const [phase, setPhase] = useState<DeviceStatusCheck['phase']>('Idle');
  const hasFailed = useFieldStore((state) => !state.isOnline || state.syncProblem !== null);

  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') void sync.requestRun();
    }, STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sync]);

  async function checkStatus(): Promise<void> {
    setPhase('Checking');
    await sync.runNow();
    setPhase('Checked');
  }
  return { checkStatus, phase, hasFailed };
}

interface SignInState {
  startSignIn(): void;
  isSigningIn: boolean;
  notice: SignInNotice | null;
}

export function useSignIn(): SignInState {
  const services = useFieldServices();
  return {
    isSigningIn: useFieldStore((state) => state.isSigningIn),
    notice: useFieldStore((state) => state.signInNotice),
    startSignIn() {
      signIn(services, getCurrentLanguage()).catch(() =>
        services.store.setState({ signInNotice: 'Failed' }),
      );
    },
  };
}

export function useSignOut(): () => Promise<void> {
  const services = useFieldServices();
  return () => signOut(services);
}

/** Both names are undefined until the first sync. */
export function useAccount(): { displayName?: string; companyName?: string } {
  return useRecords(
    useShallow((records) => {
      const state = selectServerState(records);
      return { displayName: state?.profile.displayName, companyName: state?.company.name };
    }),
  );
}
