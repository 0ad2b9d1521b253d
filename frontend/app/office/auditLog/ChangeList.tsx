import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MutedText } from '../../../components/layouts/MutedText';
import { SPACING } from '../../../constants/theme';
import type { FieldChangeText } from '../../../services/office/auditText';

export function ChangeList({ changes }: { changes: FieldChangeText[] }): ReactElement {
  const { t } = useTranslation('auditLog');
  return (
    <View style={styles.list}>
      {changes.map(({ field, label, before, after }) => (
        <View key={field} style={styles.change}>
          <MutedText variant="bodySmall">{label}</MutedText>
          <Text variant="bodyMedium">
            {before === null ? after : t('change', { before, after })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  change: { maxWidth: '100%' },
});
