import { DEFAULT_PAGE_SIZE } from '@crewstamp/core/office';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../buttons/Button';
import { ItemList } from './ItemList';
import type { ItemsProps } from './types';

/** A table or cards for items that are all in memory. A long list grows on request. */
export function LoadedList<Item extends { id: string }>({
  items,
  initialCount = DEFAULT_PAGE_SIZE,
  ...layout
}: ItemsProps<Item> & { initialCount?: number }): ReactElement {
  const { t } = useTranslation('office');
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return (
    <>
      <ItemList {...layout} items={items.slice(0, visibleCount)} />
      {items.length > visibleCount && (
        <Button
          mode="text"
          label={t('list.showRemaining', { total: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + DEFAULT_PAGE_SIZE)}
        />
      )}
    </>
  );
}
