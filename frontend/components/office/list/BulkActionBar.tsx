import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { RADIUS, SPACING } from '../../../constants/theme';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { Button } from '../../buttons/Button';
import { ButtonRow } from '../../buttons/ButtonRow';
import { IconButton } from '../../buttons/IconButton';
import type { Selection } from './types';

interface BulkActionBarProps {
  selection: Selection;
  /** Buttons that act on the selected items. */
  children: ReactNode;
}

/** Render it after the items. It then moves none of them, and stays in view while they scroll. */
export function BulkActionBar({ selection, children }: BulkActionBarProps): ReactElement {
  const { t } = useTranslation('office');
  const styles = useStyles();
  const { selectableIds, selectedIds, setSelectedIds } = selection;
  return (
    <div style={{ position: 'sticky', bottom: SPACING.sm }}>
      <ButtonRow style={styles.bar}>
        <View style={styles.summary}>
          <IconButton
            icon="close"
            label={t('list.clearSelection')}
            onPress={() => setSelectedIds([])}
          />
          <Text role="status" variant="titleSmall" style={styles.selectedCount}>
            {t('list.selected', { total: selectedIds.length })}
          </Text>
          {selectedIds.length < selectableIds.length && (
            <Button
              mode="tonal"
              icon="check-all"
              label={t('list.all')}
              accessibilityLabel={t('list.selectAll')}
              onPress={() => setSelectedIds(selectableIds)}
              style={styles.selectAllButton}
            />
          )}
        </View>
        {children}
      </ButtonRow>
    </div>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    padding: SPACING.sm,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 2px 8px -2px ${colors.backdrop}`,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  selectedCount: { flexGrow: 1, color: colors.onPrimaryContainer },
  selectAllButton: { flexGrow: 0, minWidth: 0 },
}));
