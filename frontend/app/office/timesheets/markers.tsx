import type { EntryStatus } from '@crewstamp/core';
import type { PayMinutes, TimesheetDay } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusChip } from '../../../components/feedback/StatusChip';
import type { IconName } from '../../../components/icons/Icon';
import { Row } from '../../../components/layouts/Row';
import { SPACING, type Tone } from '../../../constants/theme';

type MarkerName = EntryStatus | 'Warning' | 'Overtime';

/** Most urgent first. A cell takes the colour of its first marker. */
const MARKERS = [
  { name: 'NeedsReview', tone: 'error', icon: 'flag' },
  { name: 'Warning', tone: 'attention', icon: 'alert-outline' },
  { name: 'Open', tone: 'working', icon: 'timer-outline' },
  { name: 'Closed', tone: 'primary', icon: 'circle-outline' },
  { name: 'Approved', tone: 'neutral', icon: 'check' },
  { name: 'Exported', tone: 'neutral', icon: 'lock-outline' },
  { name: 'Overtime', tone: 'neutral', icon: 'chevron-double-up' },
] as const satisfies { name: MarkerName; tone: Tone; icon: IconName }[];

export function getAllOvertimeMinutes({ overtimeMinutes, doubleMinutes }: PayMinutes): number {
  return overtimeMinutes + doubleMinutes;
}

export function listMarkers(day: TimesheetDay): (typeof MARKERS)[number][] {
  const hasUnpaidGap = day.entries.some(({ gapBefore }) => gapBefore?.type === 'UnpaidGap');
  return MARKERS.filter(({ name }) => {
    if (name === 'Warning') return hasUnpaidGap || day.warnings.length > 0;
    return name === 'Overtime' ? getAllOvertimeMinutes(day) > 0 : name === day.status;
  });
}

export function MarkerChip({ name }: { name: MarkerName }): ReactElement | undefined {
  const { t } = useTranslation('timesheets');
  const marker = MARKERS.find((candidate) => candidate.name === name);
  return (
    marker && (
      <StatusChip tone={marker.tone} icon={marker.icon} label={t(`markers.${marker.name}`)} />
    )
  );
}

export function MarkerLegend(): ReactElement {
  return (
    <Row style={styles.legend}>
      {MARKERS.map(({ name }) => (
        <MarkerChip key={name} name={name} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { gap: SPACING.xs } });
