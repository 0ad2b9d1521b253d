import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/buttons/Button';
import { IconButton } from '../../../components/buttons/IconButton';
import { Row } from '../../../components/layouts/Row';
import { CONTENT_WIDTHS, DRAWER_WIDTH, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';

interface ArrivalPromptProps {
  siteName: string;
  onAccept: () => void;
  onDismiss: () => void;
}

/** A bar below the screen. It covers no control, since it can appear at any moment. */
export function ArrivalPrompt({ siteName, onAccept, onDismiss }: ArrivalPromptProps): ReactElement {
  const { t } = useTranslation(['arrival', 'notifications']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDrawerPermanent = useBreakpoint('wide');
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: isDrawerPermanent ? DRAWER_WIDTH : 0 },
      ]}
    >
      <Row style={styles.content}>
        <Text variant="titleSmall" numberOfLines={4} style={styles.message}>
          {t('notifications:arrival.title', { site: siteName })}
        </Text>
        <View style={styles.actions}>
          <Button label={t('clockIn')} onPress={onAccept} style={styles.acceptButton} />
          <IconButton icon="close" label={t('notNow')} onPress={onDismiss} />
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { alignItems: 'center', backgroundColor: colors.primaryContainer },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTHS.regular,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  // The message takes the spare width. The actions fill a line only after they have wrapped.
  message: {
    flexGrow: 100,
    flexBasis: 240,
    marginRight: SPACING.sm,
    color: colors.onPrimaryContainer,
  },
  actions: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  acceptButton: { flexGrow: 1, flexShrink: 1 },
}));
