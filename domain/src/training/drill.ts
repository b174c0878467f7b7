import type { Diagram } from './diagram';
import type { DRILL_NEEDS } from './records';

export type DrillNeed = (typeof DRILL_NEEDS)[number];

export const MIN_DRILL_LEVEL = 1;
export const MAX_DRILL_LEVEL = 3;

export interface Drill {
  /** Stored in workouts and drill settings, so it never changes. */
  id: string;
  name: string;
  /** The main skill comes first. A warm-up has none. */
  skillIds: readonly string[];
  needs: readonly DrillNeed[];
  /** No session includes the drill for a younger athlete. */
  minAge?: number;
  /** Sprints, jumps or dives. A session has at most one such drill. */
  isIntense?: boolean;
  /** What to do, in one or two sentences. */
  cue: string;
  /** What changes at each level, easiest first. A family's own drill has no levels. */
  levels?: readonly [string, string, string];
  diagram: Diagram;
}
