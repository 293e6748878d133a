import { curveCatmullRom, curveCatmullRomClosed, line, type CurveFactory } from 'd3-shape';

import { step, type Vec } from './vectors';

/** A point as path data. A tenth of a unit is finer than any screen shows. */
export const xy = (point: Vec) => `${Math.round(point[0] * 10) / 10},${Math.round(point[1] * 10) / 10}`;

function tracer(smoothing: CurveFactory) {
  const trace = line().curve(smoothing).digits(1);
  return (points: Vec[]) => trace(points) ?? '';
}

/** A smooth open line through the points. */
export const curve = tracer(curveCatmullRom);

/** A smooth closed outline through the points. */
export const blob = tracer(curveCatmullRomClosed);

export const polyline = (points: Vec[]) => `M${points.map(xy).join('L')}`;

export const polygon = (points: Vec[]) => `${polyline(points)}Z`;

export const ray = (from: Vec, angle: number, length: number) => polyline([from, step(from, angle, length)]);

/** Stroked with round caps, these short rays are dots. */
export const dots = (centres: Vec[]) => centres.map((centre) => ray(centre, 0, 0.2));

export function oval(centre: Vec, radiusX: number, radiusY = radiusX) {
  const west = xy(step(centre, 180, radiusX));
  const east = xy(step(centre, 0, radiusX));
  const arc = `A${radiusX},${radiusY} 0 0 1 `;
  return `M${west}${arc}${east}${arc}${west}Z`;
}
