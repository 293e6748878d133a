import { blob, polygon, ray, xy } from './paths';
import { between, distance, heading, mix, spread, step, type Vec } from './vectors';

/** One rigid piece of a leg, a palp or an abdomen. */
export type Segment = { from: Vec; to: Vec; fromWidth: number; toWidth: number };

/** A stretch of a segment, as shares of its length. */
export type Span = [from: number, to: number];

/** The joints met by walking from `start` along each heading in turn. */
export function walk(start: Vec, strides: [angle: number, length: number][]) {
  let joint = start;
  return [start, ...strides.map(([angle, length]) => (joint = step(joint, angle, length)))];
}

/** Joins the joints with segments. `widthAt` is asked for each joint, from 0 at the root to 1 at the tip. */
export const limb = (joints: Vec[], widthAt: (share: number) => number) =>
  joints.flatMap((from, index): Segment[] => {
    const to = joints[index + 1];
    const count = joints.length - 1;
    return to ? [{ from, to, fromWidth: widthAt(index / count), toWidth: widthAt((index + 1) / count) }] : [];
  });

export const tapering = (root: number, tip: number) => (share: number) => mix(root, tip, share);

/** A point on a segment. `across` runs from -1 on one edge to 1 on the other, which is the lower edge when it heads along x. */
export const onSegment = ({ from, to, fromWidth, toWidth }: Segment, along: number, across = 0) =>
  step(between(from, to, along), heading(from, to) + 90, (mix(fromWidth, toWidth, along) * across) / 2);

/** A point on a limb: 2.5 is the middle of its third segment. */
export function onLimb(segments: Segment[], position: number, across = 0) {
  const segment = segments[Math.floor(position)];
  if (!segment) throw new RangeError(`A limb of ${segments.length} segments has no position ${position}.`);
  return onSegment(segment, position % 1, across);
}

export const band = (segment: Segment, [from, to]: Span = [0, 1]) =>
  polygon([onSegment(segment, from, -1), onSegment(segment, to, -1), onSegment(segment, to, 1), onSegment(segment, from, 1)]);

/** A segment that is pinched at its root and swells towards a round end, which is what makes a joint visible. */
export function club(segment: Segment) {
  const at = (along: number, across: number) => xy(onSegment(segment, along, across));
  const cap = 1 + segment.toWidth / 3 / distance(segment.from, segment.to);
  return `M${at(0.03, -0.66)}Q${at(0.75, -1.4)} ${at(0.98, -0.95)}Q${at(cap, 0)} ${at(0.98, 0.95)}Q${at(0.75, 1.4)} ${at(0.03, 0.66)}Z`;
}

/** One smooth outline around all the segments. */
export function sleeve(segments: Segment[], [near, far]: Span = [-1, 1]) {
  const edge = (across: number) =>
    segments.flatMap((segment, index) => (index === 0 ? [0, 1] : [1]).map((along) => onSegment(segment, along, across)));
  return blob([...edge(near), ...edge(far).reverse()]);
}

/** Hairs on both edges, swept towards the tip by `angle`. */
export const bristles = (segment: Segment, count: number, length: number, angle = 35) =>
  spread(0.25, 0.85, count).flatMap((along) =>
    [-1, 1].map((side) => ray(onSegment(segment, along + side * 0.05, side), heading(segment.from, segment.to) + side * angle, length)),
  );
