import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/feedback/ErrorBoundary';
import { GestureRoot } from '../components/layouts/GestureRoot';
import { LanguageProvider } from '../contexts/LanguageContext';
import { PlatformProvider, type PlatformProviderProps } from '../contexts/PlatformContext';
import { SnackbarProvider } from '../contexts/SnackbarContext';
import { ThemeProvider } from '../contexts/ThemeProvider';
import { useAppStartup } from '../hooks/useAppStartup';

export function AppProviders({
  platform,
  Camera,
  children,
}: PlatformProviderProps): ReactElement | null {
  const isReady = useAppStartup(platform.keyValueStorage);
  if (!isReady) return null;

  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformProvider platform={platform} Camera={Camera}>
          <LanguageProvider>
            <ThemeProvider>
              <StatusBar style="light" />
              <SnackbarProvider>
                <ErrorBoundary>{children}</ErrorBoundary>
              </SnackbarProvider>
            </ThemeProvider>
          </LanguageProvider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
