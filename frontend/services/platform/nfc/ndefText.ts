const UTF16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

/** Hermes' TextDecoder supports only UTF-8. NDEF text is big-endian unless it has a BOM. */
function decodeUtf16(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer);
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  let text = '';
  for (let offset = 0; offset + 1 < bytes.length; offset += 2) {
    text += String.fromCharCode(view.getUint16(offset, isLittleEndian));
  }
  return text.replace(/^\uFEFF/, '');
}

/** The `payload` of a text record is a status byte, a language tag and the encoded text. */
export function decodeNdefText(payload: readonly number[]): string {
  const statusByte = payload[0] ?? 0;
  const textBytes = Uint8Array.from(payload.slice(1 + (statusByte & LANGUAGE_LENGTH_MASK)));
  return statusByte & UTF16_FLAG ? decodeUtf16(textBytes) : new TextDecoder().decode(textBytes);
}
