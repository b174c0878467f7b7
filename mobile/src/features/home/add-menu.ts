import { ask } from '@/components/overlay/dialog';
import type { HomeCommands, HomeHandler } from './home-row';

type Pathname = Parameters<HomeCommands['open']>[0];

/** Returns a handler that asks `question` to choose an athlete, then opens that athlete's form at `pathname`. */
function createFormHandler(pathname: Pathname, question: string): HomeHandler {
  return async ({ chooseAthlete, open }) => {
    const athleteId = await chooseAthlete(question);
    if (athleteId) open(pathname, { athleteId });
  };
}

export const addAthlete: HomeHandler = ({ open }) => open('/athlete');
export const addWorkout = createFormHandler('/workout', 'Whose workout?');

const MENU_ITEMS = [
  { title: 'Workout', value: addWorkout },
  { title: 'Event', value: createFormHandler('/event', 'Whose event?') },
  { title: 'Video', value: createFormHandler('/video', 'Whose video?') },
  { title: 'Athlete', value: addAthlete },
];

export async function showAddMenu(commands: HomeCommands): Promise<void> {
  const handler = await ask({ title: 'Add' }, MENU_ITEMS);
  await handler?.(commands);
}
