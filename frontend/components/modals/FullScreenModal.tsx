import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { APP_BAR_HEIGHT, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { IconButton } from '../buttons/IconButton';
import { Heading } from '../layouts/Heading';
import { ModalLayer } from './ModalLayer';

interface FullScreenModalProps {
  title: string;
  onDismiss: () => void;
  /** Icon buttons in the `onShell` tone. */
  actions?: ReactNode;
  children: ReactNode;
}

/** Covers the window, with its own app bar. It is visible while mounted. */
export function FullScreenModal({
  title,
  onDismiss,
  actions,
  children,
}: FullScreenModalProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label={title} onDismiss={onDismiss}>
      <View style={[styles.shell, { paddingTop: insets.top }]}>
        <View style={styles.bar}>
          <IconButton icon="close" tone="onShell" label={t('close')} onPress={onDismiss} />
          <Heading style={styles.title}>{title}</Heading>
          {actions}
        </View>
        <View style={[styles.body, { paddingBottom: insets.bottom }]}>{children}</View>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  shell: { flex: 1, backgroundColor: colors.shell },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: APP_BAR_HEIGHT,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, color: colors.onShell },
  body: { flex: 1, backgroundColor: colors.background },
}));
