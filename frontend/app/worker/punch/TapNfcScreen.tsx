import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Animation } from '../../../components/animations/Animation';
import { Button } from '../../../components/buttons/Button';
import { IconDisc } from '../../../components/icons/IconDisc';
import { LoadingState } from '../../../components/feedback/LoadingState';
import { Heading } from '../../../components/layouts/Heading';
import { MutedText } from '../../../components/layouts/MutedText';
import { Screen } from '../../../components/layouts/Screen';
import { usePlatform } from '../../../contexts/PlatformContext';
import { SPACING } from '../../../constants/theme';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useNfcStatus } from '../../../hooks/worker/device/useNfcStatus';
import { useSiteCodePunch } from '../../../hooks/worker/time/useSiteCodePunch';
import type { WorkerScreenProps } from '../routes';
import { PunchProblem, UnrecognizedCode } from './PunchProblem';

const ARTWORK_SIZE = 240;

interface TagPromptProps {
  hint: string;
  /** `texts` is null when the read failed or the user closed the system's sheet. */
  onResult: (texts: string[] | null) => void;
}

/** Waits for one tag while it is mounted. */
function TagPrompt({ hint, onResult }: TagPromptProps): ReactElement {
  const { t } = useTranslation('clock');
  const { colors } = useAppTheme();
  const { nfcReader } = usePlatform();
  const prompt = t('nfc.prompt');
  const reportResult = useEffectEvent(onResult);

  useEffect(() => {
    const controller = new AbortController();
    void nfcReader
      .readTextRecords(prompt, controller.signal)
      .catch(() => null)
      .then((texts) => {
        if (!controller.signal.aborted) reportResult(texts);
      });
    return () => controller.abort();
  }, [nfcReader, prompt]);

  return (
    <Screen>
      <View style={styles.prompt}>
        <View style={styles.artwork}>
          <Animation name="RadioWaves" color={colors.primary} size={ARTWORK_SIZE} />
          <IconDisc icon="cellphone-nfc" size={112} />
        </View>
        <Heading variant="headlineSmall" style={styles.centered}>
          {prompt}
        </Heading>
        <MutedText variant="bodyLarge" style={styles.centered}>
          {hint}
        </MutedText>
      </View>
    </Screen>
  );
}

export function TapNfcScreen({ route }: WorkerScreenProps<'TapNfc'>): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const status = useNfcStatus();
  const isFocused = useIsFocused();
  const { phase, handleRead, reset } = useSiteCodePunch('NFC', route.params);
  const [hasFailed, setHasFailed] = useState(false);

  if (status === null || !isFocused) return <LoadingState />;
  if (phase === 'Checking') return <LoadingState message={t('code.checking')} />;
  if (status !== 'Ready')
    return (
      <PunchProblem
        icon="nfc-variant-off"
        title={t(`nfc.${status}.title`)}
        message={t(`nfc.${status}.message`)}
      />
    );
  if (phase === 'Unrecognized') return <UnrecognizedCode onRetry={reset} />;
  if (hasFailed) {
    return (
      <PunchProblem
        icon="nfc"
        tone="attention"
        title={t('nfc.failed')}
        message={t('nfc.failedHint')}
      >
        <Button icon="refresh" label={t('common:retry')} onPress={() => setHasFailed(false)} />
      </PunchProblem>
    );
  }
  return (
    <TagPrompt
      hint={t(route.params.direction === 'Out' ? 'nfc.clockOutHint' : 'nfc.clockInHint')}
      onResult={(texts) => (texts ? handleRead(texts) : setHasFailed(true))}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  artwork: {
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  centered: { textAlign: 'center' },
});
