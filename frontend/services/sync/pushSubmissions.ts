import { expenseSubmissionReplySchema, signOffReplySchema } from '@crewstamp/core';
import type { QueuedSubmission, QueuedUpload } from '../store/records';
import { listPendingUploads, toUploadProgress, type PendingUpload } from './pendingUploads';
import { runDespiteServerErrors } from './tasks';
import { toRejectedVerdict, type UserSync } from './userSync';

/** Calls `sendBody` for each upload whose body the server has not accepted, and stores its result. */
function pushBodies<Submission extends QueuedUpload>(
  uploads: PendingUpload<Submission>[],
  sendBody: (submission: Submission) => Promise<Partial<NoInfer<Submission>>>,
): Promise<void> {
  return runDespiteServerErrors(
    uploads
      .filter(({ submission }) => submission.missingPhotoIds === null)
      .map((upload) => () => sendBody(upload.submission).then(upload.saveProgress)),
  );
}

function toRejectedExpense(error: unknown): Partial<QueuedSubmission> {
  const verdict = toRejectedVerdict(error);
  // A proxy's refusal leaves open that an earlier attempt reached the server, without its photos.
  return verdict.rejection?.code === null ? { ...verdict, followsPhotoRefusal: true } : verdict;
}

export function pushExpenses(sync: UserSync): Promise<void> {
  return pushBodies(listPendingUploads(sync, 'expenses'), ({ body, followsPhotoRefusal }) => {
    const request = body.mileage
      ? { url: '/expenses/mileage', data: { ...body, ...body.mileage } }
      : { url: '/expenses', data: { ...body, followsPhotoRefusal } };
    return sync.api
      .requestJson(expenseSubmissionReplySchema, { method: 'POST', ...request })
      .then(toUploadProgress, toRejectedExpense);
  });
}

export function pushSignOffs(sync: UserSync): Promise<void> {
  return pushBodies(listPendingUploads(sync, 'signOffs'), ({ body }) =>
    sync.api
      .requestJson(signOffReplySchema, { method: 'POST', url: '/sign-offs', data: body })
      .then(toUploadProgress, toRejectedVerdict),
  );
}
