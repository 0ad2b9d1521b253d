export const SITE_TOKEN_LENGTH = 24;
const SITE_CODE_PATTERN = new RegExp(`^site:([\\w-]{${SITE_TOKEN_LENGTH}})$`);

/** The text of a site's QR code and NFC tag. */
export function formatSiteCode(siteToken: string): string {
  return `site:${siteToken}`;
}

/** Returns the site token in scanned `text`, or null when the text is not a site code. */
export function parseSiteCode(text: string): string | null {
  return SITE_CODE_PATTERN.exec(text.trim())?.[1] ?? null;
}
