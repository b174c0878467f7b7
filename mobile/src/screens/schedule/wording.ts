import type { Occurrence } from '@cleatbook/domain/schedule/occurrences';
import type { EventType } from '@cleatbook/domain/schedule/records';
import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Moon from 'lucide-react-native/icons/moon';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import Trophy from 'lucide-react-native/icons/trophy';
import { clock, monthDay } from '../../ui/format';

const GLYPHS: Record<EventType, LucideIcon> = { practice: TrafficCone, game: Trophy, training: Dumbbell, rest: Moon };

export function eventGlyph({ type }: Pick<Occurrence, 'type'>): LucideIcon {
  return type ? GLYPHS[type] : CalendarDays;
}

/** "Game vs Northside", unless the title names the opponent already. */
export function eventHeading({ title, opponent }: Pick<Occurrence, 'title' | 'opponent'>): string {
  return opponent && !title.toLowerCase().includes(opponent.toLowerCase()) ? `${title} vs ${opponent}` : title;
}

/** "17:00 – 18:30", "All day" or "Until Jan 9". */
export function eventTimes({ start, end, allDay }: Pick<Occurrence, 'start' | 'end' | 'allDay'>): string {
  const lastDay = end.slice(0, 10);
  const later = start.startsWith(lastDay) ? undefined : monthDay(lastDay);
  if (allDay) return later ? `Until ${later}` : 'All day';
  const from = clock(timeOfDay(start));
  return end === start ? from : `${from} – ${later ? `${later}, ` : ''}${clock(timeOfDay(end))}`;
}
