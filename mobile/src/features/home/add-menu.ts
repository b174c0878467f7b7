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
  { title: 'Workout', value: addWorkout },
  { title: 'Test', value: createFormHandler('/test', 'Whose test?') },
  { title: 'Event', value: createFormHandler('/event', 'Whose event?') },
  { title: 'Video', value: createFormHandler('/video', 'Whose video?') },
  { title: 'Note', value: createFormHandler('/note', 'Who is the note about?', { from: 'home' }) },
  { title: 'Coach evaluation', value: createFormHandler('/evaluation', 'Whose evaluation?', { from: 'home' }) },
  { title: 'Kick off a game', value: kickOffGame },
  { title: 'Time off', value: createFormHandler('/time-off', 'Whose time off?') },
  { title: 'Athlete', value: addAthlete },
];

export async function showAddMenu(commands: HomeCommands): Promise<void> {
  const handler = await ask({ title: 'Add' }, MENU_ITEMS);
  await handler?.(commands);
}
