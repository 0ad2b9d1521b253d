import type { Client, Site } from '@crewstamp/core';
import { createSelector } from 'reselect';
import type { Change, ListChunk, QueuedChange, UserRecords } from './records';

export const createRecordsSelector = createSelector.withTypes<UserRecords>();

function joinChunks<Item>(chunks: Record<string, ListChunk<Item>>): Item[] {
  return Object.values(chunks).flatMap((chunk) => chunk.value);
}

function indexById<Item extends { id: string }>(items: Item[]): ReadonlyMap<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

/** The latest reply of `GET /me/state`. Undefined until the first sync. */
export function selectServerState(
  records: UserRecords,
): UserRecords['serverState'][string]['value'] | undefined {
  return records.serverState.current?.value;
}

/** Includes inactive sites. */
export const selectSitesById = createRecordsSelector([(records) => records.sites], (chunks) =>
  indexById<Site>(joinChunks(chunks)),
);

export const selectActiveSites = createRecordsSelector([selectSitesById], (sitesById) =>
  [...sitesById.values()].filter((site) => site.active),
);

export const selectClientsById = createRecordsSelector([(records) => records.clients], (chunks) =>
  indexById<Client>(joinChunks(chunks)),
);

export const selectQueuedChanges = createRecordsSelector(
  [(records) => records.changes],
  (changes): QueuedChange[] =>
    Object.values(changes).sort((left, right) => left.sequence - right.sequence),
);

/** The changes to lay over the server's data, oldest first. */
export const selectEffectiveChanges = createRecordsSelector(
  [selectQueuedChanges],
  (changes): Change[] =>
    changes.filter(({ syncState }) => syncState !== 'Rejected').map(({ change }) => change),
);

/** The user's own punches to lay over the server's entries. */
export const selectEffectivePunches = createRecordsSelector(
  [(records) => records.punches],
  (punches) =>
    Object.values(punches)
      .filter(({ punch, syncState }) => syncState !== 'Rejected' && !punch.memberId)
      .map(({ punch }) => punch),
);
