import { type Day, daysBetween } from '../days';
import type { FitnessTest } from '../fitness-tests/catalogue';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import { getSuggestibleSkills } from '../skills/assessment';
import { isSkillHidden } from '../skills/visibility';
import type { Drill } from './drill';
import { WARM_UPS } from './drills/warm-ups';
import { type Focus, listFocuses, listOpenGoals } from './focus';
import { getHomePlan, type SessionDurationMin } from './home-plan';
import { hasHeadingSkill, isWarmUp, listSuitableDrills } from './library';
import { createRotation, type Rotation } from './rotation';
import { chooseTest } from './session-test';

type Athlete = ActiveRecord<'athlete'>;

/** The minutes of the warm-up and of each step after it. A test takes the last. */
const STEP_MINUTES: Record<SessionDurationMin, readonly number[]> = {
  10: [2, 3, 3, 2],
  15: [2, 3, 3, 3, 2, 2],
  20: [3, 3, 3, 3, 3, 3, 2],
};

type Activity =
  { kind: 'drill'; drill: Drill; focus?: Focus; isSwapped?: boolean } | { kind: 'test'; test: FitnessTest };

export type SessionStep = Activity & {
  /** Identifies what was first chosen for the step, so it stays the same through a swap. */
  id: string;
  durationSec: number;
};

/**
 * Returns one drill for each of `focuses` that has one left, and then any of `drills`, up to `count`. Only the leading
 * goal may repeat a drill of the last session, or a skill with a single drill would put it in every session.
 */
function chooseDrills(
  drills: readonly Drill[],
  focuses: readonly Focus[],
  rotation: Rotation,
  count: number,
): Activity[] {
  const chosen: { drill: Drill; focus?: Focus }[] = [];
  const getPracticeDay = ({ id }: Drill): Day => rotation.getLastPracticeDay('drillIds', id);
  for (let index = 0; chosen.length < count && index < focuses.length + count; index++) {
    const focus = focuses[index];
    const hasIntenseDrill = chosen.some(({ drill }) => drill.isIntense);
    const canRepeat = !focus || (index === 0 && focus.source === 'goal');
    const getSkillRank = ({ skillIds }: Drill): number => (skillIds[0] === focus?.skillId ? 0 : 1);
    const [drill] = drills
      .filter((candidate) => !focus || candidate.skillIds.includes(focus.skillId))
      .filter((candidate) => canRepeat || !rotation.lastSessionDrillIds.includes(candidate.id))
      .filter(
        (candidate) => !(hasIntenseDrill && candidate.isIntense) && chosen.every((step) => step.drill !== candidate),
      )
      .sort(
        (a, b) =>
          compareText(getPracticeDay(a), getPracticeDay(b)) ||
          getSkillRank(a) - getSkillRank(b) ||
          rotation.compareShuffled(a.id, b.id),
      );
    if (drill) chosen.push({ drill, focus });
  }
  return chosen.map((step) => ({ kind: 'drill', ...step }));
}

function chooseActivities(
  recordSet: RecordSet,
  athlete: Athlete,
  day: Day,
  suitableDrills: readonly Drill[],
): Activity[] {
  const { durationMin, available } = getHomePlan(recordSet, athlete.id);
  const stepCount = STEP_MINUTES[durationMin].length - 1;
  // A family's own drill for a heading skill may head the ball, so only the family puts it in a session.
  const safeDrills = suitableDrills.filter(
    (drill) => drill.skillIds.length > 0 && !(recordSet.get('drill', drill.id) && hasHeadingSkill(recordSet, drill)),
  );
  const visibleDrills = safeDrills.filter(({ skillIds }) => !isSkillHidden(recordSet, athlete.id, skillIds[0] ?? ''));
  const hasEnoughDrills = visibleDrills.filter((drill) => !drill.isIntense).length >= stepCount;
  const drills = hasEnoughDrills ? visibleDrills : safeDrills;

  const drillSkillIds = new Set(drills.flatMap((drill) => drill.skillIds));
  const suggestibleIds = getSuggestibleSkills(recordSet, athlete, day).map(({ id }) => id);
  const skillIds = new Set(suggestibleIds.filter((id) => drillSkillIds.has(id)));
  const openGoals = listOpenGoals(recordSet, athlete.id, day);
  const rotation = createRotation(recordSet, athlete.id, day);
  const focuses = listFocuses(recordSet, athlete, day, { openGoals, skillIds, rotation });

  const practicedSkillIds = focuses.slice(0, stepCount - 1).map(({ skillId }) => skillId);
  const test = chooseTest(recordSet, athlete.id, day, { openGoals, available, skillIds: practicedSkillIds });
  const warmUp = WARM_UPS[daysBetween('1970-01-01', day) % WARM_UPS.length] as Drill;
  return [
    { kind: 'drill', drill: warmUp },
    ...chooseDrills(drills, focuses, rotation, test ? stepCount - 1 : stepCount),
    ...(test ? [{ kind: 'test' as const, test }] : []),
  ];
}

