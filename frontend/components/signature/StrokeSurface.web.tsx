import type { PointerEvent, ReactElement } from 'react';
import type { StrokeSurfaceProps } from './types';

export function StrokeSurface({
  onPoint,
  onStrokeEnd,
  children,
}: StrokeSurfaceProps): ReactElement {
  function reportPoint({ currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const { left, top } = currentTarget.getBoundingClientRect();
    onPoint(clientX - left, clientY - top);
  }

  function startStroke(event: PointerEvent): void {
    if (!event.isPrimary || event.button !== 0) return;
    event.currentTarget.setPointerCapture(event.pointerId);
    reportPoint(event);
  }

  return (
    <div
      style={{ touchAction: 'none', userSelect: 'none', cursor: 'crosshair' }}
      onPointerDown={startStroke}
      onPointerMove={reportPoint}
      onLostPointerCapture={onStrokeEnd}
    >
      {children}
    </div>
  );
}
