import { addCalendarDays } from '@crewstamp/core';
import type { PayPeriod } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { IconButton } from '../../../components/buttons/IconButton';
import { MutedText } from '../../../components/layouts/MutedText';
import { RADIUS } from '../../../constants/theme';
import { useCompanyToday } from '../../../hooks/office/dates';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { usePeriodText } from './usePeriodText';

interface PeriodStepperProps {
  period: PayPeriod;
  minDate?: string;
  /** Receives a date inside the chosen period. */
  onChange: (date: string) => void;
}

export function PeriodStepper({ period, minDate, onChange }: PeriodStepperProps): ReactElement {
  const { t } = useTranslation('timesheets');
  const styles = useStyles();
  const isWide = useBreakpoint('wide');
  const today = useCompanyToday();
  const { formatDates, formatWeeks } = usePeriodText();
  const weeks = formatWeeks(period);
  return (
    <View style={[styles.stepper, isWide && styles.wideStepper]}>
      <IconButton
        icon="chevron-left"
        label={t('period.previous')}
        isDisabled={minDate !== undefined && period.from <= minDate}
        onPress={() => onChange(addCalendarDays(period.from, -1))}
      />
      <View aria-live="polite" style={styles.label}>
        <Text variant="titleSmall" style={styles.centered}>
          {formatDates(period)}
        </Text>
        {weeks ? (
          <MutedText variant="bodySmall" style={styles.centered}>
            {weeks}
          </MutedText>
        ) : null}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('period.next')}
        isDisabled={period.to >= today}
        onPress={() => onChange(addCalendarDays(period.to, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  wideStepper: { width: 300 },
  label: { flex: 1 },
  centered: { textAlign: 'center' },
}));
