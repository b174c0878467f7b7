import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { DrillNeed } from './drill';

export const SESSION_DURATIONS_MIN = [10, 15, 20] as const;
export type SessionDurationMin = (typeof SESSION_DURATIONS_MIN)[number];

const DEFAULT_SESSIONS_PER_WEEK = 3;

export interface HomePlan {
  sessionsPerWeek: number;
  durationMin: SessionDurationMin;
  available: readonly DrillNeed[];
  /** False until the family has said what it has at home. Until then a session needs only a ball and markers. */
  isHomeKnown: boolean;
}

/** Returns the athlete's plan with its defaults. Siblings share a home until this athlete's own is set. */
export function getHomePlan(recordSet: RecordSet, athleteId: string): HomePlan {
  const plan = recordSet.get('homePlan', athleteId);
  const [siblingPlan] = recordSet
    .list('homePlan')
    .filter((other) => other.available)
    .sort((a, b) => compareText(a.id, b.id));
  const available = plan?.available ?? siblingPlan?.available;
  return {
    sessionsPerWeek: plan?.sessionsPerWeek ?? DEFAULT_SESSIONS_PER_WEEK,
    durationMin: SESSION_DURATIONS_MIN.filter((minutes) => minutes <= (plan?.durationMin ?? 0)).at(-1) ?? 10,
    available: available ?? [],
    isHomeKnown: !!available,
  };
}
