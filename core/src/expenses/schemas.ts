import * as z from 'zod/mini';
import {
  createRequiredTextSchema,
  currencySchema,
  dateSchema,
  defaultToNull,
  idSchema,
  localInstantSchema,
  noteSchema,
} from '../validation/fields';
import { mileageSchema, tripSchema } from './mileageSchemas';

export const RECEIPT_CATEGORIES = [
  'Fuel',
  'Materials',
  'Parking',
  'Meals',
  'Tools',
  'Other',
] as const;
export const EXPENSE_CATEGORIES = [...RECEIPT_CATEGORIES, 'Mileage'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const EXPENSE_KINDS = ['Reimbursement', 'Invoiceable'] as const;

export const EXPENSE_PAYERS = ['Worker', 'Company'] as const;

/** A draft exists only on the phone. */
export const SUBMITTED_EXPENSE_STATUSES = [
  'Submitted',
  'Approved',
  'Rejected',
  'Exported',
] as const;
export type ExpenseStatus = 'Draft' | (typeof SUBMITTED_EXPENSE_STATUSES)[number];

export const MAX_PHOTOS_PER_EXPENSE = 3;
const MAX_SUPPLIER_LENGTH = 80;

/** The shape of a submission. `findExpenseErrors` holds the rules that span several fields. */
export const expenseSubmissionSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  workOrderId: defaultToNull(idSchema),
  supplier: createRequiredTextSchema(MAX_SUPPLIER_LENGTH),
  amountMinor: z.int(),
  currency: currencySchema,
  date: dateSchema,
  category: z.enum(RECEIPT_CATEGORIES),
  kind: z.enum(EXPENSE_KINDS),
  /** Required for an Invoiceable expense. A Reimbursement is always paid by the worker. */
  paidBy: defaultToNull(z.enum(EXPENSE_PAYERS)),
  note: defaultToNull(noteSchema),
  photoIds: z.array(idSchema).check(
    z.minLength(1, 'PhotoRequired'),
    z.maxLength(MAX_PHOTOS_PER_EXPENSE),
    z.refine((photoIds) => new Set(photoIds).size === photoIds.length),
  ),
  /** The phone's time at the first submission. Its calendar date is "today" for `date`. */
  submittedAt: localInstantSchema,
  revision: z.int().check(z.gte(0)),
});
export type ExpenseSubmission = z.infer<typeof expenseSubmissionSchema>;

export const expenseRequestSchema = z.extend(expenseSubmissionSchema, {
  /** A photo of the previous revision was refused, so that revision can never become complete. */
  followsPhotoRefusal: z.optional(z.boolean()),
});
export type ExpenseRequest = z.infer<typeof expenseRequestSchema>;

export const mileageClaimSchema = z.extend(
  z.pick(expenseSubmissionSchema, {
    id: true,
    clientId: true,
    workOrderId: true,
    date: true,
    kind: true,
    note: true,
    submittedAt: true,
    revision: true,
  }),
  tripSchema.shape,
);
export type MileageClaim = z.infer<typeof mileageClaimSchema>;

/** A receipt's submission, or a priced mileage claim, whose `supplier` is its distance as text. */
const expenseContentSchema = z.extend(expenseSubmissionSchema, {
  category: z.enum(EXPENSE_CATEGORIES),
  photoIds: z.array(z.string()),
  mileage: z.nullish(mileageSchema),
});
export type ExpenseContent = z.infer<typeof expenseContentSchema>;

export const expenseSchema = z.extend(expenseContentSchema, {
  userId: z.string(),
  status: z.enum(SUBMITTED_EXPENSE_STATUSES),
  rejectReason: z.nullable(z.string()),
  /** The members of `photoIds` that the server has not received. */
  missingPhotoIds: z.array(z.string()),
});
export type Expense = z.infer<typeof expenseSchema>;

/** Holds no content of the expense, because a hand-over token must not be able to read. */
export const expenseSubmissionReplySchema = z.pick(expenseSchema, {
  id: true,
  status: true,
  revision: true,
  missingPhotoIds: true,
});

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const uploadedPhotoSchema = z.object({
  id: z.string(),
  remoteKey: z.string(),
  widthPx: z.number(),
  bytes: z.number(),
});
export type UploadedPhoto = z.infer<typeof uploadedPhotoSchema>;

export const receiptPhotoSchema = z.extend(uploadedPhotoSchema, { expenseId: z.string() });
export type ReceiptPhoto = z.infer<typeof receiptPhotoSchema>;
