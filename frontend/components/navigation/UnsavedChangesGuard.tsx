import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from '../modals/DiscardDialog';

/** Asks before the enclosing screen is left, or its browser tab closed, while `isDirty`. */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const blockUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', blockUnload);
    return () => window.removeEventListener('beforeunload', blockUnload);
  }, [isDirty]);

  return (
    <DiscardDialog
      isVisible={blockedAction !== null}
      onDismiss={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
