import { MINUTE_MS } from '@crewstamp/core';
import {
  importReportSchema,
  type ImportQuery,
  type ImportReport,
  type ImportResource,
  type SpreadsheetFormat,
} from '@crewstamp/core/office';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AxiosRequestConfig } from 'axios';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { useDownload, useOfficeMutation, type Mutation } from '../api/requests';

const IMPORT_TIMEOUT_MS = 10 * MINUTE_MS;

export type ImportOptions = Pick<ImportQuery, 'columns' | 'dateOrder' | 'sheet'>;

export interface ImportUpload {
  /** Identifies this choice of a file, and is the `progressId` of its requests. */
  id: string;
  fileName: string;
  /** A copy, so that the import sends what the preview showed even if the file changes on disk. */
  content: ArrayBuffer;
  options: ImportOptions;
}

function createImportRequest(
  resource: ImportResource,
  upload: ImportUpload,
  dryRun: boolean,
): AxiosRequestConfig {
  return {
    method: 'post',
    url: `/imports/${resource}`,
    params: { ...upload.options, dryRun, progressId: upload.id },
    data: upload.content,
    headers: { 'Content-Type': 'application/octet-stream' },
    timeout: IMPORT_TIMEOUT_MS,
  };
}

export function useImportPreview(
  resource: ImportResource,
  upload: ImportUpload | null,
): UseQueryResult<ImportReport> {
  const api = useOfficeApi();
  return useQuery<ImportReport>({
    queryKey: ['importPreview', upload?.id, resource, upload?.options],
    queryFn: upload
      ? ({ signal }) =>
          api.requestJson(importReportSchema, {
            ...createImportRequest(resource, upload, true),
            signal,
          })
      : skipToken,
    // The mapping stays on screen while the same file is checked with other options.
    placeholderData: (report, previousQuery) =>
      previousQuery?.queryKey[1] === upload?.id ? report : undefined,
    // A refetch uploads the file again, so neither focus nor invalidation may start one.
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useRunImport(resource: ImportResource): Mutation<ImportReport, ImportUpload> {
  return useOfficeMutation(importReportSchema, (upload) =>
    createImportRequest(resource, upload, false),
  );
}

export function useTemplateDownload(
  resource: ImportResource,
  baseName: string,
): Mutation<void, SpreadsheetFormat> {
  return useDownload((format) => ({
    url: `/imports/${resource}/template`,
    params: { format },
    fileName: `${baseName}.${format}`,
  }));
}
