import { ImportError } from '@crewstamp/backend/services/imports/errors';
import {
  parseBoolean,
  parseLanguage,
  parseRole,
  parseWorkOrderStatus,
} from '@crewstamp/backend/services/imports/values/choices';
import { inferDateOrder, parseDateTime } from '@crewstamp/backend/services/imports/values/dates';
import {
  parseCoordinatePair,
  parseDegrees,
  parseMeters,
} from '@crewstamp/backend/services/imports/values/numbers';
import {
  isFieldErrorCode,
  normalizeShortCode,
  parseAmount,
  parseChecklist,
  parseErrorReply,
  parseJoinQr,
  parseSiteCode,
  resolveLanguage,
} from '@crewstamp/core';
import { parseCoordinates } from '@crewstamp/core/office';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeNdefText } from '../../../frontend/services/platform/nfc/ndefText';
import {
  badDateArbitrary,
  badNumberArbitrary,
  badTextArbitrary,
  getFuzzOptions,
} from '../../support/badValues';

const PARSERS: Record<string, (text: string) => unknown> = {
  normalizeShortCode,
  parseBoolean,
  parseChecklist,
  parseCoordinates,
  parseJoinQr,
  parseLanguage,
  parseMeters,
  parseRole,
  parseSiteCode,
  parseWorkOrderStatus,
  decodeNdefText: (text) => decodeNdefText([...Buffer.from(text)]),
  inferDateOrder: (text) => inferDateOrder([text]),
  parseAmount: (text) => parseAmount(text, 'EUR'),
  parseCoordinatePair: (text) => parseCoordinatePair(text, 'lng'),
  parseDateTime: (text) => parseDateTime(text, 'DayFirst'),
  parseDegrees: (text) => parseDegrees(text, 'lat'),
  resolveLanguage: (text) => resolveLanguage([text]),
};

const syntaxArbitrary = fc.constantFrom(
  ...'.,:-/°TZN ',
  '31.12.',
  '25:61',
  'geo:',
  'https://',
  'https://maps.example/?q=',
  '/@',
);
const textArbitrary = fc
  .array(fc.oneof(syntaxArbitrary, badTextArbitrary, badNumberArbitrary, badDateArbitrary), {
    maxLength: 4,
  })
  .map((parts) => parts.join(''));

test.for(Object.entries(PARSERS))('%s returns data or throws an ImportError', ([, parseText]) => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      try {
        const result = parseText(text);
        expect(result).not.toBeNaN();
        expect(result).not.toBeTypeOf('function');
      } catch (error) {
        if (!(error instanceof ImportError)) throw error;
      }
    }),
    getFuzzOptions(300),
  );
});

test('an inherited property name is not an API error code', () => {
  expect(parseErrorReply({ error: { code: 'constructor', message: '' } })).toBeNull();
});

test('an inherited property name is not a field error code', () => {
  expect(isFieldErrorCode('constructor')).toBe(false);
});
