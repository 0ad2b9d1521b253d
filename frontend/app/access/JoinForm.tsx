import { parseJoinQr } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { CameraGate } from '../../components/camera/CameraGate';
import { QrViewfinder } from '../../components/camera/QrViewfinder';
import { ErrorNotice } from '../../components/feedback/ErrorNotice';
import { SubmitContext, TextField } from '../../components/forms/TextField';
import { MutedText } from '../../components/layouts/MutedText';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { RADIUS } from '../../constants/theme';
import { useJoinForm } from '../../hooks/worker/useJoinForm';

interface JoinScannerProps {
  onRead: (joinCode: string) => void;
  onDismiss: () => void;
}

function JoinScanner({ onRead, onDismiss }: JoinScannerProps): ReactElement {
  const { t } = useTranslation('access');
  const [hasReadOtherCode, setHasReadOtherCode] = useState(false);

  function handleQrRead(text: string): void {
    const joinCode = parseJoinQr(text);
    if (joinCode === null) return setHasReadOtherCode(true);
    onRead(joinCode);
    onDismiss();
  }

  return (
    <BottomSheet isVisible isScrollable={false} title={t('join.scan')} onDismiss={onDismiss}>
      <View style={styles.scanner}>
        <CameraGate
          explanation={t('join.cameraExplanation')}
          alternatives={<Button mode="tonal" label={t('join.type')} onPress={onDismiss} />}
        >
          {(onError) => (
            <QrViewfinder
              hint={t(hasReadOtherCode ? 'join.notJoinCode' : 'join.scanHint')}
              onQrRead={handleQrRead}
              onError={onError}
            />
          )}
        </CameraGate>
      </View>
    </BottomSheet>
  );
}

export function JoinForm(): ReactElement {
  const { t } = useTranslation('access');
  const { codeField, nameField, failureMessage, isSubmitting, submit } = useJoinForm();
  const [isScanning, setIsScanning] = useState(false);
  return (
    <SubmitContext value={submit}>
      <MutedText style={styles.instructions}>{t('join.instructions')}</MutedText>
      <Button
        mode="tonal"
        icon="qrcode-scan"
        label={t('join.scan')}
        onPress={() => setIsScanning(true)}
      />
      <TextField
        {...codeField}
        label={t('join.code')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <TextField {...nameField} label={t('join.name')} hint={t('join.nameHint')} />
      <ErrorNotice message={failureMessage} />
      <Button label={t('join.submit')} isLoading={isSubmitting} onPress={submit} />
      {isScanning && (
        <JoinScanner onRead={codeField.onChange} onDismiss={() => setIsScanning(false)} />
      )}
    </SubmitContext>
  );
}

const styles = StyleSheet.create({
  instructions: { textAlign: 'center' },
  scanner: { height: 420, flexShrink: 1, overflow: 'hidden', borderRadius: RADIUS.lg },
});
