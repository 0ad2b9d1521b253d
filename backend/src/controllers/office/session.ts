import {
  officeSessionSchema,
  officeSignInReplySchema,
  officeSignInSchema,
} from '@crewstamp/core/office';
import { getOfficeSession, signInToOffice } from '../../services/access/officeSignIn';
import { signOut } from '../../services/access/sessions';
import { API_PREFIX, defineRoute, getClientAddress, type Route } from '../route';

const path = `${API_PREFIX}/session`;

export const sessionRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path,
    summary: 'Sign an administrator in',
    access: 'public',
    body: officeSignInSchema,
    reply: officeSignInReplySchema,
    handle: ({ context, body, request }) =>
      signInToOffice(context, body, getClientAddress(request)),
  }),
  defineRoute({
    method: 'get',
    path,
    summary: 'Get the signed-in administrator and their company',
    access: 'administrator',
    reply: officeSessionSchema,
    handle: ({ context, caller }) => getOfficeSession(context, caller),
  }),
  defineRoute({
    method: 'delete',
    path,
    summary: 'Sign out',
    access: 'administrator',
    handle: ({ context, caller }) => signOut(context, caller),
  }),
];
