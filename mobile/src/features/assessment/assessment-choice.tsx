import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { type Assessments, NO_HEADING_AGE } from '@cleatbook/domain/skills/assessment';
import { pluralize } from '@cleatbook/domain/words';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { layout } from '@/theme/tokens';

interface Props {
  assessments: Assessments;
  onChoose(skills: readonly ActiveRecord<'skill'>[]): void;
  onClose(): void;
}

export function AssessmentChoice({ assessments, onChoose, onClose }: Props): ReactNode {
  const { starter, categories, all, skipsHeading } = assessments;
  return (
    <Page title="Assess Skills" subtitle="Saved as you go, so you can stop any time." onClose={onClose}>
      <ScrollBody>
        <View style={layout.cards}>
          <Row
            isCard
            icon={Star}
            title="Starter"
            detail={`${pluralize(starter.length, 'core skill')}, for a first picture`}
            onPress={() => onChoose(starter)}
          />
          <Row
            isCard
            icon={ListChecks}
            title="All Skills"
            detail={`${pluralize(all.length, 'skill')}, for the whole picture`}
            onPress={() => onChoose(all)}
          />
          {skipsHeading && (
            <Notice
              text={`Heading is left out. US Soccer and the FA advise against heading at age ${NO_HEADING_AGE} and under.`}
            />
          )}
        </View>
        <Section isMinor title="One Category">
          <RowGroup>
            {categories.map(({ category, skills }) => (
              <Row
                key={category}
                title={category}
                value={pluralize(skills.length, 'skill')}
                onPress={() => onChoose(skills)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Page>
  );
}
