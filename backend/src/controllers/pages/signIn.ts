import { emailSchema, shortCodeSchema } from '@crewstamp/core';
import type { Request } from 'express';
import * as z from 'zod/mini';
import { requestOneTimeCode } from '../../services/access/oneTimeCodes';
import {
  authorizePhone,
  checkAuthorization,
  listCandidateAccounts,
  type Authorization,
} from '../../services/access/phoneSignIn';
import type { ServerContext } from '../../services/context';
import { parseInput } from '../../services/errors';
import type { Page, SignInPage } from '../../views/pages';
import { getRequestLanguage } from '../language';
import { getClientAddress, type Route } from '../route';
import {
  appendRequestQuery,
  definePageRoute,
  FORGOT_PASSWORD_PATH,
  SIGN_IN_PATH,
  type PageResult,
} from './pageRoute';

const authorizationQuerySchema = z.object({
  device: shortCodeSchema,
  redirect_uri: z.string(),
  state: z.string().check(z.minLength(1), z.maxLength(256)),
  code_challenge: z.string().check(z.regex(/^[\w-]{43}$/)),
  code_challenge_method: z.optional(z.literal('S256')),
});

const channelSchema = z.enum(['email', 'sms']);

const signInFormSchema = z.object({
  email: z._default(z.string(), ''),
  password: z._default(z.string(), ''),
  /** Set by the buttons that ask for a one-time code. */
  sendCodeBy: z.optional(channelSchema),
  code: z.optional(z.string()),
  channel: z._default(channelSchema, 'email'),
});

function readAuthorization(context: ServerContext, request: Request): Authorization {
  const query = parseInput(authorizationQuerySchema, request.query);
  return checkAuthorization(context, {
    deviceCode: query.device,
    redirectUri: query.redirect_uri,
    state: query.state,
    codeChallenge: query.code_challenge,
  });
}

function buildSignInPage(
  context: ServerContext,
  request: Request,
  email = '',
  invalidField?: SignInPage['invalidField'],
): Page {
  return {
    template: 'signIn',
    title: 'access.signIn.title',
    email,
    invalidField,
    canSendEmail: context.mailer !== null,
    canSendSms: context.smsSender !== null,
    forgotPasswordUrl: appendRequestQuery(FORGOT_PASSWORD_PATH, request),
  };
}

async function submitSignInForm(
  context: ServerContext,
  request: Request,
  form: z.infer<typeof signInFormSchema>,
): Promise<PageResult> {
  const authorization = readAuthorization(context, request);
  const email = emailSchema.safeParse(form.email).data;
  if (!email) return { status: 400, page: buildSignInPage(context, request, form.email, 'email') };

  const address = getClientAddress(request);
  const channel = form.sendCodeBy ?? form.channel;
  const codePage = { template: 'enterCode', title: 'access.code.title', email, channel } as const;

  if (form.sendCodeBy) {
    const [account] = listCandidateAccounts(context, authorization.companyId, email);
    await requestOneTimeCode(context, account, {
      email,
      address,
      channel,
      language: getRequestLanguage(request),
    });
    return { page: { ...codePage, isInvalid: false } };
  }
  if (form.code !== undefined) {
    const redirectTo = await authorizePhone(context, authorization, {
      email,
      address,
      code: form.code,
    });
    return redirectTo ? { redirectTo } : { status: 401, page: { ...codePage, isInvalid: true } };
  }
  const redirectTo = await authorizePhone(context, authorization, {
    email,
    address,
    password: form.password,
  });
  return redirectTo
    ? { redirectTo }
    : { status: 401, page: buildSignInPage(context, request, email, 'password') };
}

export const signInPageRoutes: Route[] = [
  definePageRoute({
    method: 'get',
    path: SIGN_IN_PATH,
    summary: 'Show the sign-in page of a registered device',
    handle({ context, request }) {
      readAuthorization(context, request);
      return { page: buildSignInPage(context, request) };
    },
  }),
  definePageRoute({
    method: 'post',
    path: SIGN_IN_PATH,
    summary: 'Sign in with a password or a one-time code, or ask for a code',
    body: signInFormSchema,
    handle: ({ context, request, body }) => submitSignInForm(context, request, body),
  }),
];
