import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { saveFile } from '../../../services/platform/system/saveFile';
import { PERSON_OPTIONS } from '../company/people';
import { useRecordLabel } from '../api/recordOptions';
import type { Mutation } from '../api/requests';

/** Downloads the PDF of the person `userId`, or a zip of everyone's when `userId` is null. */
export function useDownloadTimesheets(
  month: string,
  userId: string | null,
  progressId: string,
): Mutation<void, AbortSignal> {
  const { t } = useTranslation('proof');
  const api = useOfficeApi();
  const personName = useRecordLabel(PERSON_OPTIONS, userId);
  const baseName = [t('monthly.fileName', { month }), personName].filter(Boolean).join('-');
  return useMutation({
    async mutationFn(signal: AbortSignal) {
      const url = userId ? `/people/${userId}/timesheet` : '/monthly-timesheets';
      const params = userId ? { month } : { month, progressId };
      // No timeout, because the zip of a large company streams for minutes.
      const blob = await api.requestBlob({ url, params, signal, timeout: 0 });
      saveFile(blob, `${baseName}.${userId ? 'pdf' : 'zip'}`);
    },
  });
}
