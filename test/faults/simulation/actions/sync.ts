import {
  resendItem,
  selectQueueItems,
  type QueueItem,
} from '../../../../frontend/services/sync/queue';
import { defineUserAction, type Operation } from '../operation';
import { getRecords, type Phone } from '../phone';

function listRejectedItems(phone: Phone): QueueItem[] {
  return selectQueueItems(getRecords(phone)).filter(({ syncState }) => syncState === 'Rejected');
}

export const resendRejectedItems = defineUserAction({
  name: 'send rejected items again',
  weight: 3,
  isEnabled: (phone) => listRejectedItems(phone).length > 0,
  async run(phone) {
    await Promise.all(listRejectedItems(phone).map((item) => resendItem(phone.app, item)));
  },
});

export const syncActions: Operation[] = [
  resendRejectedItems,
  {
    name: 'worker: bring the app to the foreground',
    weight: 2,
    isEnabled: ({ app }) => !app.isKilled,
    run: ({ app }) => app.platform.lifecycle.emitForeground(),
  },
];
