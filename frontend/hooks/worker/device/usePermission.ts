import { useEffect, useState } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import type { Permission, PermissionStatus } from '../../../services/platform/types';

interface PermissionState {
  /** Null until it is known. */
  status: PermissionStatus | null;
  request(): Promise<void>;
}

/** Reads `permission` again whenever the user returns, possibly from the system settings. */
export function usePermission(
  permission: Permission,
  { requestOnMount = false } = {},
): PermissionState {
  const { lifecycle } = usePlatform();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function loadStatus(): Promise<void> {
      // Set before the request, which stays pending for as long as its prompt is unanswered.
      const currentStatus = await permission.getStatus();
      setStatus(currentStatus);
      if (requestOnMount && currentStatus !== 'Granted') setStatus(await permission.request());
    }
    loadStatus().catch(() => setStatus('Denied'));
    return lifecycle.onForeground(() => void permission.getStatus().then(setStatus));
  }, [permission, lifecycle, requestOnMount]);

  return { status, request: () => permission.request().then(setStatus, () => setStatus('Denied')) };
}
