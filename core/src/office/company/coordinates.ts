import type { Coordinates } from '../../sites/geofence';

const AXES = {
  lat: { hemispheres: 'NS', maxDegrees: 90 },
  lng: { hemispheres: 'EW', maxDegrees: 180 },
};
const MAX_PAIR_LENGTH = 100;

const DECIMAL = String.raw`(\d{1,9}(?:[.,]\d{1,20})?)`;
/** Captures a sign or hemisphere, degrees, minutes, seconds, and a hemisphere. */
const ANGLE_PATTERN = new RegExp(
  `^([-+NSEW])? ?${DECIMAL}(?: ?°(?: ?${DECIMAL}(?: ?'(?: ?${DECIMAL} ?"?)?)?)?)? ?([NSEW])?$`,
);

const URL_DEGREES = String.raw`(-?\d{1,3}\.\d+)`;
const URL_PAIR = `${URL_DEGREES},[+ ]?${URL_DEGREES}`;
/** Patterns for a marker take precedence over those for the centre of the view. */
const URL_PATTERNS = [
  `^.*!3d${URL_DEGREES}!4d${URL_DEGREES}`,
  `mlat=${URL_DEGREES}&mlon=${URL_DEGREES}`,
  `[?&](?:q|query|coordinate|destination|daddr)=${URL_PAIR}`,
  `(?:^geo:|/place/|/search/)${URL_PAIR}`,
  `(?:@|[?&]ll=)${URL_PAIR}`,
  `map=[\\d.]+/${URL_DEGREES}/${URL_DEGREES}`,
  `cp=${URL_DEGREES}~${URL_DEGREES}`,
].map((pattern) => new RegExp(pattern));

function normalizeAngle(text: string): string {
  return text
    .trim()
    .toUpperCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/º/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
}

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/**
 * Parses decimal degrees (with a point or a comma) or degrees, minutes and seconds. Returns null for
 * other text. The range of `axis` is not checked.
 */
export function parseAngle(text: string, axis: keyof Coordinates): number | null {
  const match = ANGLE_PATTERN.exec(normalizeAngle(text));
  if (!match) return null;
  const [, prefix, degrees, minutes, seconds, suffix] = match;
  const direction = prefix ?? suffix ?? '+';
  if (prefix && suffix) return null;
  if (!`+-${AXES[axis].hemispheres}`.includes(direction)) return null;
  if (parseDecimal(minutes) >= 60 || parseDecimal(seconds) >= 60) return null;

  const magnitude =
    parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  return '-SW'.includes(direction) ? -magnitude : magnitude;
}

function parsePair(latText: string, lngText: string): Coordinates | null {
  // Two integers are refused, because "52,52" is one number.
  if (!/[.,°º]/.test(latText) || !/[.,°º]/.test(lngText)) return null;
  const lat = parseAngle(latText, 'lat');
  const lng = parseAngle(lngText, 'lng');
  if (lat === null || lng === null) return null;
  return Math.abs(lat) <= AXES.lat.maxDegrees && Math.abs(lng) <= AXES.lng.maxDegrees
    ? { lat, lng }
    : null;
}

function parseMapUrl(url: string): Coordinates | null {
  // Only ASCII escapes are decoded, because decodeURIComponent throws on a truncated UTF-8 sequence.
  const decodedUrl = url.replace(/%[0-7][\da-f]/gi, (escape) => decodeURIComponent(escape));
  for (const pattern of URL_PATTERNS) {
    const [, latText, lngText] = pattern.exec(decodedUrl) ?? [];
    if (latText && lngText) return parsePair(latText, lngText);
  }
  return null;
}

/** Parses a latitude followed by a longitude, or a map URL that holds them. Returns null otherwise. */
export function parseCoordinates(text: string): Coordinates | null {
  const content = text.trim().replace(/^\((.*)\)$/, '$1');
  if (/^(https?|geo):/i.test(content)) return parseMapUrl(content);
  if (content.length > MAX_PAIR_LENGTH) return null;

  // Commas and spaces also occur inside an angle, so each one is tried as the separator.
  for (const { 0: separator, index } of content.matchAll(/[,;/\s]+/g)) {
    const coordinates = parsePair(content.slice(0, index), content.slice(index + separator.length));
    if (coordinates) return coordinates;
  }
  return null;
}
