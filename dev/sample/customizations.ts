import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext } from './context';

export const HIDDEN_SKILL_ID = 'crossing';
const CROSSBAR_HITS = [2, 3, 5];

/** Adds what the family has adapted: a hidden skill, a harder drill, and a skill and a test of its own. */
export function addCustomizations({ add, today, authorMemberId }: SampleContext): void {
  add('skillSetting', today, { athleteId: 'mia', skillId: HIDDEN_SKILL_ID, hidden: true }, `mia:${HIDDEN_SKILL_ID}`);
  add('drillSetting', today, { athleteId: 'sam', drillId: 'wall-pass-and-turn', level: 3 }, 'sam:wall-pass-and-turn');
  const skillId = add('skill', today, { category: 'Dribbling', name: 'Cruyff turn' });
  const ratedAt = shiftDay(today, -12);
  add('skillRating', ratedAt, { athleteId: 'sam', skillId, stars: 3, ratedAt, authorMemberId });
  const testId = add('fitnessTest', today, { name: 'Crossbar hits', measure: 'count', better: 'higher' });
  for (const [index, value] of CROSSBAR_HITS.entries()) {
    const date = shiftDay(today, 30 * (index - CROSSBAR_HITS.length));
    add('testResult', date, { athleteId: 'sam', testId, date, value });
  }
}
