import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import type { AppTheme } from '../constants/theme';

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

/** Returns a `useStyles` hook. `createStyles` runs at most once for each colour scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: AppTheme) => Styles,
): () => Styles {
  const cache = new Map<boolean, Styles>();
  function getStyles(theme: AppTheme): Styles {
    const styles = cache.get(theme.dark) ?? StyleSheet.create(createStyles(theme));
    cache.set(theme.dark, styles);
    return styles;
  }
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
