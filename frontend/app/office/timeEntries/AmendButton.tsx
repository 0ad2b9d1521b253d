import type { CorrectedTime, EntryTimes } from '@crewstamp/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { FormDialog } from '../../../components/modals/FormDialog';
import { useCorrectionForm } from '../../../hooks/office/time/useCorrectionForm';
import { useBreakpoint } from '../../../hooks/useBreakpoint';
import { CorrectionFields } from './CorrectionFields';

interface Amendment {
  userId: string;
  userName: string;
  timeZone: string;
  initial: EntryTimes;
  onAmend: (time: CorrectedTime) => Promise<unknown>;
}

function AmendDialog({
  userId,
  userName,
  timeZone,
  initial,
  onAmend,
  onClose,
}: Amendment & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('timeEntries');
  const form = useCorrectionForm({
    timeZone,
    initial,
    onSubmit: async (time) => {
      await onAmend(time);
      onClose();
    },
    successMessage: t('amend.done'),
  });

  return (
    <FormDialog
      title={t('amend.title', { name: userName })}
      confirmLabel={t('saveAndApprove')}
      isDirty={form.isDirty}
      isLoading={form.isSubmitting}
      errorMessage={form.errorSummary}
      onConfirm={form.submitForm}
      onDismiss={onClose}
    >
      <CorrectionFields getFieldProps={form.getFieldProps} userId={userId} timeZone={timeZone} />
    </FormDialog>
  );
}

export function AmendButton(amendment: Amendment): ReactElement {
  const { t } = useTranslation('timeEntries');
  const isNarrow = !useBreakpoint('regular');
  // Captured on opening, so that a refresh cannot attach the form to a version that it did not show.
  const [openAmendment, setOpenAmendment] = useState<Amendment | null>(null);
  return (
    <>
      <Button
        mode="tonal"
        icon={isNarrow ? undefined : 'pencil-outline'}
        label={t(amendment.initial.endAt === null ? 'amend.close' : 'amend.action')}
        onPress={() => setOpenAmendment(amendment)}
      />
      {openAmendment && <AmendDialog {...openAmendment} onClose={() => setOpenAmendment(null)} />}
    </>
  );
}
