import type { ReactNode } from 'react';

/** A surface that takes every drag on it, so that an enclosing scroll view does not move. */
export interface StrokeSurfaceProps {
  /** `x` and `y` are relative to the surface's top left corner, and can lie outside it. */
  onPoint: (x: number, y: number) => void;
  onStrokeEnd: () => void;
  children: ReactNode;
}
