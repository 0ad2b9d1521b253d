import { emailSchema } from '@crewstamp/core';
import { passwordSchema } from '@crewstamp/core/office';
import type { Request } from 'express';
import * as z from 'zod/mini';
import {
  checkPasswordLink,
  requestPasswordReset,
  SET_PASSWORD_PATH,
  setPasswordByLink,
  type LinkAccount,
} from '../../services/access/passwordLinks';
import { parseInput } from '../../services/errors';
import type { Page, PageLink } from '../../views/pages';
import { getRequestLanguage } from '../language';
import { getClientAddress, type Route } from '../route';
import {
  appendRequestQuery,
  definePageRoute,
  FORGOT_PASSWORD_PATH,
  SIGN_IN_PATH,
  type PageResult,
} from './pageRoute';

const EXPIRED_LINK_RESULT: PageResult = {
  status: 410,
  page: {
    template: 'message',
    title: 'access.setPassword.expiredTitle',
    text: 'access.setPassword.expired',
    link: { href: FORGOT_PASSWORD_PATH, label: 'access.setPassword.requestNew' },
  },
};

const linkQuerySchema = z.object({ key: z.string() });

function readLinkKey(request: Request): string {
  return parseInput(linkQuerySchema, request.query).key;
}

/** The app's sign-in window has no back button. Other visitors have no `device` and get no link. */
function buildSignInLink(request: Request): PageLink | undefined {
  if (!request.query.device) return undefined;
  return { href: appendRequestQuery(SIGN_IN_PATH, request), label: 'access.forgotPassword.back' };
}

function buildForgotPasswordPage(request: Request, email: string, isInvalid: boolean): Page {
  return {
    template: 'forgotPassword',
    title: 'access.forgotPassword.title',
    email,
    isInvalid,
    link: buildSignInLink(request),
  };
}

function buildNoMailerPage(request: Request): Page {
  return {
    template: 'message',
    title: 'access.forgotPassword.title',
    text: 'access.forgotPassword.askAdministrator',
    link: buildSignInLink(request),
  };
}

function buildSetPasswordPage({ email, companyName }: LinkAccount, isInvalid: boolean): Page {
  return {
    template: 'setPassword',
    title: 'access.setPassword.title',
    email,
    companyName,
    isInvalid,
  };
}

function buildPasswordSavedPage({ role }: LinkAccount): Page {
  const page = { template: 'message', title: 'access.setPassword.savedTitle' } as const;
  return role === 'Admin'
    ? {
        ...page,
        text: 'access.setPassword.savedForAdministrator',
        link: { href: '/office', label: 'access.setPassword.openOffice' },
      }
    : {
        ...page,
        text: 'access.setPassword.savedForWorker',
        link: { href: '/app', label: 'access.setPassword.openApp' },
      };
}

export const passwordPageRoutes: Route[] = [
  definePageRoute({
    method: 'get',
    path: FORGOT_PASSWORD_PATH,
    summary: 'Show the form that asks for a password reset link',
    handle: ({ context, request }) => ({
      page: context.mailer
        ? buildForgotPasswordPage(request, '', false)
        : buildNoMailerPage(request),
    }),
  }),
  definePageRoute({
    method: 'post',
    path: FORGOT_PASSWORD_PATH,
    summary: 'E-mail a password reset link',
    body: z.object({ email: z._default(z.string(), '') }),
    async handle({ context, request, body }) {
      if (!context.mailer) return { page: buildNoMailerPage(request) };
      const email = emailSchema.safeParse(body.email).data;
      if (!email) return { status: 400, page: buildForgotPasswordPage(request, body.email, true) };
      await requestPasswordReset(context, {
        email,
        address: getClientAddress(request),
        language: getRequestLanguage(request),
      });
      return {
        page: {
          template: 'message',
          title: 'access.forgotPassword.sentTitle',
          text: 'access.forgotPassword.sent',
          email,
          link: buildSignInLink(request),
        },
      };
    },
  }),
  definePageRoute({
    method: 'get',
    path: SET_PASSWORD_PATH,
    summary: 'Show the form of an invitation or reset link',
    async handle({ context, request }) {
      const account = await checkPasswordLink(
        context,
        readLinkKey(request),
        getClientAddress(request),
      );
      return account ? { page: buildSetPasswordPage(account, false) } : EXPIRED_LINK_RESULT;
    },
  }),
  definePageRoute({
    method: 'post',
    path: SET_PASSWORD_PATH,
    summary: 'Set a password with an invitation or reset link',
    body: z.object({ password: z._default(z.string(), '') }),
    async handle({ context, request, body }) {
      const key = readLinkKey(request);
      const account = await checkPasswordLink(context, key, getClientAddress(request));
      if (!account) return EXPIRED_LINK_RESULT;
      if (!passwordSchema.safeParse(body.password).success)
        return { status: 400, page: buildSetPasswordPage(account, true) };
      const isSaved = await setPasswordByLink(context, key, body.password);
      return isSaved ? { page: buildPasswordSavedPage(account) } : EXPIRED_LINK_RESULT;
    },
  }),
];
