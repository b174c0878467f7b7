import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Card } from '@/components/page/card';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { PRIVACY_URL } from '@/features/app/about';
import { goBack } from '@/features/app/navigation';
import { useOpenLink } from '@/features/videos/use-open-link';

const SECTIONS = {
  'What is stored':
    'What your family types or adds: names, birth years and months, ratings, goals, workouts, games, test results, schedules, notes, clips, player profiles and coach contacts. Also each phone’s kind, and when it last synced.',
  Health:
    'Time off can say that a child is hurt or ill. The reason and its notes stay in your family. A report shows only the dates, and only if a parent chooses. Height is never in a report.',
  Maps: 'When you tap a place, its name goes to your phone’s maps app.',
  Where: 'On your family’s phones, and in your family’s space on the server. Whoever runs the server can read it.',
  'Phone backups':
    'Records and clips stay out of iCloud and Google backups. A new phone gets everything that has synced when it joins your family.',
  'Who sees it':
    'The people you invite. A coach gets only the reports you send, without notes, reflections or places. A player profile shows a game’s time and field only if a parent picks that game.',
  'What never happens': 'There are no ads, no analytics and no tracking. The app talks only to its own server.',
  'Your choices': 'In Settings, you can export all your data, and a parent can delete it for good.',
};

export function PrivacyScreen(): ReactNode {
  const openLink = useOpenLink();
  return (
    <Page title="Privacy" onBack={goBack}>
      <ScrollBody>
        {Object.entries(SECTIONS).map(([title, text]) => (
          <Section key={title} title={title}>
            <Card>
              <Text>{text}</Text>
            </Card>
          </Section>
        ))}
        {!!PRIVACY_URL && <Row title="Privacy policy" role="link" onPress={() => openLink(PRIVACY_URL)} />}
      </ScrollBody>
    </Page>
  );
}
