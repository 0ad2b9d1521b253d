import {
  expenseRequestSchema,
  expenseSubmissionReplySchema,
  mileageClaimSchema,
  photoParamsSchema,
  receiptPhotoSchema,
} from '@crewstamp/core';
import { getReceiptPhotoPath, uploadReceiptPhoto } from '../../services/expenses/receiptPhotos';
import {
  getOwnExpense,
  submitExpense,
  submitMileageClaim,
} from '../../services/expenses/submission';
import { JPEG_BODY, sendPhoto } from '../files';
import { defineRoute, type Route } from '../route';

export const phoneExpenseRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/expenses',
    summary: 'Submit an expense',
    access: 'upload',
    body: expenseRequestSchema,
    reply: expenseSubmissionReplySchema,
    handle: ({ context, caller, body }) => submitExpense(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/expenses/mileage',
    summary: 'Submit a mileage claim, which the server prices',
    access: 'upload',
    body: mileageClaimSchema,
    reply: expenseSubmissionReplySchema,
    handle: ({ context, caller, body }) => submitMileageClaim(context, caller, body),
  }),
  defineRoute({
    method: 'put',
    path: '/expenses/:id/photos/:photoId',
    summary: 'Upload a receipt photo',
    access: 'upload',
    params: photoParamsSchema,
    ...JPEG_BODY,
    reply: receiptPhotoSchema,
    handle: ({ context, caller, params, body }) =>
      uploadReceiptPhoto(context, caller, params, body),
  }),
  defineRoute({
    method: 'get',
    path: '/expenses/:id/photos/:photoId',
    summary: "Download one of the caller's receipt photos",
    access: 'phone',
    params: photoParamsSchema,
    produces: 'image/jpeg',
    handle({ context, caller, params, response }) {
      const expense = getOwnExpense(context, caller, params.id);
      return sendPhoto(response, getReceiptPhotoPath(context, expense, params.photoId));
    },
  }),
];
