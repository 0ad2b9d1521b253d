import { addCalendarDays, MINUTE_MS } from '@crewstamp/core';
import {
  getPayPeriod,
  payrollBatchSchema,
  payrollPreviewSchema,
  type NewPayrollBatch,
  type PayPeriod,
  type PayrollBatch,
  type PayrollPreview,
  type PayRules,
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

/** Without a chosen `date`, returns the period after the last batch, or else the last that has ended. */
export function selectPayPeriod(
  rules: PayRules,
  { date, firstOpenDate, today }: { date?: string; firstOpenDate?: string; today: string },
): PayPeriod {
  if (firstOpenDate === undefined)
    return getPayPeriod(rules, date ?? addCalendarDays(getPayPeriod(rules, today).from, -1));
  const firstOpenPeriod = { from: firstOpenDate, to: getPayPeriod(rules, firstOpenDate).to };
  return date && date > firstOpenPeriod.to ? getPayPeriod(rules, date) : firstOpenPeriod;
}
