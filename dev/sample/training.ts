import type { Day } from '@cleatbook/domain/days';
import type { FieldsInput } from '@cleatbook/domain/records/registry';
import type { DrillNeed } from '@cleatbook/domain/training/drill';
import { BALL_CONTROL_DRILLS } from '@cleatbook/domain/training/drills/ball-control';
import { DRIBBLING_DRILLS } from '@cleatbook/domain/training/drills/dribbling';
import { PASSING_DRILLS } from '@cleatbook/domain/training/drills/passing';
import { WARM_UPS } from '@cleatbook/domain/training/drills/warm-ups';
import { listMissingNeeds } from '@cleatbook/domain/training/library';
import { Dice } from './dice';

export const SAMPLE_HOME: DrillNeed[] = ['space', 'wall'];

/** Returns the home session of one athlete on `monday`, unless that is still to come. */
export function createSampleHomeSessions(athleteId: string, monday: Day, today: Day): FieldsInput<'workout'>[] {
  if (monday >= today) return [];
  const random = new Dice(`home/${athleteId}/${monday}`);
  const drills = [WARM_UPS, BALL_CONTROL_DRILLS, DRIBBLING_DRILLS, PASSING_DRILLS].map((group) =>
    random.pick(group.filter((drill) => listMissingNeeds(drill, SAMPLE_HOME).length === 0)),
  );
  return [
    {
      athleteId,
      title: 'Home session',
      date: monday,
      durationMin: random.pick([9, 10, 10, 11]),
      notes: drills.map(({ name }) => name).join('\n'),
      drillIds: drills.map(({ id }) => id),
      skillIds: drills.flatMap(({ skillIds }) => skillIds[0] ?? []),
    },
  ];
}
