import { goalStanding } from '@cleatbook/domain/goals/progress';
import { Book } from '@cleatbook/domain/records/book';
import { type ReactNode, useDeferredValue, useEffect } from 'react';
import { useStore } from 'zustand';
import { useToday } from '../hooks/clock';
import { useSession } from '../hooks/context';
import { useBook, useLocalValue } from '../hooks/records';
import { AchievedPanel } from '../screens/plan/AchievedPanel';
import type { LocalValue } from '../state/archive';
import { LAST_SYNC_AT } from '../state/sync';

/** For each goal that this phone has seen, whether its celebration is over. */
const CELEBRATED: LocalValue<Record<string, boolean>> = { name: 'celebratedGoals', fallback: {} };

/** Celebrates a goal once on each phone. One that was achieved before it got here is old news. */
export function GoalCelebration(): ReactNode {
  const { archive } = useSession();
  // The first pull comes in pages, so a goal can arrive before the ratings that achieved it.
  const isSynced = useDeferredValue(useStore(archive.state, () => !!archive.get(LAST_SYNC_AT)));
  // Deferred, because evaluating every goal would delay the frame that follows a save.
  const book = useDeferredValue(useBook(), Book.empty);
  const today = useToday();
  const [celebrated, setCelebrated] = useLocalValue(CELEBRATED);
  const standings = book.list('goal').flatMap((goal) => (celebrated[goal.id] ? [] : goalStanding(book, goal, today)));
  useEffect(() => {
    const arrivals = standings
      .filter(({ goal }) => celebrated[goal.id] === undefined)
      .map(({ goal, status }) => [goal.id, status === 'achieved']);
    if (isSynced && arrivals.length > 0) setCelebrated({ ...celebrated, ...Object.fromEntries(arrivals) });
  });

  const standing = standings.find(({ goal, status }) => status === 'achieved' && celebrated[goal.id] === false);
  if (!standing) return null;
  const { id, athleteId } = standing.goal;
  return (
    <AchievedPanel
      key={id}
      standing={standing}
      athleteName={book.get('athlete', athleteId)?.name}
      onClose={() => setCelebrated({ ...celebrated, [id]: true })}
    />
  );
}
