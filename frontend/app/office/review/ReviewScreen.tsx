import { REVIEW_KINDS, type ReviewDecision, type ReviewItem } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Checkbox } from '../../../components/forms/Checkbox';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { OptionFilter, RecordFilter } from '../../../components/office/list/filters';
import { PagedView } from '../../../components/office/list/PagedView';
import { RejectButton } from '../../../components/office/RejectButton';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useListState } from '../../../hooks/office/listState';
import { PERSON_OPTIONS } from '../../../hooks/office/company/people';
import { useReviewActions, useReviewItems } from '../../../hooks/office/time/review';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import type { OfficeScreenProps } from '../shell/section';
import { ReviewCard } from './ReviewCard';

/** Smaller than a list's page, because a card can hold a map. */
const PAGE_SIZE = 20;

/** Includes the version, so that an item that changes after it was selected is deselected. */
function getSelectionKey({ kind, id, entry }: ReviewItem): string {
  return [kind, id, entry?.version].join('/');
}

function SelectionActions({ items }: { items: ReviewItem[] }): ReactElement {
  const { t } = useTranslation('review');
  const showSnackbar = useSnackbar();
  const { decideItems } = useReviewActions();
  const isWide = useBreakpoint('wide');
  const count = items.length;

  async function submitDecision(decision: ReviewDecision): Promise<void> {
    const results = await decideItems(items, decision);
    const decidedCount = results.filter(({ errorCode }) => errorCode === null).length;
    showSnackbar(
      decidedCount === count
        ? t('many.done', { count })
        : t('many.partlyDone', { decidedCount, total: count }),
    );
  }

  return (
    <ButtonRow style={styles.actions}>
      <Text variant="titleSmall" style={isWide ? styles.wideCount : styles.narrowCount}>
        {t('many.selected', { total: count })}
      </Text>
      <RejectButton
        label={t('many.reject')}
        question={t('many.rejectQuestion', { count })}
        message={t('many.rejectConsequence')}
        onReject={(reason) => submitDecision({ action: 'Reject', reason })}
      />
      <ConfirmButton
        tone="working"
        icon="check-all"
        label={t('many.accept')}
        question={t('many.acceptQuestion', { count })}
        message={t('many.acceptConsequence')}
        onConfirm={() => submitDecision({ action: 'Accept' })}
      />
    </ButtonRow>
  );
}

export function ReviewScreen({ navigation }: OfficeScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation(['review', 'timeEntries']);
  const list = useListState();
  const query = useReviewItems({ ...list.queryParams, limit: PAGE_SIZE });
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);
  const selectedItems =
    query.data?.items.filter((item) => selectedKeys.includes(getSelectionKey(item))) ?? [];

  function selectItem(item: ReviewItem, isSelected: boolean): void {
    const otherItems = selectedItems.filter((selectedItem) => selectedItem !== item);
    setSelectedKeys((isSelected ? [...otherItems, item] : otherItems).map(getSelectionKey));
  }

  return (
    <Screen
      width="wide"
      footer={selectedItems.length > 0 ? <SelectionActions items={selectedItems} /> : undefined}
    >
      <PageHeading
        title={t('heading')}
        subtitle={t('subtitle')}
        actions={
          <Button
            mode="tonal"
            icon="history"
            label={t('allRejectedPunches')}
            onPress={() => navigation.navigate('RejectedPunches')}
          />
        }
      />
      <PagedView
        list={list}
        query={query}
        searchLabel={t('timeEntries:search')}
        filters={
          <>
            <OptionFilter
              name="kind"
              label={t('kind')}
              options={REVIEW_KINDS.map((kind) => ({
                value: kind,
                label: t(`kinds.${kind}.label`),
              }))}
            />
            <RecordFilter name="userId" label={t('timeEntries:person')} source={PERSON_OPTIONS} />
          </>
        }
        emptyState={{
          icon: 'check-all',
          tone: 'working',
          title: t('empty'),
          message: t('emptyHint'),
        }}
      >
        {(items) => (
          <>
            <Checkbox
              label={t('selectAll')}
              value={selectedItems.length === items.length}
              onChange={(isSelected) =>
                setSelectedKeys(isSelected ? items.map(getSelectionKey) : [])
              }
            />
            {items.map((item) => (
              <ReviewCard
                key={`${item.kind}/${item.id}`}
                item={item}
                isSelected={selectedItems.includes(item)}
                onSelect={(isSelected) => selectItem(item, isSelected)}
              />
            ))}
          </>
        )}
      </PagedView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  wideCount: { flexGrow: 1 },
  narrowCount: { width: '100%' },
});
