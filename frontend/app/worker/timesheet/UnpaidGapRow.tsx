import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { SPACING } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useUnpaidGap } from '../../../hooks/worker/time/useUnpaidGap';
import type { TimesheetEntry } from '../../../services/time/timesheet';
import type { WorkerNavigation } from '../routes';

/** Shows the gap before `entry` when it is too long to be paid as travel. */
export function UnpaidGapRow({ entry }: { entry: TimesheetEntry }): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const navigation = useNavigation<WorkerNavigation>();
  const { formatDuration } = useFormat();
  const gap = useUnpaidGap(entry.id);
  if (!gap) return null;

  const params = { ...gap.reportTimes, siteId: entry.siteId ?? undefined };
  return (
    <View style={styles.gap}>
      <Notice
        tone="attention"
        icon="van-utility"
        title={t('unpaidGap.title', { duration: formatDuration(gap.minutes) })}
        message={t(gap.isReported ? 'unpaidGap.reported' : 'unpaidGap.message')}
      >
        {!gap.isReported && (
          <Button
            label={t('unpaidGap.report')}
            onPress={() => navigation.navigate('ReportTime', params)}
          />
        )}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
});
