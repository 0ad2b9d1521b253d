import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { createPortal } from 'react-dom';
import type { ModalLayerProps } from './types';

const DIALOG_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  width: 'auto',
  height: 'auto',
  maxWidth: 'none',
  maxHeight: 'none',
  padding: 0,
  border: 0,
  overflow: 'clip',
  background: 'none',
};

/** Uses `dialog`, because react-native-web's Modal renders twice and probes each node for focus. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const navigation = useContext(NavigationContext);

  // `showModal` restyles the whole page to make it inert, so the dialog is painted first.
  useEffect(() => dialogRef.current?.showModal(), []);

  // `close` returns the focus only while the dialog is still in the document.
  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    return () => dialog?.close();
  }, []);

  // The browser's Back can leave a screen without unmounting it.
  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  // By default a held Escape closes every open dialog, and a repeated one cannot be declined.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Escape' || !event.currentTarget.contains(event.target as Node)) return;
    event.preventDefault();
    if (!event.repeat) onDismiss();
  }

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault();
    // React would pass the event on to an enclosing dialog.
    event.stopPropagation();
    onDismiss();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      role="dialog"
      aria-label={label}
      onKeyDownCapture={handleKeyDown}
      onCancel={handleCancel}
      style={DIALOG_STYLE}
    >
      {children}
    </dialog>,
    document.body,
  );
}
