import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useAction } from '../../hooks/office/forms/useAction';
import { useBreakpoint } from '../../hooks/useBreakpoint';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { ErrorNotice } from '../feedback/ErrorNotice';
import type { IconName } from '../icons/Icon';
import { IconDisc } from '../icons/IconDisc';
import { Card } from '../layouts/Card';
import { MutedText } from '../layouts/MutedText';
import { Row } from '../layouts/Row';
import { RejectButton, type Rejection } from './RejectButton';

interface DecisionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The evidence. */
  children?: ReactNode;
  /** Gives the evidence the card's whole width, and puts the buttons below it. */
  isEvidenceWide?: boolean;
  /** Defaults to "Approve". */
  approveLabel?: string;
  /** Approval is disabled when this is omitted. */
  onApprove?: () => Promise<unknown>;
  /** There is no Reject button when this is omitted. */
  rejection?: Rejection;
  /** Buttons between Reject and Approve. */
  otherActions?: ReactNode;
  /** Shown before the icon, such as a checkbox that selects the card. */
  headerControl?: ReactNode;
}

/** A request that waits for a decision. The card shows the progress and errors of its actions. */
export function DecisionCard({
  icon,
  title,
  subtitle,
  children,
  isEvidenceWide,
  approveLabel,
  onApprove,
  rejection,
  otherActions,
  headerControl,
}: DecisionCardProps): ReactElement {
  const { t } = useTranslation('office');
  const isWide = useBreakpoint('wide');
  const isNarrow = !useBreakpoint('regular');
  const approval = useAction(async () => onApprove?.());

  return (
    <View role="group" aria-label={title}>
      <Card>
        <Row style={styles.layout}>
          <View style={[styles.request, isEvidenceWide && styles.wideRequest]}>
            <View style={styles.header}>
              {headerControl}
              {(isWide || !headerControl) && <IconDisc icon={icon} />}
              <View style={styles.headerText}>
                <Text variant="titleMedium">{title}</Text>
                {subtitle ? <MutedText>{subtitle}</MutedText> : null}
              </View>
            </View>
            {children}
          </View>
          <ButtonRow style={styles.actions}>
            {rejection && <RejectButton {...rejection} />}
            {otherActions}
            <Button
              tone="working"
              icon={isNarrow ? undefined : 'check'}
              label={approveLabel ?? t('approve')}
              isDisabled={!onApprove}
              isLoading={approval.isRunning}
              onPress={approval.runAction}
            />
          </ButtonRow>
        </Row>
        <ErrorNotice message={approval.errorMessage} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { alignItems: 'flex-end', justifyContent: 'flex-end', gap: SPACING.md },
  // The buttons get the spare width only when they wrap to a line of their own.
  request: { flexGrow: 1000, flexShrink: 1, flexBasis: 320, gap: SPACING.md },
  wideRequest: { flexBasis: '100%' },
  header: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  actions: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
  headerText: { flex: 1 },
});
