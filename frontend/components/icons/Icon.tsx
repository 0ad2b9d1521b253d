import createIconSet from '@expo/vector-icons/createIconSet';
import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { FONT_SOURCES } from '../../constants/fontSources';
import glyphMap from '../../generated/glyphMap.json';
import { useAppTheme } from '../../hooks/useAppTheme';

/** Write a name as a whole string literal: `npm run generate` subsets the font to those it finds. */
export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

const Glyph = createIconSet<string, 'Icons'>(glyphMap, 'Icons', FONT_SOURCES.Icons);

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 24, color }: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Glyph
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}
