import type { Language } from '@crewstamp/core';
import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import * as pl from './pl';
import * as ptBR from './pt-BR';
import * as ro from './ro';
import * as uk from './uk';

export type Messages = typeof en;

export const MESSAGES: Record<Language, object> = { en, es, 'pt-BR': ptBR, de, fr, pl, ro, uk };
