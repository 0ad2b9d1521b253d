import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'primary', size = 44 }: IconDiscProps): ReactElement {
  const { color, container } = useAppTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: container }]}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill, alignItems: 'center', justifyContent: 'center' },
});
