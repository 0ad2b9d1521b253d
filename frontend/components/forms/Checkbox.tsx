import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { IconButton } from '../buttons/IconButton';
import { ListRow } from '../lists/ListRow';
import { FieldMessage } from './FieldMessage';
import { getSpaceKeyProps } from './spaceKey';
import type { FieldProps } from './types';

interface CheckboxProps extends FieldProps<boolean> {
  /** Shows only the box, and leaves the label to screen readers. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  value,
  onChange,
  error,
  hint,
  isDisabled,
  isLabelHidden,
}: CheckboxProps): ReactElement {
  const { tones } = useAppTheme();
  const tone = value ? 'primary' : 'neutral';
  const controlProps = {
    role: 'checkbox',
    'aria-checked': value,
    icon: value ? 'checkbox-marked' : 'checkbox-blank-outline',
    label,
    isDisabled,
    onPress: () => onChange(!value),
  } as const;

  if (isLabelHidden) {
    return <IconButton {...controlProps} {...getSpaceKeyProps(controlProps.onPress)} tone={tone} />;
  }
  return (
    <View>
      <ListRow {...controlProps} description={hint} iconColor={tones[tone].color} />
      <FieldMessage error={error} />
    </View>
  );
}
