import type { Summary } from '@cleatbook/domain/reports/summary';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { ScrollBody } from '@/components/page/body';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { Toggle } from '@/components/page/toggle';
import { PreviewCard } from './preview-card';

interface Props {
  profile: Summary;
  hasRatings: boolean;
  isBusy: boolean;
  onRatings(hasRatings: boolean): void;
  onShare(): void;
  onEditAthlete(): void;
  onBack(): void;
}

export function ProfileScreen({ profile, hasRatings, isBusy, ...on }: Props): ReactNode {
  return (
    <Page
      title={profile.kind}
      subtitle={profile.name}
      onBack={on.onBack}
      end={<RoundButton icon={Pencil} label="Edit athlete" onPress={() => on.onEditAthlete()} />}
    >
      <ScrollBody action={{ title: 'Share PDF', isBusy, onPress: on.onShare }}>
        <Toggle
          title="Include ratings"
          detail="The average of each skill category"
          isOn={hasRatings}
          onChange={on.onRatings}
        />
        <PreviewCard summary={profile} />
        <Text variant="detail" tone="muted">
          Starred video links and games on the schedule are added for you. Places, times and your own clips stay
          private.
        </Text>
      </ScrollBody>
    </Page>
  );
}
