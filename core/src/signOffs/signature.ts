import * as z from 'zod/mini';

/** A signature's points lie on an integer grid of this size, whatever the size of the screen. */
export const SIGNATURE_WIDTH = 900;
export const SIGNATURE_HEIGHT = 450;
export const SIGNATURE_STROKE_WIDTH = 6;
export const MAX_SIGNATURE_POINT_COUNT = 4000;

/** `abort` lets a validation stop at the first invalid point of a very long signature. */
function createCoordinateSchema(maximum: number): z.ZodMiniNumberFormat {
  return z.int().check(z.gte(0, { abort: true }), z.lte(maximum, { abort: true }));
}

const pointSchema = z.tuple([
  createCoordinateSchema(SIGNATURE_WIDTH),
  createCoordinateSchema(SIGNATURE_HEIGHT),
]);
export type SignaturePoint = z.infer<typeof pointSchema>;

/** Strokes of [x, y] points. */
export const signatureSchema = z
  .array(z.array(pointSchema).check(z.minLength(1, { abort: true })))
  .check(z.refine((strokes) => strokes.flat().length <= MAX_SIGNATURE_POINT_COUNT));
export type Signature = z.infer<typeof signatureSchema>;

/** Maps a position on a pad that is `padWidth` wide to the nearest point of the grid. */
export function toSignaturePoint(x: number, y: number, padWidth: number): SignaturePoint {
  const toGrid = (value: number, maximum: number): number =>
    Math.min(Math.max(Math.round((value * SIGNATURE_WIDTH) / padWidth), 0), maximum);
  return [toGrid(x, SIGNATURE_WIDTH), toGrid(y, SIGNATURE_HEIGHT)];
}

/** Appends as much of `stroke` as fits within `MAX_SIGNATURE_POINT_COUNT`. */
export function appendStroke(signature: Signature, stroke: SignaturePoint[]): Signature {
  const points = stroke.slice(0, MAX_SIGNATURE_POINT_COUNT - signature.flat().length);
  return points.length > 0 ? [...signature, points] : signature;
}

/** Returns SVG path data. A stroke's first segment has no length, so that a tap draws a dot. */
export function toSignaturePath(signature: Signature): string {
  return signature
    .flatMap((stroke) =>
      stroke.map(([x, y], index) => (index === 0 ? `M${x} ${y}L${x} ${y}` : `L${x} ${y}`)),
    )
    .join('');
}
