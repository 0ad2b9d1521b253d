import type { ChecklistItem, FieldErrors, PhotoStage, WorkOrder } from '@crewstamp/core';
import { useEffect, useRef, useState } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import { getNow } from '../../services/fieldContext';
import {
  createSignOffDraft,
  discardSignOff,
  refreshChecklist,
  saveSignOffDraft,
  selectSignOffDraft,
  selectSignOffDrafts,
} from '../../services/signOffs/drafts';
import {
  addSignOffPhoto,
  pickSignOffPhoto,
  recoverSignOffPhoto,
  removeSignOffPhoto,
} from '../../services/signOffs/photos';
import { submitSignOff, validateSignOff } from '../../services/signOffs/submission';
import type { LocalSignOff } from '../../services/store/records';
import { isPending } from '../../services/sync/userSync';
import { usePhotoImport, type PhotoEditor } from './photos';
import { useRecords } from './useFieldStore';
import { useStorageWrite, type StorageWrite } from './useStorageWrite';

export interface SignOffEditor extends StorageWrite {
  draft: LocalSignOff;
  isStored: boolean;
  /** Empty until the first call of `validate`. */
  errors: FieldErrors;
  changeFields(change: Partial<LocalSignOff['fields']>): void;
  validate(): boolean;
  /** Rejects when the storage is full. */
  submit(): Promise<unknown>;
  /** Resolves to whether the write succeeded. */
  discard(): Promise<boolean>;
}

export function useSignOffDrafts(): LocalSignOff[] {
  return useRecords(selectSignOffDrafts);
}

export function useSignOffDraft(workOrderId: string): LocalSignOff | undefined {
  return useRecords((records) => selectSignOffDraft(records, workOrderId));
}

interface SignOffProgress {
  hasDraft: boolean;
  /** True while a submitted sign-off waits in the queue. */
  isUnsent: boolean;
  checklist: ChecklistItem[];
}

export function useSignOffProgress(order: WorkOrder): SignOffProgress {
  const draft = useSignOffDraft(order.id);
  const isUnsent = useRecords(({ signOffs }) =>
    Object.values(signOffs).some(
      ({ workOrderId, submission }) => workOrderId === order.id && isPending(submission),
    ),
  );
  const checklist = refreshChecklist(draft?.fields.checklist ?? [], order);
  return { hasDraft: draft !== undefined, isUnsent, checklist };
}

/** The stored draft or a new one, as it was at the first render. Undefined without a draft and an order. */
export function useInitialSignOff(
  workOrderId: string,
  order: WorkOrder | undefined,
): LocalSignOff | undefined {
  const services = useFieldServices();
  const stored = useSignOffDraft(workOrderId);
  const [initialDraft] = useState(() => {
    if (!stored) return order && createSignOffDraft(services, order);
    // A checklist that the customer has signed does not follow the office's changes.
    if (!order || stored.fields.signature.length > 0) return stored;
    const checklist = refreshChecklist(stored.fields.checklist, order);
    return { ...stored, fields: { ...stored.fields, checklist } };
  });
  return initialDraft;
}

/** Every change is saved at once. */
export function useSignOffEditor(initialDraft: LocalSignOff): SignOffEditor {
  const services = useFieldServices();
  const { runWrite, errorMessage } = useStorageWrite();
  const stored = useRecords((records) => records.signOffs[initialDraft.id]);
  // Kept apart from the store, so that typing never waits for a write and survives a failed one.
  const [fields, setFields] = useState(initialDraft.fields);
  // A native gesture can call the handler of an earlier render, whose `fields` are stale.
  const latestFields = useRef(fields);
  const [isValidated, setIsValidated] = useState(false);
  const draft = { ...initialDraft, fields, photos: stored?.photos ?? [] };
  const validation = isValidated ? validateSignOff(draft, getNow(services)) : null;

  useEffect(() => {
    recoverSignOffPhoto(services, initialDraft).catch((error: unknown) =>
      console.warn('recoverSignOffPhoto failed', error),
    );
  }, [services, initialDraft]);

  return {
    draft,
    runWrite,
    errorMessage,
    isStored: stored !== undefined,
    errors: validation?.isValid === false ? validation.fields : {},
    changeFields(change) {
      const changedFields = { ...latestFields.current, ...change };
      latestFields.current = changedFields;
      setFields(changedFields);
      void runWrite(() => saveSignOffDraft(services, { ...draft, fields: changedFields }));
    },
    validate() {
      setIsValidated(true);
      return validateSignOff(draft, getNow(services)).isValid;
    },
    submit: () => submitSignOff(services, draft),
    discard: () => runWrite(() => discardSignOff(services, draft.id)),
  };
}

export function useSignOffPhotos(
  { draft, runWrite }: SignOffEditor,
  stage: PhotoStage,
): PhotoEditor {
  const services = useFieldServices();
  const { photoStatus, trackPhotoImport } = usePhotoImport(runWrite);
  return {
    photos: draft.photos.filter((photo) => photo.stage === stage),
    photoStatus,
    addPhoto: (uri) => trackPhotoImport(() => addSignOffPhoto(services, draft, stage, uri)),
    pickPhoto: () => trackPhotoImport(() => pickSignOffPhoto(services, draft, stage)),
    removePhoto: (photo) => runWrite(() => removeSignOffPhoto(services, draft, photo)),
  };
}
