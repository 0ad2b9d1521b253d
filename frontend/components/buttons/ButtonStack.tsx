import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Stacks buttons at one width. */
export function ButtonStack({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({ stack: { width: '100%', maxWidth: 320, gap: SPACING.sm } });
