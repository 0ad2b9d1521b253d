import { Platform } from 'react-native';

/** Makes the space key press a checkbox or radio. react-native-web does so only for buttons. */
export function getSpaceKeyProps(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
