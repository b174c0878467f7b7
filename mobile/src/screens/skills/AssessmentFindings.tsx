import { type Assessed, findingsOf } from '@cleatbook/domain/skills/assessment';
import { counted } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { ScrollBody } from '../../ui/Body';
import { RowGroup } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { details } from '../../ui/format';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { spokenStars, Stars } from '../../ui/Stars';

interface Props {
  assessed: readonly Assessed[];
  hasGoal(skillId: string): boolean;
  onGoal(skillId: string): void;
  onBack(): void;
  onDone(): void;
}

const detailOf = ({ skill, stars }: Assessed): string => details(skill.category, spokenStars(stars));

export function AssessmentFindings({ assessed, hasGoal, onGoal, onBack, onDone }: Props): ReactNode {
  const { strengths, toWorkOn } = findingsOf(assessed);
  return (
    <Page title={`${counted(assessed.length, 'Skill')} Rated`} onBack={onBack}>
      <ScrollBody action={{ title: 'Done', onPress: onDone }}>
        {assessed.length === 0 && (
          <EmptyState title="Nothing Rated" hint="Try again after the next practice or game." />
        )}
        {strengths.length > 0 && (
          <Section title="Strengths">
            <RowGroup>
              {strengths.map((one) => (
                <Row
                  key={one.skill.id}
                  title={one.skill.name}
                  detail={detailOf(one)}
                  end={<Stars stars={one.stars} />}
                />
              ))}
            </RowGroup>
          </Section>
        )}
        {toWorkOn.length > 0 && (
          <Section title="To Work On">
            <RowGroup>
              {toWorkOn.map((one) => (
                <Row
                  key={one.skill.id}
                  title={one.skill.name}
                  detail={detailOf(one)}
                  value={hasGoal(one.skill.id) ? 'See Goal' : 'Set a Goal'}
                  onPress={() => onGoal(one.skill.id)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Page>
  );
}
