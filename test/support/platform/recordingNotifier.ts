import type {
  NotificationTarget,
  Notifier,
  Reminder,
} from '../../../frontend/services/platform/types';
import { createEmitter } from './emitter';
import { createMemoryPermission, type MemoryPermission } from './permission';

/** `arrivals`, `reminders` and `cancelledIds` hold the arguments of every call, oldest first. */
export interface RecordingNotifier extends Notifier {
  permission: MemoryPermission;
  arrivals: { id: string; name: string }[];
  reminders: Reminder[];
  cancelledIds: string[];
  /** The ids that were scheduled and have not been cancelled since. */
  activeIds: Set<string>;
  emitPress(target: NotificationTarget): void;
}

export function createRecordingNotifier(): RecordingNotifier {
  const presses = createEmitter<NotificationTarget>();
  const notifier: RecordingNotifier = {
    permission: createMemoryPermission(),
    arrivals: [],
    reminders: [],
    cancelledIds: [],
    activeIds: new Set(),
    async scheduleArrival({ id, name }) {
      notifier.arrivals.push({ id, name });
      notifier.activeIds.add(id);
    },
    async scheduleReminder(reminder) {
      notifier.reminders.push(reminder);
      notifier.activeIds.add(reminder.id);
    },
    async cancel(id) {
      notifier.cancelledIds.push(id);
      notifier.activeIds.delete(id);
    },
    onPress: presses.subscribe,
    emitPress: presses.emit,
  };
  return notifier;
}
