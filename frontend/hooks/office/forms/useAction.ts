import { useMutation } from '@tanstack/react-query';
import { useDescribeError } from '../api/useDescribeError';

interface Action<Input> {
  runAction: (input: Input) => void;
  clearError: () => void;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Tracks the progress and failure of one control's `action`. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>): Action<Input> {
  const describeError = useDescribeError();
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (input: Input) => action(input),
  });
  return {
    runAction: mutate,
    clearError: reset,
    isRunning: isPending,
    errorMessage: error && describeError(error),
  };
}
