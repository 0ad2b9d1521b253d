/** Converts the text of an optional field. Blank text clears the value. */
export function parseOptionalText(text: string): string | null {
  return text.trim() || null;
}

/** Parses a number with a decimal point or comma. Other text is returned for the schema to reject. */
export function parseDecimal(text: string): number | string {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : normalizedText;
}
