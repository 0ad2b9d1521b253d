import type { Permission, PermissionStatus } from '../../../frontend/services/platform/types';

export interface MemoryPermission extends Permission {
  status: PermissionStatus;
  /** The user's answer to the next prompt. `Granted` and `Blocked` permissions show no prompt. */
  promptResult: PermissionStatus;
  requestCount: number;
}

export function createMemoryPermission(): MemoryPermission {
  const permission: MemoryPermission = {
    status: 'Granted',
    promptResult: 'Granted',
    requestCount: 0,
    getStatus: async () => permission.status,
    async request() {
      permission.requestCount += 1;
      const showsPrompt = permission.status === 'Undetermined' || permission.status === 'Denied';
      if (showsPrompt) permission.status = permission.promptResult;
      return permission.status;
    },
  };
  return permission;
}
