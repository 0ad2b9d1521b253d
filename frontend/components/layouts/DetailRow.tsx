import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { Icon, type IconName } from '../icons/Icon';
import { MutedText } from './MutedText';

interface DetailRowProps {
  label: string;
  value?: string;
  icon?: IconName;
  /** Shown below `value`, or in its place. */
  children?: ReactNode;
}

export function DetailRow({ label, value, icon, children }: DetailRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} />
        </View>
      )}
      <View style={styles.body}>
        <MutedText variant="bodySmall">{label}</MutedText>
        {value ? (
          <Text selectable variant="bodyLarge">
            {value}
          </Text>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { paddingTop: SPACING.sm },
  body: { flex: 1 },
});
