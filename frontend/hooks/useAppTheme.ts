import { memoize } from '@crewstamp/core';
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
  const getStyles = memoize(
    (theme: AppTheme) => StyleSheet.create(createStyles(theme)),
    (theme) => theme.dark,
  );
  return function useStyles() {
    return getStyles(useAppTheme());
  };
}
