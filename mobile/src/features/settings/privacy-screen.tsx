import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';

const SECTIONS = {
  'What Is Stored':
    'What your family types or adds: names, birth years, ratings, schedules, notes, clips and coach contacts.',
  Where: 'On your family’s phones, and in your family’s space on the server.',
  'Who Sees It': 'The people you invite. A coach gets only the reports you send, without notes, reflections or places.',
  'What Never Happens': 'There are no ads, no analytics and no tracking. The app talks only to its own server.',
  'Your Choices': 'In Settings, you can export all your data, and a parent can delete it for good.',
};

interface Props {
  /** Undefined when the build has no `PRIVACY_URL`. */
  onOpenPolicy: (() => void) | undefined;
  onBack(): void;
}

export function PrivacyScreen({ onOpenPolicy, onBack }: Props): ReactNode {
  return (
    <Page title="Privacy" onBack={onBack}>
      <ScrollBody>
        <RowGroup>
          {Object.entries(SECTIONS).map(([title, detail]) => (
            <Row key={title} title={title} detail={detail} />
          ))}
        </RowGroup>
        {onOpenPolicy && <Row isCard title="Privacy Policy" onPress={onOpenPolicy} />}
      </ScrollBody>
    </Page>
  );
}
