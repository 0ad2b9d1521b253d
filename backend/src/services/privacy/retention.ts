import { rmSync, statSync } from 'node:fs';
import { addToInstant, DAY_MS, HOUR_MS } from '@crewstamp/core';
import type { Person } from '@crewstamp/core/office';
import { commitInBatches } from '../../data/batches';
import { unpackEntryChunks } from '../../data/billing/entryChunks';
import {
  hasErasureSince,
  listPeopleToPurge,
  markPersonPurged,
} from '../../data/privacy/deletionRequests';
import { savePerson } from '../../data/company/people';
import { deleteSessionsOfErasedPeople, PURGE_STEPS } from '../../data/privacy/erasure';
import {
  deleteReleasedPhoto,
  isPhotoReferenced,
  listReleasedPhotos,
} from '../../data/privacy/releasedPhotos';
import { compactSearchIndexes } from '../../data/search/searchIndex';
import { getNow, type ServerContext } from '../context';
import { getPhotoPath } from '../external/photoFiles';
import { getTranslator } from '../i18n';
import { getPerson } from '../company/people';
import { erasePunches } from '../time/punchReceipts';

/** How long after an erasure the person's phone can still deliver its queue. */
const HANDOVER_PERIOD_MS = 90 * DAY_MS;
/** An upload writes its file before it commits the reference, so a recent file is never deleted. */
const MIN_PHOTO_FILE_AGE_MS = HOUR_MS;
/** Every run for this long after an erasure compacts the search indexes, so an interrupted one is repeated. */
const COMPACTION_PERIOD_MS = DAY_MS;

/** The person's row stays, without a name, because work orders refer to it. */
async function purgePerson(context: ServerContext, person: Person): Promise<void> {
  const { database } = context;
  await unpackEntryChunks(database);
  for (const eraseBatch of PURGE_STEPS)
    await commitInBatches(database, () => eraseBatch(database, person.id));
  await erasePunches(context, person.id);
  await database.commit(() => {
    savePerson(database, {
      ...person,
      displayName: getTranslator(person.language)('privacy.erasedName'),
      timeZone: null,
      payrollNumber: null,
      firm: null,
      externalRef: null,
    });
    markPersonPurged(database, person.id, getNow(context));
  });
}

async function deletePhotoIfUnreferenced(
  { database, settings }: ServerContext,
  sha256: string,
): Promise<void> {
  // Synchronous, so that no commit can add a reference between the check and the deletion.
  if (!isPhotoReferenced(database, sha256)) {
    const filePath = getPhotoPath(settings.dataDirectory, sha256);
    const modifiedAtMs = statSync(filePath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
    if (Date.now() - modifiedAtMs < MIN_PHOTO_FILE_AGE_MS) return;
    rmSync(filePath, { force: true });
  }
  await database.commit(() => deleteReleasedPhoto(database, sha256));
}

/** Erases what was kept after a deletion request, once its period has ended. */
export async function enforceRetention(
  context: ServerContext,
  signal?: AbortSignal,
): Promise<void> {
  const { database } = context;
  const now = getNow(context);
  await database.commit(() =>
    deleteSessionsOfErasedPeople(database, addToInstant(now, -HANDOVER_PERIOD_MS)),
  );
  for (const { companyId, userId } of listPeopleToPurge(database, now)) {
    if (signal?.aborted) return;
    await purgePerson(context, getPerson(context, { companyId }, userId));
  }
  for (const sha256 of listReleasedPhotos(database)) {
    if (signal?.aborted) return;
    await deletePhotoIfUnreferenced(context, sha256);
  }
  if (hasErasureSince(database, addToInstant(now, -COMPACTION_PERIOD_MS)))
    await compactSearchIndexes(database, signal);
}
