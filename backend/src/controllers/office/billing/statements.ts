import { idParamsSchema } from '@crewstamp/core';
import {
  billingSettingsChangeSchema,
  billingSettingsSchema,
  createPageSchema,
  formatStatementNumber,
  newStatementSchema,
  statementPdfQuerySchema,
  statementPreviewSchema,
  statementSchema,
  statementScopeSchema,
  statementsQuerySchema,
  statementSummarySchema,
  unbilledClientsSchema,
} from '@crewstamp/core/office';
import {
  getBillingSettings,
  updateBillingSettings,
} from '../../../services/billing/billingSettings';
import {
  getStatement,
  issueStatement,
  listStatements,
  listUnbilledClients,
  previewStatement,
  renderStatementFile,
} from '../../../services/billing/statements';
import { writeXeroInvoice } from '../../../services/billing/xeroInvoice';
import { sendDownload } from '../../files';
import { getRequestLanguage } from '../../language';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const statementRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/billing/settings`,
    summary: 'Get the settings for client statements',
    access: 'office',
    reply: billingSettingsSchema,
    handle: ({ context, caller }) => getBillingSettings(context, caller),
  }),
  defineRoute({
    method: 'patch',
    path: `${API_PREFIX}/billing/settings`,
    summary: 'Change the settings for future client statements',
    access: 'office',
    body: billingSettingsChangeSchema,
    reply: billingSettingsSchema,
    handle: ({ context, caller, body }) => updateBillingSettings(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/billing/unbilled`,
    summary: 'Sum the approved time and expenses that are not billed yet, by client',
    access: 'office',
    reply: unbilledClientsSchema,
    handle: async ({ context, caller }) => ({ items: await listUnbilledClients(context, caller) }),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/billing/preview`,
    summary: "Preview a client's next statement, and what is missing from it",
    access: 'office',
    query: statementScopeSchema,
    reply: statementPreviewSchema,
    handle: ({ context, caller, query }) => previewStatement(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/statements`,
    summary: "Issue a client's next statement",
    access: 'office',
    body: newStatementSchema,
    reply: statementSchema,
    status: 201,
    handle: ({ context, caller, body, request }) =>
      issueStatement(context, caller, body, getRequestLanguage(request)),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/statements`,
    summary: 'List statements',
    access: 'office',
    query: statementsQuerySchema,
    reply: createPageSchema(statementSummarySchema),
    handle: ({ context, caller, query }) => listStatements(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/statements/:id`,
    summary: 'Get a statement',
    access: 'office',
    params: idParamsSchema,
    reply: statementSchema,
    handle: ({ context, caller, params }) => getStatement(context, caller, params.id),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/statements/:id/pdf`,
    summary: 'Download a statement with its hours and receipts',
    access: 'office',
    params: idParamsSchema,
    query: statementPdfQuerySchema,
    produces: 'application/pdf',
    async handle({ context, caller, params, query, response }) {
      const statement = getStatement(context, caller, params.id);
      const pdf = await renderStatementFile(context, caller, statement, query.jobReports);
      sendDownload(response, `${formatStatementNumber(statement.number)}.pdf`, Buffer.from(pdf));
    },
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/statements/:id/xero`,
    summary: 'Download a statement as a Xero sales invoice',
    access: 'office',
    params: idParamsSchema,
    produces: 'text/csv',
    handle({ context, caller, params, response }) {
      const statement = getStatement(context, caller, params.id);
      sendDownload(
        response,
        `${formatStatementNumber(statement.number)}.csv`,
        writeXeroInvoice(statement),
      );
    },
  }),
];
