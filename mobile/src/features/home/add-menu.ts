import Activity from 'lucide-react-native/icons/activity';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { ask } from '@/components/overlay/dialog';
import { chooseGameToKickOff } from '@/features/sideline/open-sideline';
import type { HomeCommands, HomeHandler } from './home-row';

type Pathname = Parameters<HomeCommands['open']>[0];

/** Returns a handler that asks `question` to choose an athlete, then opens that athlete's form at `pathname`. */
function createFormHandler(pathname: Pathname, question: string, params?: Record<string, string>): HomeHandler {
  return async ({ chooseAthlete, open }) => {
    const athleteId = await chooseAthlete(question);
    if (athleteId) open(pathname, { athleteId, ...params });
  };
}

export const addAthlete: HomeHandler = ({ open }) => open('/athlete');
export const addWorkout = createFormHandler('/workout', 'Whose workout?');

const kickOffGame: HomeHandler = async ({ chooseAthlete, session, today }) => {
  const athleteId = await chooseAthlete('Whose game?');
  if (athleteId) await chooseGameToKickOff(session.recordStore.recordSet, athleteId, today);
};

const MENU_ITEMS = [
  { title: 'Kick off a game', icon: Trophy, value: kickOffGame },
  { title: 'Workout', icon: Activity, value: addWorkout },
  { title: 'Test', icon: Timer, value: createFormHandler('/test', 'Whose test?') },
  { title: 'Note', icon: NotebookPen, value: createFormHandler('/note', 'Who is the note about?', { from: 'home' }) },
  { title: 'Video', icon: Clapperboard, value: createFormHandler('/video', 'Whose video?') },
  {
    title: 'Coach evaluation',
    icon: ClipboardList,
    value: createFormHandler('/evaluation', 'Whose evaluation?', { from: 'home' }),
  },
  { title: 'Event', icon: CalendarDays, value: createFormHandler('/event', 'Whose event?') },
  { title: 'Time off', icon: CalendarOff, value: createFormHandler('/time-off', 'Whose time off?') },
  { title: 'Athlete', icon: UserPlus, value: addAthlete },
];

export async function showAddMenu(commands: HomeCommands): Promise<void> {
  const handler = await ask({ title: 'Add' }, MENU_ITEMS);
  await handler?.(commands);
}
