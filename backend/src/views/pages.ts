import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Language } from '@crewstamp/core';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@crewstamp/core/office';
import { Eta } from 'eta';
import { TEMPLATES_DIRECTORY } from '../resources';
import type { CodeChannel } from '../services/access/oneTimeCodes';
import { getTranslator, type MessageKey } from '../services/i18n';

export interface SignInPage {
  template: 'signIn';
  email: string;
  invalidField?: 'email' | 'password';
  canSendEmail: boolean;
  canSendSms: boolean;
  forgotPasswordUrl: string;
}

export interface PageLink {
  href: string;
  label: MessageKey;
}

/** A template's name with the values that it reads. */
export type Page = { title: MessageKey } & (
  | SignInPage
  | { template: 'enterCode'; email: string; channel: CodeChannel; isInvalid: boolean }
  | { template: 'forgotPassword'; email: string; isInvalid: boolean; link?: PageLink }
  | { template: 'setPassword'; email: string; companyName: string; isInvalid: boolean }
  | { template: 'message'; text: MessageKey; email?: string; link?: PageLink }
);

const templates = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });
const stylesheet = readFileSync(path.join(TEMPLATES_DIRECTORY, 'page.css'), 'utf8');
const markBase64 = readFileSync(path.join(TEMPLATES_DIRECTORY, 'mark.svg'), 'base64');
const passwordLength = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

export function renderPage(page: Page, language: Language): string {
  return templates.render(page.template, {
    ...page,
    language,
    stylesheet,
    markUrl: `data:image/svg+xml;base64,${markBase64}`,
    passwordLength,
    t: getTranslator(language),
  });
}
