import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider, type ProviderProps } from 'react-native-paper';
import { useStore } from 'zustand';
import { Icon, type IconName } from '../components/icons/Icon';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { preferencesStore } from '../services/preferences';

const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
  // In a browser the ripple costs a layout and three frames per tap. index.html tints the control instead.
  rippleEffectEnabled: Platform.OS !== 'web',
};

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useStore(preferencesStore, (preferences) => preferences.theme);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Keyboards, pickers and scroll bars are drawn by the system, which must know the scheme too.
  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
    if (Platform.OS === 'web') {
      document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
    } else {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    }
  }, [theme, preference]);

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
