import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { ask, confirm } from '@/components/overlay/dialog';
import { showFailure, showToast } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useUndoable } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import type { HomeCommands, HomeHandler } from './home-row';

export async function chooseAthlete(
  title: string,
  athletes: readonly ActiveRecord<'athlete'>[],
): Promise<string | undefined> {
  if (athletes.length <= 1) return athletes[0]?.id;
  const answers = athletes.map(({ id, name }) => ({ value: id, title: name }));
  return ask({ title }, answers);
}

async function runHandler(handler: HomeHandler, commands: HomeCommands): Promise<void> {
  // After an action the same key serves the next row, which a double tap must not log or put off too.
  blockDoubleTap();
  try {
    await handler(commands);
  } catch (error) {
    showFailure(error);
  }
}

/** Returns a function that runs a handler with Home's commands. */
export function useHomeCommands(athletes: readonly ActiveRecord<'athlete'>[]): (handler: HomeHandler) => void {
  const commands: HomeCommands = {
    session: useSession(),
    today: useToday(),
    open,
    runUndoable: useUndoable(),
    showToast,
    confirm,
    chooseAthlete: (title) => chooseAthlete(title, athletes),
  };
  return (handler) => void runHandler(handler, commands);
}
