import { listEntriesByExtent } from '@crewstamp/backend/data/time/entries';
import { listPunchesInRange } from '@crewstamp/backend/data/time/punches';
import {
  DAY_MS,
  deriveEntries,
  TIMESHEET_DAY_COUNT,
  type DerivedEntry,
  type TimeRange,
} from '@crewstamp/core';
import { selectSyncStatus } from '../../../../frontend/services/sync/syncStatus';
import { selectEntries } from '../../../../frontend/services/time/entries';
import { acceptsInput } from '../operation';
import { getRecords, type Phone } from '../phone';
import type { World } from '../world';

const ALL_TIME: TimeRange = { from: '0000', to: '9999' };

function listServerEntries({ server }: World, userId: string): DerivedEntry[] {
  return listEntriesByExtent(server.context.database, userId, ALL_TIME);
}

function describeEntry({ id, startAt, endAt, minutes }: DerivedEntry): string {
  return `${id} (${startAt} to ${endAt}, ${minutes} minutes)`;
}

function listEntryDifferences(
  source: string,
  entries: DerivedEntry[],
  serverEntries: DerivedEntry[],
): string[] {
  const actual = entries.map(describeEntry);
  const stored = serverEntries.map(describeEntry);
  return [
    ...actual
      .filter((entry) => !stored.includes(entry))
      .map((entry) => `Entry ${entry} is in ${source}, but not on the server`),
    ...stored
      .filter((entry) => !actual.includes(entry))
      .map((entry) => `Entry ${entry} is on the server, but not in ${source}`),
  ];
}

/** The server updates entries batch by batch. Arrival order must not have changed the result. */
function checkDerivation(world: World, userId: string): string[] {
  const punches = listPunchesInRange(world.server.context.database, userId, ALL_TIME);
  return listEntryDifferences(
    'a derivation from all punches',
    deriveEntries(punches),
    listServerEntries(world, userId),
  );
}

/** Skips an entry whose punches the server paired differently, because of a second phone. */
function checkConfirmedMinutes(world: World, userId: string): string[] {
  return listServerEntries(world, userId).flatMap((entry) =>
    world.ledger.closedEntries
      .filter(({ id, outPunchId }) => id === entry.id && outPunchId === entry.outPunchId)
      .flatMap((confirmed) => listEntryDifferences('a confirmation', [confirmed], [entry])),
  );
}

function checkTimesheet(world: World, phone: Phone): string[] {
  const status = selectSyncStatus(phone.app.store.getState());
  if (!acceptsInput(phone, 'SignedIn') || status.activity !== 'Idle' || status.pendingCount > 0)
    return [`A phone cannot sign in and sync without faults: ${JSON.stringify(status)}`];

  const records = getRecords(phone);
  const since = world.serverClock.getInstant(-TIMESHEET_DAY_COUNT * DAY_MS);
  const isListed = ({ startAt, endAt }: DerivedEntry): boolean =>
    startAt >= since || endAt === null;
  return listEntryDifferences(
    "a phone's timesheet",
    selectEntries(records).filter(isListed),
    listServerEntries(world, records.userId).filter(isListed),
  );
}

export function checkMinutes(world: World): string[] {
  return [
    ...world.people.flatMap(({ id }) => checkDerivation(world, id)),
    ...world.people.flatMap(({ id }) => checkConfirmedMinutes(world, id)),
    ...world.phones.flatMap((phone) => checkTimesheet(world, phone)),
  ];
}
