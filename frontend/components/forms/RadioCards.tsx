import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../icons/Icon';
import { MutedText } from '../layouts/MutedText';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

/** A single choice among options that need a description. */
export function RadioCards<Value extends string>(props: ChoiceProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  return (
    <RadioGroup
      {...props}
      optionStyle={styles.card}
      renderOption={({ label, description, icon }, isSelected) => (
        <>
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? colors.primary : undefined}
          />
          <View style={styles.text}>
            <Text variant="titleMedium">{label}</Text>
            {description ? <MutedText>{description}</MutedText> : null}
          </View>
          {icon && <Icon name={icon} />}
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // Three cards fit side by side in a desktop form, and only one in a dialog.
  card: { flexGrow: 1, flexBasis: 216, gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
