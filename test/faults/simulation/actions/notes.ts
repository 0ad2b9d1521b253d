import { saveEntryNote, selectEntries } from '../../../../frontend/services/time/entries';
import { defineUserAction, type Operation } from '../operation';
import { getRecords } from '../phone';

export const noteActions: Operation[] = [
  defineUserAction({
    name: 'write a note',
    weight: 3,
    isEnabled: (phone) => selectEntries(getRecords(phone)).length > 0,
    run(phone, { random }) {
      const entry = random.pickItem(selectEntries(getRecords(phone)));
      return saveEntryNote(phone.app, entry.id, `Gate ${random.getInteger(1, 99)}`);
    },
  }),
];
