import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../constants/theme';

/** Returns true when the window is at least as wide as `breakpoint`. */
export function useBreakpoint(breakpoint: keyof typeof BREAKPOINTS): boolean {
  return useWindowDimensions().width >= BREAKPOINTS[breakpoint];
}
