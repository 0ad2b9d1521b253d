import type { Permission, PermissionStatus } from './types';

async function queryState(name: PermissionName): Promise<PermissionState> {
  try {
    return (await navigator.permissions.query({ name })).state;
  } catch {
    // Older versions of Firefox and Safari cannot query every permission.
    return 'prompt';
  }
}

/** A browser prompts on first use. `requestAccess` uses the feature and reports if it was allowed. */
export function createBrowserPermission(
  name: PermissionName,
  requestAccess: () => Promise<boolean>,
): Permission {
  // Safari and Firefox still report "prompt" after a grant that lasts only for this visit.
  let wasGranted = false;

  async function getStatus(): Promise<PermissionStatus> {
    const state = await queryState(name);
    if (state === 'denied' || !window.isSecureContext) return 'Blocked';
    return state === 'granted' || wasGranted ? 'Granted' : 'Undetermined';
  }

  async function requestPermission(): Promise<PermissionStatus> {
    const previousStatus = await getStatus();
    if (previousStatus !== 'Undetermined') return previousStatus;
    wasGranted = await requestAccess();
    const status = await getStatus();
    return status === 'Undetermined' ? 'Denied' : status;
  }

  return { getStatus, request: requestPermission };
}
