import type { DerivedEntry } from '@crewstamp/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useClockState } from '../../../hooks/worker/time/clock';

/** Returns the open entry, and closes the calling screen once there is none. */
export function useOpenEntryOrGoBack(): DerivedEntry | null {
  const navigation = useNavigation();
  const state = useClockState();
  const entry = state.status === 'ClockedIn' ? state.entry : null;
  useEffect(() => {
    if (entry === null) navigation.goBack();
  }, [entry, navigation]);
  return entry;
}
