import { toCanvas } from 'qrcode';
import { useEffect, useRef, type ReactElement } from 'react';
import { RADIUS } from '../../constants/theme';

const QR_SIZE = 222;

interface QrCodeProps {
  text: string;
  /** The name that screen readers announce. */
  label: string;
}

/** Black on white in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    void toCanvas(canvasRef.current, text, { width: QR_SIZE });
  }, [text]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={label}
      width={QR_SIZE}
      height={QR_SIZE}
      style={{ alignSelf: 'center', borderRadius: RADIUS.md, imageRendering: 'pixelated' }}
    />
  );
}
