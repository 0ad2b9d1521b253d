// Renders the PNG icons in assets/icon/ and public/icons/ from mark.svg, and copies it for the server's pages.
import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND_COLOR = '#0072AE';
const TRANSPARENT = '#FFFFFF00';

const APP_ICONS = [
  { name: 'icon', sizePx: 1024, markSizePx: 700, background: BRAND_COLOR },
  { name: 'favicon', sizePx: 96, markSizePx: 76, background: BRAND_COLOR },
  // Android may mask everything outside a circle of 61% of the adaptive icon's width.
  { name: 'adaptive', sizePx: 1024, markSizePx: 460, background: TRANSPARENT },
  { name: 'splash', sizePx: 1024, markSizePx: 860, background: TRANSPARENT },
  { name: 'notification', sizePx: 96, markSizePx: 84, background: TRANSPARENT },
];

const WEB_MANIFEST_ICONS = [
  { name: 'icon-192', sizePx: 192, markSizePx: 132, background: BRAND_COLOR },
  { name: 'icon-512', sizePx: 512, markSizePx: 350, background: BRAND_COLOR },
  // A launcher may mask everything outside a circle of 80% of the width.
  { name: 'maskable-512', sizePx: 512, markSizePx: 290, background: BRAND_COLOR },
];

function resolvePath(relativePath) {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}

async function renderIcons(icons, outputDirectory) {
  for (const { name, sizePx, markSizePx, background } of icons) {
    const mark = await sharp(resolvePath('assets/icon/mark.svg')).resize(markSizePx).toBuffer();
    await sharp({ create: { width: sizePx, height: sizePx, channels: 4, background } })
      .composite([{ input: mark }])
      .png({ compressionLevel: 9 })
      .toFile(resolvePath(`${outputDirectory}/${name}.png`));
  }
}

await renderIcons(APP_ICONS, 'assets/icon');
await renderIcons(WEB_MANIFEST_ICONS, 'public/icons');
await copyFile(
  resolvePath('assets/icon/mark.svg'),
  resolvePath('../backend/src/views/templates/mark.svg'),
);
