import { useState, type ReactElement } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { DiscardDialog } from './DiscardDialog';

interface FormDialogProps extends Omit<ConfirmDialogProps, 'isVisible'> {
  isDirty: boolean;
}

/** A dialog with fields, which asks before it closes while `isDirty`. It is visible while mounted. */
export function FormDialog({ isDirty, onDismiss, ...props }: FormDialogProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <ConfirmDialog
        {...props}
        isVisible
        onDismiss={isDirty ? () => setIsConfirmingDiscard(true) : onDismiss}
      />
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onDismiss={() => setIsConfirmingDiscard(false)}
        onConfirm={onDismiss}
      />
    </>
  );
}
