import { type Day, daysBetween } from '@cleatbook/domain/days';
import type { Unit } from '@cleatbook/domain/fitness/distance';
import type { FitnessTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory } from '@cleatbook/domain/fitness-tests/results';
import { formatTestValue } from '@cleatbook/domain/fitness-tests/units';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { Drill, DrillNeed } from '@cleatbook/domain/training/drill';
import type { Focus } from '@cleatbook/domain/training/focus';
import type { SkillToRate } from '@cleatbook/domain/training/history';
import type { SessionStep } from '@cleatbook/domain/training/home-session';
import { isWarmUp } from '@cleatbook/domain/training/library';
import type { NoOfferReason } from '@cleatbook/domain/training/offer';
import { DRILL_NEEDS } from '@cleatbook/domain/training/records';
import type { RunStep } from '@cleatbook/domain/training/run';
import { pluralize } from '@cleatbook/domain/words';

export const NEED_LABELS: Record<DrillNeed, { title: string; detail: string; phrase: string }> = {
  space: { title: 'Open space', detail: 'A yard or park, to run and kick far', phrase: 'open space' },
  wall: { title: 'Wall', detail: 'Away from glass and cars', phrase: 'a wall' },
  goal: { title: 'Goal', detail: 'Any size, fixed so that it cannot tip', phrase: 'a goal' },
  helper: { title: 'Helper', detail: 'Someone to pass, toss and call', phrase: 'a helper' },
};

export const NO_OFFER_LABELS: Record<NoOfferReason, { title: string; detail: string }> = {
  turnedOff: { title: 'Turned off', detail: 'No sessions are planned' },
  timeOff: { title: 'Time off', detail: 'No session today' },
  doneToday: { title: 'Done for today', detail: 'Saved under Fitness' },
  restDay: { title: 'Rest day', detail: 'No session today' },
  gameDay: { title: 'Game day', detail: 'No session today' },
  weekDone: { title: 'Done for this week', detail: 'The next one is on Monday' },
  tooManyHours: { title: 'Enough soccer this week', detail: 'No more hours than years of age' },
  tooFewFreeDays: { title: 'No session today', detail: 'A week needs two free days' },
};

/** "a wall and a helper". A need from a newer release is left out. */
export function formatNeeds(needs: readonly DrillNeed[]): string {
  const phrases = DRILL_NEEDS.filter((need) => needs.includes(need)).map((need) => NEED_LABELS[need].phrase);
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

/** "First touch, with a wall". */
export function describeDrill(recordSet: RecordSet, drill: Drill): string {
  const subject = recordSet.get('skill', drill.skillIds[0])?.name ?? (isWarmUp(drill) ? 'Warm-up' : 'Drill');
  const needs = formatNeeds(drill.needs);
  return needs ? `${subject}, with ${needs}` : subject;
}

export function describeWeek(sessionCount: number, sessionsPerWeek: number): string {
  return sessionCount > sessionsPerWeek
    ? `${pluralize(sessionCount, 'session')} this week`
    : `${sessionCount} of ${pluralize(sessionsPerWeek, 'session')} this week`;
}

export function describePractice({ sessionCount, isRated }: SkillToRate): string {
  return `${pluralize(sessionCount, 'session')} ${isRated ? 'since the last rating' : 'and no rating yet'}`;
}

export interface StepContext {
  recordSet: RecordSet;
  athleteId: string;
  today: Day;
  unit: Unit;
  /** Returns "Saturday". */
  formatWeekday(day: Day): string;
  /** Returns "Mar 6". */
  formatDate(day: Day): string;
}

function describeGame(day: Day, { today, formatWeekday, formatDate }: StepContext): string {
  if (day === today) return 'Today’s game';
  return daysBetween(day, today) < 7 ? `${formatWeekday(day)}’s game` : `${formatDate(day)} game`;
}

function describeSource(focus: Focus | undefined, context: StepContext): string {
  switch (focus?.source) {
    case 'goal':
      return 'Goal';
    case 'game':
      return describeGame(focus.day, context);
    case 'coach':
      return `From ${focus.coachName}`;
    case 'rating':
      return `At ${pluralize(focus.stars, 'star')}`;
    default:
      return 'Basics';
  }
}

function describeBest(test: FitnessTest, { recordSet, athleteId, unit }: StepContext): string {
  const { best } = getTestHistory(recordSet, athleteId, test);
  return best ? `Best ${formatTestValue(test, best.value, unit)}` : 'Set a first score';
}

/** "Juggling test", or "Wall passes test, left". */
function formatTestTitle(name: string): string {
  if (/\btest\b/i.test(name)) return name;
  return name.includes(',') ? name.replace(',', ' test,') : `${name} test`;
}

export function getRunStepTitle({ kind, name }: RunStep): string {
  return kind === 'test' ? formatTestTitle(name) : name;
}

/** Returns a step's title, and why it is in the session. */
export function describeStep(step: SessionStep, context: StepContext): { title: string; reason: string } {
  if (step.kind === 'test') return { title: formatTestTitle(step.test.name), reason: describeBest(step.test, context) };
  const { drill, focus, isSwapped } = step;
  if (isWarmUp(drill)) return { title: 'Warm-up', reason: drill.name };
  const source = isSwapped && !focus ? 'Your pick' : describeSource(focus, context);
  const skill = context.recordSet.get('skill', focus?.skillId ?? drill.skillIds[0]);
  if (!skill) return { title: drill.name, reason: source };
  return { title: drill.name, reason: `${source}: ${skill.isCustom ? skill.name : skill.name.toLowerCase()}` };
}
