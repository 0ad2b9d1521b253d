import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { useDeletionRequest } from '../../../hooks/worker/settings';
import { useStorageWrite } from '../../../hooks/worker/useStorageWrite';
import { useRetentionText } from './useRetentionText';

export function DeletionRequestSetting(): ReactElement {
  const { t } = useTranslation('settings');
  const { state, sendRequest } = useDeletionRequest();
  const { runWrite, errorMessage } = useStorageWrite();
  const retentionText = useRetentionText();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmRequest(): Promise<void> {
    if (await runWrite(sendRequest)) setIsConfirming(false);
  }

  if (state !== 'None') {
    return (
      <Notice
        tone={state === 'Sent' ? 'working' : 'neutral'}
        title={t(`deletion.states.${state}`)}
        message={`${t('deletion.answer')} ${retentionText}`}
      />
    );
  }

  return (
    <>
      <ListRow
        icon="account-remove-outline"
        label={t('deletion.label')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletion.question')}
        message={t('deletion.erased')}
        confirmLabel={t('deletion.confirm')}
        tone="error"
        errorMessage={errorMessage}
        onConfirm={confirmRequest}
        onDismiss={() => setIsConfirming(false)}
      >
        <MutedText variant="bodyLarge">{retentionText}</MutedText>
        <MutedText variant="bodyLarge">{t('deletion.answer')}</MutedText>
      </ConfirmDialog>
    </>
  );
}
