import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { ThemeField } from '../../../components/forms/ThemeField';
import { AccountMenu } from '../../../components/navigation/AccountMenu';
import { getLanguageOption } from '../../../constants/preferences';
import { useOfficeSession, useOfficeSignOut } from '../../../hooks/office/session';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreferences } from '../../../hooks/usePreferences';

export function OfficeAccountMenu(): ReactElement {
  const { t } = useTranslation();
  const { person, company } = useOfficeSession();
  const signOut = useOfficeSignOut();
  const { language, availableLanguages } = useLanguage();
  const { changePreferences } = usePreferences();

  return (
    <AccountMenu
      name={person.displayName}
      detail={company.name}
      items={[{ label: t('signOut'), icon: 'logout', onPress: signOut }]}
    >
      <ChoiceChips
        isAlwaysFilled
        label={t('language.label')}
        options={availableLanguages.map(getLanguageOption)}
        value={language}
        onChange={(value) => changePreferences({ language: value })}
      />
      <ThemeField isAlwaysFilled />
    </AccountMenu>
  );
}
