import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { DISABLED_OPACITY, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { getSpaceKeyProps } from '../forms/spaceKey';
import { Icon, type IconName } from '../icons/Icon';
import { MutedText } from '../layouts/MutedText';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  iconColor?: string;
  /** Decoration at the end of the row. It must not be a control. */
  right?: ReactNode;
  isDisabled?: boolean;
}

/** A pressable row of a menu, picker or settings card. Its highlight extends 8 px to each side. */
export function ListRow({
  label,
  onPress,
  description,
  icon,
  iconColor,
  right,
  isDisabled = false,
  role = 'button',
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <TouchableRipple
      {...accessibilityProps}
      {...(role !== 'button' && !isDisabled && getSpaceKeyProps(onPress))}
      borderless
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} color={iconColor} />}
        <View style={styles.text}>
          <Text variant="bodyLarge">{label}</Text>
          {description ? <MutedText>{description}</MutedText> : null}
        </View>
        {right}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, borderRadius: RADIUS.sm },
  disabled: { opacity: DISABLED_OPACITY },
  content: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
  },
  text: { flex: 1 },
});
