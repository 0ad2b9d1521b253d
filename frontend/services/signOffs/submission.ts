import {
  signOffSubmissionSchema,
  validateInput,
  type FieldErrors,
  type SignOffSubmission,
  type ValidationResult,
} from '@crewstamp/core';
import { createQueued, getNow } from '../fieldContext';
import type { FieldServices } from '../fieldServices';
import type { LocalSignOff } from '../store/records';
import { updateSignOffDraft } from './drafts';

export function validateSignOff(
  { id, workOrderId, fields, photos }: LocalSignOff,
  at: string,
): ValidationResult<SignOffSubmission> {
  return validateInput(signOffSubmissionSchema, { ...fields, id, workOrderId, photos, at });
}

/**
 * Saves `draft` and, if it is valid, locks and queues it, which also completes its order. Resolves to
 * the errors, which are empty once it is submitted. Rejects when the storage is full.
 */
export async function submitSignOff(
  services: FieldServices,
  draft: LocalSignOff,
): Promise<FieldErrors> {
  let errors: FieldErrors = {};
  await updateSignOffDraft(services, draft, (current) => {
    const signOff = { ...current, fields: draft.fields };
    const result = validateSignOff(signOff, getNow(services));
    if (!result.isValid) {
      errors = result.fields;
      return signOff;
    }
    const queued = createQueued(services, signOff.id);
    return { ...signOff, submission: { ...queued, body: result.value, missingPhotoIds: null } };
  });
  void services.sync.requestRun();
  return errors;
}
