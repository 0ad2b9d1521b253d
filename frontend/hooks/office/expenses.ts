import {
  batchExpenseDecisionReplySchema,
  officeExpenseSchema,
  type BatchExpenseDecisionReply,
  type ExpenseDecision,
  type OfficeExpense,
} from '@crewstamp/core/office';
import { useCallback } from 'react';
import { useOfficeApi } from '../../contexts/OfficeContext';
import { createBlobSource } from '../../services/photos/blobSource';
import { useImageSource, type ImageState } from '../useImageSource';
import { createResourceHooks } from './createResourceHooks';
import { useOfficeMutation, type Mutation } from './requests';

const PATH = 'expenses';

export const {
  useList: useOfficeExpenses,
  useRecord: useOfficeExpense,
  useSave: useDecideExpense,
} = createResourceHooks<OfficeExpense, ExpenseDecision>(PATH, officeExpenseSchema);

export function useApproveExpenses(): Mutation<BatchExpenseDecisionReply, OfficeExpense[]> {
  return useOfficeMutation(batchExpenseDecisionReplySchema, (expenses) => ({
    method: 'POST',
    url: `${PATH}/decisions`,
    data: { status: 'Approved', expenses: expenses.map(({ id, revision }) => ({ id, revision })) },
  }));
}

export function useOfficeReceiptPhoto(expenseId: string, photoId: string): ImageState {
  const api = useOfficeApi();
  const url = `${PATH}/${expenseId}/photos/${photoId}`;
  const loadImage = useCallback(() => api.requestBlob({ url }).then(createBlobSource), [api, url]);
  return useImageSource(loadImage);
}
