import type { ApiErrorCode } from '@crewstamp/core';
import type { Request } from 'express';
import type { MessageKey } from '../../services/i18n';
import { renderPage, type Page } from '../../views/pages';
import { prepareErrorResponse } from '../errorHandler';
import { getRequestLanguage } from '../language';
import { defineRoute, type Route, type RouteInput } from '../route';

export type PageResult = { page: Page; status?: number } | { redirectTo: string };

interface PageRoute<Body> extends Pick<
  Route<'public', unknown, unknown, Body>,
  'method' | 'path' | 'summary' | 'body'
> {
  handle(input: RouteInput<'public', unknown, unknown, Body>): PageResult | Promise<PageResult>;
}

export const SIGN_IN_PATH = '/auth/sign-in';
export const FORGOT_PASSWORD_PATH = '/auth/forgot-password';

const PROBLEM_MESSAGES: Partial<Record<ApiErrorCode, MessageKey>> = {
  InvalidInput: 'access.problem.invalidLink',
  DeviceNotRegistered: 'access.problem.deviceNotRegistered',
  RateLimited: 'access.problem.rateLimited',
};

/** Returns `path` with the query of `request`, which holds the app's authorization request. */
export function appendRequestQuery(path: string, request: Request): string {
  return path + request.originalUrl.replace(/^[^?]*/, '');
}

/** Defines a route that answers with HTML, also when its handler throws. */
export function definePageRoute<Body>(route: PageRoute<Body>): Route {
  return defineRoute({
    ...route,
    access: 'public',
    bodyFormat: 'form',
    produces: 'text/html',
    async handle(input) {
      const { context, request, response } = input;
      const language = getRequestLanguage(request);
      try {
        const result = await route.handle(input);
        if ('redirectTo' in result) response.redirect(303, result.redirectTo);
        else response.status(result.status ?? 200).send(renderPage(result.page, language));
      } catch (error) {
        const { code } = prepareErrorResponse(context.logger, error, request, response);
        const text = PROBLEM_MESSAGES[code] ?? 'access.problem.unavailable';
        response.send(
          renderPage({ template: 'message', title: 'access.problem.title', text }, language),
        );
      }
    },
  });
}
