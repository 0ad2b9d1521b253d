import { countEntryMinutes, isReviewFlag, type CorrectedTime } from '@crewstamp/core';
import type { ReviewDecision, ReviewItem } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Checkbox } from '../../../components/forms/Checkbox';
import { DetailRow } from '../../../components/layouts/DetailRow';
import { Notice } from '../../../components/feedback/Notice';
import { FieldColumns } from '../../../components/layouts/FieldColumns';
import { DecisionCard } from '../../../components/office/DecisionCard';
import { TimesRow } from '../../../components/time/TimesRow';
import { SPACING } from '../../../constants/theme';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { canAccept, getProposedTimes, useReviewActions } from '../../../hooks/office/time/review';
import { useFormat } from '../../../hooks/useFormat';
import { AmendButton } from '../timeEntries/AmendButton';
import { FlagExplanations } from '../timeEntries/entryChips';
import { PunchEvidenceList } from '../timeEntries/PunchEvidenceList';

const KIND_ICONS = {
  Entry: 'flag-outline',
  Punch: 'alert-outline',
  Request: 'clock-edit-outline',
} as const;

interface ReviewCardProps {
  item: ReviewItem;
  isSelected: boolean;
  onSelect: (isSelected: boolean) => void;
}

function UncountedTime({ item }: { item: ReviewItem }): ReactElement | null {
  const { t } = useTranslation('review');
  const { formatTime, formatDuration } = useFormat();
  const { precedingEntry, at, timeZone } = item;
  if (!precedingEntry?.endAt) return null;
  return (
    <>
      <TimesRow
        label={t('preceding')}
        times={precedingEntry}
        siteName={precedingEntry.siteName}
        timeZone={timeZone}
      />
      <Notice
        tone="attention"
        message={t('uncountedTime', {
          name: item.userName,
          start: formatTime(precedingEntry.endAt, timeZone),
          end: formatTime(at, timeZone),
          duration: formatDuration(countEntryMinutes(precedingEntry.endAt, at)),
        })}
      />
    </>
  );
}

function ItemSummary({ item }: { item: ReviewItem }): ReactElement {
  const { t } = useTranslation(['review', 'time', 'timeEntries', 'common']);
  const { entry, request, rejectReason, timeZone } = item;
  const flags = new Set(entry?.flags.filter(isReviewFlag));
  if (request?.handedOver) flags.add('HandedOver');

  return (
    <>
      <FlagExplanations flags={[...flags]} />
      {rejectReason && (
        <Notice tone="attention" message={t(`time:rejectReasons.${rejectReason}`)} />
      )}
      {entry && (
        <TimesRow
          label={entry.status === 'Voided' ? t('time:statuses.Voided') : t('recorded')}
          times={entry}
          siteName={entry.siteName}
          timeZone={timeZone}
        />
      )}
      {!request && <UncountedTime item={item} />}
      {request && (
        <>
          {request.wasAbsent ? (
            <Notice tone="attention" message={t('absence', { name: item.userName })} />
          ) : (
            <TimesRow
              label={t(entry ? 'requested' : 'missed')}
              times={request}
              siteName={item.siteName}
              timeZone={timeZone}
            />
          )}
          <DetailRow label={t('common:reason')} value={request.reason} />
        </>
      )}
      {item.overlappingEntries.map((other) => (
        <TimesRow
          key={other.id}
          label={t('overlaps')}
          times={other}
          siteName={other.siteName}
          timeZone={timeZone}
        />
      ))}
      {request && !canAccept(item) && <Notice tone="attention" message={t('requestOverlaps')} />}
      {entry?.note ? <DetailRow label={t('timeEntries:note')} value={entry.note} /> : null}
    </>
  );
}

export function ReviewCard({ item, isSelected, onSelect }: ReviewCardProps): ReactElement {
  const { t } = useTranslation('review');
  const showSnackbar = useSnackbar();
  const { decideItem, amendItem } = useReviewActions();
  const { kind, userName } = item;
  const amendableTimes = getProposedTimes(item);

  async function submitDecision(decision: ReviewDecision): Promise<void> {
    await decideItem(item, decision);
    showSnackbar(t(`kinds.${kind}.done.${decision.action}`));
  }

  return (
    <DecisionCard
      isEvidenceWide
      icon={KIND_ICONS[kind]}
      title={userName}
      subtitle={[t(`kinds.${kind}.label`), kind === 'Punch' && item.siteName]
        .filter(Boolean)
        .join(' · ')}
      headerControl={
        <Checkbox
          isLabelHidden
          label={t('select', { name: userName })}
          value={isSelected}
          onChange={onSelect}
        />
      }
      approveLabel={t(`kinds.${kind}.accept`)}
      onApprove={canAccept(item) ? () => submitDecision({ action: 'Accept' }) : undefined}
      rejection={{
        label: t(`kinds.${kind}.reject`),
        question: t(`kinds.${kind}.question`),
        message: t(`kinds.${kind}.consequence`),
        onReject: (reason) => submitDecision({ action: 'Reject', reason }),
      }}
      otherActions={
        amendableTimes && (
          <AmendButton
            userId={item.userId}
            userName={userName}
            timeZone={item.timeZone}
            initial={amendableTimes}
            onAmend={(time: CorrectedTime) => amendItem(item, time)}
          />
        )
      }
    >
      <FieldColumns>
        <View style={styles.column}>
          <ItemSummary item={item} />
        </View>
        {item.punches.length > 0 && (
          <View style={styles.column}>
            <PunchEvidenceList punches={item.punches} timeZone={item.timeZone} />
          </View>
        )}
      </FieldColumns>
    </DecisionCard>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.md } });
