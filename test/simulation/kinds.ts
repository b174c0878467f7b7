interface Kind {
  /** A change to a field that is not prose. */
  change(n: number): object;
  prose: string[];
  parents: Record<string, string>;
  writer: 'member' | 'parent' | 'server';
}

const kind = (change: Kind['change'], more: Partial<Kind> = {}): Kind => ({
  change,
  prose: [],
  parents: { athleteId: 'athlete' },
  writer: 'member',
  ...more,
});
const titled = (n: number) => ({ title: `Title ${n}` });
const named = (n: number) => ({ name: `Name ${n}` });
const notes = ['notes'];

/** The record types as the simulation knows them, written out so that the oracle takes nothing from the code it judges. */
export const KINDS: Record<string, Kind> = {
  family: kind(named, { parents: {} }),
  member: kind((n) => ({ displayName: `Name ${n}` }), { parents: {} }),
  athlete: kind(named, { parents: {} }),
  skill: kind(named, { parents: {} }),
  skillRating: kind((n) => ({ stars: 1 + (n % 5) }), {
    prose: notes,
    parents: { athleteId: 'athlete', skillId: 'skill' },
  }),
  eventSeries: kind(titled, { prose: notes }),
  event: kind(titled, { prose: notes }),
  calendarFeed: kind(named, { writer: 'parent' }),
  feedEvent: kind(titled, { writer: 'server', parents: { athleteId: 'athlete', feedId: 'calendarFeed' } }),
  feedEventNote: kind((n) => ({ hidden: n % 2 === 0 }), { prose: notes }),
  workout: kind(titled, { prose: notes }),
  goal: kind(titled),
  actionStep: kind((n) => ({ text: `Step ${n}` }), { parents: { goalId: 'goal' } }),
  gameReview: kind((n) => ({ opponent: `Team ${n}` }), {
    prose: ['strengths', 'improve', 'coachFeedback', 'reflection'],
  }),
  video: kind(titled, { prose: notes }),
  coachContact: kind(named, { writer: 'parent' }),
  reportSchedule: kind((n) => ({ hour: n % 24 }), { writer: 'parent' }),
};
