/** As in SVG, y grows downwards, and angles are degrees clockwise from the x axis. */
export type Vec = [x: number, y: number];

/** Moves a drawing: it is scaled and turned about its origin, which then lands on `at`. */
export type Placement = { at: Vec; scale?: number; turn?: number };

export const ORIGIN: Vec = [0, 0];

const RADIANS = Math.PI / 180;

export const step = ([x, y]: Vec, angle: number, length: number): Vec => [
  x + Math.cos(angle * RADIANS) * length,
  y + Math.sin(angle * RADIANS) * length,
];

export const heading = (from: Vec, to: Vec) => Math.atan2(to[1] - from[1], to[0] - from[0]) / RADIANS;

export const distance = (from: Vec, to: Vec) => Math.hypot(to[0] - from[0], to[1] - from[1]);

export const mix = (from: number, to: number, share: number) => from + (to - from) * share;

export const between = (from: Vec, to: Vec, share: number): Vec => [mix(from[0], to[0], share), mix(from[1], to[1], share)];

/** A point on the arc that leaves `from` towards `pull` and ends at `to`. */
export const onArc = (from: Vec, pull: Vec, to: Vec, share: number) => between(between(from, pull, share), between(pull, to, share), share);

export const place = (point: Vec, { at, scale = 1, turn = 0 }: Placement) =>
  step(at, heading(ORIGIN, point) + turn, distance(ORIGIN, point) * scale);

export const mirror = ([x, y]: Vec): Vec => [-x, y];

/** Completes an outline from its half on one side of the y axis. */
export const symmetric = (half: Vec[]) => [
  ...half,
  ...half
    .filter(([x]) => x !== 0)
    .map(mirror)
    .reverse(),
];

/** `count` evenly spaced numbers, both ends included. */
export const spread = (from: number, to: number, count: number) =>
  Array.from({ length: count }, (_, index) => mix(from, to, index / (count - 1)));

const GOLDEN_ANGLE = 137.508;

/** Points strewn evenly over an ellipse, like the seeds of a sunflower, so texture needs no random numbers. */
export const strew = (centre: Vec, radiusX: number, radiusY: number, count: number) =>
  Array.from({ length: count }, (_, index): Vec => {
    const [x, y] = step(ORIGIN, index * GOLDEN_ANGLE, Math.sqrt((index + 0.5) / count));
    return [centre[0] + x * radiusX, centre[1] + y * radiusY];
  });

/** Reads points written as in an SVG polygon: "0,0 10,5". */
export const points = (list: string) =>
  list.split(' ').map((pair): Vec => {
    const [x, y] = pair.split(',');
    return [Number(x), Number(y)];
  });

export const stretch = (outline: Vec[], width: number, height: number) => outline.map(([x, y]): Vec => [x * width, y * height]);

export const bothSides = (outline: Vec[]) => [outline, outline.map(mirror)];
