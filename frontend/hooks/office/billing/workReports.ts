import { MINUTE_MS } from '@crewstamp/core';
import {
  workReportSchema,
  type WorkReport,
  type WorkReportFileQuery,
  type WorkReportQuery,
} from '@crewstamp/core/office';
import { useOfficeApi } from '../../../contexts/OfficeContext';
import { saveFile } from '../../../services/platform/system/saveFile';

const PATH = 'reports/work';
const REPORT_TIMEOUT_MS = 10 * MINUTE_MS;

interface WorkReportRequests {
  fetchReport(query: WorkReportQuery): Promise<WorkReport>;
  downloadReport(query: WorkReportFileQuery, title: string): Promise<void>;
}

/** A report is expensive, so it runs on request and is never refetched. */
export function useWorkReportRequests(): WorkReportRequests {
  const api = useOfficeApi();
  return {
    fetchReport: (params) =>
      api.requestJson(workReportSchema, { url: PATH, params, timeout: REPORT_TIMEOUT_MS }),
    async downloadReport(params, title) {
      const blob = await api.requestBlob({
        url: `${PATH}/file`,
        params,
        timeout: REPORT_TIMEOUT_MS,
      });
      saveFile(blob, `${title} ${params.from} ${params.to}.${params.format}`);
    },
  };
}
