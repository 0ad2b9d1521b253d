import type { AnimationObject } from 'lottie-react-native';

// Lottie documents are built in code so that they can take a theme colour. The short property
// names are those of the format: https://lottie.github.io/lottie-spec/

const CANVAS_SIZE = 200;
const FRAME_RATE = 60;
const RAY_ANGLES_DEG = [-42, -24, -6, 12, 30, 138, 156, 174, 192, 210];

type FrameRange = readonly [start: number, end: number];

function createConstant(value: number | number[] | object): object {
  return { a: 0, k: value };
}

function createEaseOut([start, end]: FrameRange, from: number[], to: number[]): object {
  const easing = { o: { x: 0.2, y: 0.6 }, i: { x: 0.4, y: 1 } };
  return {
    a: 1,
    k: [
      { t: start, s: from, ...easing },
      { t: end, s: to },
    ],
  };
}

/** `color` must have the form `#RRGGBB`. */
function createStroke(color: string): object {
  const channels = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16) / 255);
  return {
    ty: 'st',
    c: createConstant([...channels, 1]),
    o: createConstant(100),
    w: createConstant(3),
    lc: 2,
    lj: 2,
  };
}

function createLayer([start, end]: FrameRange, shapes: object[], transform: object): object {
  const centered = {
    a: createConstant([0, 0, 0]),
    p: createConstant([CANVAS_SIZE / 2, CANVAS_SIZE / 2, 0]),
    s: createConstant([100, 100, 100]),
    r: createConstant(0),
    o: createConstant(100),
  };
  return {
    ty: 4,
    nm: 'Shape',
    ip: start,
    op: end,
    st: 0,
    ks: { ...centered, ...transform },
    shapes,
  };
}

function createDocument(frameCount: number, layers: object[]): AnimationObject {
  return {
    v: '5.7.0',
    fr: FRAME_RATE,
    ip: 0,
    op: frameCount,
    w: CANVAS_SIZE,
    h: CANVAS_SIZE,
    assets: [],
    layers,
  };
}

/** Rays that fly out from the centre, as from a stamp that hits paper. */
export function createStampBurst(color: string): AnimationObject {
  const frames: FrameRange = [0, 45];
  const layers = RAY_ANGLES_DEG.map((angleDeg) => {
    const path = {
      c: false,
      v: [
        [72, 0],
        [97, 0],
      ],
      i: [
        [0, 0],
        [0, 0],
      ],
      o: [
        [0, 0],
        [0, 0],
      ],
    };
    const trim = {
      ty: 'tm',
      s: createEaseOut([12, 42], [0], [100]),
      e: createEaseOut([0, 24], [0], [100]),
      o: createConstant(0),
      m: 1,
    };
    const shapes = [{ ty: 'sh', ks: createConstant(path) }, trim, createStroke(color)];
    return createLayer(frames, shapes, { r: createConstant(angleDeg) });
  });
  return createDocument(frames[1], layers);
}

/** Three rings that spread and fade. */
export function createRadioWaves(color: string): AnimationObject {
  const layers = [0, 20, 40].map((startFrame) => {
    const frames: FrameRange = [startFrame, startFrame + 100];
    const ring = {
      ty: 'el',
      d: 1,
      p: createConstant([0, 0]),
      s: createEaseOut(frames, [90, 90], [195, 195]),
    };
    return createLayer(frames, [ring, createStroke(color)], {
      o: createEaseOut(frames, [90], [0]),
    });
  });
  return createDocument(140, layers);
}
