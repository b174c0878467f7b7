import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { formatClock } from '@cleatbook/domain/timer';
import { listWeekSessions } from '@cleatbook/domain/training/history';
import { getHomePlan } from '@cleatbook/domain/training/home-plan';
import { planHomeSession, type SessionStep } from '@cleatbook/domain/training/home-session';
import type { TrainingRun } from '@cleatbook/domain/training/run';
import { longWeekday, monthDay } from '@/components/format';
import { useUnit } from '@/features/fitness/use-unit';
import { useRecordSet, useSettingSelector } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { TRAINING_RUNS } from '@/store/settings/training';
import { findRun } from './training-actions';
import { describeStep, describeWeek } from './wording';

export function useRun(athleteId: string): TrainingRun | undefined {
  return useSettingSelector(TRAINING_RUNS, (runs) => findRun(runs, athleteId));
}

export interface SessionRow {
  step: SessionStep;
  title: string;
  reason: string;
  /** "3:00". */
  duration: string;
}

/** Returns today's session, in words. */
export function useSessionRows(athlete: ActiveRecord<'athlete'>): SessionRow[] {
  const recordSet = useRecordSet();
  const today = useToday();
  const context = {
    recordSet,
    athleteId: athlete.id,
    today,
    unit: useUnit(),
    formatWeekday: longWeekday,
    formatDate: monthDay,
  };
  return planHomeSession(recordSet, athlete, today).map((step) => ({
    step,
    ...describeStep(step, context),
    duration: formatClock(step.durationSec),
  }));
}

/** Returns one light for each session of the week, which is true once it is done. */
export function useWeekLights(athleteId: string): { lights: boolean[]; label: string } {
  const recordSet = useRecordSet();
  const { sessionsPerWeek } = getHomePlan(recordSet, athleteId);
  const sessionCount = listWeekSessions(recordSet, athleteId, useToday()).length;
  return {
    lights: Array.from({ length: sessionsPerWeek }, (_, index) => index < sessionCount),
    label: describeWeek(sessionCount, sessionsPerWeek),
  };
}
