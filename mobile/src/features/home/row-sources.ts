import { getUnfinishedAssessmentRows } from '@/features/assessment/home-rows';
import { getUnfinishedTestRows } from '@/features/fitness-tests/home-rows';
import { getCoveredEditRows } from '@/features/recently-deleted/home-rows';
import { getKickOffRows, getOpenGameRows } from '@/features/sideline/home-rows';
import { getTimeOffRows } from '@/features/time-off/home-rows';
import { getHomeSessionRows, getRateAgainRows } from '@/features/training/home-rows';
import { getClubChangeRows } from '@/features/week/home-rows';
import { includeSiblings } from './home-model';
import type { HomeRowSource } from './home-row';
import { getChallengeRows } from './sources/challenge';
import { getDraftRows } from './sources/drafts';
import { getFirstRunRows } from './sources/first-run';
import { getLostPhoneRows } from './sources/lost-phone';
import { getNextEventRows } from './sources/next-events';
import { getReflectionRows } from './sources/reflection';
import { getTodayEventRows } from './sources/today-events';
import { getUnloggedEventRows } from './sources/unlogged-events';

/** In display order: the day's events, then what still waits, then what could be done. */
export const ROW_SOURCES: readonly HomeRowSource[] = [
  getLostPhoneRows,
  includeSiblings(getCoveredEditRows),
  getClubChangeRows,
  getTodayEventRows,
  getNextEventRows,
  getTimeOffRows,
  getUnloggedEventRows,
  getKickOffRows,
  includeSiblings(getOpenGameRows),
  includeSiblings(getUnfinishedAssessmentRows),
  includeSiblings(getUnfinishedTestRows),
  includeSiblings(getDraftRows),
  getFirstRunRows,
  getHomeSessionRows,
  getReflectionRows,
  getRateAgainRows,
  getChallengeRows,
];
