import { getActiveDays } from '@cleatbook/domain/athletes/roster';
import { type Day, weekDays } from '@cleatbook/domain/days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { longWeekday } from '@/components/format';
import { BodyLabel } from '@/components/scoreboard/body-label';
import { Key, KeySpacer } from '@/components/scoreboard/key';
import { type LightState, LightStrip } from '@/components/scoreboard/lights';
import { open } from '@/features/app/navigation';
import { layout, space } from '@/theme/tokens';
import type { HomeContext } from './home-row';

function getWeekLights(activeDays: readonly Day[], today: Day): LightState[] {
  return weekDays(today).map((day) => {
    if (activeDays.includes(day)) return 'done';
    return day === today ? 'current' : 'off';
  });
}

function getWeekLabel(activeDays: readonly Day[]): string {
  if (activeDays.length === 0) return 'No workouts or games this week';
  return `Active this week on ${activeDays.map((day) => longWeekday(day)).join(', ')}`;
}

export function HomeHeader({
  recordSet,
  athletes,
  today,
}: Pick<HomeContext, 'recordSet' | 'athletes' | 'today'>): ReactNode {
  const athleteIds = athletes.map(({ id }) => id);
  const activeDays = getActiveDays(recordSet, athleteIds, today);
  return (
    <>
      <Key icon={SlidersHorizontal} accessibilityLabel="Settings" onPress={() => open('/settings')} />
      <View accessible role="img" aria-label={getWeekLabel(activeDays)} style={styles.week}>
        <LightStrip lights={getWeekLights(activeDays, today)} />
        <BodyLabel>This week</BodyLabel>
      </View>
      <KeySpacer />
    </>
  );
}

const styles = StyleSheet.create({ week: { ...layout.center, gap: space.hair } });
