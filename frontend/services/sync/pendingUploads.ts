import type { Collections, LocalPhoto, QueuedUpload, UserCollections } from '../store/records';
import { isPending, type UserSync } from './userSync';

const COLLECTION_URLS = { expenses: '/expenses', signOffs: '/sign-offs' };

type UploadCollection = keyof typeof COLLECTION_URLS;
type SubmissionOf<Name extends UploadCollection> = NonNullable<Collections[Name]['submission']>;

/** A submitted expense or sign-off that the server does not have in full. */
export interface PendingUpload<Submission extends QueuedUpload = QueuedUpload> {
  /** The server's route of the record. */
  url: string;
  photos: readonly LocalPhoto[];
  submission: Submission;
  /** Stores `submission` with `change`, which replaces the change of any earlier call. */
  saveProgress(change: Partial<Submission>): Promise<void>;
}

/** A record stays Pending until the server has all of its photos. */
export function toUploadProgress({
  missingPhotoIds,
}: {
  missingPhotoIds: string[];
}): Partial<QueuedUpload> {
  return { missingPhotoIds, syncState: missingPhotoIds.length > 0 ? 'Pending' : 'Synced' };
}

export function listPendingUploads<Name extends UploadCollection>(
  { recordStore, userId }: UserSync,
  collection: Name,
): PendingUpload<SubmissionOf<Name>>[] {
  const collections: UserCollections = recordStore.getRecords(userId);
  return Object.values<Collections[Name]>(collections[collection]).flatMap((record) => {
    const { id, photos, submission } = record;
    if (!submission || !isPending(submission)) return [];
    return {
      url: `${COLLECTION_URLS[collection]}/${id}`,
      photos,
      submission,
      // A pending record is locked, so nothing else changes it meanwhile.
      saveProgress: (change) =>
        recordStore.writeBestEffort(userId, collection, () => ({
          [id]: { ...record, submission: { ...submission, ...change } },
        })),
    };
  });
}
