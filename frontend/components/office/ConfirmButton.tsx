import { useState, type ReactElement, type ReactNode } from 'react';
import { useAction } from '../../hooks/office/useAction';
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
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  return (
    <>
      <Button
        {...buttonProps}
        onPress={() => {
          action.clearError();
          setIsOpen(true);
        }}
      />
      <ConfirmDialog
        isVisible={isOpen}
        title={question}
        message={message}
        confirmLabel={buttonProps.label}
        tone={buttonProps.tone}
        isLoading={action.isRunning}
        errorMessage={action.errorMessage}
        onConfirm={action.runAction}
        onDismiss={() => setIsOpen(false)}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
