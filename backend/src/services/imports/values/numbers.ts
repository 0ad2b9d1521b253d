import type { Coordinates } from '@crewstamp/core';
import { ImportError } from '../errors';

const DECIMAL = String.raw`\d{1,9}(?:[.,]\d{1,20})?(?:e[-+]?\d{1,2})?`;
const METERS_PATTERN = new RegExp(`^(${DECIMAL}) ?m?$`, 'i');
/** Degrees have a sign or a hemisphere, never both. */
const DEGREES_PATTERNS = {
  lat: new RegExp(`^(?:[-−+]?${DECIMAL}°?|${DECIMAL}°? ?[NS])$`, 'i'),
  lng: new RegExp(`^(?:[-−+]?${DECIMAL}°?|${DECIMAL}°? ?[EW])$`, 'i'),
};
// Both numbers need decimals, because "52,52" is one number and not a pair.
const PAIR_PATTERN =
  /^\(?([-−+]?\d{1,3}[.,]\d+°?(?: ?[NS])?)[,;/\s]+([-−+]?\d{1,3}[.,]\d+°?(?: ?[EW])?)\)?$/i;

function parseMagnitude(text: string): number {
  return Number.parseFloat(text.replace(/^\D/, '').replace(',', '.'));
}

export function parseMeters(text: string): number {
  if (!METERS_PATTERN.test(text)) throw new ImportError('UnreadableNumber');
  return parseMagnitude(text);
}

export function parseDegrees(text: string, axis: keyof Coordinates): number {
  if (!DEGREES_PATTERNS[axis].test(text)) throw new ImportError('UnreadableNumber');
  return /^[-−]|[SW]$/i.test(text) ? -parseMagnitude(text) : parseMagnitude(text);
}

/** Reads one axis of a latitude and a longitude that share a cell. */
export function parseCoordinatePair(text: string, axis: keyof Coordinates): number {
  const degrees = PAIR_PATTERN.exec(text)?.[axis === 'lat' ? 1 : 2];
  if (!degrees) throw new ImportError('UnreadableCoordinates');
  return parseDegrees(degrees, axis);
}
