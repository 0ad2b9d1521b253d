import {
  acknowledgementSchema,
  mileageRateSchema,
  type Acknowledgement,
  type MileageRate,
  type NewMileageRate,
} from '@crewstamp/core';
import {
  decisionResultsSchema,
  officeExpenseSchema,
  type DecisionResults,
  type ExpenseDecision,
  type OfficeExpense,
} from '@crewstamp/core/office';
import type { ImageState } from '../useImageSource';
import { createResourceHooks, getRecordPath } from './api/createResourceHooks';
import { useOfficePhoto } from './api/photos';
import { useOfficeMutation, type Mutation } from './api/requests';

const PATH = 'expenses';
const RATES_PATH = 'mileage-rates';

export const {
  useList: useOfficeExpenses,
  useRecord: useOfficeExpense,
  useSave: useDecideExpense,
} = createResourceHooks<OfficeExpense, ExpenseDecision>(PATH, officeExpenseSchema);

export function useApproveExpenses(): Mutation<DecisionResults, OfficeExpense[]> {
  return useOfficeMutation(decisionResultsSchema, (expenses) => ({
    method: 'POST',
    url: `${PATH}/decisions`,
    data: { status: 'Approved', expenses: expenses.map(({ id, revision }) => ({ id, revision })) },
  }));
}

export const { useList: useOfficeMileageRates, useSave: useSaveMileageRate } = createResourceHooks<
  MileageRate,
  NewMileageRate
>(RATES_PATH, mileageRateSchema);

export function useDeleteMileageRate(): Mutation<Acknowledgement, string> {
  return useOfficeMutation(acknowledgementSchema, (id) => ({
    method: 'DELETE',
    url: getRecordPath(RATES_PATH, id),
  }));
}

export function useOfficeReceiptPhoto(expenseId: string, photoId: string): ImageState {
  return useOfficePhoto(`${PATH}/${expenseId}/photos/${photoId}`);
}

type ExpenseWarning = 'MissingPhotos' | 'SamePhoto' | 'SameDetails' | 'HandedOver';

export function isApprovable({ status, missingPhotoIds }: OfficeExpense): boolean {
  return status === 'Submitted' && missingPhotoIds.length === 0;
}

export function listWarnings(expense: OfficeExpense): ExpenseWarning[] {
  const warnings: ExpenseWarning[] = [];
  if (expense.status === 'Submitted' && expense.missingPhotoIds.length > 0)
    warnings.push('MissingPhotos');
  if (expense.possibleDuplicate) warnings.push(expense.possibleDuplicate.reason);
  if (expense.handedOver) warnings.push('HandedOver');
  return warnings;
}
