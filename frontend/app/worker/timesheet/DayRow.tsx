import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { Icon } from '../../../components/icons/Icon';
import { MutedText } from '../../../components/layouts/MutedText';
import { Row } from '../../../components/layouts/Row';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { RADIUS, SPACING, type Tone } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName, useWorkOrderTitle } from '../../../hooks/worker/time/clock';
import { useRejectionText } from '../../../hooks/worker/sync/useRejectionText';
import type {
  TimesheetDay,
  TimesheetEntry,
  TimesheetRejection,
} from '../../../services/time/timesheet';
import type { WorkerNavigation } from '../routes';
import { SyncStateChip } from '../sync/SyncStateChip';
import { EntryChips } from './EntryChips';
import { UnpaidGapRow } from './UnpaidGapRow';
import { useEntryText } from './useEntryText';

function getTimeTone({ status, endAt }: TimesheetEntry): Tone {
  if (status === 'Voided') return 'neutral';
  return endAt === null ? 'working' : 'primary';
}

function EntryItem({ entry }: { entry: TimesheetEntry }): ReactElement {
  const { t } = useTranslation('time');
  const styles = useStyles();
  const navigation = useNavigation<WorkerNavigation>();
  const { timeRange, duration, methods, clockChange } = useEntryText(entry);
  const siteName = useSiteName(entry.siteId);
  const orderTitle = useWorkOrderTitle(entry.workOrderId);
  const leadName = entry.inLeadName ?? entry.outLeadName;
  return (
    <TouchableRipple
      role="button"
      onPress={() => navigation.navigate('TimeEntry', { entryId: entry.id })}
    >
      <View style={styles.item}>
        <View style={styles.itemDetails}>
          <Row>
            <StatusChip tone={getTimeTone(entry)} label={timeRange} />
            <MutedText variant="labelMedium">{duration}</MutedText>
          </Row>
          <View>
            <Text variant="titleSmall">{siteName}</Text>
            {orderTitle ? <MutedText>{orderTitle}</MutedText> : null}
            {entry.note ? <MutedText numberOfLines={1}>{entry.note}</MutedText> : null}
            {leadName ? (
              <MutedText variant="bodySmall">{t('byLead', { name: leadName })}</MutedText>
            ) : null}
            {clockChange ? <MutedText variant="bodySmall">{clockChange}</MutedText> : null}
          </View>
          <Row style={styles.chips}>
            {methods ? <StatusChip label={methods} /> : null}
            <EntryChips entry={entry} />
          </Row>
        </View>
        <Icon name="chevron-right" size={20} />
      </View>
    </TouchableRipple>
  );
}

function RejectedItem({ punch }: { punch: TimesheetRejection }): ReactElement {
  const { t } = useTranslation(['timesheet', 'time']);
  const styles = useStyles();
  const { formatTime } = useFormat();
  const describeRejection = useRejectionText();
  const siteName = useSiteName(punch.siteId);
  return (
    <View style={styles.item}>
      <View style={styles.itemDetails}>
        <Row>
          <StatusChip tone="error" label={formatTime(punch.at)} />
          {punch.type && (
            <MutedText variant="labelMedium">{t(`time:types.${punch.type}`)}</MutedText>
          )}
        </Row>
        <View>
          {punch.siteId ? <Text variant="titleSmall">{siteName}</Text> : null}
          <MutedText>{describeRejection(punch.rejection)}</MutedText>
          {punch.dismissReason ? (
            <MutedText>{t('dismissed', { reason: punch.dismissReason })}</MutedText>
          ) : null}
        </View>
        <SyncStateChip syncState="Rejected" />
      </View>
    </View>
  );
}

export function DayRow({ day, isToday }: { day: TimesheetDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation(['timesheet', 'clock']);
  const styles = useStyles();
  const { formatDate, formatDuration, capitalizeText } = useFormat();
  const { startAt, entries, rejectedPunches, totalMinutes } = day;
  const hasProblem = rejectedPunches.length > 0 || entries.some((entry) => entry.needsReview);
  const hasFinishedEntry = entries.some(({ endAt }) => endAt !== null);

  return (
    <View style={[styles.day, isToday && styles.today]}>
      <View style={[styles.dateColumn, hasProblem && styles.problem]}>
        <Text variant="titleMedium" maxFontSizeMultiplier={1.5}>
          {new Date(startAt).getDate()}
        </Text>
        <MutedText variant="labelSmall" maxFontSizeMultiplier={1.5}>
          {formatDate(startAt, 'month')}
        </MutedText>
      </View>
      <View style={styles.body}>
        <Row style={[styles.summary, hasProblem && styles.problem]}>
          <MutedText role="heading" aria-level={3} variant="labelLarge">
            {isToday
              ? t('clock:screens.Today')
              : capitalizeText(formatDate(startAt, 'longWeekday'))}
          </MutedText>
          {hasFinishedEntry && <Text variant="titleMedium">{formatDuration(totalMinutes)}</Text>}
          {entries.length === 0 && <MutedText>{t('noHours')}</MutedText>}
        </Row>
        {entries.map((entry) => (
          <Fragment key={entry.id}>
            <UnpaidGapRow entry={entry} />
            <EntryItem entry={entry} />
          </Fragment>
        ))}
        {rejectedPunches.map((punch) => (
          <RejectedItem key={punch.id} punch={punch} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  today: { borderWidth: 2, borderColor: colors.primary },
  problem: { backgroundColor: colors.errorContainer },
  dateColumn: {
    width: 50,
    alignItems: 'center',
    paddingVertical: 6,
    backgroundColor: colors.elevation.level3,
  },
  body: { flex: 1 },
  summary: {
    minHeight: 52,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.md,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  itemDetails: { flex: 1, gap: 6 },
  chips: { gap: SPACING.xs },
}));
