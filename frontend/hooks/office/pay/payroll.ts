import { MINUTE_MS } from '@crewstamp/core';
import {
  payrollBatchSchema,
  payrollPreviewSchema,
  type NewPayrollBatch,
  type PayrollBatch,
  type PayrollPreview,
} from '@crewstamp/core/office';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import { useDownload, useOfficeMutation, type Mutation } from '../api/requests';

const PATH = 'payroll-batches';
export const PAYROLL_TIMEOUT_MS = 15 * MINUTE_MS;

export const { useList: usePayrollBatches, useRecord: usePayrollBatch } = createResourceHooks(
  PATH,
  payrollBatchSchema,
);

export function usePayrollPreview(
  { format, from, to }: NewPayrollBatch,
  progressId: string,
  isEnabled: boolean,
): UseQueryResult<PayrollPreview> {
  const api = useOfficeApi();
  const url = getRecordPath('payroll-previews', format);
  return useQuery({
    queryKey: [url, { from, to }],
    queryFn: ({ signal }) =>
      api.requestJson(payrollPreviewSchema, {
        url,
        params: { from, to, progressId },
        signal,
        timeout: PAYROLL_TIMEOUT_MS,
      }),
    // A preview calculates the whole company, so it waits while another screen covers it.
    enabled: useIsFocused() && isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useClosePayPeriod(progressId: string): Mutation<PayrollBatch, NewPayrollBatch> {
  return useOfficeMutation(payrollBatchSchema, (data) => ({
    method: 'POST',
    url: PATH,
    params: { progressId },
    data,
    timeout: PAYROLL_TIMEOUT_MS,
  }));
}

export function usePayrollDownload(
  batchId: string,
  { type, name }: PayrollBatch['files'][number],
): Mutation<void, void> {
  return useDownload(() => ({
    url: `${getRecordPath(PATH, batchId)}/files/${type}`,
    fileName: name,
    timeout: PAYROLL_TIMEOUT_MS,
  }));
}
