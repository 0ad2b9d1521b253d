import { MINUTE_MS } from '@crewstamp/core';
import {
  billingSettingsSchema,
  formatStatementNumber,
  statementPreviewSchema,
  statementSchema,
  statementSummarySchema,
  unbilledClientsSchema,
  type BillingSettings,
  type NewStatement,
  type Statement,
  type StatementPreview,
  type StatementScope,
  type StatementSummary,
  type UnbilledClient,
} from '@crewstamp/core/office';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { createResourceHooks, getRecordPath } from '../api/createResourceHooks';
import { useDownload, useOfficeMutation, useOfficeQuery, type Mutation } from '../api/requests';

const PATH = 'statements';
const SETTINGS_PATH = 'billing/settings';
const DOWNLOAD_TIMEOUT_MS = 3 * MINUTE_MS;
const FILE_EXTENSIONS = { pdf: 'pdf', xero: 'csv' };

export const { useList: useStatements } = createResourceHooks(PATH, statementSummarySchema);
export const { useRecord: useStatement, useSave: useIssueStatement } = createResourceHooks<
  Statement,
  NewStatement
>(PATH, statementSchema);

export function useUnbilledClients(): UseQueryResult<{ items: UnbilledClient[] }> {
  return useOfficeQuery(unbilledClientsSchema, 'billing/unbilled');
}

export function useStatementPreview(scope: StatementScope): UseQueryResult<StatementPreview> {
  return useOfficeQuery(statementPreviewSchema, 'billing/preview', scope, {
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useDownloadStatement(
  format: keyof typeof FILE_EXTENSIONS,
  params?: { jobReports: boolean },
): Mutation<void, StatementSummary> {
  return useDownload(({ id, number, clientName }) => ({
    url: `${getRecordPath(PATH, id)}/${format}`,
    params,
    timeout: DOWNLOAD_TIMEOUT_MS,
    fileName: `${formatStatementNumber(number)} ${clientName}.${FILE_EXTENSIONS[format]}`,
  }));
}

export function useBillingSettings(): UseQueryResult<BillingSettings> {
  return useOfficeQuery(billingSettingsSchema, SETTINGS_PATH, {}, { gcTime: 0 });
}

export function useSaveBillingSettings(): Mutation<BillingSettings, BillingSettings> {
  return useOfficeMutation(billingSettingsSchema, (data) => ({
    method: 'PATCH',
    url: SETTINGS_PATH,
    data,
  }));
}
