import type { Day } from '@cleatbook/domain/days';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollBody } from '@/components/page/body';
import { EmptyState } from '@/components/page/empty-state';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import type { SyncStatus } from '@/components/page/sync-badge';
import { layout } from '@/theme/tokens';
import { AthleteCard, type AthleteFacts } from './athlete-card';

interface Props {
  /** Sections above the cards. */
  header: ReactNode;
  cards: readonly AthleteFacts[];
  today: Day;
  status: SyncStatus;
  /** The family's records have yet to arrive for the first time. */
  isLoading: boolean;
  onOpen(athleteId: string): void;
  onAdd(): void;
  onSettings(): void;
}

export function AthletesScreen({
  header,
  cards,
  today,
  status,
  isLoading,
  onOpen,
  onAdd,
  onSettings,
}: Props): ReactNode {
  const empty = isLoading ? (
    <EmptyState isLoading title="Getting Your Family’s Data" hint="This needs a connection the first time." />
  ) : (
    <EmptyState title="Add your first athlete" hint="A name and a birth year are all it takes." />
  );
  return (
    <Page title="Athletes" end={<RoundButton icon={Settings} label="Settings" onPress={() => onSettings()} />}>
      <ScrollBody action={{ title: 'Add Athlete', onPress: onAdd }}>
        {/* One section, so that the athletes are in the first frame after launch. */}
        <View style={layout.sections}>
          {header}
          <View style={layout.cards}>
            {cards.length === 0 && empty}
            {cards.map((facts) => (
              <AthleteCard
                key={facts.athlete.id}
                {...facts}
                today={today}
                status={status}
                onPress={() => onOpen(facts.athlete.id)}
              />
            ))}
          </View>
        </View>
      </ScrollBody>
    </Page>
  );
}
