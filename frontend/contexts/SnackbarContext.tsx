import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS } from '../constants/theme';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { useRequiredContext } from './useRequiredContext';

const SNACKBAR_DURATION_MS = 5000;

type ShowSnackbar = (message: string) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [snackbar, setSnackbar] = useState({ key: 0, message: '', isVisible: false });
  // A new key remounts the snackbar, which restarts its timeout.
  const showSnackbar = useCallback<ShowSnackbar>(
    (message) => setSnackbar(({ key }) => ({ key: key + 1, message, isVisible: true })),
    [],
  );
  useVoiceOverAnnouncement(snackbar.isVisible ? snackbar.message : null);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {/* Paper animates a hidden snackbar when it mounts. */}
      {snackbar.message !== '' && (
        <Snackbar
          key={snackbar.key}
          visible={snackbar.isVisible}
          duration={SNACKBAR_DURATION_MS}
          onDismiss={() => setSnackbar((current) => ({ ...current, isVisible: false }))}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
          pointerEvents="none"
        >
          {snackbar.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

/** Returns `showSnackbar`. An open dialog covers the snackbar, so show its errors inside it. */
export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider');
}

const styles = StyleSheet.create({
  // The offset keeps the buttons of a screen's footer visible.
  wrapper: { bottom: 72, maxWidth: 480, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.md },
});
