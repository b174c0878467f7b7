import { getHiddenSkills } from '@cleatbook/domain/skills/visibility';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { setSkillHidden } from './skill-actions';

export function HiddenSkills({ athleteId }: { athleteId: string }): ReactNode {
  const session = useSession();
  const skills = getHiddenSkills(useRecordSet(), athleteId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (skills.length === 0) return null;
  return (
    <RowGroup>
      <Row
        title="Hidden skills"
        label={`Hidden skills, ${skills.length}`}
        tone="muted"
        value={String(skills.length)}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded &&
        skills.map(({ id, name, category }) => (
          <Row
            key={id}
            title={name}
            detail={category}
            controls={
              <Button
                shape="pill"
                title="Show"
                label={`Show ${name}`}
                onPress={() => setSkillHidden(session, athleteId, id, false)}
              />
            }
            onPress={() => open('/skill-history', { athleteId, skillId: id })}
          />
        ))}
    </RowGroup>
  );
}
