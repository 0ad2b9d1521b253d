import type { ScrollView, View } from 'react-native';
import { SPACING } from '../../constants/theme';

/** `section` must be a direct child of `scrollView`, with `collapsable={false}`. */
export function scrollToSection(scrollView: ScrollView | null, section: View | null): void {
  section?.measure((_x, y) => scrollView?.scrollTo({ y: y - SPACING.lg }));
}
