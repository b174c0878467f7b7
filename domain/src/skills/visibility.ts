import { isKeeper } from '../athletes/position';
import { compareText, memoize } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { KEEPER_SKILL_IDS } from './catalogue';
import { hasRatings } from './ratings';
import { SKILL_CATEGORIES } from './records';

type Skill = ActiveRecord<'skill'>;
type SkillSetting = ActiveRecord<'skillSetting'>;

const sortSkills = memoize((skills: readonly Skill[]) =>
  [...skills].sort(
    (a, b) =>
      SKILL_CATEGORIES.indexOf(a.category) - SKILL_CATEGORIES.indexOf(b.category) ||
      a.sortOrder - b.sortOrder ||
      compareText(a.name, b.name),
  ),
);

const indexBySkill = memoize(
  (settings: readonly SkillSetting[]) => new Map(settings.map((setting) => [setting.skillId, setting])),
);

function findSetting(recordSet: RecordSet, athleteId: string, skillId: string): SkillSetting | undefined {
  return indexBySkill(recordSet.list('skillSetting', athleteId)).get(skillId);
}

/** Returns the id under which every phone stores this athlete's setting for this skill. */
export function getSkillSettingId(recordSet: RecordSet, athleteId: string, skillId: string): string {
  return findSetting(recordSet, athleteId, skillId)?.id ?? `${athleteId}:${skillId}`;
}

export function isSkillHidden(recordSet: RecordSet, athleteId: string, skillId: string): boolean {
  return findSetting(recordSet, athleteId, skillId)?.hidden ?? false;
}

export function getHiddenSkills(recordSet: RecordSet, athleteId: string): Skill[] {
  return sortSkills(recordSet.list('skill')).filter(({ id }) => isSkillHidden(recordSet, athleteId, id));
}

/**
 * Returns an athlete's skills in display order, without those that were hidden. A keeper skill is included for a
 * keeper, and for a former keeper who has ratings of it.
 */
export function getVisibleSkills(recordSet: RecordSet, athleteId: string): Skill[] {
  const showsKeeperSkills = isKeeper(recordSet.get('athlete', athleteId) ?? {});
  return sortSkills(recordSet.list('skill')).filter(({ id }) => {
    if (isSkillHidden(recordSet, athleteId, id)) return false;
    return showsKeeperSkills || !KEEPER_SKILL_IDS.has(id) || hasRatings(recordSet, athleteId, id);
  });
}
