import { idParamsSchema } from '@crewstamp/core';
import {
  batchReviewDecisionSchema,
  createPageSchema,
  decisionResultsSchema,
  entryAmendmentSchema,
  reviewItemSchema,
  reviewQuerySchema,
  singleReviewDecisionSchema,
} from '@crewstamp/core/office';
import { amendCorrectionRequest } from '../../../services/time/correctionRequests';
import {
  decideReviewItem,
  decideReviewItems,
  listReviewItems,
} from '../../../services/time/review';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const reviewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/review-items`,
    summary: 'List the flagged entries, rejected punches and correction requests that wait',
    access: 'office',
    query: reviewQuerySchema,
    reply: createPageSchema(reviewItemSchema),
    handle: ({ context, caller, query }) => listReviewItems(context, caller, query),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/review-items/decision`,
    summary: 'Accept or reject a review item',
    access: 'office',
    body: singleReviewDecisionSchema,
    handle: ({ context, caller, body }) =>
      decideReviewItem(context, caller, body.item, body.decision),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/review-items/decisions`,
    summary: 'Accept or reject several review items',
    access: 'office',
    body: batchReviewDecisionSchema,
    reply: decisionResultsSchema,
    handle: async ({ context, caller, body }) => ({
      results: await decideReviewItems(context, caller, body.items, body.decision),
    }),
  }),
  defineRoute({
    method: 'post',
    path: `${API_PREFIX}/correction-requests/:id/amend`,
    summary: 'Accept a correction request with other times or another site',
    access: 'office',
    params: idParamsSchema,
    body: entryAmendmentSchema,
    handle: ({ context, caller, params, body }) =>
      amendCorrectionRequest(context, caller, params.id, body),
  }),
];
