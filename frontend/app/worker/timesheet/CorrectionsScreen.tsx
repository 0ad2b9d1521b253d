import { CORRECTION_HISTORY_DAY_COUNT } from '@crewstamp/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PageHeading } from '../../../components/layouts/PageHeading';
import { Screen } from '../../../components/layouts/Screen';
import { SPACING } from '../../../constants/theme';
import { useCorrectionHistory } from '../../../hooks/worker/time/corrections';
import { HistoryCard } from './HistoryCard';

export function CorrectionsScreen(): ReactElement {
  const { t } = useTranslation('timesheet');
  return (
    <Screen isScrollable={false}>
      <FlatList
        tabIndex={0}
        data={useCorrectionHistory()}
        renderItem={({ item }) => <HistoryCard item={item} />}
        ListHeaderComponent={
          <PageHeading
            title={t('history.title')}
            subtitle={t('history.subtitle', { count: CORRECTION_HISTORY_DAY_COUNT })}
          />
        }
        ListEmptyComponent={
          <EmptyState icon="history" title={t('history.empty')} message={t('history.emptyHint')} />
        }
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg } });
