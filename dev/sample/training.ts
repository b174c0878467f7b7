import { shiftDay } from '@cleatbook/domain/days';
import type { DrillNeed } from '@cleatbook/domain/training/drill';
import { BALL_CONTROL_DRILLS } from '@cleatbook/domain/training/drills/ball-control';
import { DRIBBLING_DRILLS } from '@cleatbook/domain/training/drills/dribbling';
import { PASSING_DRILLS } from '@cleatbook/domain/training/drills/passing';
import { WARM_UPS } from '@cleatbook/domain/training/drills/warm-ups';
import { listMissingNeeds } from '@cleatbook/domain/training/library';
import { isTeenager, type SampleAthlete } from './athletes';
import type { SampleContext, SampleWeek } from './context';
import { isAway } from './time-off';
import { WORKOUT_NOTES } from './words';

const AVAILABLE_NEEDS: DrillNeed[] = ['space', 'wall', 'helper'];
const DRILL_GROUPS = [WARM_UPS, BALL_CONTROL_DRILLS, DRIBBLING_DRILLS, PASSING_DRILLS].map((group) =>
  group.filter((drill) => listMissingNeeds(drill, AVAILABLE_NEEDS).length === 0),
);
/** Wednesday and Friday. */
const SESSION_DAY_OFFSETS = [2, 4];
/** Monday and Wednesday. */
const WORKOUT_DAY_OFFSETS = [0, 2];
const WORKOUTS = [
  { category: 'cardio', title: 'Easy run', durationMin: 30, distanceKm: 4.8, intensity: 4 },
  { category: 'cardio', title: 'Bike ride', durationMin: 45, distanceKm: 14, intensity: 4 },
  { category: 'speed', title: 'Hill sprints', durationMin: 20, sets: 2, reps: 5, intensity: 8 },
  { category: 'strength', title: 'Core circuit', durationMin: 25, sets: 3, reps: 12, intensity: 6 },
  { category: 'agility', title: 'Ladder drills', durationMin: 20, intensity: 6 },
  { category: 'flexibility', title: 'Stretching', durationMin: 15, intensity: 2 },
] as const;

export function addHomePlan({ add, today }: SampleContext, { id }: SampleAthlete): void {
  add('homePlan', today, { athleteId: id, available: AVAILABLE_NEEDS }, id);
}

export function addOwnDrill({ add, today }: SampleContext): void {
  add('drill', today, {
    name: 'Chalk targets',
    cue: 'Chalk three squares on the wall. Call one out, then hit it with your weaker foot.',
    skillIds: ['weak-foot-passing'],
    needs: ['wall'],
  });
}

function listTrainingDays(week: SampleWeek, dayOffsets: readonly number[]): string[] {
  if (isAway(week)) return [];
  return dayOffsets.map((offset) => shiftDay(week.monday, offset)).filter((day) => day < week.today);
}

export function addHomeSessions(week: SampleWeek): void {
  const { add, random, athlete } = week;
  for (const date of listTrainingDays(week, SESSION_DAY_OFFSETS)) {
    const drills = DRILL_GROUPS.map((group) => random.pick(group));
    add('workout', date, {
      athleteId: athlete.id,
      title: 'Home session',
      date,
      durationMin: random.pick([9, 10, 10, 11]),
      notes: drills.map(({ name }) => name).join('\n'),
      drillIds: drills.map(({ id }) => id),
      skillIds: drills.flatMap(({ skillIds }) => skillIds[0] ?? []),
    });
  }
}

/** Only a teenager works out beyond practices and home sessions. */
export function addWorkouts(week: SampleWeek): void {
  const { add, random, athlete } = week;
  if (!isTeenager(athlete)) return;
  for (const date of listTrainingDays(week, WORKOUT_DAY_OFFSETS)) {
    const notes = random.chance(25) ? random.pick(WORKOUT_NOTES) : undefined;
    add('workout', date, { ...random.pick(WORKOUTS), athleteId: athlete.id, date, notes });
  }
}
