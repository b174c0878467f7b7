import type { SkillMatch } from '@cleatbook/domain/search/search';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { details } from '@/components/format';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Stars } from '@/components/page/stars';
import { open } from '@/features/app/navigation';

/** More skills than this would push the other results under the keyboard. */
const COLLAPSED_COUNT = 2;

interface Props {
  matches: readonly SkillMatch[];
  getAthleteName(athleteId: string): string | undefined;
}

function openSkill(athleteId: string, skillId: string): void {
  Keyboard.dismiss();
  open('/skill-history', { athleteId, skillId });
}

export function SkillResults({ matches, getAthleteName }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && matches.length > COLLAPSED_COUNT + 1;
  return (
    <RowGroup>
      {(isCollapsed ? matches.slice(0, COLLAPSED_COUNT) : matches).map(({ athleteId, skill, stars }) => {
        const detail = details(getAthleteName(athleteId), 'Skill');
        return (
          <Row
            key={`${athleteId}/${skill.id}`}
            title={skill.name}
            detail={detail}
            label={details(skill.name, detail, stars ? pluralize(stars, 'star') : 'not rated')}
            end={<Stars stars={stars} />}
            onPress={() => openSkill(athleteId, skill.id)}
          />
        );
      })}
      {isCollapsed && (
        <Row
          title={`${matches.length - COLLAPSED_COUNT} more skills`}
          tone="muted"
          isExpanded={false}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}
