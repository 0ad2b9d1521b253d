import { photoParamsSchema } from '@crewstamp/core';
import {
  decisionResultsSchema,
  batchExpenseDecisionSchema,
  expenseDecisionSchema,
  expensesQuerySchema,
  officeExpenseSchema,
} from '@crewstamp/core/office';
import {
  decideExpense,
  decideExpenses,
  getExpense,
  listExpenses,
} from '../../../services/expenses/decisions';
import { getReceiptPhotoPath } from '../../../services/expenses/receiptPhotos';
import { sendPhoto } from '../../files';
import { API_PREFIX, defineRoute, type Route } from '../../route';
import { defineResourceRoutes } from '../resourceRoutes';

export const expenseRoutes: Route[] = [
  ...defineResourceRoutes({
    path: 'expenses',
    itemName: 'an expense',
    itemSchema: officeExpenseSchema,
    get: getExpense,
    list: { query: expensesQuerySchema, run: listExpenses },
    update: { body: expenseDecisionSchema, run: decideExpense },
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/expenses/decisions`,
    summary: 'Approve or reject several expenses',
    access: 'office',
    body: batchExpenseDecisionSchema,
    reply: decisionResultsSchema,
    handle: ({ context, caller, body }) => decideExpenses(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/expenses/:id/photos/:photoId`,
    summary: 'Download a receipt photo',
    access: 'office',
    params: photoParamsSchema,
    produces: 'image/jpeg',
    handle({ context, caller, params, response }) {
      const expense = getExpense(context, caller, params.id);
      return sendPhoto(response, getReceiptPhotoPath(context, expense, params.photoId));
    },
  }),
];
