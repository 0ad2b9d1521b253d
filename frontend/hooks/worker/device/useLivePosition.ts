import { SECOND_MS, type Position } from '@crewstamp/core';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import { usePlatform } from '../../../contexts/PlatformContext';
import type {
  PermissionStatus,
  PositionFailure,
  PositionResult,
} from '../../../services/platform/types';
import { usePermission } from './usePermission';

const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export interface LivePosition {
  /** `position` and `failure` are both null until the first reading. */
  position: Position | null;
  failure: PositionFailure | null;
  permissionStatus: PermissionStatus | null;
  /** Requests the permission if it is missing, and starts the watch again. */
  retry(): Promise<void>;
  /** Resolves to a new reading for a punch, or to null after setting `failure`. */
  getFreshPosition(): Promise<Position | null>;
}

/** Watches the position while the screen has the focus. */
export function useLivePosition(): LivePosition {
  const { locator, lifecycle } = usePlatform();
  const isFocused = useIsFocused();
  const { status: permissionStatus, request } = usePermission(locator.permission);
  const [result, setResult] = useState<PositionResult | null>(null);
  const [restartCount, restartWatch] = useReducer((count: number) => count + 1, 0);

  // Location may have been switched on in the system settings.
  useEffect(() => lifecycle.onForeground(restartWatch), [lifecycle]);
  useEffect(
    () => (isFocused && permissionStatus ? locator.watchPosition(setResult) : undefined),
    [locator, isFocused, permissionStatus, restartCount],
  );

  return {
    position: result && 'position' in result ? result.position : null,
    failure: result && 'failure' in result ? result.failure : null,
    permissionStatus,
    async retry() {
      await request();
      setResult(null);
      restartWatch();
    },
    async getFreshPosition() {
      const freshResult = await locator.getPosition(POSITION_TIMEOUT_MS);
      setResult(freshResult);
      return 'position' in freshResult ? freshResult.position : null;
    },
  };
}
