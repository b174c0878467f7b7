import { capitalized } from '@cleatbook/domain/words';
import type { Dice } from './dice';

const list = (text: string): string[] => text.split(', ');

export const TEAMS = list(
  'Northside, Eastfield, Harbor City, Lakeview, Oak Ridge, Westbrook, Summit FC, Millford, Pine Valley',
);
export const GROUNDS = list('Riverside 3, Oak Park, Memorial Field, Harbor Dome, Lincoln Turf');
export const TAGS = list('left foot, 1v1, set piece, assist, pressing, first touch');
export const CLIPS = list(
  'Free kick, Finishing drill, Wall passes, Counterattack, Cone dribbling, Winning goal, Juggling record',
);
export const STEPS = list(
  '20 reps after practice, Film ten tries, Ask coach for a drill, Try it in a scrimmage, Watch a pro do it',
);
export const WORKOUTS = [
  { category: 'cardio', title: 'Easy Run' },
  { category: 'cardio', title: 'Bike Ride' },
  { category: 'speed', title: 'Hill Sprints' },
  { category: 'strength', title: 'Core Circuit' },
  { category: 'agility', title: 'Ladder Drills' },
  { category: 'flexibility', title: 'Stretching' },
] as const;

const WHAT = list(
  'kept the head up, took a heavy touch, found space early, won the ball back, rushed the pass, used the left foot, called for the ball, tracked the runner, stayed calm, lost the mark, turned away from pressure, switched the play, checked both shoulders, beat two defenders',
);
const WHEN = list(
  'in the first half, after the break, under pressure, on the wing, near the box, in the scrimmage, when tired, on a wet field, against older players, more than last week, twice in a row, at full speed',
);

export function remark(dice: Dice): string {
  return Array.from({ length: dice.between(1, 2) }, () => `${capitalized(dice.pick(WHAT))} ${dice.pick(WHEN)}.`).join(
    ' ',
  );
}
