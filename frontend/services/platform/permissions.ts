import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from './types';

export function mapPermissionResponse(response: PermissionResponse): PermissionStatus {
  if (response.granted) return 'Granted';
  if (response.status === 'undetermined') return 'Undetermined';
  return response.canAskAgain ? 'Denied' : 'Blocked';
}
