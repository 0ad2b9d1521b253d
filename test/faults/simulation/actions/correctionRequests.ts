import { selectActiveSites } from '../../../../frontend/services/store/selectors';
import { requestCorrection } from '../../../../frontend/services/time/correctionRequests';
import { defineUserAction, type Operation } from '../operation';
import { getRecords } from '../phone';
import { hasSites } from './punches';

/** Earlier than any wrong clock of a run, so that no entry overlaps it. */
const MISSED_TIME = { startAt: '1960-05-02T08:00:00.000Z', endAt: '1960-05-02T09:00:00.000Z' };

export const correctionRequestActions: Operation[] = [
  defineUserAction({
    name: 'report missed time',
    weight: 2,
    isEnabled: hasSites,
    async run(phone, { random, ledger }) {
      const site = random.pickItem(selectActiveSites(getRecords(phone)));
      const reason = `Dead battery ${random.getInteger(1, 1_000_000_000)}`;
      await requestCorrection(phone.app, {
        ...MISSED_TIME,
        entryId: null,
        siteId: site.id,
        reason,
      });
      ledger.correctionReasons.push(reason);
    },
  }),
];
