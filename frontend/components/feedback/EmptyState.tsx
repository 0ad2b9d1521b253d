import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING, type Tone } from '../../constants/theme';
import type { IconName } from '../icons/Icon';
import { IconDisc } from '../icons/IconDisc';
import { MutedText } from '../layouts/MutedText';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tone?: Tone;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} tone={tone} size={64} />
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.textBlock}>
        <Text variant="titleMedium" style={styles.text}>
          {title}
        </Text>
        {message ? <MutedText style={styles.text}>{message}</MutedText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  textBlock: { width: '100%', maxWidth: 380, gap: SPACING.xs },
  text: { textAlign: 'center' },
});
