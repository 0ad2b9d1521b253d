import type { Person } from '@crewstamp/core/office';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../../components/office/ConfirmButton';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import { useEmailInvitations } from '../../../hooks/office/company/people';

interface InvitePeopleButtonProps {
  people: readonly Person[];
  onInvited: () => void;
}

/** E-mails an invitation to each of `people`. */
export function InvitePeopleButton({ people, onInvited }: InvitePeopleButtonProps): ReactElement {
  const { t } = useTranslation('people');
  const showSnackbar = useSnackbar();
  const { mutateAsync: emailInvitations } = useEmailInvitations();
  const count = people.length;

  async function invitePeople(): Promise<void> {
    const failedPeople = await emailInvitations(people);
    if (failedPeople.length > 0) {
      const names = failedPeople.map(({ displayName }) => displayName).join(', ');
      showSnackbar(t('inviteMany.failed', { names }));
      return;
    }
    showSnackbar(t('inviteMany.sent', { count }));
    onInvited();
  }

  return (
    <ConfirmButton
      icon="email-outline"
      label={t('inviteMany.label', { count })}
      question={t('inviteMany.question', { count })}
      message={t('inviteMany.message')}
      isDisabled={count === 0}
      onConfirm={invitePeople}
    />
  );
}
