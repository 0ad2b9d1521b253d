import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native-paper';
import { MAX_HEADING_FONT_SCALE } from '../../constants/theme';

interface HeadingProps extends Omit<TextProps<never>, 'ref'> {
  level?: 1 | 2;
}

/** The title of a screen, dialog or sheet. Its type is large, so a long word may exceed the line. */
export function Heading({
  level = 2,
  variant = 'titleLarge',
  ...textProps
}: HeadingProps): ReactElement {
  return (
    <Text
      {...textProps}
      role="heading"
      aria-level={level}
      variant={variant}
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      android_hyphenationFrequency="normal"
    />
  );
}
