import { readFileSync } from 'node:fs';
import type { Language } from '@crewstamp/core';
import { listFiles } from './buildFiles';

function flattenTexts(tree: object, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Maps dotted keys, such as `clock.screens.Today`, to the texts of `namespaces`. */
export function indexTexts(namespaces: object): Map<string, string> {
  return new Map(flattenTexts(namespaces, ''));
}

/** Reads the files, because Playwright cannot import the app's modules. */
export function readAppTexts(language: Language): Set<string> {
  const namespaces = listFiles(`frontend/locales/${language}`, /\.json$/).map((filePath): object =>
    JSON.parse(readFileSync(filePath, 'utf8')),
  );
  return new Set(indexTexts(namespaces).values());
}