/** Returns the swaps of `day`, from a step's id to the id of the drill that replaces it. */
function getSwaps(recordSet: RecordSet, athleteId: string, day: Day): Map<string, string> {
  const plan = recordSet.get('homePlan', athleteId);
  if (plan?.swapDate !== day) return new Map();
  return new Map(plan.swapStepIds?.map((stepId, index) => [stepId, plan.swapDrillIds?.[index] ?? stepId]));
}

function getDrill(step: SessionStep): Drill | undefined {
  return step.kind === 'drill' ? step.drill : undefined;
}

/** Returns the athlete's home session for `day`. It depends on nothing but its arguments, so every phone agrees. */
export function planHomeSession(recordSet: RecordSet, athlete: Athlete, day: Day): SessionStep[] {
  const { durationMin, available } = getHomePlan(recordSet, athlete.id);
  const suitableDrills = listSuitableDrills(recordSet, athlete, day, available);
  const swaps = getSwaps(recordSet, athlete.id, day);
  const chosenSteps = chooseActivities(recordSet, athlete, day, suitableDrills).map((activity, index): SessionStep => ({
    ...activity,
    id: activity.kind === 'drill' ? activity.drill.id : `test:${activity.test.id}`,
    durationSec: 60 * (STEP_MINUTES[durationMin][index] ?? 0),
  }));
  const steps = chosenSteps.map((step): SessionStep => {
    const drill = suitableDrills.find(({ id }) => id === swaps.get(step.id));
    if (!drill || drill === getDrill(step)) return step;
    const focus = step.kind === 'drill' && drill.skillIds.includes(step.focus?.skillId ?? '') ? step.focus : undefined;
    return { kind: 'drill', id: step.id, durationSec: step.durationSec, drill, focus, isSwapped: true };
  });
  // A later change, such as more minutes, can choose a drill that was already swapped in. The swap then gives way.
  const isRepeated = (step: SessionStep): boolean =>
    steps.some((other) => other !== step && getDrill(other) === getDrill(step));
  return steps.map((step, index) => (isRepeated(step) ? (chosenSteps[index] ?? step) : step));
}

/** Returns the drills that can replace `step`. A warm-up is replaced only by another warm-up. */
export function listSwapOptions(recordSet: RecordSet, athlete: Athlete, day: Day, step: SessionStep): Drill[] {
  const usedDrills = planHomeSession(recordSet, athlete, day).map(getDrill);
  return listSuitableDrills(recordSet, athlete, day, getHomePlan(recordSet, athlete.id).available).filter(
    (drill) => !usedDrills.includes(drill) && isWarmUp(drill) === isWarmUp(step),
  );
}

/** Returns the changes to the athlete's `homePlan` that replace a step with a drill for `day`. */
export function getSwapChanges(
  recordSet: RecordSet,
  athlete: Athlete,
  day: Day,
  { stepId, drillId }: { stepId: string; drillId: string },
): Pick<Fields<'homePlan'>, 'swapDate' | 'swapStepIds' | 'swapDrillIds'> {
  const swaps = getSwaps(recordSet, athlete.id, day).set(stepId, drillId);
  const swapStepIds = planHomeSession(recordSet, athlete, day)
    .map(({ id }) => id)
    .filter((id) => swaps.has(id));
  return { swapDate: day, swapStepIds, swapDrillIds: swapStepIds.flatMap((id) => swaps.get(id) ?? []) };
}
