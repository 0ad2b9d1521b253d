import type { ComponentProps, PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { Icon } from '../icons/Icon';
import { Card } from '../layouts/Card';
import { ListRow } from './ListRow';

/** A row that opens another screen or a dialog. */
export function LinkRow(props: Omit<ComponentProps<typeof ListRow>, 'right'>): ReactElement {
  return <ListRow {...props} right={<Icon name="chevron-right" size={20} />} />;
}

/** A card of LinkRows. */
export function LinkCard({ children }: PropsWithChildren): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs, gap: 0 } });
