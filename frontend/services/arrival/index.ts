import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FieldServices } from '../fieldServices';
import type { GeofenceEvent, PermissionStatus } from '../platform/types';
import { selectActiveRecords, type FieldState } from '../store/fieldState';
import { selectServerState } from '../store/selectors';
import { updateArrivalRecord } from './arrivalRecord';
import { coalesceRuns } from './coalesce';
import { reconcileNotifications } from './notifications';
import { clearRegions, REFRESH_REGION_ID, refreshRegions } from './regions';
import { dismissPrompts, recordTransition } from './visits';

/** Each status is null until it has been read. */
export interface ArrivalPermissions {
  geofencing: PermissionStatus | null;
  notifications: PermissionStatus | null;
}

/** Auto-detect and the reminders. */
export interface ArrivalService {
  permissions: StoreApi<ArrivalPermissions>;
  /** Rechecks the permissions, and brings the regions and notifications up to date. */
  refresh(): Promise<void>;
  handleGeofenceEvent(event: GeofenceEvent): Promise<void>;
  /** Stores the worker's choice. Auto-detect also needs the geofencing permission. */
  setEnabled(isEnabled: boolean): Promise<void>;
  dismissPrompt(): Promise<void>;
}

/** False until the first sync as well, because only then is the clock state known. */
function canMonitor(state: FieldState): boolean {
  const hasSynced = selectServerState(selectActiveRecords(state)) !== undefined;
  return hasSynced && !state.device.isAutoDetectDisabled;
}

/** Notifications wait for `languageLoad`: no screen loads the language in a background launch. */
export function startArrivalService(
  services: FieldServices,
  languageLoad: Promise<void>,
): ArrivalService {
  const { store, recordStore, ensureLoaded } = services;
  const { geofencer, notifier, lifecycle } = services.platform;
  const permissions = createStore<ArrivalPermissions>(() => ({
    geofencing: null,
    notifications: null,
  }));
  let mustRegister = !geofencer.runsInBackground;

  const updateNotifications = coalesceRuns('updateNotifications', async () => {
    await languageLoad;
    if (await ensureLoaded()) await reconcileNotifications(services);
  });

  // Separate from `updateRegions`, so that a screen never waits for a position.
  const updatePermissions = coalesceRuns('updatePermissions', async () => {
    permissions.setState({
      geofencing: await geofencer.permission.getStatus(),
      notifications: await notifier.permission.getStatus(),
    });
  });

  const updateRegions = coalesceRuns('updateRegions', async () => {
    const { geofencing } = permissions.getState();
    if (geofencing === null || !(await ensureLoaded())) return;
    if (geofencing !== 'Granted' || !canMonitor(store.getState())) return clearRegions(services);
    await refreshRegions(services, mustRegister);
    mustRegister = false;
  });

  async function refreshMonitoring(): Promise<void> {
    await updatePermissions();
    await updateRegions();
    await updateNotifications();
  }

  store.subscribe((state, previous) => {
    const hasSyncEnded = previous.isSyncing && !state.isSyncing;
    if (hasSyncEnded || state.signedInUserId !== previous.signedInUserId) void refreshMonitoring();
    if (state.users !== previous.users) void updateNotifications();
  });
  lifecycle.onForeground(() => void refreshMonitoring());
  void refreshMonitoring();

  return {
    permissions,
    refresh: refreshMonitoring,
    async handleGeofenceEvent(event) {
      if ((await ensureLoaded()) && canMonitor(store.getState())) {
        if (event.regionId !== REFRESH_REGION_ID) await recordTransition(services, event);
        else if (event.transition === 'Exit')
          await updateArrivalRecord(services, { isInRefreshRegion: false });
        // First, because `refreshMonitoring` can wait for a position.
        await updateNotifications();
      }
      await refreshMonitoring();
    },
    async setEnabled(isEnabled) {
      await recordStore.writeDeviceRecord('isAutoDetectDisabled', !isEnabled);
      await refreshMonitoring();
    },
    async dismissPrompt() {
      await dismissPrompts(services);
      await updateNotifications();
    },
  };
}
