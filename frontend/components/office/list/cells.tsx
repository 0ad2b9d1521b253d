import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from 'react-native-paper';
import { DISABLED_OPACITY, SPACING, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { Checkbox } from '../../forms/Checkbox';
import { MutedText } from '../../layouts/MutedText';
import type { ItemLayout, Selection } from './types';

export function CellContent({ content }: { content: ReactNode }): ReactNode {
  const isText = typeof content === 'string' || typeof content === 'number';
  return isText ? <Text variant="bodyMedium">{content}</Text> : content;
}

interface NameCellProps<Item> extends Pick<ItemLayout<Item>, 'nameColumn' | 'onOpen'> {
  item: Item;
}

/** With `onOpen`, this is the link by which keyboards and screen readers open the item. */
export function NameCell<Item>({ item, nameColumn, onOpen }: NameCellProps<Item>): ReactElement {
  const styles = useStyles();
  const name = nameColumn.getName(item);
  const description = nameColumn.getDescription?.(item);
  const content = (
    <>
      <Text variant="titleSmall" style={[styles.name, onOpen && styles.link]}>
        {name}
      </Text>
      {description ? <MutedText variant="bodySmall">{description}</MutedText> : null}
    </>
  );
  if (!onOpen) return <View style={styles.cell}>{content}</View>;

  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onOpen(item)}
      style={({ pressed }) => [styles.cell, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

interface SelectionCheckboxProps {
  selection: Selection;
  /** Omitted for the checkbox that selects the whole page. */
  item?: { id: string; name: string };
}

export function SelectionCheckbox({
  selection,
  item,
}: SelectionCheckboxProps): ReactElement | null {
  const { t } = useTranslation('office');
  const ids = selection.selectableIds.filter((id) => !item || id === item.id);
  if (ids.length === 0) return null;

  const otherIds = selection.selectedIds.filter((id) => !ids.includes(id));
  return (
    <Checkbox
      isLabelHidden
      label={item ? t('list.select', { name: item.name }) : t('list.selectAll')}
      value={ids.every((id) => selection.selectedIds.includes(id))}
      onChange={(isChecked) =>
        selection.setSelectedIds(isChecked ? [...otherIds, ...ids] : otherIds)
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingVertical: SPACING.xs },
  name: { fontSize: 15 },
  link: { color: colors.primary },
  pressed: { opacity: DISABLED_OPACITY },
}));
