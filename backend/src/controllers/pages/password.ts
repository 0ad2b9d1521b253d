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
import type { Page } from '../../views/pages';
import { getRequestLanguage } from '../language';
import { getClientAddress, type Route } from '../route';
import { definePageRoute, type PageResult } from './pageRoute';

const FORGOT_PASSWORD_PATH = '/auth/forgot-password';
const FORGOT_PASSWORD_FORM = {
  template: 'forgotPassword',
  title: 'access.forgotPassword.title',
} as const;

const NO_MAILER_RESULT: PageResult = {
  page: {
    template: 'message',
    title: 'access.forgotPassword.title',
    text: 'access.forgotPassword.askAdministrator',
  },
};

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
    handle: ({ context }) =>
      context.mailer
        ? { page: { ...FORGOT_PASSWORD_FORM, email: '', isInvalid: false } }
        : NO_MAILER_RESULT,
  }),
  definePageRoute({
    method: 'post',
    path: FORGOT_PASSWORD_PATH,
    summary: 'E-mail a password reset link',
    body: z.object({ email: z._default(z.string(), '') }),
    async handle({ context, request, body }) {
      if (!context.mailer) return NO_MAILER_RESULT;
      const email = emailSchema.safeParse(body.email).data;
      if (!email)
        return {
          status: 400,
          page: { ...FORGOT_PASSWORD_FORM, email: body.email, isInvalid: true },
        };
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
