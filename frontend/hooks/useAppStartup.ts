import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { FONT_SOURCES } from '../constants/fontSources';
import type { KeyValueStorage } from '../services/platform/types';
import { loadPreferences } from '../services/preferences';

// This must run before the first render, or the splash screen has already been hidden.
void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and preferences behind the splash screen. Returns true when the app can render. */
export function useAppStartup(storage: KeyValueStorage): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [arePreferencesLoaded, setArePreferencesLoaded] = useState(false);
  // A browser swaps a font in when it arrives. A phone needs it before the first layout.
  const canRenderText = Platform.OS === 'web' || areFontsLoaded || fontError !== null;
  const isReady = canRenderText && arePreferencesLoaded;

  useEffect(() => {
    void loadPreferences(storage).then(() => setArePreferencesLoaded(true));
  }, [storage]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
