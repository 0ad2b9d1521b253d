import {
  correctionRequestInputSchema,
  entryNoteSchema,
  idParamsSchema,
  punchBatchReplySchema,
  punchBatchSchema,
} from '@crewstamp/core';
import { submitCorrectionRequest } from '../../services/time/correctionRequests';
import { setEntryNote } from '../../services/time/entryNotes';
import { receivePunches } from '../../services/time/punchIntake';
import { defineRoute, type Route } from '../route';

export const timeRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/punches',
    summary: 'Deliver a batch of punches',
    access: 'upload',
    body: punchBatchSchema,
    reply: punchBatchReplySchema,
    handle: async ({ context, caller, body }) => ({
      results: await receivePunches(context, caller, body),
    }),
  }),
  defineRoute({
    method: 'put',
    path: '/time-entries/:id/note',
    summary: "Set the note of one of the caller's entries",
    access: 'upload',
    params: idParamsSchema,
    body: entryNoteSchema,
    handle: ({ context, caller, params, body }) =>
      setEntryNote(context, caller, params.id, body.note),
  }),
  defineRoute({
    method: 'put',
    path: '/correction-requests/:id',
    summary: 'Report missed or wrong time',
    access: 'upload',
    params: idParamsSchema,
    body: correctionRequestInputSchema,
    handle: ({ context, caller, params, body }) =>
      submitCorrectionRequest(context, caller, params.id, body),
  }),
];
