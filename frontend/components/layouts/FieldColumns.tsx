import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useBreakpoint } from '../../hooks/useBreakpoint';

/** Puts fields in equal columns on a wide screen, and below each other on a narrow one. */
export function FieldColumns({ children }: PropsWithChildren): ReactElement {
  const isWide = useBreakpoint('wide');
  return (
    <View style={[styles.fields, isWide && styles.columns]}>
      {Children.map(children, (child) =>
        child ? <View style={isWide && styles.column}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
