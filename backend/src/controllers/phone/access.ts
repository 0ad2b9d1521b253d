import {
  deviceStatusQuerySchema,
  deviceStatusReplySchema,
  joinRequestSchema,
  tokenReplySchema,
  tokenRequestSchema,
} from '@crewstamp/core';
import { exchangeAuthorizationCode } from '../../services/access/phoneSignIn';
import { completeHandover, signOut } from '../../services/access/sessions';
import { getDeviceStatus, joinCompany } from '../../services/company/deviceActivation';
import { defineRoute, getClientAddress, type Route } from '../route';

export const accessRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/device/status',
    summary: 'Get the status of a device code',
    access: 'public',
    query: deviceStatusQuerySchema,
    reply: deviceStatusReplySchema,
    async handle({ context, query, request, response }) {
      const status = await getDeviceStatus(context, query.code, getClientAddress(request));
      if (status === 'Revoked') response.status(403);
      return { status };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/device/join',
    summary: 'Ask a company to register this device',
    access: 'public',
    body: joinRequestSchema,
    reply: deviceStatusReplySchema,
    handle: async ({ context, body, request }) => ({
      status: await joinCompany(context, body, getClientAddress(request)),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange an authorization code for tokens',
    access: 'public',
    body: tokenRequestSchema,
    reply: tokenReplySchema,
    handle: ({ context, body, request }) =>
      exchangeAuthorizationCode(context, body, getClientAddress(request)),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: "End the phone's token. Its hand-over token stays valid",
    access: 'upload',
    handle: ({ context, caller }) => signOut(context, caller),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/handover/complete',
    summary: "Report an empty queue, which ends both of the phone's tokens",
    access: 'upload',
    handle: ({ context, caller }) => completeHandover(context, caller),
  }),
];
