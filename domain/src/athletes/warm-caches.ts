import type { Day } from '../days';
import { listTests } from '../fitness-tests/catalogue';
import { getTestHistory } from '../fitness-tests/results';
import { getGoalProgress } from '../goals/progress';
import type { RecordSet } from '../records/record-set';
import { listOverlappingOccurrences } from '../schedule/occurrences';
import { getRatingHistory } from '../skills/ratings';
import { mapInSteps, type Task } from '../tasks';
import { listSkillsToRate } from '../training/history';
import { getLastActivity } from './roster';

/** Computes the memoized values that Home's first render would otherwise compute in one block. */
export function* warmHomeCaches(recordSet: RecordSet, today: Day): Task {
  for (const athlete of recordSet.list('athlete')) {
    listOverlappingOccurrences(recordSet, athlete.id, today, today, today);
    yield;
    getLastActivity(recordSet, athlete.id, today);
    listSkillsToRate(recordSet, athlete, today);
    yield;
  }
}

/** Computes the memoized histories that the dashboard's tabs and the reports share, so that no screen has to at once. */
export function* warmHistoryCaches(recordSet: RecordSet, today: Day): Task {
  for (const { id: athleteId } of recordSet.list('athlete')) {
    yield* mapInSteps(recordSet.list('skill'), (skill) => getRatingHistory(recordSet, athleteId, skill.id));
    yield* mapInSteps(listTests(recordSet), (test) => getTestHistory(recordSet, athleteId, test));
    yield* mapInSteps(recordSet.list('goal', athleteId), (goal) => getGoalProgress(recordSet, goal, today));
  }
}
