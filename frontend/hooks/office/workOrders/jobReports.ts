import { jobReportSchema, type JobReport } from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { ImageState } from '../../useImageSource';
import { getRecordPath, LIST_REFRESH_INTERVAL_MS } from '../api/createResourceHooks';
import { useOfficePhoto } from '../api/photos';
import { useDownload, useOfficeQuery, type Mutation } from '../api/requests';

function getReportPath(jobId: string): string {
  return `${getRecordPath('jobs', jobId)}/report`;
}

export function useJobReport(jobId: string): UseQueryResult<JobReport> {
  return useOfficeQuery(
    jobReportSchema,
    getReportPath(jobId),
    {},
    { refetchInterval: LIST_REFRESH_INTERVAL_MS },
  );
}

export function useJobReportPhoto(jobId: string, photoId: string): ImageState {
  return useOfficePhoto(`${getReportPath(jobId)}/photos/${photoId}`);
}

export function useDownloadJobReport(): Mutation<void, JobReport> {
  const { i18n } = useTranslation();
  return useDownload(({ jobId, title }) => ({
    url: `${getReportPath(jobId)}/pdf`,
    params: { language: i18n.language },
    fileName: `${title}.pdf`,
  }));
}
