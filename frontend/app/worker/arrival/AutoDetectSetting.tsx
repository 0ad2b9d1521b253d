import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionButton } from '../../../components/buttons/PermissionButton';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import { Notice } from '../../../components/feedback/Notice';
import { useAutoDetect } from '../../../hooks/worker/sites/arrival';
import { AutoDetectOffNotice } from './AutoDetectOffNotice';

export function AutoDetectSetting(): ReactElement {
  const { t } = useTranslation('arrival');
  const autoDetect = useAutoDetect();
  const { notifications } = autoDetect.permissions;
  const isOn = autoDetect.status === 'On';
  // A browser shows the prompt in the page, so its settings are not worth a visit.
  const isBlockedInBrowser = notifications === 'Blocked' && !autoDetect.runsInBackground;
  return (
    <>
      <SwitchRow
        label={t('autoDetect.label')}
        hint={t(autoDetect.runsInBackground ? 'autoDetect.hint' : 'autoDetect.browserHint')}
        value={isOn}
        onChange={isOn ? autoDetect.turnOff : autoDetect.turnOn}
      />
      <AutoDetectOffNotice autoDetect={autoDetect} />
      {notifications && notifications !== 'Granted' && !isBlockedInBrowser && (
        <Notice tone="neutral" icon="bell-off-outline" message={t('autoDetect.notificationsOff')}>
          <PermissionButton
            label={t('autoDetect.allowNotifications')}
            status={notifications}
            onRequest={autoDetect.requestNotifications}
          />
        </Notice>
      )}
    </>
  );
}
