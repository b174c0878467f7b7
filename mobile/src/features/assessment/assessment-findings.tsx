import { type Assessed, findingsOf } from '@cleatbook/domain/skills/assessment';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { details } from '@/components/format';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { spokenStars, Stars } from '@/components/page/stars';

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
    <Page title={`${pluralize(assessed.length, 'Skill')} Rated`} onBack={onBack}>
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
