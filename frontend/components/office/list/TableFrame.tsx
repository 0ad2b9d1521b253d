import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';

interface TableFrameProps {
  label?: string;
  headerRow: ReactNode;
  children: ReactNode;
}

/** A bordered table whose `headerRow` stays in view while the other rows scroll. */
export function TableFrame({ label, headerRow, children }: TableFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {/* Unlike `hidden`, `clip` rounds the corners without disabling the sticky header. */}
      <div role="table" aria-label={label} style={{ overflow: 'clip', borderRadius: 'inherit' }}>
        <div role="rowgroup" style={{ position: 'sticky', top: 0, zIndex: 1 }}>
          {headerRow}
        </div>
        {children}
      </div>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
}));
