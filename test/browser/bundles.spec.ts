import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { DEMO_COMPANY, DEMO_PASSWORD, EMAIL_DOMAIN } from '../../dev/demo/people';
import { DEV_PATHS } from '../../dev/demoApi';
import { listFiles, NATIVE_SCRIPT_DIRECTORIES } from '../support/buildFiles';

// Markers are string literals, which survive minification.

const DEV_MARKERS = [
  DEMO_PASSWORD,
  DEMO_COMPANY.name,
  EMAIL_DOMAIN,
  ...Object.values(DEV_PATHS),
  'crewstamp-simulator',
  'simulator-panel',
  'The simulator is offline',
  'Code in view',
  'SMTP inbox',
];

const OFFICE_MARKERS = [
  '/api/v1',
  'rejected-punches',
  'Print QR poster',
  'QR-Aushang drucken',
  'NewClient',
];

const BUNDLE_DIRECTORIES = {
  server: 'backend/dist',
  web: 'frontend/dist',
  ...NATIVE_SCRIPT_DIRECTORIES,
};

function findMarkers(markers: string[], filePaths: string[]): string[] {
  const contents = filePaths.map((filePath) => readFileSync(filePath, 'utf8'));
  return markers.filter((marker) => contents.some((content) => content.includes(marker)));
}

test('every dev marker occurs in the source of dev/', () => {
  expect(findMarkers(DEV_MARKERS, listFiles('dev', /(?<!\.test)\.tsx?$/))).toEqual(DEV_MARKERS);
});

test('every office marker occurs in the web bundle', () => {
  expect(findMarkers(OFFICE_MARKERS, listFiles(BUNDLE_DIRECTORIES.web, /\.js$/))).toEqual(
    OFFICE_MARKERS,
  );
});

for (const [name, directory] of Object.entries(BUNDLE_DIRECTORIES)) {
  test(`the ${name} bundle holds no stand-in or test login`, () => {
    expect(findMarkers(DEV_MARKERS, listFiles(directory, /\.(js|json|css|html|eta|sql)$/))).toEqual(
      [],
    );
  });
}

for (const [name, directory] of Object.entries(NATIVE_SCRIPT_DIRECTORIES)) {
  test(`the ${name} bundle holds no office screen`, () => {
    expect(findMarkers(OFFICE_MARKERS, listFiles(directory, /\.js$/))).toEqual([]);
  });
}

for (const [name, directory] of Object.entries({
  web: BUNDLE_DIRECTORIES.web,
  ...NATIVE_SCRIPT_DIRECTORIES,
})) {
  test(`the ${name} bundle holds no unused icon`, () => {
    expect(findMarkers(['zodiac-aquarius'], listFiles(directory, /\.js$/))).toEqual([]);
  });
}
