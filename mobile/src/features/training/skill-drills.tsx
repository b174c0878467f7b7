import { listSkillsToRate } from '@cleatbook/domain/training/history';
import { getHomePlan } from '@cleatbook/domain/training/home-plan';
import { listSkillDrills } from '@cleatbook/domain/training/library';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { RowGroup } from '@/components/page/card';
import { AddRow, Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { RateAgainRow } from './rate-again-row';
import { SINGLE_DRILL_MINUTES } from './training-actions';
import { formatNeeds } from './wording';

const MAX_VISIBLE_DRILLS = 2;

/** The drills of a skill's page, each of which starts with one tap. */
export function SkillDrills({ athleteId, skillId }: { athleteId: string; skillId: string }): ReactNode {
  const recordSet = useRecordSet();
  const today = useToday();
  const athlete = recordSet.get('athlete', athleteId);
  if (!athlete) return null;
  const { available } = getHomePlan(recordSet, athleteId);
  const drills = listSkillDrills(recordSet, athlete, today, { skillId, available });
  if (drills.length === 0) {
    const isCustom = recordSet.get('skill', skillId)?.isCustom;
    return isCustom && <AddRow title="Add drill" onPress={() => open('/own-drill', { skillId })} />;
  }
  const skillToRate = listSkillsToRate(recordSet, athlete, today).find(({ skill }) => skill.id === skillId);
  return (
    <RowGroup>
      {skillToRate && <RateAgainRow athleteId={athleteId} item={skillToRate} />}
      {drills.slice(0, MAX_VISIBLE_DRILLS).map(({ id, name, needs }) => {
        const detail = details(
          'Drill',
          `${SINGLE_DRILL_MINUTES} min`,
          formatNeeds(needs) && `with ${formatNeeds(needs)}`,
        );
        return (
          <Row
            key={id}
            title={name}
            detail={detail}
            label={details(`Start ${name}`, detail)}
            accessory="play"
            onPress={() => open('/train', { athleteId, start: id, skillId })}
          />
        );
      })}
      {drills.length > MAX_VISIBLE_DRILLS && (
        <Row title={`All ${drills.length} drills`} onPress={() => open('/drills', { athleteId, skillId })} />
      )}
    </RowGroup>
  );
}
