import { filterBySearch } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../icons/Icon';
import { EmptyState } from '../feedback/EmptyState';
import { ErrorState } from '../feedback/ErrorState';
import { LoadingState } from '../feedback/LoadingState';
import { ListRow } from '../lists/ListRow';
import { BottomSheet } from '../modals/BottomSheet';
import { SearchField } from './SearchField';
import type { Option } from './types';

const MIN_OPTION_COUNT_FOR_SEARCH = 10;
/** The half row shows that the list scrolls. */
const VISIBLE_ROW_COUNT = 7.5;

export interface ServerSearch {
  text: string;
  onChangeText: (text: string) => void;
  isLoading: boolean;
  errorMessage?: string;
  onRetry: () => void;
  onEndReached: () => void;
}

export interface PickerSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: Value) => void;
  /** Adds a "None" row. */
  onClear?: () => void;
  onDismiss: () => void;
  /** When set, `options` are the server's results and are not filtered locally. */
  serverSearch?: ServerSearch;
  /** Says what to do when there are no options. */
  emptyMessage?: string;
}

function getSearchableText({ label, description = '' }: Option<string>): string {
  return `${label} ${description}`;
}

/** Moves the option of `value` to the top when it is below the visible rows. */
function promoteSelectedOption<Value extends string>(
  options: readonly Option<Value>[],
  value: Value | null,
): readonly Option<Value>[] {
  const selected = options
    .slice(Math.floor(VISIBLE_ROW_COUNT))
    .find((option) => option.value === value);
  return selected ? [selected, ...options.filter((option) => option !== selected)] : options;
}

/** A searchable, virtualised list of options. It is visible while mounted. */
export function PickerSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClear,
  onDismiss,
  serverSearch,
  emptyMessage,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [localSearchText, setLocalSearchText] = useState('');
  const searchText = serverSearch?.text ?? localSearchText;
  const isSearchable = serverSearch !== undefined || options.length >= MIN_OPTION_COUNT_FOR_SEARCH;
  const orderedOptions =
    isSearchable && !serverSearch ? promoteSelectedOption(options, value) : options;

  function renderEmptyList(): ReactElement {
    if (serverSearch?.isLoading) return <LoadingState />;
    if (serverSearch?.errorMessage)
      return <ErrorState message={serverSearch.errorMessage} onRetry={serverSearch.onRetry} />;
    if (searchText)
      return <EmptyState icon="magnify" title={t('noMatches')} message={t('noMatchesHint')} />;
    return <EmptyState icon="format-list-bulleted" title={t('noOptions')} message={emptyMessage} />;
  }

  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss} isScrollable={false}>
      {isSearchable && (
        <SearchField
          label={t('search')}
          value={searchText}
          onChange={serverSearch?.onChangeText ?? setLocalSearchText}
        />
      )}
      <FlatList
        role="radiogroup"
        data={filterBySearch(orderedOptions, localSearchText, getSearchableText)}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        onEndReached={serverSearch?.onEndReached}
        style={[styles.list, isSearchable && styles.searchableList]}
        contentContainerStyle={styles.listContent}
        ListHeaderComponent={
          onClear && value !== null ? (
            <ListRow role="radio" aria-checked={false} label={t('noSelection')} onPress={onClear} />
          ) : null
        }
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            description={option.description}
            icon={option.icon}
            right={option.value === value && <Icon name="check" color={colors.primary} />}
            onPress={() => onSelect(option.value)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xl },
  // A fixed height keeps the search field still while the results change.
  searchableList: { height: VISIBLE_ROW_COUNT * TOUCH_TARGET_SIZE },
  listContent: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xl },
});
