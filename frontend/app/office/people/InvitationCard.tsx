import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/layouts/Notice';
import { Row } from '../../../components/layouts/Row';
import { CopyButton } from '../../../components/office/CopyButton';
import { RADIUS, SPACING } from '../../../constants/theme';
import { useInvitePerson } from '../../../hooks/office/people';
import { useOfficeSession } from '../../../hooks/office/session';
import { useDescribeError } from '../../../hooks/office/useDescribeError';
import { createThemedStyles } from '../../../hooks/useAppTheme';
import { useFormat } from '../../../hooks/useFormat';

export function InvitationCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
  const styles = useStyles();
  const { formatDateTime } = useFormat();
  const { canSendEmail, company } = useOfficeSession();
  const describeError = useDescribeError();
  const {
    mutate: invitePerson,
    data: invitation,
    variables,
    isPending,
    error,
  } = useInvitePerson(person.id);
  const wasEmailRequested = variables?.sendEmail === true;
  const name = person.displayName;

  return (
    <Card title={t('invitation.title')}>
      <MutedText>
        {person.hasPassword
          ? t('invitation.resetMessage', { name })
          : t('invitation.message', { name })}
      </MutedText>
      <Row>
        {canSendEmail && (
          <Button
            icon="email-outline"
            label={t('invitation.sendEmail')}
            isLoading={isPending && wasEmailRequested}
            onPress={() => invitePerson({ sendEmail: true })}
          />
        )}
        <Button
          mode={canSendEmail ? 'outlined' : 'contained'}
          icon="link-variant"
          label={t('invitation.createLink')}
          isLoading={isPending && !wasEmailRequested}
          onPress={() => invitePerson({ sendEmail: false })}
        />
      </Row>
      {error && <Notice tone="error" message={describeError(error)} />}
      {invitation && (
        <>
          {invitation.emailSent && (
            <Notice tone="working" message={t('invitation.emailSent', { email: person.email })} />
          )}
          {wasEmailRequested && !invitation.emailSent && (
            <Notice tone="attention" message={t('invitation.emailFailed')} />
          )}
          <Row>
            <Text selectable variant="bodyMedium" style={styles.link}>
              {invitation.setupUrl}
            </Text>
            <CopyButton label={t('invitation.copyLink')} text={invitation.setupUrl} />
          </Row>
          <MutedText>
            {t('invitation.expiry', {
              time: formatDateTime(invitation.expiresAt, company.timeZone),
            })}
          </MutedText>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 280,
    minWidth: 0,
    padding: SPACING.md,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceVariant,
  },
}));
