import { signOffReplySchema } from '@crewstamp/core';
import type { LocalSignOff, QueuedSignOff } from '../store/records';
import { pushPhotos, toUploadProgress, type UploadProgress } from './pushPhotos';
import { runDespiteServerErrors } from './tasks';
import { isPending, toRejectedVerdict, type UserSync } from './userSync';

type SubmittedSignOff = LocalSignOff & { submission: QueuedSignOff };

function listPendingSignOffs({ recordStore, userId }: UserSync): SubmittedSignOff[] {
  return Object.values(recordStore.getRecords(userId).signOffs).filter(
    (signOff): signOff is SubmittedSignOff => isPending(signOff.submission),
  );
}

/** A submitted sign-off is locked, so nothing else changes its record meanwhile. */
function saveProgress(
  sync: UserSync,
  signOff: SubmittedSignOff,
  progress: UploadProgress,
): Promise<void> {
  const submission = { ...signOff.submission, ...progress };
  return sync.recordStore.writeBestEffort(sync.userId, 'signOffs', () => ({
    [signOff.id]: { ...signOff, submission },
  }));
}

async function pushSignOff(sync: UserSync, signOff: SubmittedSignOff): Promise<void> {
  const { body, missingPhotoIds } = signOff.submission;
  if (missingPhotoIds !== null) return;
  const progress = await sync.api
    .requestJson(signOffReplySchema, { method: 'POST', url: '/sign-offs', data: body })
    .then((reply) => toUploadProgress(reply.missingPhotoIds), toRejectedVerdict);
  await saveProgress(sync, signOff, progress);
}

export function pushSignOffs(sync: UserSync): Promise<void> {
  return runDespiteServerErrors(
    listPendingSignOffs(sync).map((signOff) => () => pushSignOff(sync, signOff)),
  );
}

export function pushSignOffPhotos(sync: UserSync): Promise<void> {
  return runDespiteServerErrors(
    listPendingSignOffs(sync).map(
      (signOff) => () =>
        pushPhotos(sync, `/sign-offs/${signOff.id}`, signOff, (progress) =>
          saveProgress(sync, signOff, progress),
        ),
    ),
  );
}
