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

interface OptionalDetail extends Pick<DetailRowProps, 'label' | 'icon'> {
  value: string | null | undefined;
}

/** Renders a DetailRow for each of `details` that has a value. */
export function DetailRows({ details }: { details: readonly OptionalDetail[] }): ReactNode {
  return details.map(({ value, ...rowProps }, index) =>
    value ? <DetailRow key={index} {...rowProps} value={value} /> : null,
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  icon: { paddingTop: SPACING.sm },
  body: { flex: 1 },
});
