import { Platform } from 'react-native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, hero: 40, pill: 999 } as const;
/** Minimum window widths. The drawer is permanent from `wide`. */
export const BREAKPOINTS = { regular: 360, wide: 768, desktop: 1100 } as const;
export const CONTENT_WIDTHS = { regular: 760, wide: 1280 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const APP_BAR_HEIGHT = 60;
export const DRAWER_WIDTH = 264;
export const DISABLED_OPACITY = 0.45;
export const SLIDE_IN = { distance: 16, durationMs: 140 } as const;
/** Large type follows the system's text size only this far, so that long words stay whole. */
export const MAX_HEADING_FONT_SCALE = 1.4;

// Each weight is its own family. Use `FONT_FAMILIES.bold`: `fontWeight` would synthesize a bold.
const FONT_FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';
export const FONT_FAMILIES = {
  regular: `NunitoRegular${FONT_FALLBACK}`,
  bold: `NunitoBold${FONT_FALLBACK}`,
} as const;

const lightColors = {
  primary: '#0072AE',
  onPrimary: '#FFFFFF',
  primaryContainer: '#D6E4FF',
  onPrimaryContainer: '#001955',
  secondary: '#4A6072',
  onSecondary: '#FFFFFF',
  secondaryContainer: '#D6E4FF',
  onSecondaryContainer: '#001955',
  tertiary: '#00696E',
  onTertiary: '#FFFFFF',
  tertiaryContainer: '#C5EEF0',
  onTertiaryContainer: '#002022',
  working: '#1B7A43',
  onWorking: '#FFFFFF',
  workingContainer: '#D7F3E0',
  onWorkingContainer: '#0A4423',
  attention: '#8A5A00',
  onAttention: '#FFFFFF',
  attentionContainer: '#FFEDC7',
  onAttentionContainer: '#573800',
  error: '#B3261E',
  onError: '#FFFFFF',
  errorContainer: '#FCE4E1',
  onErrorContainer: '#6E120D',
  shell: '#0072AE',
  onShell: '#FFFFFF',
  onShellVariant: '#EAF4FF',
  shellContainer: '#D6E4FF',
  onShellContainer: '#001955',
  shellOutline: 'rgba(255, 255, 255, 0.24)',
  // It darkens, because a lighter `shell` gives `onShell` a contrast below 4.5.
  shellRipple: 'rgba(0, 0, 0, 0.28)',
  badge: '#F5BE5B',
  onBadge: '#432C00',
  background: '#F7F9FC',
  onBackground: '#171C21',
  surface: '#FFFFFF',
  onSurface: '#171C21',
  surfaceVariant: '#E8EDF4',
  onSurfaceVariant: '#4B5661',
  surfaceDisabled: 'rgba(23, 28, 33, 0.12)',
  onSurfaceDisabled: 'rgba(23, 28, 33, 0.38)',
  outline: '#737F8B',
  outlineVariant: '#D8DFE8',
  inverseSurface: '#2A3138',
  inverseOnSurface: '#EEF1F6',
  inversePrimary: '#8ECDFF',
  shadow: '#000000',
  scrim: '#000000',
  onScrim: '#FFFFFF',
  backdrop: 'rgba(12, 22, 32, 0.5)',
  elevation: {
    level0: 'transparent',
    level1: '#FFFFFF',
    level2: '#F3F7FB',
    level3: '#EDF3F9',
    level4: '#EAF1F8',
    level5: '#E5EEF7',
  },
};

type AppColors = typeof lightColors;

const darkColors: AppColors = {
  primary: '#8ECDFF',
  onPrimary: '#00344F',
  primaryContainer: '#1E3F66',
  onPrimaryContainer: '#D6E4FF',
  secondary: '#B4C8DA',
  onSecondary: '#1F3240',
  secondaryContainer: '#1E3F66',
  onSecondaryContainer: '#D6E4FF',
  tertiary: '#80D4D9',
  onTertiary: '#00373A',
  tertiaryContainer: '#004F53',
  onTertiaryContainer: '#C5EEF0',
  working: '#7EDBA0',
  onWorking: '#00391A',
  workingContainer: '#153F27',
  onWorkingContainer: '#BDF0CE',
  attention: '#F5BE5B',
  onAttention: '#432C00',
  attentionContainer: '#463308',
  onAttentionContainer: '#FFE1A8',
  error: '#FFB4AB',
  onError: '#690005',
  errorContainer: '#54201D',
  onErrorContainer: '#FFDAD6',
  shell: '#004B74',
  onShell: '#FFFFFF',
  onShellVariant: '#CDE5FA',
  shellContainer: '#D6E4FF',
  onShellContainer: '#001955',
  shellOutline: 'rgba(255, 255, 255, 0.2)',
  shellRipple: 'rgba(255, 255, 255, 0.2)',
  badge: '#F5BE5B',
  onBadge: '#432C00',
  background: '#101418',
  onBackground: '#E2E6EB',
  surface: '#1B2127',
  onSurface: '#E2E6EB',
  surfaceVariant: '#2B343D',
  onSurfaceVariant: '#B7C1CC',
  surfaceDisabled: 'rgba(226, 230, 235, 0.12)',
  onSurfaceDisabled: 'rgba(226, 230, 235, 0.38)',
  outline: '#87929E',
  outlineVariant: '#343E48',
  inverseSurface: '#E2E6EB',
  inverseOnSurface: '#20272E',
  inversePrimary: '#005F92',
  shadow: '#000000',
  scrim: '#000000',
  onScrim: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  elevation: {
    level0: 'transparent',
    level1: '#1B2127',
    level2: '#1F272E',
    level3: '#232C35',
    level4: '#252F38',
    level5: '#28333E',
  },
};

/** The meaning of a colour. `onShell` is for controls on a blue background. */
export type Tone = 'primary' | 'neutral' | 'working' | 'attention' | 'error' | 'onShell';

export interface ToneColors {
  color: string;
  onColor: string;
  container: string;
  onContainer: string;
}

export interface AppTheme extends MD3Theme {
  colors: AppColors;
  tones: Record<Tone, ToneColors>;
}

function createTones(colors: AppColors): AppTheme['tones'] {
  type ColorName = Exclude<keyof AppColors, 'elevation'>;
  const createTone = (
    color: ColorName,
    onColor: ColorName,
    container: ColorName,
    onContainer: ColorName,
  ): ToneColors => ({
    color: colors[color],
    onColor: colors[onColor],
    container: colors[container],
    onContainer: colors[onContainer],
  });
  return {
    primary: createTone('primary', 'onPrimary', 'primaryContainer', 'onPrimaryContainer'),
    neutral: createTone('onSurfaceVariant', 'surface', 'surfaceVariant', 'onSurfaceVariant'),
    working: createTone('working', 'onWorking', 'workingContainer', 'onWorkingContainer'),
    attention: createTone('attention', 'onAttention', 'attentionContainer', 'onAttentionContainer'),
    error: createTone('error', 'onError', 'errorContainer', 'onErrorContainer'),
    onShell: createTone('onShell', 'shell', 'shellContainer', 'onShellContainer'),
  };
}

/** Paper's type scale in Nunito: body text is regular, and every other variant is bold. */
const fonts = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([variant, font]) => {
    const isRegular = variant === 'default' || variant.startsWith('body');
    const fontFamily = isRegular ? FONT_FAMILIES.regular : FONT_FAMILIES.bold;
    return [variant, { ...font, fontFamily, fontWeight: '400', letterSpacing: 0 }];
  }),
) as MD3Theme['fonts'];

function createTheme(colors: AppColors, dark: boolean): AppTheme {
  return { ...DefaultTheme, dark, colors, fonts, tones: createTones(colors) };
}

export const LIGHT_THEME = createTheme(lightColors, false);
export const DARK_THEME = createTheme(darkColors, true);
