import { pipeline } from 'node:stream/promises';
import {
  listQuerySchema,
  newPayrollBatchSchema,
  payrollBatchSchema,
  payrollFileParamsSchema,
  payrollPreviewParamsSchema,
  payrollPreviewQuerySchema,
  payrollPreviewSchema,
  progressQuerySchema,
} from '@crewstamp/core/office';
import { getPayrollBatch, getPayrollFile, listPayrollBatches } from '../../../services/pay/batches';
import { closePayPeriod, previewPayroll } from '../../../services/pay/closing';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const payrollRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/payroll-previews/:format`,
    summary: 'Get what is unresolved in a pay period, and what closing it would pay',
    access: 'office',
    params: payrollPreviewParamsSchema,
    query: payrollPreviewQuerySchema,
    reply: payrollPreviewSchema,
    handle: ({ context, caller, params, query: { progressId, ...period } }) =>
      previewPayroll(context, caller, { ...period, ...params }, progressId),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/payroll-batches`,
    summary: 'Close a pay period. Repeating the request returns the same batch',
    access: 'office',
    query: progressQuerySchema,
    body: newPayrollBatchSchema,
    reply: payrollBatchSchema,
    status: 201,
    handle: ({ context, caller, body, query }) =>
      closePayPeriod(context, caller, body, query.progressId),
  }),
  ...defineResourceRoutes({
    path: 'payroll-batches',
    itemName: 'a payroll batch',
    itemSchema: payrollBatchSchema,
    get: getPayrollBatch,
    list: { query: listQuerySchema, run: listPayrollBatches },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/payroll-batches/:id/files/:type`,
    summary: 'Download one of the files of a payroll batch',
    access: 'office',
    params: payrollFileParamsSchema,
    produces: 'application/octet-stream',
    async handle({ context, caller, params, response }) {
      const { name, content } = await getPayrollFile(context, caller, params);
      await pipeline(content, response.attachment(name));
    },
  }),
];
