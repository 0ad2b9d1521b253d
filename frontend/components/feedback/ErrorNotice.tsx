import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from './Notice';

/** Takes a whole line, also in a Row. Renders nothing without a `message`. */
export function ErrorNotice({ message }: { message?: string | null }): ReactElement | null {
  if (!message) return null;
  return (
    <View style={styles.line}>
      <Notice tone="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
