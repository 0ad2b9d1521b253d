import { HOUR_MS, MINUTE_MS, SECOND_MS, type ClockState } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconDisc } from '../../../components/icons/IconDisc';
import { Heading } from '../../../components/layouts/Heading';
import { MAX_HEADING_FONT_SCALE, RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { useFormat } from '../../../hooks/useFormat';
import { useSiteName, useStartOfToday, useWorkedTodayMs } from '../../../hooks/worker/time/clock';

const MAX_LARGE_SITE_NAME_LENGTH = 30;

const STATUS_APPEARANCES = {
  Off: { icon: 'clock-outline', tone: 'neutral' },
  ClockedIn: { icon: 'check-bold', tone: 'working' },
  OnBreak: { icon: 'coffee-outline', tone: 'attention' },
} as const;

function formatStopwatch(durationMs: number): string {
  const formatUnit = (unitMs: number): string =>
    String(Math.floor(durationMs / unitMs) % 60).padStart(2, '0');
  return `${Math.floor(durationMs / HOUR_MS)}:${formatUnit(MINUTE_MS)}:${formatUnit(SECOND_MS)}`;
}

/** A component of its own, so that each tick re-renders nothing else. */
function RunningTotal(): ReactElement {
  const styles = useStyles();
  const { formatDuration } = useFormat();
  const workedMs = useWorkedTodayMs();
  return (
    <Text
      role="timer"
      aria-label={formatDuration(workedMs / MINUTE_MS)}
      variant="displayMedium"
      maxFontSizeMultiplier={1.15}
      style={styles.total}
    >
      {formatStopwatch(workedMs)}
    </Text>
  );
}

function SinceLabel({
  instant,
  leadName,
}: {
  instant: string;
  leadName: string | null;
}): ReactElement {
  const { t } = useTranslation(['clock', 'time']);
  const styles = useStyles();
  const { formatTime, formatDate } = useFormat();
  const isToday = instant >= useStartOfToday();
  const time = formatTime(instant);
  return (
    <Text
      variant="bodyLarge"
      maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
      numberOfLines={leadName ? 2 : undefined}
      style={styles.caption}
    >
      {isToday
        ? t('since', { time })
        : t('sinceDate', { time, date: formatDate(instant, 'short') })}
      {leadName ? ` · ${t('time:byLead', { name: leadName })}` : null}
    </Text>
  );
}

export function StatusCard({ state }: { state: ClockState }): ReactElement {
  const { t } = useTranslation('clock');
  const styles = useStyles();
  const { formatDate } = useFormat();
  const startOfToday = useStartOfToday();
  const site = useSiteName(state.status === 'Off' ? null : state.entry.siteId);
  const isNarrow = !useBreakpoint('regular');
  const isTitleLong =
    state.status === 'ClockedIn' && (isNarrow || site.length > MAX_LARGE_SITE_NAME_LENGTH);

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <IconDisc {...STATUS_APPEARANCES[state.status]} />
        <View aria-live="polite" style={styles.status}>
          <Heading
            variant={isTitleLong ? 'titleMedium' : 'titleLarge'}
            numberOfLines={3}
            style={styles.title}
          >
            {t(`statuses.${state.status}`, { site })}
          </Heading>
          {state.status === 'ClockedIn' && (
            <SinceLabel instant={state.entry.startAt} leadName={state.entry.inLeadName} />
          )}
          {state.status === 'OnBreak' && (
            <SinceLabel instant={state.since} leadName={state.entry.outLeadName} />
          )}
        </View>
      </View>
      <View>
        <RunningTotal />
        <Text variant="bodyMedium" style={styles.caption}>
          {t('workedToday', { date: formatDate(startOfToday, 'shortWithWeekday') })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.shell,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { flex: 1 },
  title: { color: colors.onShell },
  caption: { color: colors.onShellVariant },
  total: { fontSize: 48, lineHeight: 54, fontVariant: ['tabular-nums'], color: colors.onShell },
}));
