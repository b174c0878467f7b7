import { canSuggestHeading, getAge } from '../athletes/age';
import { isKeeper } from '../athletes/position';
import type { Day } from '../days';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { CATALOGUE, KEEPER_SKILL_IDS } from '../skills/catalogue';
import type { Diagram } from './diagram';
import type { Drill, DrillNeed } from './drill';
import { BALL_CONTROL_DRILLS } from './drills/ball-control';
import { DEFENDING_DRILLS } from './drills/defending';
import { DRIBBLING_DRILLS } from './drills/dribbling';
import { FITNESS_DRILLS } from './drills/fitness';
import { GOALKEEPING_DRILLS } from './drills/goalkeeping';
import { PASSING_DRILLS } from './drills/passing';
import { SHOOTING_DRILLS } from './drills/shooting';
import { TEAMWORK_DRILLS } from './drills/teamwork';
import { WARM_UPS } from './drills/warm-ups';

type Athlete = ActiveRecord<'athlete'>;

export interface DrillGroup {
  title: string;
  drills: readonly Drill[];
}

const KEEPER_GROUP: DrillGroup = { title: 'Goalkeeping', drills: GOALKEEPING_DRILLS };
const WARM_UP_GROUP: DrillGroup = { title: 'Warm-ups', drills: WARM_UPS };
const FIELD_GROUPS: readonly DrillGroup[] = [
  { title: 'Ball control', drills: BALL_CONTROL_DRILLS },
  { title: 'Passing', drills: PASSING_DRILLS },
  { title: 'Shooting', drills: SHOOTING_DRILLS },
  { title: 'Dribbling', drills: DRIBBLING_DRILLS },
  { title: 'Defending', drills: DEFENDING_DRILLS },
  { title: 'Fitness', drills: FITNESS_DRILLS },
  { title: 'Teamwork', drills: TEAMWORK_DRILLS },
];

export const BUNDLED_DRILLS = [WARM_UP_GROUP, ...FIELD_GROUPS, KEEPER_GROUP].flatMap(({ drills }) => drills);
const BUNDLED_DRILLS_BY_ID = new Map(BUNDLED_DRILLS.map((drill) => [drill.id, drill]));
const HEADING_SKILL_IDS = new Set(CATALOGUE.filter(({ category }) => category === 'Heading').map(({ id }) => id));

/** A family draws no diagram, so its drill shows what it needs. */
function createNeedsDiagram(needs: readonly DrillNeed[]): Diagram {
  const target = needs.find((need) => need === 'wall' || need === 'goal');
  if (needs.includes('helper')) return { target, player: '30,38', ball: '39,38', helper: '70,38' };
  return { target, player: '50,40', ball: '50,31' };
}

const toOwnDrill = memoize(({ id, name, cue, skillIds, needs }: ActiveRecord<'drill'>): Drill => ({
  id,
  name,
  cue: cue ?? '',
  skillIds: skillIds ?? [],
  needs: needs ?? [],
  diagram: createNeedsDiagram(needs ?? []),
}));

const sortOwnDrills = memoize((records: readonly ActiveRecord<'drill'>[]) =>
  records
    .map(toOwnDrill)
    .sort((a, b) => compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareText(a.id, b.id)),
);

export function findDrill(recordSet: RecordSet, drillId: string | undefined): Drill | undefined {
  const record = recordSet.get('drill', drillId);
  return BUNDLED_DRILLS_BY_ID.get(drillId ?? '') ?? (record && toOwnDrill(record));
}

export function isWarmUp(drill: Pick<Drill, 'id'>): boolean {
  return WARM_UPS.some(({ id }) => id === drill.id);
}

/** No bundled drill heads the ball: the two for skills of this category catch it. */
export function hasHeadingSkill(recordSet: RecordSet, drill: Drill): boolean {
  return drill.skillIds.some((id) => HEADING_SKILL_IDS.has(id) || recordSet.get('skill', id)?.category === 'Heading');
}

/** Returns what `athlete` can browse, the family's own drills first. No group is empty. */
export function listDrillGroups(recordSet: RecordSet, athlete: Athlete, day: Day): DrillGroup[] {
  const bundledGroups = isKeeper(athlete)
    ? [KEEPER_GROUP, ...FIELD_GROUPS, WARM_UP_GROUP]
    : [...FIELD_GROUPS, KEEPER_GROUP, WARM_UP_GROUP];
  const allowsHeading = canSuggestHeading(athlete, day);
  return [
    { title: 'Our drills', drills: sortOwnDrills(recordSet.list('drill')) },
    ...bundledGroups.map(({ title, drills }) => ({
      title,
      drills: allowsHeading ? drills : drills.filter((drill) => !HEADING_SKILL_IDS.has(drill.skillIds[0] ?? '')),
    })),
  ].filter(({ drills }) => drills.length > 0);
}

export function listMissingNeeds(drill: Drill, available: readonly DrillNeed[]): DrillNeed[] {
  return drill.needs.filter((need) => !available.includes(need));
}

/** Returns the drills and warm-ups that suit the athlete's age and position, and need only what is `available`. */
export function listSuitableDrills(
  recordSet: RecordSet,
  athlete: Athlete,
  day: Day,
  available: readonly DrillNeed[],
): Drill[] {
  const age = getAge(athlete, day);
  const allowsKeeperDrills = isKeeper(athlete);
  return listDrillGroups(recordSet, athlete, day)
    .flatMap(({ drills }) => drills)
    .filter(({ skillIds }) => allowsKeeperDrills || !KEEPER_SKILL_IDS.has(skillIds[0] ?? ''))
    .filter((drill) => (drill.minAge ?? 0) <= age && listMissingNeeds(drill, available).length === 0);
}

/** Returns a skill's drills for the athlete's age: first those that need only what is `available`, then its main ones. */
export function listSkillDrills(
  recordSet: RecordSet,
  athlete: Athlete,
  day: Day,
  { skillId, available }: { skillId: string; available: readonly DrillNeed[] },
): Drill[] {
  const age = getAge(athlete, day);
  const countMissing = (drill: Drill): number => listMissingNeeds(drill, available).length;
  return listDrillGroups(recordSet, athlete, day)
    .flatMap(({ drills }) => drills)
    .filter((drill) => drill.skillIds.includes(skillId) && (drill.minAge ?? 0) <= age)
    .sort((a, b) => countMissing(a) - countMissing(b) || a.skillIds.indexOf(skillId) - b.skillIds.indexOf(skillId));
}
