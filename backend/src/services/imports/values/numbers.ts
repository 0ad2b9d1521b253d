import type { Coordinates } from '@crewstamp/core';
import { parseAngle, parseCoordinates } from '@crewstamp/core/office';
import { ImportError } from '../errors';

const DECIMAL_PATTERN = /^[-+]?\d+([.,]\d+)?(e[-+]?\d+)?$/i;

function parseNumber(text: string): number {
  if (!DECIMAL_PATTERN.test(text)) throw new ImportError('UnreadableNumber');
  return Number(text.replace(',', '.'));
}

export function parseMeters(text: string): number {
  return parseNumber(text.replace(/ ?[mм]$/i, ''));
}

export function parseDegrees(text: string, axis: keyof Coordinates): number {
  // A spreadsheet can also write degrees with an exponent.
  return parseAngle(text, axis) ?? parseNumber(text);
}

/** Reads one axis of a latitude and a longitude that share a cell. */
export function parseCoordinatePair(text: string, axis: keyof Coordinates): number {
  const coordinates = parseCoordinates(text);
  if (!coordinates) throw new ImportError('UnreadableCoordinates');
  return coordinates[axis];
}
