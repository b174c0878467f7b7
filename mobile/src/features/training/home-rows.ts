import { shiftDay } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { listSkillsToRate, listWeekSessions } from '@cleatbook/domain/training/history';
import { getHomePlan } from '@cleatbook/domain/training/home-plan';
import { planHomeSession } from '@cleatbook/domain/training/home-session';
import { getNoOfferReason } from '@cleatbook/domain/training/offer';
import { getCurrentStep, isRunPaused, type TrainingRun } from '@cleatbook/domain/training/run';
import { pluralize } from '@cleatbook/domain/words';
import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { createPostponeAction, isPostponed } from '@/features/home/postpone';
import { TRAINING_RUNS } from '@/store/settings/training';
import { findRun } from './training-actions';
import { describeWeek } from './wording';

type Athlete = ActiveRecord<'athlete'>;
type RowContent = Omit<HomeRow, 'id' | 'athleteId' | 'title'>;

const MAX_SKILL_NAMES = 2;
const RATING_POSTPONE_DAYS = 14;

function createResumeRow(run: TrainingRun): RowContent {
  return {
    urgency: isRunPaused(run) ? URGENCY.unfinished : URGENCY.imminent,
    value: `${run.index + 1}/${run.steps.length}`,
    details: [{ facts: [getCurrentStep(run).name], value: 'To finish' }],
    action: { title: 'Resume', run: ({ open }) => open('/train', { athleteId: run.athleteId }) },
  };
}

function createDoneRow({ recordSet, today }: HomeContext, athleteId: string): RowContent {
  const sessions = listWeekSessions(recordSet, athleteId, today);
  const minutes = sessions.reduce((total, { date, durationMin }) => total + (date === today ? durationMin : 0), 0);
  return {
    urgency: URGENCY.none,
    isDone: true,
    value: `${minutes} min`,
    details: [{ facts: [describeWeek(sessions.length, getHomePlan(recordSet, athleteId).sessionsPerWeek)] }],
    action: { title: 'Open', run: ({ open }) => open(`/athletes/${athleteId}/plan`) },
  };
}

function createOfferRow(context: HomeContext, athlete: Athlete, rowId: string): RowContent {
  const { recordSet, today } = context;
  const skillNames = planHomeSession(recordSet, athlete, today).flatMap((step) =>
    step.kind === 'drill' ? (recordSet.get('skill', step.focus?.skillId ?? step.drill.skillIds[0])?.name ?? []) : [],
  );
  return {
    urgency: URGENCY.suggested,
    value: `${getHomePlan(recordSet, athlete.id).durationMin} min`,
    details: [{ facts: [[...new Set(skillNames)].slice(0, MAX_SKILL_NAMES).join(', ')] }],
    action: { title: 'Start', run: ({ open }) => open('/train', { athleteId: athlete.id, start: 'session' }) },
    open: ({ open }) => open('/train', { athleteId: athlete.id }),
    sideAction: createPostponeAction(context, rowId, shiftDay(today, 1)),
  };
}

function findSessionRow(context: HomeContext, athlete: Athlete, rowId: string): RowContent | undefined {
  const run = findRun(context.getSetting(TRAINING_RUNS), athlete.id);
  if (run) return createResumeRow(run);
  if (!context.hasSynced) return undefined;
  const reason = getNoOfferReason(context.recordSet, athlete, context.today);
  if (reason === 'doneToday') return createDoneRow(context, athlete.id);
  return reason || isPostponed(context, rowId) ? undefined : createOfferRow(context, athlete, rowId);
}

/** Returns each athlete's home session: in progress, on offer, or done today. */
export function getHomeSessionRows(context: HomeContext): HomeRow[] {
  return context.athletes.flatMap((athlete) => {
    const id = `home-session:${athlete.id}`;
    const row = findSessionRow(context, athlete, id);
    return row ? { id, athleteId: athlete.id, title: 'At home', ...row } : [];
  });
}

/** Offers to rate each athlete's most practiced skill again. */
export function getRateAgainRows(context: HomeContext): HomeRow[] {
  return context.athletes.flatMap((athlete): HomeRow[] => {
    const id = `rate-again:${athlete.id}`;
    const [first] = isPostponed(context, id) ? [] : listSkillsToRate(context.recordSet, athlete, context.today);
    if (!first) return [];
    return [
      {
        id,
        athleteId: athlete.id,
        urgency: URGENCY.suggested,
        title: first.skill.name,
        details: [
          { facts: [pluralize(first.sessionCount, 'session')], value: first.isRated ? 'Rate again' : 'To rate' },
        ],
        action: {
          title: 'Rate',
          run: ({ open }) => open('/rating', { athleteId: athlete.id, skillId: first.skill.id }),
        },
        sideAction: createPostponeAction(context, id, shiftDay(context.today, RATING_POSTPONE_DAYS)),
      },
    ];
  });
}
