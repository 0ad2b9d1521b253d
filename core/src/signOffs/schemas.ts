import * as z from 'zod/mini';
import { MAX_NAME_LENGTH } from '../limits';
import {
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  noteSchema,
} from '../validation/fields';
import { MAX_CHECKLIST_LENGTH } from './checklist';
import { signatureSchema } from './signature';

export const PHOTO_STAGES = ['Before', 'After'] as const;
export type PhotoStage = (typeof PHOTO_STAGES)[number];
export const MAX_PHOTOS_PER_STAGE = 6;

const checklistItemSchema = z.object({
  text: createRequiredTextSchema(MAX_CHECKLIST_LENGTH),
  isDone: z.boolean(),
});
const stagedPhotosSchema = z.array(z.object({ id: idSchema, stage: z.enum(PHOTO_STAGES) })).check(
  z.maxLength(PHOTO_STAGES.length * MAX_PHOTOS_PER_STAGE),
  z.refine((photos) => new Set(photos.map(({ id }) => id)).size === photos.length),
);

export const signOffContentSchema = z.object({
  id: idSchema,
  workOrderId: idSchema,
  /** When the worker completed the order. */
  at: instantSchema,
  /** The items as the worker saw them. The office may have changed the order's since. */
  checklist: z._default(z.array(checklistItemSchema).check(z.maxLength(MAX_CHECKLIST_LENGTH)), []),
  notes: z._default(noteSchema, ''),
  photos: z._default(stagedPhotosSchema, []),
  customerName: z._default(createTextSchema(MAX_NAME_LENGTH), ''),
  /** Empty when the customer did not sign. */
  signature: z._default(signatureSchema, []),
});

export const signOffSubmissionSchema = signOffContentSchema.check(
  z.refine(({ signature, customerName }) => signature.length === 0 || customerName !== '', {
    error: 'Required',
    path: ['customerName'],
  }),
);
export type SignOffSubmission = z.infer<typeof signOffSubmissionSchema>;

/** Holds no content of the sign-off, because a hand-over token must not be able to read. */
export const signOffReplySchema = z.object({
  id: z.string(),
  missingPhotoIds: z.array(z.string()),
});
export type SignOffReply = z.infer<typeof signOffReplySchema>;
