import { type Day, shiftDay } from '@cleatbook/domain/days';
import { getMarkId } from '@cleatbook/domain/evaluations/marks';
import type { FieldsInput, RecordType } from '@cleatbook/domain/records/registry';

type AddRecord = <Type extends RecordType>(type: Type, day: Day, fields: FieldsInput<Type>, id: string) => string;

const COACH_NAME = 'Coach Rivera';
const NOTE_INTERVAL_WEEKS = 2;
const EVALUATION_INTERVAL_WEEKS = 20;
const NOTES = [
  { text: 'Take the first touch away from pressure, not back into it.', saidBy: COACH_NAME, skillIds: ['first-touch'] },
  { text: 'Stayed behind to help collect the cones without being asked.' },
  { text: 'Look over both shoulders before the pass comes.', saidBy: COACH_NAME, skillIds: ['scanning'] },
  { text: 'Much braver on the ball than in the fall.', saidBy: 'Grandpa', skillIds: ['1v1-moves', 'shielding'] },
  { text: 'Wants to try playing on the left next season.' },
];
const MARKS = [
  { skillId: 'first-touch', stars: 3, notes: 'Open up before the ball arrives' },
  { skillId: 'close-control', stars: 4 },
  { skillId: 'short-passing', stars: 4 },
  { skillId: 'scanning', stars: 2, notes: 'Head is down when the ball is on its way' },
  { skillId: 'finishing', stars: 3 },
];

/** A note every other week, and a coach's evaluation two or three times a year. */
export function addNotesWeek(add: AddRecord, athleteId: string, monday: Day, weeksAgo: number): void {
  if (weeksAgo < 1) return;
  const date = shiftDay(monday, 3);
  const id = `${athleteId}.${monday}`;
  const note = NOTES[Math.floor(weeksAgo / NOTE_INTERVAL_WEEKS) % NOTES.length];
  if (weeksAgo % NOTE_INTERVAL_WEEKS === 1) add('note', date, { ...note, athleteId, date }, `${id}.note`);
  if (weeksAgo % EVALUATION_INTERVAL_WEEKS !== 4) return;
  const notes = 'Her first touch is ready for the middle. Next: scan before it arrives.';
  const evaluationId = add('evaluation', date, { athleteId, date, coachName: COACH_NAME, notes }, `${id}.evaluation`);
  for (const mark of MARKS)
    add('evaluationMark', date, { ...mark, evaluationId }, getMarkId(evaluationId, mark.skillId));
}
