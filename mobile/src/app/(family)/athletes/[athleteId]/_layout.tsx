import type { Live } from '@cleatbook/domain/records/registry';
import { useLocalSearchParams } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useMemo, useState } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Dashboard, DashboardContext } from '../../../../hooks/dashboard';
import { goBack, open } from '../../../../hooks/navigation';
import { useRecord } from '../../../../hooks/records';
import { useSyncStatus } from '../../../../hooks/sync-status';
import { TABS } from '../../../../screens/dashboard/tabs';
import { DashboardSummary } from '../../../../shell/DashboardSummary';
import { Gone } from '../../../../ui/Gone';
import { Page } from '../../../../ui/Page';
import { SyncBadge } from '../../../../ui/SyncBadge';
import { TabBar } from '../../../../ui/TabBar';

function Badge(): ReactNode {
  return <SyncBadge status={useSyncStatus()} onPress={() => open('/settings')} />;
}

function DashboardProvider({ athlete, children }: { athlete: Live<'athlete'>; children: ReactNode }): ReactNode {
  const createDashboard = (): Dashboard => ({ athlete, summary: <DashboardSummary athleteId={athlete.id} /> });
  const [dashboard, setDashboard] = useState(createDashboard);
  if (dashboard.athlete.id !== athlete.id) setDashboard(createDashboard());
  return <DashboardContext value={dashboard}>{children}</DashboardContext>;
}

export default function DashboardLayout(): ReactNode {
  const { athleteId } = useLocalSearchParams<{ athleteId: string }>();
  const athlete = useRecord('athlete', athleteId);
  const insets = useSafeAreaInsets();
  // The tab bar keeps clear of the home bar, so the tabs above it need not.
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  if (!athlete) return <Gone />;
  return (
    <Page
      title={athlete.name}
      titleAction={{ label: `Edit ${athlete.name}`, onPress: () => open('/athlete', { id: athleteId }) }}
      end={<Badge />}
      onBack={goBack}
    >
      <DashboardProvider athlete={athlete}>
        <SafeAreaInsetsContext value={tabInsets}>
          <Tabs
            backBehavior="none"
            screenOptions={{ headerShown: false }}
            tabBar={({ state, navigation }) => (
              <TabBar
                tabs={TABS.filter(({ name }) => state.routeNames.includes(name))}
                active={state.routeNames[state.index]}
                bottomInset={insets.bottom}
                onSelect={(name) => navigation.navigate(name, { athleteId })}
              />
            )}
          />
        </SafeAreaInsetsContext>
      </DashboardProvider>
    </Page>
  );
}
