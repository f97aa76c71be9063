import { clamp } from 'es-toolkit/math/clamp';

export interface Size {
  width: number;
  height: number;
}

export interface Box extends Size {
  x: number;
  y: number;
}

export type Matrix = [a: number, b: number, c: number, d: number, e: number, f: number];

/** A change of size and place that keeps shapes: a point becomes `point * scale + (x, y)`. */
export interface Move {
  scale: number;
  x: number;
  y: number;
}

export const boxBetween = (x1: number, y1: number, x2: number, y2: number): Box => ({
  x: Math.min(x1, x2),
  y: Math.min(y1, y2),
  width: Math.abs(x2 - x1),
  height: Math.abs(y2 - y1),
});

export const boxAround = (a: Box, b: Box): Box =>
  boxBetween(
    Math.min(a.x, b.x),
    Math.min(a.y, b.y),
    Math.max(a.x + a.width, b.x + b.width),
    Math.max(a.y + a.height, b.y + b.height)
  );

export const overlap = (a: Box, b: Box): boolean =>
  a.x <= b.x + b.width && b.x <= a.x + a.width && a.y <= b.y + b.height && b.y <= a.y + a.height;

/** The smallest upright box around a transformed one. */
export const transformBox = ({ x, y, width, height }: Box, [a, b, c, d, e, f]: Matrix): Box => ({
  x: a * x + c * y + e + Math.min(0, a * width) + Math.min(0, c * height),
  y: b * x + d * y + f + Math.min(0, b * width) + Math.min(0, d * height),
  width: Math.abs(a * width) + Math.abs(c * height),
  height: Math.abs(b * width) + Math.abs(d * height),
});

/** A page as its reader holds it: measured from the top left corner, with y running down. */
export interface View extends Size {
  toPage: Matrix;
}

export function viewOf({ x, y, width, height }: Box, quarterTurns: number): View {
  const sideways = { width: height, height: width };
  switch (quarterTurns) {
    case 1:
      return { ...sideways, toPage: [0, 1, 1, 0, x, y] };
    case 2:
      return { width, height, toPage: [-1, 0, 0, 1, x + width, y] };
    case 3:
      return { ...sideways, toPage: [0, -1, -1, 0, x + width, y + height] };
    default:
      return { width, height, toPage: [1, 0, 0, -1, x, y + height] };
  }
}

/** The least shrinking, and then the least shifting, that brings `content` inside `room`. */
export function fitInto(content: Box, room: Box): Move {
  const scale = Math.min(1, room.width / content.width, room.height / content.height);
  const shift = (axis: 'x' | 'y', side: keyof Size) => {
    const length = content[side] * scale;
    const inPlace = content[axis] + (content[side] - length) / 2;
    const start = clamp(inPlace, room[axis], room[axis] + room[side] - length);
    return start - content[axis] * scale;
  };
  return { scale, x: shift('x', 'width'), y: shift('y', 'height') };
}
