/** The back office is web-only. */
export function isOfficePage(): boolean {
  return false;
}
