import type { ApiErrorCode } from '@crewstamp/core';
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

const PROBLEM_MESSAGES: Partial<Record<ApiErrorCode, MessageKey>> = {
  InvalidInput: 'access.problem.invalidLink',
  DeviceNotRegistered: 'access.problem.deviceNotRegistered',
  RateLimited: 'access.problem.rateLimited',
};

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
