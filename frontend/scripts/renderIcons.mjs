// Renders the PNG icons in assets/icon/ from mark.svg.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND_COLOR = '#0072AE';
const TRANSPARENT = '#FFFFFF00';

const ICONS = [
  { name: 'icon', sizePx: 1024, markSizePx: 700, background: BRAND_COLOR },
  { name: 'favicon', sizePx: 96, markSizePx: 76, background: BRAND_COLOR },
  // Android may mask everything outside a circle of 61% of the adaptive icon's width.
  { name: 'adaptive', sizePx: 1024, markSizePx: 460, background: TRANSPARENT },
  { name: 'splash', sizePx: 1024, markSizePx: 860, background: TRANSPARENT },
  { name: 'notification', sizePx: 96, markSizePx: 84, background: TRANSPARENT },
];

function getIconPath(fileName) {
  return fileURLToPath(new URL(`../assets/icon/${fileName}`, import.meta.url));
}

for (const { name, sizePx, markSizePx, background } of ICONS) {
  const mark = await sharp(getIconPath('mark.svg')).resize(markSizePx).toBuffer();
  await sharp({ create: { width: sizePx, height: sizePx, channels: 4, background } })
    .composite([{ input: mark }])
    .png({ compressionLevel: 9 })
    .toFile(getIconPath(`${name}.png`));
}
