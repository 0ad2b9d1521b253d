import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../feedback/StatusChip';
import { ConfirmButton } from './ConfirmButton';
import { OptionFilter } from './list/filters';

export function ActiveChip({ isActive }: { isActive: boolean }): ReactElement {
  const { t } = useTranslation('office');
  return isActive ? (
    <StatusChip tone="working" label={t('active')} />
  ) : (
    <StatusChip label={t('deactivated')} />
  );
}

/** Sets the parameter `active`. */
export function ActiveFilter(): ReactElement {
  const { t } = useTranslation('office');
  return (
    <OptionFilter
      name="active"
      label={t('status')}
      options={[
        { value: 'true', label: t('active') },
        { value: 'false', label: t('deactivated') },
      ]}
    />
  );
}

interface ActivationButtonProps {
  name: string;
  isActive: boolean;
  /** Says what the change will do. */
  message: string;
  onChange: (isActive: boolean) => Promise<unknown>;
  /** Shown in the dialog, below `message`. */
  children?: ReactNode;
}

/** Deactivates or reactivates a record, after asking. */
export function ActivationButton({
  name,
  isActive,
  message,
  onChange,
  children,
}: ActivationButtonProps): ReactElement {
  const { t } = useTranslation('office');
  const action = isActive ? 'deactivate' : 'reactivate';
  return (
    <ConfirmButton
      mode="outlined"
      tone={isActive ? 'error' : 'primary'}
      label={t(`${action}.label`)}
      question={t(`${action}.question`, { name })}
      message={message}
      onConfirm={() => onChange(!isActive)}
    >
      {children}
    </ConfirmButton>
  );
}
