import { FontDisplay, type FontSource } from 'expo-font';
import iconFont from '../generated/Icons.woff2';
import boldFont from '../generated/NunitoBold.woff2';
import regularFont from '../generated/NunitoRegular.woff2';

export const FONT_SOURCES = {
  NunitoRegular: { uri: regularFont, display: FontDisplay.SWAP },
  NunitoBold: { uri: boldFont, display: FontDisplay.SWAP },
  Icons: { uri: iconFont, display: FontDisplay.BLOCK },
} satisfies Record<string, FontSource>;
