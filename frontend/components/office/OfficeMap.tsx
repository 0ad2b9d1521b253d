import type { ReactElement } from 'react';
import { View, type PointerEvent } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useOfficeSession } from '../../hooks/office/session';
import { createThemedStyles } from '../../hooks/useAppTheme';
import { SiteMap } from '../maps/SiteMap';
import type { SiteMapProps } from '../maps/types';

/** Leaflet focuses itself on mousedown, which scrolls a partly hidden map away from the pointer. */
function focusWithoutScrolling({ target }: PointerEvent): void {
  if (target instanceof Element) {
    target.closest<HTMLElement>('[tabindex]')?.focus({ preventScroll: true });
  }
}

/** The site map in a frame that fits into a scrolling page. */
export function OfficeMap(props: Omit<SiteMapProps, 'tileKey'>): ReactElement {
  const styles = useStyles();
  const { tileKey } = useOfficeSession();
  return (
    <View onPointerDown={focusWithoutScrolling} style={styles.frame}>
      <SiteMap {...props} tileKey={tileKey} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    height: 320,
    overflow: 'hidden',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
}));
