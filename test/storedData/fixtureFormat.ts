import path from 'node:path';
import { PROJECT_DIRECTORY } from '../support/project';
import type { Credentials } from '../support/signIn';

export const FIXTURES_DIRECTORY = path.join(PROJECT_DIRECTORY, 'test/fixtures/storedData');

export interface StoredRead {
  url: string;
  bearer: 'administrator' | 'worker';
  /** The reply of a route that returns one stored record. */
  record?: object;
  /** The reply of a route that returns a stored file. */
  fileBase64?: string;
}

/** `manifest.json`: what the release that wrote the fixture read from it. */
export interface Manifest {
  schemaVersion: number;
  storeFormatVersion: number;
  writtenAt: string;
  administrator: Credentials;
  bearers: Record<StoredRead['bearer'] | 'apiKey', string>;
  rowCounts: Record<string, number>;
  reads: StoredRead[];
}

/** `phone.json`: a `DeviceStorage`, with its photos in base64. */
export type StoredPhone = Record<'items' | 'secrets' | 'photos', Record<string, string>>;
