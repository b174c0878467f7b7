import { shiftDay } from '@cleatbook/domain/days';
import { getMarkId } from '@cleatbook/domain/evaluations/marks';
import type { SampleContext, SampleWeek } from './context';
import { getStars } from './skills';

const NOTE_INTERVAL_WEEKS = 3;
const EVALUATION_INTERVAL_WEEKS = 20;
const NOTES = [
  { text: 'Take the first touch away from pressure, not back into it.', isFromCoach: true, skillIds: ['first-touch'] },
  { text: 'Stayed behind to help collect the cones without being asked.' },
  { text: 'Look over both shoulders before the pass comes.', isFromCoach: true, skillIds: ['scanning'] },
  { text: 'Much braver on the ball than last season.', skillIds: ['1v1-moves', 'shielding'] },
  { text: 'Wants to try playing on the left next season.' },
  { text: 'Say a name with every call, so that it is clear who goes.', isFromCoach: true, skillIds: ['communication'] },
  { text: 'Cleats are getting tight. Try half a size up.' },
  { text: 'Point the standing foot at the target.', isFromCoach: true, skillIds: ['weak-foot-passing'] },
  { text: 'First to cheer up a teammate after the own goal.', skillIds: ['sportsmanship'] },
];
const EVALUATION_COMMENTS = [
  'A much calmer first touch this season. Next: scan before the ball arrives.',
  'Works hard and listens. Needs to trust the weaker foot in games.',
  'Has settled in well. Keep getting touches on the ball at home.',
];
/** `difference` is the coach's mark minus the family's rating. */
const MARKS = [
  { skillId: 'first-touch', difference: 0, notes: 'Open up before the ball arrives' },
  { skillId: 'close-control', difference: 0 },
  { skillId: 'short-passing', difference: 1 },
  { skillId: 'scanning', difference: -1, notes: 'Head is down when the ball is on its way' },
  { skillId: 'communication', difference: 0 },
];

export function addNote({ add, athlete, monday, weeksAgo, authorMemberId }: SampleWeek): void {
  const note = NOTES[(Math.floor(weeksAgo / NOTE_INTERVAL_WEEKS) + athlete.age) % NOTES.length];
  if (!note || weeksAgo % NOTE_INTERVAL_WEEKS !== 1) return;
  const { isFromCoach, ...fields } = note;
  const date = shiftDay(monday, 3);
  const saidBy = isFromCoach ? athlete.coach.name : undefined;
  add('note', date, { ...fields, athleteId: athlete.id, date, saidBy, authorMemberId });
}

export function addFormerMemberNote({ add, today }: SampleContext): void {
  const authorMemberId = add('formerMember', today, { displayName: 'Uncle Ben' });
  const date = shiftDay(today, -150);
  add('note', date, {
    athleteId: 'mia',
    date,
    text: 'Asked me to take shots at her until it got dark.',
    authorMemberId,
  });
}

export function addEvaluation({ add, athlete, monday, weeksAgo }: SampleWeek): void {
  if (weeksAgo % EVALUATION_INTERVAL_WEEKS !== 3) return;
  const date = shiftDay(monday, 3);
  const notes = EVALUATION_COMMENTS[Math.floor(weeksAgo / EVALUATION_INTERVAL_WEEKS) % EVALUATION_COMMENTS.length];
  const evaluationId = add('evaluation', date, { athleteId: athlete.id, date, coachName: athlete.coach.name, notes });
  for (const { difference, ...mark } of MARKS) {
    const stars = Math.min(5, Math.max(1, getStars(athlete, mark.skillId, weeksAgo) + difference));
    add('evaluationMark', date, { ...mark, evaluationId, stars }, getMarkId(evaluationId, mark.skillId));
  }
}
