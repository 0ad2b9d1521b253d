import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { THEME_PREFERENCES } from '../../constants/preferences';
import { usePreferences } from '../../hooks/usePreferences';
import { ChoiceChips } from './ChoiceChips';

export function ThemeField({ isAlwaysFilled }: { isAlwaysFilled?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { theme, changePreferences } = usePreferences();
  return (
    <ChoiceChips
      isAlwaysFilled={isAlwaysFilled}
      label={t('theme.label')}
      options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
      value={theme}
      onChange={(value) => changePreferences({ theme: value })}
    />
  );
}
