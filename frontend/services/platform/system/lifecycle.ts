import { AppState } from 'react-native';
import { registerSyncTask } from './backgroundTasks';
import type { AppLifecycle } from '../types';

const SYNC_INTERVAL_MINUTES = 15;

export const lifecycle: AppLifecycle = {
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
  scheduleBackgroundSync: () => registerSyncTask(SYNC_INTERVAL_MINUTES),
};
