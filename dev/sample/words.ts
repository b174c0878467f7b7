import type { Dice } from './dice';

type Role = 'outfield' | 'keeper';

const splitList = (text: string): string[] => text.split(', ');

export const OPPONENTS = splitList(
  'Northside, Eastfield, Harbor City, Lakeview, Oak Ridge, Westbrook, Summit FC, Millford, Pine Valley',
);
export const LOCATIONS = splitList('Memorial Field, Harbor Dome, Lincoln Turf, County Fields 6');
export const ACTION_STEPS = splitList(
  'Ask coach for a drill, Watch a pro do it, Five minutes after practice, Film ten tries, Try it in a scrimmage',
);
export const WORKOUT_NOTES = ['Legs were heavy from Saturday.', 'Easier than last time.', 'With Jordan, in the rain.'];
export const COACH_FEEDBACK = [
  'Good energy from the first whistle. Keep talking.',
  'Do not let one mistake take the next five minutes.',
  'That was what we practiced on Thursday. Well done.',
  'Be ready earlier, and the rest gets easier.',
];
export const REFLECTIONS: Record<Role, string[]> = {
  outfield: [
    'I had more time than I thought. Next game I will turn more.',
    'Their number 6 was quick, but I worked her out.',
    'Tired at the end, and stopped asking for the ball.',
  ],
  keeper: ['I liked my big dive.', 'I was nervous at first and then it was fun.', 'Next time I will shout louder.'],
};
export const IMPROVEMENTS: Record<Role, { skillId: string; text: string }[]> = {
  outfield: [
    { skillId: 'first-touch', text: 'The first touch went back into pressure a few times.' },
    { skillId: 'weak-foot-passing', text: 'Shifted the ball to the right foot before most passes.' },
    { skillId: 'scanning', text: 'Look around before the ball arrives, not after.' },
    { skillId: 'close-control', text: 'Touches got long in the crowded middle.' },
    { skillId: 'receiving-on-the-turn', text: 'Played backward when there was room to turn.' },
  ],
  keeper: [
    { skillId: 'keeper-handling', text: 'Two easy balls bounced out of the hands.' },
    { skillId: 'keeper-footwork', text: 'Take small side steps before diving.' },
    { skillId: 'keeper-throwing', text: 'Look for the free teammate before rolling it out.' },
    { skillId: 'first-touch', text: 'Back passes need a calmer first touch.' },
  ],
};

const STRENGTHS: Record<Role, string[]> = {
  outfield: splitList(
    'Kept the head up, Found space early, Won the ball back, Used the left foot, Called for the ball, Tracked the runner, Switched the play, Beat two defenders',
  ),
  keeper: splitList(
    'Came off the line fast, Held a hard shot, Called for the ball, Got up quickly, Found the free player, Stayed calm',
  ),
};
const OCCASIONS = splitList(
  'in the first half, after the break, under pressure, late in the game, on a wet field, from the first minute, more than last week, twice in a row',
);
const SETTINGS = splitList(
  'in the scrimmage, under pressure, when tired, against older players, at full speed, in small games, on a wet field',
);
const LOW_RATING_REMARKS = splitList('Still hard, Comes and goes, Gets rushed, Needs a reminder, Starting to try it');
const HIGH_RATING_REMARKS = splitList('Holds up, Looks natural, Much steadier, Works most times, Clearly better');

export function createPraise(random: Dice, role: Role): string {
  const strengths = new Set([random.pick(STRENGTHS[role]), random.pick(STRENGTHS[role])]);
  return [...strengths].map((strength) => `${strength} ${random.pick(OCCASIONS)}.`).join(' ');
}

export function createRatingNote(random: Dice, stars: number): string {
  return `${random.pick(stars < 3 ? LOW_RATING_REMARKS : HIGH_RATING_REMARKS)} ${random.pick(SETTINGS)}.`;
}
