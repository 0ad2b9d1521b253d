import { useState, type ComponentType, type ReactElement } from 'react';
import { Button } from './Button';

interface PdfDialogButtonProps {
  label: string;
  /** Mounted only while open, so each opening starts with new state. */
  Dialog: ComponentType<{ onDismiss: () => void }>;
}

export function PdfDialogButton({ label, Dialog }: PdfDialogButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        mode="tonal"
        icon="file-document-outline"
        label={label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <Dialog onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
