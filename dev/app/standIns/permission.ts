import type { Permission } from '@crewstamp/frontend/services/platform/types';

/** Granted while the device is simulated, and the browser's own permission otherwise. */
export function createSimulatedPermission(
  realPermission: Permission,
  usesRealDevice: () => boolean,
): Permission {
  return {
    getStatus: async () => (usesRealDevice() ? realPermission.getStatus() : 'Granted'),
    request: async () => (usesRealDevice() ? realPermission.request() : 'Granted'),
  };
}
