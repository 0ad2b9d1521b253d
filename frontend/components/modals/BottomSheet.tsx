import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { IconButton } from '../buttons/IconButton';
import { Heading } from '../layouts/Heading';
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
        <Heading style={styles.title}>{title}</Heading>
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
    alignItems: 'flex-start',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  // The padding centres the first line on the close button.
  title: { flex: 1, paddingVertical: 10 },
  content: { flexShrink: 1, gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.md },
});
