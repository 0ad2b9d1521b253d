import { isReviewFlag, type EntryFlag, type EntryStatus } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MutedText } from '../../../components/layouts/MutedText';
import { StatusChip } from '../../../components/feedback/StatusChip';
import { SPACING } from '../../../constants/theme';

const STATUS_TONES = {
  Open: 'working',
  Closed: 'primary',
  NeedsReview: 'error',
  Voided: 'neutral',
  Approved: 'neutral',
  Exported: 'neutral',
} as const;

export function EntryStatusChip({ status }: { status: EntryStatus }): ReactElement {
  const { t } = useTranslation('time');
  return <StatusChip tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />;
}

export function FlagChip({ flag }: { flag: EntryFlag }): ReactElement {
  const { t } = useTranslation('time');
  const needsReview = isReviewFlag(flag);
  return (
    <div title={t(`flags.${flag}.explanation`)}>
      <StatusChip
        tone={needsReview ? 'attention' : 'neutral'}
        icon={needsReview ? 'flag-outline' : 'information-outline'}
        label={t(`flags.${flag}.label`)}
      />
    </div>
  );
}

export function FlagExplanations({ flags }: { flags: readonly EntryFlag[] }): ReactElement[] {
  const { t } = useTranslation('time');
  return flags.map((flag) => (
    <View key={flag} style={styles.explanation}>
      <FlagChip flag={flag} />
      <MutedText>{t(`flags.${flag}.explanation`)}</MutedText>
    </View>
  ));
}

const styles = StyleSheet.create({ explanation: { gap: SPACING.xs } });
