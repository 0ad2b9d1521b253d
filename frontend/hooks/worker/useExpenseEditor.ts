import {
  addCalendarDays,
  isExpenseEditable,
  MAX_EXPENSE_AGE_DAYS,
  MINUTE_MS,
  type FieldErrors,
} from '@crewstamp/core';
import { useState } from 'react';
import { useFieldServices } from '../../contexts/FieldServicesContext';
import {
  deleteExpenseDraft,
  saveExpenseDraft,
  type ExpenseDraft,
} from '../../services/expenses/drafts';
import { createExpenseDraft, createMileageDraft } from '../../services/expenses/expenseOptions';
import {
  localizeExpenseFields,
  selectExpense,
  type ExpenseView,
} from '../../services/expenses/expenseViews';
import { parseTripFields } from '../../services/expenses/mileage';
import {
  addReceiptPhoto,
  pickReceiptPhoto,
  removeReceiptPhoto,
} from '../../services/expenses/receiptPhotos';
import { getSubmittedAt, submitExpense, validateExpense } from '../../services/expenses/submission';
import { getActiveRecords } from '../../services/fieldContext';
import type { ExpenseFields } from '../../services/store/records';
import { useFormat } from '../useFormat';
import { useMileageRates } from './expenses';
import { usePhotoImport, type PhotoEditor } from './photos';
import { useRecords } from './useFieldStore';
import { useStorageWrite } from './useStorageWrite';
import { useCurrentTime } from './useTimeSelector';

/** No promise rejects. A boolean result says whether the write succeeded. */
export interface ExpenseEditor extends ExpenseDraft, PhotoEditor {
  /** Undefined until a new expense is first changed. */
  stored: ExpenseView | undefined;
  isLocked: boolean;
  dateRange: { min: string; max: string };
  /** Null unless the expense is a mileage claim with a valid distance. */
  distanceTenths: number | null;
  /** Empty until the first attempt to submit. */
  errors: FieldErrors;
  saveErrorMessage: string | null;
  changeFields(change: Partial<ExpenseFields>): void;
  saveDraft(): Promise<boolean>;
  deleteDraft(): Promise<boolean>;
  submit(): Promise<FieldErrors>;
}

/** Without `expenseId`, starts a new receipt, or a new mileage claim if `isMileage` is set. */
interface ExpenseTarget {
  expenseId?: string;
  workOrderId?: string;
  isMileage: boolean;
}

/** Every change is saved at once. */
export function useExpenseEditor({
  expenseId,
  workOrderId,
  isMileage,
}: ExpenseTarget): ExpenseEditor {
  const services = useFieldServices();
  const { locale } = useFormat();
  const nowMs = useCurrentTime(MINUTE_MS);
  const { runWrite, errorMessage } = useStorageWrite();
  const mileageRates = useMileageRates();
  const createDraft = isMileage ? createMileageDraft : createExpenseDraft;
  const [{ id, fields: initialFields }] = useState<ExpenseDraft>(
    () =>
      selectExpense(getActiveRecords(services), expenseId ?? '') ??
      createDraft(services, workOrderId),
  );
  const stored = useRecords((records) => selectExpense(records, id));
  // Kept apart from the store, so that typing never waits for a write and survives a failed one.
  const [editedFields, setEditedFields] = useState<ExpenseFields>();
  const { photoStatus, trackPhotoImport, resetPhotoStatus } = usePhotoImport(runWrite);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);

  const isLocked = !isExpenseEditable(stored?.status ?? 'Draft');
  const storedFields = localizeExpenseFields(stored?.fields ?? initialFields, locale);
  const draft = { id, fields: isLocked ? storedFields : (editedFields ?? storedFields) };
  const photos = stored?.photos ?? [];
  const previous = stored?.submitted ?? null;
  const validation =
    hasTriedSubmit && !isLocked
      ? validateExpense({ ...draft, photos }, previous, nowMs, mileageRates)
      : null;
  const readings = draft.fields.trip && parseTripFields(draft.fields.trip);
  const latestDate = getSubmittedAt(previous, nowMs).slice(0, 10);

  return {
    ...draft,
    stored,
    photos,
    photoStatus,
    isLocked,
    dateRange: { min: addCalendarDays(latestDate, -MAX_EXPENSE_AGE_DAYS), max: latestDate },
    distanceTenths: readings?.isValid ? readings.value.distanceTenths : null,
    errors: validation?.isValid === false ? validation.fields : {},
    saveErrorMessage: errorMessage,
    changeFields(change) {
      const fields = { ...draft.fields, ...change };
      setEditedFields(fields);
      void runWrite(() => saveExpenseDraft(services, { id, fields }));
    },
    addPhoto: (uri) => trackPhotoImport(() => addReceiptPhoto(services, draft, uri)),
    pickPhoto: () => trackPhotoImport(() => pickReceiptPhoto(services, draft)),
    removePhoto: (photo) => runWrite(() => removeReceiptPhoto(services, draft, photo)),
    saveDraft: () => runWrite(() => saveExpenseDraft(services, draft)),
    deleteDraft: () => runWrite(() => deleteExpenseDraft(services, id)),
    async submit() {
      let errors: FieldErrors = {};
      setHasTriedSubmit(true);
      resetPhotoStatus();
      await runWrite(async () => {
        errors = await submitExpense(services, draft);
      });
      return errors;
    },
  };
}
