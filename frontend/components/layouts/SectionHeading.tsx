import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

export function SectionHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" aria-level={3} variant="titleMedium">
      {title}
    </Text>
  );
}
