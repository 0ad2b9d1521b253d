import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useAutoDetect } from '../../../hooks/worker/sites/arrival';
import { AutoDetectOffNotice } from './AutoDetectOffNotice';

/** For Today. It shows until the worker grants the permission or declines. */
export function AutoDetectNotice(): ReactElement {
  const { t } = useTranslation('arrival');
  const autoDetect = useAutoDetect();
  return (
    <AutoDetectOffNotice autoDetect={autoDetect}>
      <Button
        mode="text"
        tone="neutral"
        label={t('autoDetect.keepOff')}
        onPress={autoDetect.turnOff}
      />
    </AutoDetectOffNotice>
  );
}
