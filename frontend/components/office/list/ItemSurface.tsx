import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, View, type Role, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../../hooks/useAppTheme';

interface ItemSurfaceProps {
  role: Role;
  style: StyleProp<ViewStyle>;
  onPress?: () => void;
  children: ReactNode;
}

/** Lets a pointer open an item anywhere on its row or card. NameCell serves the keyboard. */
export function ItemSurface({ onPress, style, ...viewProps }: ItemSurfaceProps): ReactElement {
  const { colors } = useAppTheme();
  const [isHovered, setIsHovered] = useState(false);
  if (!onPress) return <View {...viewProps} style={style} />;

  return (
    <Pressable
      {...viewProps}
      tabIndex={-1}
      onPress={onPress}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={({ pressed }) => [
        style,
        (pressed || isHovered) && { backgroundColor: colors.elevation.level2 },
      ]}
    />
  );
}
