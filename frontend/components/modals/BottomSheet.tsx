import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { IconButton } from '../buttons/IconButton';
import type { DialogProps } from './Dialog';
import { ModalFrame } from './ModalFrame';

interface BottomSheetProps extends Omit<
  DialogProps,
  'actions' | 'isTitleHidden' | 'isBackdropEnabled'
> {
  /** Pass false when a child scrolls, such as a FlatList. */
  isScrollable?: boolean;
}

/** A modal sheet at the bottom of a narrow screen. On a wide screen it is centred. */
export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  children,
  isScrollable = true,
}: BottomSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const isWide = useBreakpoint('wide');
  if (!isVisible) return null;

  const content = <View style={styles.content}>{children}</View>;
  return (
    <ModalFrame
      label={title}
      placement={isWide ? 'center' : 'bottom'}
      onDismiss={onDismiss}
      style={isWide ? styles.centered : styles.docked}
    >
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="titleLarge" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t('close')} onPress={onDismiss} />
      </View>
      {isScrollable ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          {content}
        </ScrollView>
      ) : (
        content
      )}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  centered: { maxWidth: 500 },
  docked: { borderRadius: RADIUS.xl, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  content: { flexShrink: 1, gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.md },
});
