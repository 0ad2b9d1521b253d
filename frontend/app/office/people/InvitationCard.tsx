import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { ButtonRow } from '../../../components/buttons/ButtonRow';
import { Card } from '../../../components/layouts/Card';
import { MutedText } from '../../../components/layouts/MutedText';
import { Notice } from '../../../components/feedback/Notice';
import { CopyableText } from '../../../components/office/CopyableText';
import { useDownloadInvitationLetter, useInvitePerson } from '../../../hooks/office/company/people';
import { useOfficeSession } from '../../../hooks/office/session';
import { useDescribeError } from '../../../hooks/office/api/useDescribeError';
import { useFormat } from '../../../hooks/useFormat';

export function InvitationCard({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation('people');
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
  const downloadLetter = useDownloadInvitationLetter();
  const wasEmailRequested = variables?.sendEmail === true;
  const name = person.displayName;
  const mainButtonMode = person.hasPassword ? 'outlined' : 'contained';

  return (
    <Card title={t('invitation.title')}>
      <MutedText>
        {person.hasPassword
          ? t('invitation.resetMessage', { name })
          : t('invitation.message', { name })}
      </MutedText>
      {!canSendEmail && <MutedText>{t('invitation.noEmail')}</MutedText>}
      <ButtonRow>
        {canSendEmail && (
          <Button
            mode={mainButtonMode}
            icon="email-outline"
            label={t('invitation.sendEmail')}
            isLoading={isPending && wasEmailRequested}
            onPress={() => invitePerson({ sendEmail: true })}
          />
        )}
        <Button
          mode={canSendEmail ? 'outlined' : mainButtonMode}
          icon="link-variant"
          label={t('invitation.createLink')}
          isLoading={isPending && !wasEmailRequested}
          onPress={() => invitePerson({ sendEmail: false })}
        />
        <Button
          mode="outlined"
          icon="printer-outline"
          label={t('invitation.print')}
          isLoading={downloadLetter.isPending}
          onPress={() => downloadLetter.mutate(person)}
        />
      </ButtonRow>
      {error && <Notice tone="error" message={describeError(error)} />}
      {invitation && (
        <>
          {invitation.emailSent && (
            <Notice tone="working" message={t('invitation.emailSent', { email: person.email })} />
          )}
          {wasEmailRequested && !invitation.emailSent && (
            <Notice tone="attention" message={t('invitation.emailFailed')} />
          )}
          <CopyableText text={invitation.setupUrl} copyLabel={t('invitation.copyLink')} />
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
