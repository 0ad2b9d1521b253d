import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Animation } from '../../../components/animations/Animation';
import { Button } from '../../../components/buttons/Button';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { Dialog } from '../../../components/modals/Dialog';
import { RADIUS, SPACING } from '../../../constants/theme';
import { usePlatform } from '../../../contexts/PlatformContext';
import { usePunchFlow } from '../../../contexts/PunchFlowContext';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName, useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useIsOnline } from '../../../hooks/worker/sync/syncStatus';
import type { ConfirmedPunch } from '../../../services/time/recordPunches';
import { LocationRequest } from './LocationRequest';

interface ConfirmationDialogProps {
  punch: ConfirmedPunch;
  /** The people whom a crew punch was made for. */
  crewNames?: string[];
  onDismiss: () => void;
}

function Stamp({ punch }: { punch: ConfirmedPunch }): ReactElement {
  const { t } = useTranslation('clock');
  const { colors } = useAppTheme();
  const outColor = punch.reason === 'Break' ? colors.attention : colors.primary;
  const color = punch.type === 'In' ? colors.working : outColor;
  return (
    <View style={styles.stampArea}>
      <Animation name="StampBurst" color={color} size={220} />
      <View style={[styles.stamp, { borderColor: color, backgroundColor: colors.surface }]}>
        <Text
          variant="headlineLarge"
          maxFontSizeMultiplier={1.2}
          style={[styles.stampText, { color }]}
        >
          {t(`confirmation.stamps.${punch.type}`)}
        </Text>
      </View>
    </View>
  );
}

export function ConfirmationDialog({
  punch,
  crewNames,
  onDismiss,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { formatTime, formatDate } = useFormat();
  const { openClockInChoice } = usePunchFlow();
  const { system } = usePlatform();
  const siteName = useSiteName(punch.siteId);
  const orderTitle = useWorkOrderTitle(punch.workOrderId);
  const isOnline = useIsOnline();
  const wasForgotten = punch.reason === 'Forgot';
  const title = t(`confirmation.titles.${punch.reason ?? punch.type}`);

  useEffect(() => system.signalSuccess(), [system, punch]);

  return (
    <Dialog
      isVisible
      isTitleHidden
      title={title}
      onDismiss={onDismiss}
      actions={
        <View style={styles.actions}>
          {wasForgotten && <Button label={t('forgot.clockInToday')} onPress={openClockInChoice} />}
          <Button
            isLarge={!wasForgotten}
            mode={wasForgotten ? 'text' : 'contained'}
            label={t('common:done')}
            onPress={onDismiss}
          />
        </View>
      }
    >
      <View style={styles.summary}>
        <Stamp punch={punch} />
        <MutedText role="heading" aria-level={2} variant="titleMedium" style={styles.centered}>
          {title}
        </MutedText>
        <Text variant="displaySmall" style={styles.centered}>
          {formatTime(punch.claimedAt ?? punch.at)}
        </Text>
        {punch.claimedAt ? (
          <MutedText style={styles.centered}>{formatDate(punch.claimedAt, 'long')}</MutedText>
        ) : null}
        {punch.siteId ? (
          <Text variant="titleMedium" style={styles.centered}>
            {siteName}
          </Text>
        ) : null}
        {orderTitle ? <MutedText style={styles.centered}>{orderTitle}</MutedText> : null}
      </View>
      {crewNames && <Notice icon="account-multiple" message={crewNames.join(', ')} />}
      {!isOnline && (
        <Notice tone="neutral" icon="cloud-off-outline" message={t('confirmation.offline')} />
      )}
      <LocationRequest />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs },
  actions: { flex: 1, gap: SPACING.sm },
  centered: { textAlign: 'center' },
  stampArea: { height: 132, alignItems: 'center', justifyContent: 'center' },
  stamp: {
    minWidth: 120,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderWidth: 3,
    borderRadius: RADIUS.md,
    transform: [{ rotate: '-6deg' }],
  },
  stampText: { letterSpacing: 3, textAlign: 'center' },
});
