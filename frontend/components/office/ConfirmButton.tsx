import type { ReactElement, ReactNode } from 'react';
import { useActionDialog } from '../../hooks/office/forms/useActionDialog';
import { Button, type ButtonProps } from '../buttons/Button';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string;
  /** Says what the action will do. */
  message: string;
  /** The dialog stays open and shows the error when this rejects. */
  onConfirm: () => Promise<unknown>;
  /** Shown in the dialog, below `message`. */
  children?: ReactNode;
}

/** A button that asks before it acts. */
export function ConfirmButton({
  question,
  message,
  onConfirm,
  children,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const { openDialog, runAction, dialogProps } = useActionDialog(() => onConfirm());

  return (
    <>
      <Button {...buttonProps} onPress={openDialog} />
      <ConfirmDialog
        {...dialogProps}
        title={question}
        message={message}
        confirmLabel={buttonProps.label}
        tone={buttonProps.tone}
        onConfirm={runAction}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
