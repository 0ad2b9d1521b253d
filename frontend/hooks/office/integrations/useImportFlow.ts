import { MAX_IMPORT_BYTES } from '@crewstamp/core';
import type { ImportReport, ImportResource } from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportPreview, useRunImport, type ImportOptions, type ImportUpload } from './imports';
import { useCreateProgressId } from '../api/progress';
import { useDescribeError } from '../api/useDescribeError';

export interface ImportFlow {
  upload: ImportUpload | null;
  fileErrorMessage: string | null;
  preview: UseQueryResult<ImportReport>;
  isImporting: boolean;
  importErrorMessage: string | null;
  /** Set once the import has succeeded. */
  result: ImportReport | undefined;
  chooseFile: (file: File) => Promise<void>;
  setOptions: (options: ImportOptions) => void;
  /** Keeps the file and forgets its mapping and preview. */
  restartPreview: () => void;
  runImport: () => void;
  clearFile: () => void;
}

function joinHeaders({ columns }: ImportReport): string {
  return columns.map(({ header }) => header).join('\n');
}

/** The state of one file on its way from being chosen to being imported. */
export function useImportFlow(resource: ImportResource): ImportFlow {
  const { t } = useTranslation('imports');
  const describeError = useDescribeError();
  const createProgressId = useCreateProgressId();
  const [upload, setUpload] = useState<ImportUpload | null>(null);
  const [fileErrorMessage, setFileErrorMessage] = useState<string | null>(null);
  const preview = useImportPreview(resource, upload);
  const importMutation = useRunImport(resource);

  // A corrected file keeps the options that were chosen for it, unless its columns have changed.
  const [previousReport, setPreviousReport] = useState<ImportReport>();
  if (upload && previousReport && preview.data) {
    setPreviousReport(undefined);
    if (joinHeaders(previousReport) !== joinHeaders(preview.data))
      setUpload({ ...upload, options: {} });
  }

  function replaceUpload(nextUpload: ImportUpload | null): void {
    importMutation.reset();
    setFileErrorMessage(null);
    setUpload(nextUpload);
  }

  async function chooseFile(file: File): Promise<void> {
    replaceUpload(null);
    if (file.size > MAX_IMPORT_BYTES) {
      setFileErrorMessage(t('file.tooLarge', { limit: MAX_IMPORT_BYTES / 1e6 }));
      return;
    }
    try {
      const content = await file.arrayBuffer();
      const isSameFile = file.name === upload?.fileName && preview.data;
      const options = isSameFile ? upload.options : {};
      replaceUpload({ id: createProgressId(), fileName: file.name, content, options });
      setPreviousReport(isSameFile ? preview.data : undefined);
    } catch {
      setFileErrorMessage(t('file.unreadable'));
    }
  }

  return {
    upload,
    fileErrorMessage,
    preview,
    isImporting: importMutation.isPending,
    importErrorMessage: importMutation.error && describeError(importMutation.error),
    result: importMutation.data,
    chooseFile,
    setOptions: (options) => replaceUpload(upload && { ...upload, options }),
    restartPreview: () =>
      replaceUpload(upload && { ...upload, id: createProgressId(), options: {} }),
    runImport() {
      // Records may have changed since the preview. A new one shows the errors that this caused.
      if (upload) importMutation.mutate(upload, { onError: () => void preview.refetch() });
    },
    clearFile: () => replaceUpload(null),
  };
}
