import { useStore } from 'zustand';
import {
  stealTabLock,
  tabLockStore,
  type TabLockStatus,
} from '../../../services/platform/storage/tabLock.web';

/** For browsers only. */
export function useTabLock(): { status: TabLockStatus; takeOver(): void } {
  return { status: useStore(tabLockStore), takeOver: stealTabLock };
}
