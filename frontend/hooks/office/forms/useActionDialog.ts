import { useState } from 'react';
import { useAction } from './useAction';

interface ActionDialog<Input> {
  openDialog: () => void;
  runAction: (input: Input) => void;
  /** To be spread on a ConfirmDialog or a ReasonDialog. */
  dialogProps: {
    isVisible: boolean;
    isLoading: boolean;
    errorMessage: string | null;
    onDismiss: () => void;
  };
}

/** The state of a dialog that runs `action`. It closes on success, and shows the error of a failure. */
export function useActionDialog<Input = void>(
  action: (input: Input) => Promise<unknown>,
): ActionDialog<Input> {
  const [isVisible, setIsVisible] = useState(false);
  const { runAction, clearError, isRunning, errorMessage } = useAction(async (input: Input) => {
    await action(input);
    setIsVisible(false);
  });

  return {
    openDialog() {
      clearError();
      setIsVisible(true);
    },
    runAction,
    dialogProps: {
      isVisible,
      isLoading: isRunning,
      errorMessage,
      onDismiss: () => setIsVisible(false),
    },
  };
}
