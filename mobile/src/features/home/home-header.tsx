import { getActiveDays } from '@cleatbook/domain/athletes/roster';
import { type Day, weekDays } from '@cleatbook/domain/days';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { longWeekday } from '@/components/format';
import { Key } from '@/components/scoreboard/key';
import type { LightState } from '@/components/scoreboard/lights';
import { LightsKey } from '@/components/scoreboard/lights-key';
import { open } from '@/features/app/navigation';
import type { HomeContext } from './home-row';

function getWeekLights(activeDays: readonly Day[], today: Day): LightState[] {
  return weekDays(today).map((day) => {
    if (activeDays.includes(day)) return 'done';
    return day === today ? 'current' : 'off';
  });
}

function getWeekLabel(activeDays: readonly Day[]): string {
  if (activeDays.length === 0) return 'Week, no workouts or games yet';
  return `Week, active on ${activeDays.map((day) => longWeekday(day)).join(', ')}`;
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
      <LightsKey
        lights={getWeekLights(activeDays, today)}
        title="Week"
        accessibilityLabel={getWeekLabel(activeDays)}
        onPress={() => open('/week')}
      />
      <Key icon={Search} accessibilityLabel="Search" onPress={() => open('/search')} />
    </>
  );
}
