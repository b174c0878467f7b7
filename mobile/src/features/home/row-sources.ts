import { getUnfinishedAssessmentRows } from '@/features/assessment/home-rows';
import { getUnfinishedTestRows } from '@/features/fitness-tests/home-rows';
import { getCoveredEditRows } from '@/features/recently-deleted/home-rows';
import { getKickOffRows, getOpenGameRows } from '@/features/sideline/home-rows';
import { getTimeOffRows } from '@/features/time-off/home-rows';
import { getHomeSessionRows, getRateAgainRows } from '@/features/training/home-rows';
import { getClubChangeRows } from '@/features/week/home-rows';
import type { HomeRowSource } from './home-row';
import { getDraftRows } from './sources/drafts';
import { getFirstRunRows } from './sources/first-run';
import { getLostPhoneRows } from './sources/lost-phone';
import { getNextEventRows } from './sources/next-events';
import { getTodayEventRows } from './sources/today-events';
import { getUnloggedEventRows } from './sources/unlogged-events';

/** In display order: today, then what still waits, then what is to come. */
export const ROW_SOURCES: readonly HomeRowSource[] = [
  getLostPhoneRows,
  getCoveredEditRows,
  getClubChangeRows,
  getTodayEventRows,
  getTimeOffRows,
  getHomeSessionRows,
  getUnloggedEventRows,
  getKickOffRows,
  getOpenGameRows,
  getUnfinishedAssessmentRows,
  getUnfinishedTestRows,
  getDraftRows,
  getRateAgainRows,
  getNextEventRows,
  getFirstRunRows,
];
