import {
  deletionRequestSchema,
  idParamsSchema,
  languageChangeSchema,
  workerStateSchema,
} from '@crewstamp/core';
import { setOwnLanguage } from '../../services/company/people';
import { requestDeletion } from '../../services/privacy/deletionRequests';
import { getWorkerState } from '../../services/workerState';
import { defineRoute, type Route } from '../route';

export const meRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/state',
    summary: "Get the caller's profile, recent entries and expenses, and a renewed token",
    access: 'phone',
    reply: workerStateSchema,
    etag: 'body',
    handle: ({ context, caller }) => getWorkerState(context, caller),
  }),
  defineRoute({
    method: 'put',
    path: '/me/language',
    summary: "Set the language of the caller's e-mails",
    access: 'phone',
    body: languageChangeSchema,
    handle: ({ context, caller, body }) => setOwnLanguage(context, caller, body.language),
  }),
  defineRoute({
    method: 'post',
    path: '/deletion-requests',
    summary: "Ask the company to delete the caller's data",
    access: 'upload',
    body: idParamsSchema,
    reply: deletionRequestSchema,
    handle: ({ context, caller, body }) => requestDeletion(context, caller, body.id),
  }),
];
