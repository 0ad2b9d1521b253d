import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { ButtonRow } from '../buttons/ButtonRow';
import { CopyButton } from './CopyButton';

export function CopyableText({
  text,
  copyLabel,
}: {
  text: string;
  copyLabel: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <ButtonRow>
      <Text selectable variant="bodyMedium" style={styles.text}>
        {text}
      </Text>
      <CopyButton label={copyLabel} text={text} />
    </ButtonRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    minWidth: 0,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
