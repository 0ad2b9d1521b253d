import { mergeChecklistItems, type Language } from '@crewstamp/core';
import type { JobReport } from '@crewstamp/core/office';
import { listJobOrders } from '../../data/workOrders/officeWorkOrders';
import { listJobSignOffs } from '../../data/workOrders/signOffs';
import { findSiteBy } from '../../data/company/sites';
import { createDateFormat } from '../../views/pdf/dateFormat';
import type { JobReportView } from '../../views/pdf/jobReport';
import type { ServerContext } from '../context';
import { requireRecord } from '../errors';
import { getTranslator } from '../i18n';
import { getStoredPhotoPath, type PhotoReadContext } from '../photos';

export function getJobReport(
  { database }: Pick<ServerContext, 'database'>,
  { companyId }: { companyId: string },
  jobId: string,
): JobReport {
  const orders = listJobOrders(database, companyId, jobId);
  const signOffs = listJobSignOffs(database, companyId, jobId);
  const order = requireRecord(
    orders.find(({ id }) => id === signOffs[0]?.workOrderId) ?? orders[0],
  );
  const { title, clientName, siteName, startAt, endAt } = order;
  const crewNamesById = new Map([
    ...orders
      .filter(({ status }) => status !== 'Cancelled')
      .map(({ assigneeId, assigneeName }) => [assigneeId, assigneeName] as const),
    ...signOffs.map(({ userId, userName }) => [userId, userName] as const),
  ]);
  return {
    jobId,
    title,
    clientName,
    siteName,
    siteAddress: requireRecord(findSiteBy(database, companyId, 'id', order.siteId)).address,
    startAt,
    endAt,
    crewNames: [...crewNamesById.values()],
    checklist: mergeChecklistItems(signOffs.flatMap(({ checklist }) => checklist)),
    signOffs,
  };
}

export function getReportPhotoPath(
  context: PhotoReadContext,
  { signOffs }: JobReport,
  photoId: string,
): string {
  const owner = requireRecord(
    signOffs.find(({ photos }) => photos.some(({ id }) => id === photoId)),
  );
  return getStoredPhotoPath(context, { ownerType: 'SignOff', ownerId: owner.id, photoId });
}

export function buildJobReportView(
  context: PhotoReadContext,
  report: JobReport,
  { language, timeZone }: { language: Language; timeZone: string },
): JobReportView {
  return {
    report,
    translate: getTranslator(language),
    formatDateTime: createDateFormat(language, {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }),
    getPhotoPath: (photoId) => getReportPhotoPath(context, report, photoId),
  };
}
