import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { PickerField } from '../../../components/forms/PickerField';
import { ThemeField } from '../../../components/forms/ThemeField';
import { Icon } from '../../../components/icons/Icon';
import { Card } from '../../../components/layouts/Card';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { ListRow } from '../../../components/lists/ListRow';
import { getLanguageOption } from '../../../constants/preferences';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreferences } from '../../../hooks/usePreferences';
import { useAccount, useDevice } from '../../../hooks/worker/access';
import { AutoDetectSetting } from '../arrival/AutoDetectSetting';
import type { WorkerNavigation } from '../routes';
import { DeletionRequestSetting } from './DeletionRequestSetting';

function DisplaySettings(): ReactElement {
  const { t } = useTranslation(['common', 'settings']);
  const { availableLanguages } = useLanguage();
  const { language, changePreferences } = usePreferences();

  return (
    <Card title={t('settings:sections.display')}>
      <PickerField
        label={t('language.label')}
        options={[
          { value: 'system' as const, label: t('language.system') },
          ...availableLanguages.map(getLanguageOption),
        ]}
        value={language ?? 'system'}
        onChange={(value) => changePreferences({ language: value === 'system' ? null : value })}
      />
      <ThemeField />
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation<WorkerNavigation>();
  const { confirmSignOut } = usePunchFlow();
  const { displayName, companyName } = useAccount();
  const device = useDevice();

  return (
    <Screen>
      <DisplaySettings />
      <Card>
        <AutoDetectSetting />
      </Card>
      <Card title={t('sections.privacy')}>
        <ListRow
          icon="eye-outline"
          label={t('privacy.title')}
          right={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate('Privacy')}
        />
        <DeletionRequestSetting />
      </Card>
      <Card title={t('common:account')}>
        {displayName ? (
          <DetailRow icon="account-outline" label={t('signedInAs')} value={displayName}>
            <MutedText>{companyName}</MutedText>
          </DetailRow>
        ) : null}
        <DetailRow icon="cellphone" label={t('deviceCode')} value={device.code} />
        <Button
          mode="outlined"
          icon="logout"
          label={t('common:signOut')}
          onPress={confirmSignOut}
        />
      </Card>
    </Screen>
  );
}
