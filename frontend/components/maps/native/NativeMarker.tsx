import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Marker } from 'react-native-maps';
import { FONT_FAMILIES, RADIUS, TOUCH_TARGET_SIZE } from '../../../constants/theme';
import type { MarkerViewProps } from '../types';

export function NativeMarker({
  marker: { id, lat, lng, shape, title, label },
  colors: { color, onColor },
  onPress,
}: MarkerViewProps): ReactElement {
  const isPin = shape === 'pin';
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lng }}
      accessibilityLabel={title}
      accessibilityRole={shape === 'position' ? 'image' : 'button'}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isPin ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isPin ? -TOUCH_TARGET_SIZE / 2 : 0 }}
      // A native marker always takes presses, so the position stays below the pins.
      zIndex={shape === 'position' ? 1 : 2}
      tracksViewChanges={false}
      onPress={() => onPress(id)}
    >
      <View collapsable={false} style={styles.marker}>
        <View
          style={[styles.shape, styles[shape], { backgroundColor: color, borderColor: onColor }]}
        />
        {label ? (
          <Text allowFontScaling={false} style={[styles.label, { color: onColor }]}>
            {label}
          </Text>
        ) : (
          isPin && <View style={[styles.dot, { backgroundColor: onColor }]} />
        )}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  shape: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.pill },
  pin: {
    width: 34,
    height: 34,
    borderRadius: 17,
    borderBottomRightRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
  cluster: { width: 40, height: 40 },
  position: { width: 20, height: 20, borderWidth: 3 },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 13 },
});
