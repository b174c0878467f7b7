import { CLUB_NAME, type SampleAthlete } from './athletes';
import type { SampleContext } from './context';
import { FUTSAL_TEAM } from './futsal';
import { getGameId } from './games';
import { getVideoId } from './videos';

const GRADUATION_AGE = 18;
const PARENT_NAME = 'Alex Okafor';

/** The auto-report is off, so that a benchmark's family sends nothing by itself. */
export function addCoach({ add, today }: SampleContext, { id: athleteId, coach }: SampleAthlete): void {
  const coachId = add('coachContact', today, { ...coach, athleteId });
  const schedule = { enabled: false, weekday: 0, hour: 18, recipientIds: [coachId] };
  const wording = { signature: PARENT_NAME, question: 'What is one thing to work on at home next?' };
  add('reportSchedule', today, { ...schedule, ...wording, athleteId }, athleteId);
}

export function addFutsalCoach({ add, today }: SampleContext): void {
  add('coachContact', today, { ...FUTSAL_TEAM, name: 'Coach Tavares', email: 'tavares@example.com' });
}

export function addProfile(context: SampleContext, { id: athleteId, age, coach }: SampleAthlete): void {
  const { add, today } = context;
  const profile = {
    athleteId,
    parentName: PARENT_NAME,
    parentEmail: 'alex@example.com',
    parentPhone: '+12015550142',
    graduationYear: Number(today.slice(0, 4)) - age + GRADUATION_AGE,
    school: 'Lincoln High School',
    gpa: 3.6,
    heightM: 1.7,
    foot: 'right' as const,
    statement: 'I like to win the ball high and play forward quickly. This year I am working on my first touch.',
    referenceName: `${coach.name}, ${CLUB_NAME}`,
    referenceEmail: coach.email,
    reelVideoId: getVideoId(context, athleteId, 9),
    videoIds: [1, 5].map((weeksAgo) => getVideoId(context, athleteId, weeksAgo)),
    testIds: ['juggling', 'sprint-20m', 'standing-jump'],
    eventIds: [-1, -2].map((weeksAgo) => getGameId(context, athleteId, weeksAgo)),
  };
  add('playerProfile', today, profile, athleteId);
}
