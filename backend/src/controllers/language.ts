import { resolveLanguage, type Language } from '@crewstamp/core';
import type { Request } from 'express';

/** The `language` query parameter takes precedence over the Accept-Language header. */
export function getRequestLanguage(request: Request): Language {
  const { language } = request.query;
  return resolveLanguage([
    typeof language === 'string' ? language : '',
    ...request.acceptsLanguages(),
  ]);
}
