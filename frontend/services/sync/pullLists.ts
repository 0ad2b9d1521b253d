import { clientsReplySchema, sitesReplySchema } from '@crewstamp/core';
import type { Versioned } from '../api/client';
import type { ListChunk } from '../store/records';
import { toDeletions } from '../store/recordStore';
import type { UserSync } from './userSync';

const CHUNK_SIZE = 500;

/** Returns null when a crash has left chunks of different versions, so that the list is fetched again. */
function getStoredEtag(chunksById: Record<string, ListChunk<unknown>>): string | null {
  const chunks = Object.values(chunksById);
  const etag = chunks[0]?.etag ?? null;
  return chunks.every((chunk) => chunk.etag === etag && chunk.chunkCount === chunks.length)
    ? etag
    : null;
}

function replaceChunks<Item>(
  current: Record<string, ListChunk<Item>>,
  { etag, value }: Versioned<{ items: Item[] }>,
): Record<string, ListChunk<Item> | null> {
  const changes: Record<string, ListChunk<Item> | null> = toDeletions(Object.keys(current));
  const chunkCount = Math.max(1, Math.ceil(value.items.length / CHUNK_SIZE));
  for (let index = 0; index < chunkCount; index += 1) {
    changes[index] = {
      etag,
      chunkCount,
      value: value.items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
    };
  }
  return changes;
}

export async function pullSites({ api, recordStore, userId }: UserSync): Promise<void> {
  const reply = await api.getIfChanged(
    sitesReplySchema,
    '/sites',
    getStoredEtag(recordStore.getRecords(userId).sites),
  );
  if (reply)
    await recordStore.writeBestEffort(userId, 'sites', (current) => replaceChunks(current, reply));
}

export async function pullClients({ api, recordStore, userId }: UserSync): Promise<void> {
  const reply = await api.getIfChanged(
    clientsReplySchema,
    '/clients',
    getStoredEtag(recordStore.getRecords(userId).clients),
  );
  if (reply)
    await recordStore.writeBestEffort(userId, 'clients', (current) =>
      replaceChunks(current, reply),
    );
}
