export const DIAGRAM_WIDTH = 100;
export const DIAGRAM_HEIGHT = 64;

/** One or more points in the syntax of SVG's `points` attribute: "10,20 30,40". The origin is the top left corner. */
type Points = string;

export type Pose =
  | 'stand'
  | 'run'
  | 'kick'
  | 'strike'
  | 'knee'
  | 'balance'
  | 'swing'
  | 'lunge'
  | 'plank'
  | 'crawl'
  | 'jump'
  | 'catch'
  | 'scoop'
  | 'dive'
  | 'block'
  | 'throw';

/** A drill seen from above, from the side (with a `figure`), or close up (with `feet`). A path curves through its points. */
export interface Diagram {
  /** From above, it lies along the top edge. From the side, it stands at the right. */
  target?: 'wall' | 'goal';
  player?: Points;
  helper?: Points;
  /** The player from the side, facing right, on the ground at y = 60. */
  figure?: [pose: Pose, x: number];
  /** The helper from the side, facing left. */
  helperFigure?: [pose: Pose, x: number];
  feet?: Points;
  ball?: Points;
  cones?: Points;
  /** Marks on the ground. */
  lines?: Points[];
  /** The ball moves alone. */
  passes?: Points[];
  /** The player moves with the ball. */
  dribbles?: Points[];
  /** Someone moves without the ball. */
  runs?: Points[];
  /** Text, and the point at its center. */
  labels?: Record<string, Points>;
}

export interface Point {
  x: number;
  y: number;
}

export function parsePoints(points: Points | undefined): Point[] {
  return (points?.split(' ') ?? []).map((pair) => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
}
