import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppTheme } from '../../hooks/useAppTheme';

/** React Navigation's container with the app's colours and browser tab title. */
export function ThemedNavigationContainer<ParamList extends object>(
  props: ComponentProps<typeof NavigationContainer<ParamList>>,
): ReactElement {
  const { t } = useTranslation();
  const { dark, colors } = useAppTheme();
  const theme = useMemo<Theme>(
    () => ({
      dark,
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.error,
      },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer<ParamList>
      theme={theme}
      documentTitle={{
        formatter: (options) =>
          options?.title ? `${options.title} · ${t('appName')}` : t('appName'),
      }}
      {...props}
    />
  );
}
