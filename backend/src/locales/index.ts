import type { Language } from '@crewstamp/core';
import * as en from './en';

export type Messages = typeof en;

export const MESSAGES: Partial<Record<Language, Messages>> = { en: { ...en } };
