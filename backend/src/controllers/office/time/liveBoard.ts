import {
  createPageSchema,
  decisionCountsSchema,
  MAX_DECISION_COUNT,
  presenceQuerySchema,
  presenceSchema,
  presenceSummarySchema,
  setupProgressSchema,
  weekHoursSchema,
} from '@crewstamp/core/office';
import {
  getDecisionCounts,
  getPresenceSummary,
  getSetupProgress,
  getWeekHours,
  listPresence,
} from '../../../services/time/liveBoard';
import { API_PREFIX, defineRoute, type Route } from '../../route';

export const liveBoardRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/live-board/people`,
    summary: 'List who is working, on break, late for an order or off',
    access: 'office',
    query: presenceQuerySchema,
    reply: createPageSchema(presenceSchema),
    handle: ({ context, caller, query }) => listPresence(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/live-board/summary`,
    summary: 'Count people by status, for the company and for each site',
    access: 'office',
    reply: presenceSummarySchema,
    handle: ({ context, caller }) => getPresenceSummary(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/live-board/hours`,
    summary: 'Get the minutes worked on each of the last 7 days',
    access: 'office',
    reply: weekHoursSchema,
    handle: ({ context, caller }) => getWeekHours(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/decision-counts`,
    summary: `Count what waits for a decision, up to ${MAX_DECISION_COUNT} of each kind`,
    access: 'office',
    reply: decisionCountsSchema,
    handle: ({ context, caller }) => getDecisionCounts(context, caller),
  }),
  defineRoute({
    method: 'get',
    path: `${API_PREFIX}/setup-progress`,
    summary: 'Get the set-up steps that the company has completed',
    access: 'office',
    reply: setupProgressSchema,
    handle: ({ context, caller }) => getSetupProgress(context, caller),
  }),
];
