import type { ReactElement } from 'react';
import { SPACING } from '../../constants/theme';
import { useBackgroundColor } from '../../contexts/BackgroundContext';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { MutedText } from '../layouts/MutedText';

// The dimensions of Paper's outlined TextInput.
export const FIELD_HEIGHT = 50;
export const FIELD_TOP_MARGIN = 6;

interface InsetLabelProps {
  label: string;
  hasError: boolean;
}

/** A label on the top border of a field that is not a text input. The control names itself. */
export function InsetLabel({ label, hasError }: InsetLabelProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useBackgroundColor();
  return (
    <MutedText
      aria-hidden
      variant="bodySmall"
      numberOfLines={1}
      maxFontSizeMultiplier={1.5}
      style={[styles.label, { backgroundColor }, hasError && styles.invalid]}
    >
      {label}
    </MutedText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: 'absolute',
    top: -SPACING.sm,
    left: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: SPACING.xs,
    pointerEvents: 'none',
  },
  invalid: { color: colors.error },
}));
