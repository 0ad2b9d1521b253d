import type { FontSource } from 'expo-font';
import iconFont from '../generated/Icons.ttf';
import boldFont from '../generated/NunitoBold.ttf';
import regularFont from '../generated/NunitoRegular.ttf';

export const FONT_SOURCES = {
  NunitoRegular: regularFont,
  NunitoBold: boldFont,
  Icons: iconFont,
} satisfies Record<string, FontSource>;
