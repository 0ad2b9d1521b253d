import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { ModalLayerProps } from './types';

/** A transparent layer over the whole window that holds the focus. It is visible while mounted. */
export function ModalLayer({ label, onDismiss, children }: ModalLayerProps): ReactElement {
  // Modal's own animation is off, because iOS cannot present a modal while another animates out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
