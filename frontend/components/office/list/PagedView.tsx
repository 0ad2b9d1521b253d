import type { Page } from '@crewstamp/core/office';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useListParams, type ListState } from '../../../hooks/office/listState';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useSearchText } from '../../../hooks/office/useSearchText';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { Button } from '../../buttons/Button';
import { IconButton } from '../../buttons/IconButton';
import { SearchField } from '../../forms/SearchField';
import { EmptyState, type EmptyStateProps } from '../../feedback/EmptyState';
import { MutedText } from '../../layouts/MutedText';
import { Notice } from '../../feedback/Notice';
import { Row } from '../../layouts/Row';
import { QueryView } from '../QueryView';

export interface PagedViewProps<Item> {
  list: ListState;
  query: UseQueryResult<Page<Item>>;
  /** There is no search field when this is omitted. */
  searchLabel?: string;
  /** Filter chips. */
  filters?: ReactNode;
  /** Shown when the list is empty without a search or filter. */
  emptyState: EmptyStateProps;
  children: (items: Item[]) => ReactNode;
}

function ListSearch({ label }: { label: string }): ReactElement {
  const [params, setParams] = useListParams();
  const isWide = useBreakpoint('wide');
  const [text, setText] = useSearchText(params.search ?? '', (search) =>
    setParams({ search: search || undefined }),
  );
  return (
    <View style={isWide ? styles.wideSearch : styles.search}>
      <SearchField label={label} value={text} onChange={setText} />
    </View>
  );
}

function NoMatches({ filterNames }: { filterNames: string[] }): ReactElement {
  const { t } = useTranslation(['office', 'common']);
  const [, setParams] = useListParams();
  const clearFilters = (): void =>
    setParams(Object.fromEntries(filterNames.map((name) => [name, undefined])));
  return (
    <EmptyState icon="magnify" title={t('common:noMatches')} message={t('list.noMatchesHint')}>
      <Button mode="tonal" label={t('list.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  );
}

/** The search, filters, states and pager of a list. Use it directly for a queue of DecisionCards. */
export function PagedView<Item>({
  list,
  query,
  searchLabel,
  filters,
  emptyState,
  children,
}: PagedViewProps<Item>): ReactElement {
  const { t } = useTranslation('office');
  const describeError = useDescribeError();
  const containerRef = useRef<View & HTMLElement>(null);
  const nextCursor = query.data?.nextCursor;

  function showPage(direction: 'previous' | 'next'): void {
    if (direction === 'previous') list.showPreviousPage();
    else if (nextCursor) list.showNextPage(nextCursor);
    containerRef.current?.scrollIntoView();
  }

  function renderPage({ items }: Page<Item>): ReactNode {
    if (items.length > 0) return children(items);
    if (list.activeFilterNames.length === 0) return <EmptyState {...emptyState} />;
    return <NoMatches filterNames={list.activeFilterNames} />;
  }

  return (
    <View ref={containerRef} style={styles.container}>
      {searchLabel || filters ? (
        <Row>
          {searchLabel ? <ListSearch label={searchLabel} /> : null}
          {filters}
        </Row>
      ) : null}
      {query.isRefetchError && (
        <Notice tone="attention" title={t('list.outdated')} message={describeError(query.error)} />
      )}
      <QueryView query={query}>{renderPage}</QueryView>
      {nextCursor || list.pageNumber > 1 ? (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label={t('list.previousPage')}
            isDisabled={list.pageNumber === 1}
            onPress={() => showPage('previous')}
          />
          <MutedText variant="labelLarge">{t('list.page', { number: list.pageNumber })}</MutedText>
          <IconButton
            icon="chevron-right"
            label={t('list.nextPage')}
            isDisabled={!nextCursor || query.isPlaceholderData}
            onPress={() => showPage('next')}
          />
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: SPACING.md },
  search: { width: '100%' },
  wideSearch: { flexGrow: 1, flexShrink: 1, flexBasis: 280, maxWidth: 420 },
  pager: { justifyContent: 'center' },
});
