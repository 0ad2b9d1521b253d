import type { Language } from '@crewstamp/core';
import { createInstance } from 'i18next';
import { MESSAGES, type Messages } from '../locales';

type DottedKeys<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string ? Key : `${Key}.${DottedKeys<Tree[Key]>}`;
}[keyof Tree & string];

export type MessageKey = DottedKeys<Messages>;
export type Translate = (key: MessageKey, values?: Record<string, string | number>) => string;

const i18n = createInstance();
void i18n.init({
  resources: Object.fromEntries(
    Object.entries(MESSAGES).map(([language, translation]) => [language, { translation }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  // Templates escape their output, and e-mails are plain text.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translate {
  // i18next's own key types are global to a program, and dev/ compiles the app and the server together.
  const translate = i18n.getFixedT(language) as unknown as (key: string, options: object) => string;
  return (key, values) => translate(key, { replace: values, count: values?.count });
}
