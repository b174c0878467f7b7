import { parsePoints, type Point, type Pose } from '@cleatbook/domain/training/diagram';

export const GROUND_Y = 60;
const ARROWHEAD_LENGTH = 4.5;
const ARROWHEAD_ANGLE = Math.PI / 5.5;

/** Stick figures that face right, with x relative to the figure. `limbs` is an SVG path. */
export const POSES: Record<Pose, { head: Point; limbs: string }> = {
  stand: { head: { x: 0, y: 17 }, limbs: 'M0,22 0,40 M-4,60 0,40 4,60 M-6,37 0,25 6,37' },
  run: { head: { x: 4, y: 17 }, limbs: 'M3,22 0,39 10,41 8,51 12,52 M0,39 -3,50 -8,60 M14,26 9,32 3,26 -6,29 -6,36' },
  kick: { head: { x: 1, y: 17 }, limbs: 'M1,22 0,40 -1,60 3,60 M0,40 8,45 12,53 18,53 M-8,34 1,25 9,32' },
  strike: { head: { x: 6, y: 17 }, limbs: 'M5,22 1,40 3,50 1,60 5,60 M1,40 12,43 10,52 13,57 M-7,29 4,25 13,31' },
  knee: { head: { x: 0, y: 17 }, limbs: 'M0,22 0,40 -1,60 3,60 M0,40 12,40 12,50 16,51 M-9,33 0,25 6,32' },
  balance: { head: { x: 0, y: 17 }, limbs: 'M0,22 0,40 -1,50 0,60 M0,40 8,48 3,53 M-13,29 0,25 13,29' },
  swing: { head: { x: 0, y: 17 }, limbs: 'M0,22 0,40 0,60 4,60 M0,40 18,47 20,44 M-11,31 0,25 11,29' },
  lunge: { head: { x: 0, y: 24 }, limbs: 'M0,29 0,47 11,48 11,60 15,60 M0,47 -4,57 -15,55 -16,60 M0,32 -6,39 0,44' },
  plank: { head: { x: 20, y: 44 }, limbs: 'M16,46 -22,57 -22,60 M14,47 14,60 17,60' },
  crawl: { head: { x: 16, y: 43 }, limbs: 'M11,45 -8,44 -1,55 -11,60 M-8,44 -10,54 -20,60 M5,60 9,45 13,60' },
  jump: { head: { x: -1, y: 16 }, limbs: 'M0,21 0,37 -2,54 M0,37 10,37 8,46 M0,24 6,19 8,10 M0,24 9,21 12,11' },
  catch: { head: { x: 1, y: 18 }, limbs: 'M1,23 -1,41 3,50 0,60 4,60 M-1,41 -2,51 -6,60 M1,27 8,31 14,25' },
  scoop: { head: { x: 8, y: 33 }, limbs: 'M5,37 -6,47 4,49 3,60 M-6,47 -5,58 -15,59 M4,39 10,49 15,57' },
  dive: { head: { x: 9, y: 47 }, limbs: 'M6,51 -9,58 -27,59 M-9,58 -15,51 -25,53 M22,52 5,52 21,58' },
  block: { head: { x: 0, y: 27 }, limbs: 'M0,32 0,48 -9,49 -4,60 -9,60 M0,48 0,59 14,60 M-16,45 0,35 16,45' },
  throw: { head: { x: 1, y: 19 }, limbs: 'M0,24 0,41 M-8,60 0,41 8,50 9,60 M-11,16 0,27 14,25' },
};

/** Returns an SVG path through `points` (a Catmull-Rom spline), and the arrowhead at its end. */
export function getArrowPaths(points: string): { line: string; head: string } {
  const vertices = parsePoints(points);
  const getVertex = (index: number): Point => vertices[Math.max(0, Math.min(index, vertices.length - 1))] as Point;
  const formatControlPoint = (index: number, direction: 1 | -1): string => {
    const [before, vertex, after] = [getVertex(index - 1), getVertex(index), getVertex(index + 1)];
    return `${vertex.x + (direction * (after.x - before.x)) / 6},${vertex.y + (direction * (after.y - before.y)) / 6}`;
  };
  const segments = vertices.map(({ x, y }, index) =>
    index === 0 ? `M${x},${y}` : `C${formatControlPoint(index - 1, 1)} ${formatControlPoint(index, -1)} ${x},${y}`,
  );

  const [tail, tip] = [getVertex(vertices.length - 2), getVertex(vertices.length - 1)];
  const direction = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const formatBarb = (angle: number): string =>
    `${tip.x - ARROWHEAD_LENGTH * Math.cos(angle)},${tip.y - ARROWHEAD_LENGTH * Math.sin(angle)}`;
  return {
    line: segments.join(' '),
    head: `M${formatBarb(direction - ARROWHEAD_ANGLE)} L${tip.x},${tip.y} L${formatBarb(direction + ARROWHEAD_ANGLE)}`,
  };
}
