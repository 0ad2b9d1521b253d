import { errorReplySchema, MAX_IMPORT_BYTES } from '@crewstamp/core';
import {
  importParamsSchema,
  importQuerySchema,
  importReportSchema,
  templateQuerySchema,
} from '@crewstamp/core/office';
import * as z from 'zod/mini';
import { importFile } from '../../../services/imports/importFile';
import { createTemplate } from '../../../services/imports/templates';
import { sendDownload } from '../../files';
import { getRequestLanguage } from '../../language';
import { API_PREFIX, defineRoute, type Route } from '../../route';

const XLSX_CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export const importRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/imports/:resource`,
    summary: 'Import a CSV or .xlsx file, all rows or none. dryRun=true previews',
    access: 'office',
    params: importParamsSchema,
    query: importQuerySchema,
    body: z.custom<Buffer>(Buffer.isBuffer, 'Required'),
    bodyFormat: { contentTypes: ['text/csv', XLSX_CONTENT_TYPE], maxBytes: MAX_IMPORT_BYTES },
    reply: z.extend(importReportSchema, z.partial(errorReplySchema).shape),
    async handle({ context, caller, params, query, body, request, response }) {
      const options = { ...query, language: getRequestLanguage(request) };
      const { report, error } = await importFile(context, caller, params.resource, body, options);
      // A refusal has the API's usual `error`, beside the report that details it.
      if (error) response.status(error.status);
      return { ...report, error };
    },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/imports/:resource/template`,
    summary: 'Download an import template, as CSV or with format=xlsx as a workbook',
    access: 'office',
    params: importParamsSchema,
    query: templateQuerySchema,
    produces: 'text/csv',
    async handle({ params: { resource }, query: { format }, request, response }) {
      const template = await createTemplate(resource, format, getRequestLanguage(request));
      sendDownload(response, `${resource}.${format}`, template);
    },
  }),
];
