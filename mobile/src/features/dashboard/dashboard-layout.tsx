import { describePlayer } from '@cleatbook/domain/athletes/position';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { useLocalSearchParams } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '@/services/use-clock';
import { type Dashboard, DashboardContext } from './use-dashboard';
import { goBack, open } from '@/features/app/navigation';
import { useRecord } from '@/features/records/use-records';
import { useSyncStatus } from '@/features/sync/use-sync-status';
import { useUnsentClips } from '@/features/videos/use-unsent-clips';
import { TABS } from './tabs';
import { DashboardSummary } from './dashboard-summary';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Page } from '@/components/page/page';
import { SyncBadge } from '@/components/page/sync-badge';
import { TabBar } from '@/components/page/tab-bar';

function Badge(): ReactNode {
  return <SyncBadge status={useSyncStatus()} clipCount={useUnsentClips().length} onPress={() => open('/settings')} />;
}

function DashboardProvider({
  athlete,
  children,
}: {
  athlete: ActiveRecord<'athlete'>;
  children: ReactNode;
}): ReactNode {
  const createDashboard = (): Dashboard => ({ athlete, summary: <DashboardSummary athleteId={athlete.id} /> });
  const [dashboard, setDashboard] = useState(createDashboard);
  if (dashboard.athlete.id !== athlete.id) setDashboard(createDashboard());
  return <DashboardContext value={dashboard}>{children}</DashboardContext>;
}

interface DashboardTabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  athleteId: string;
  bottomInset: number;
}

function DashboardTabBar({ state, navigation, athleteId, bottomInset }: DashboardTabBarProps): ReactNode {
  return (
    <TabBar
      tabs={TABS}
      active={state.routeNames[state.index]}
      bottomInset={bottomInset}
      onSelect={(name) => navigation.navigate(name, { athleteId })}
    />
  );
}

function DashboardTabs({ athleteId }: { athleteId: string }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    // The tab bar keeps clear of the home bar, so the tabs above it need not.
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state, navigation }) => (
          <DashboardTabBar state={state} navigation={navigation} athleteId={athleteId} bottomInset={insets.bottom} />
        )}
      />
    </SafeAreaInsetsContext>
  );
}

export function DashboardLayout(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const athlete = useRecord('athlete', athleteId);
  const today = useToday();
  if (!athlete) return <NotFoundScreen />;

  return (
    <Page
      title={athlete.name}
      subtitle={describePlayer(athlete, today)}
      titleAction={{ label: `Edit ${athlete.name}`, onPress: () => open('/athlete', { id: athleteId }) }}
      end={<Badge />}
      onBack={goBack}
    >
      <DashboardProvider athlete={athlete}>
        <DashboardTabs athleteId={athleteId} />
      </DashboardProvider>
    </Page>
  );
}
