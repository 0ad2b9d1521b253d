import { base32crockford, base64urlnopad } from '@scure/base';
import { computeSha256 } from '../identifiers';

export const SHORT_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{8}$/;
export const SHORT_CODE_BYTE_COUNT = 5;
const JOIN_QR_PREFIX = 'join:';

/** Encodes the first 40 bits of `bytes` as 8 Crockford base32 characters. */
export function encodeShortCode(bytes: Uint8Array): string {
  return base32crockford.encode(bytes.slice(0, SHORT_CODE_BYTE_COUNT));
}

export function deriveDeviceCode(installId: string): string {
  return encodeShortCode(computeSha256(installId));
}

/** Undoes typing differences: case, spaces, dashes, and O, I or L for 0 or 1. */
export function normalizeShortCode(typedCode: string): string {
  return typedCode
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function formatJoinQr(joinCode: string): string {
  return JOIN_QR_PREFIX + joinCode;
}

/** Returns the join code in the text of a QR code, or null when it holds none. */
export function parseJoinQr(text: string): string | null {
  const joinCode = text.slice(JOIN_QR_PREFIX.length);
  return text.startsWith(JOIN_QR_PREFIX) && SHORT_CODE_PATTERN.test(joinCode) ? joinCode : null;
}

/** The S256 transform of RFC 7636. */
export function deriveCodeChallenge(codeVerifier: string): string {
  return base64urlnopad.encode(computeSha256(codeVerifier));
}
