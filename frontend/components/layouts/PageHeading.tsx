import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { ButtonRow } from '../buttons/ButtonRow';
import { Heading } from './Heading';
import { MutedText } from './MutedText';
import { Row } from './Row';

interface PageHeadingProps {
  /** Must differ from the app bar's title. */
  title: string;
  subtitle?: string;
  /** Chips below the subtitle. */
  status?: ReactNode;
  /** Tonal buttons, then the main one. */
  actions?: ReactNode;
}

export function PageHeading({ title, subtitle, status, actions }: PageHeadingProps): ReactElement {
  const styles = useStyles();
  const isWide = useBreakpoint('wide');
  return (
    <View style={[styles.heading, isWide && styles.wideHeading]}>
      <View style={[styles.text, isWide && styles.wideText]}>
        <Heading variant="headlineSmall" style={styles.title}>
          {title}
        </Heading>
        {subtitle ? <MutedText>{subtitle}</MutedText> : null}
        {status ? <Row style={styles.status}>{status}</Row> : null}
      </View>
      {actions ? <ButtonRow>{actions}</ButtonRow> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: SPACING.md },
  wideHeading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  text: { gap: 2 },
  wideText: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
  status: { marginTop: SPACING.xs },
  title: { color: colors.primary },
}));
