import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { MutedText } from './MutedText';
import { Row } from './Row';

interface PageHeadingProps {
  /** Must differ from the app bar's title. */
  title: string;
  subtitle?: string;
  actions?: ReactNode;
}

export function PageHeading({ title, subtitle, actions }: PageHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.heading}>
      <View style={styles.text}>
        <Text role="heading" aria-level={2} variant="headlineSmall" style={styles.title}>
          {title}
        </Text>
        {subtitle ? <MutedText>{subtitle}</MutedText> : null}
      </View>
      {actions ? <Row>{actions}</Row> : null}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: SPACING.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 220, gap: 2 },
  title: { color: colors.primary },
}));
