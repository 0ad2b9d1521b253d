import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { ButtonRow } from '../buttons/ButtonRow';
import { Heading } from '../layouts/Heading';
import { ModalFrame } from './ModalFrame';

export interface DialogProps {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  children?: ReactNode;
  /** Buttons, with the main one last. They stay visible while the content scrolls. */
  actions?: ReactNode;
  /** Leaves the title to screen readers. */
  isTitleHidden?: boolean;
  /** Pass false while a press on the backdrop would discard work. */
  isBackdropEnabled?: boolean;
}

export function Dialog({
  isVisible,
  title,
  onDismiss,
  children,
  actions,
  isTitleHidden,
  isBackdropEnabled,
}: DialogProps): ReactElement | null {
  if (!isVisible) return null;
  return (
    <ModalFrame
      label={title}
      placement="center"
      onDismiss={onDismiss}
      isBackdropEnabled={isBackdropEnabled}
      style={styles.dialog}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, actions ? styles.contentAboveActions : null]}
      >
        {!isTitleHidden && <Heading>{title}</Heading>}
        {children}
      </ScrollView>
      {actions ? <ButtonRow style={styles.actions}>{actions}</ButtonRow> : null}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 460 },
  content: { gap: SPACING.lg, padding: SPACING.xl },
  // Half of the gap belongs to the actions, so that scrolled content does not touch them.
  contentAboveActions: { paddingBottom: SPACING.md },
  actions: { justifyContent: 'flex-end', padding: SPACING.xl, paddingTop: SPACING.md },
});
