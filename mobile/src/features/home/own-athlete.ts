import { type FitnessTest, listTests } from '@cleatbook/domain/fitness-tests/catalogue';
import { getTestHistory, type TestResult } from '@cleatbook/domain/fitness-tests/results';
import { compareText } from '@cleatbook/domain/lists';
import type { RecordSet } from '@cleatbook/domain/records/record-set';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';

export interface OwnBest {
  test: FitnessTest;
  best: TestResult;
  /** The best that `best` beat, if that was a personal best. */
  previous: TestResult | undefined;
  last: TestResult;
}

/** Returns the athlete that an athlete member said they are. A parent has none. */
export function findOwnAthlete(recordSet: RecordSet, memberId: string): ActiveRecord<'athlete'> | undefined {
  const member = recordSet.get('member', memberId);
  return member?.role === 'athlete' ? recordSet.get('athlete', member.athleteId) : undefined;
}

/** Returns an athlete's best result in each test that has one, the most recently set first. */
export function listOwnBests(recordSet: RecordSet, athleteId: string): OwnBest[] {
  return listTests(recordSet)
    .flatMap((test) => {
      const { best, last, personalBests } = getTestHistory(recordSet, athleteId, test);
      const previous = personalBests.find(({ result }) => result === best)?.previous;
      return best && last ? { test, best, previous, last } : [];
    })
    .sort((a, b) => compareText(b.best.date, a.best.date));
}
