import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { SPACING } from '../../../constants/theme';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useClockActions } from '../../../hooks/worker/time/clock';
import { ActionTile } from '../punch/ActionTile';
import { MethodButtons } from '../punch/MethodButtons';
import type { PunchMethodOption } from '../punch/punchMethods';
import type { WorkerNavigation } from '../routes';

export function PunchControls({ direction }: { direction: 'In' | 'Out' }): ReactElement {
  const { t } = useTranslation('clock');
  const navigation = useNavigation<WorkerNavigation>();
  const { runPunch, confirmShiftEnd } = usePunchFlow();
  const { startBreak } = useClockActions();

  function openMethod(screen: PunchMethodOption['screen']): void {
    confirmShiftEnd(() => navigation.navigate(screen, { direction }));
  }

  return (
    <View style={styles.controls}>
      <Text role="heading" aria-level={2} variant="titleMedium">
        {t(`directions.${direction}`)}
      </Text>
      <MethodButtons onSelect={openMethod}>
        {direction === 'Out' && (
          <ActionTile
            icon="coffee-outline"
            tone="attention"
            label={t('break.start')}
            onPress={() =>
              confirmShiftEnd(() => void runPunch(startBreak), t('longShift.breakNow'))
            }
          />
        )}
      </MethodButtons>
      {direction === 'Out' && (
        <Button
          mode="text"
          label={t('away.open')}
          onPress={() => confirmShiftEnd(() => navigation.navigate('ClockOutAway'))}
        />
      )}
    </View>
  );
}

export function BreakControls(): ReactElement {
  const { t } = useTranslation('clock');
  const { runPunch } = usePunchFlow();
  const { resumeWork, endDay } = useClockActions();
  const showSnackbar = useSnackbar();
  return (
    <View style={styles.controls}>
      <Button
        isLarge
        tone="working"
        icon="play"
        label={t('break.resume')}
        onPress={() => runPunch(resumeWork)}
      />
      <Button
        isLarge
        mode="tonal"
        icon="home-outline"
        label={t('break.endDay')}
        onPress={() => endDay().catch(() => showSnackbar(t('refusal.notStoredHint')))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
