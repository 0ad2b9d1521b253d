import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../../hooks/useAppTheme';

interface ItemSurfaceProps {
  role: Role;
  style: StyleProp<ViewStyle>;
  isSelected?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

/** Lets a pointer open an item anywhere on its row or card. NameCell serves the keyboard. */
export function ItemSurface({
  isSelected,
  onPress,
  style,
  ...viewProps
}: ItemSurfaceProps): ReactElement {
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  const highlightStyle = { backgroundColor: colors.elevation.level2 };
  if (!onPress) return <View {...viewProps} style={[style, isSelected && highlightStyle]} />;

  return (
    <Pressable
      {...viewProps}
      tabIndex={-1}
      onPress={onPress}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={({ pressed }) => [style, (pressed || isHovered || isSelected) && highlightStyle]}
    />
  );
}
