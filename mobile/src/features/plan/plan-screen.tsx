import type { Day } from '@cleatbook/domain/days';
import { type GoalStanding, isOpen } from '@cleatbook/domain/goals/progress';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useState } from 'react';
import { ListBody } from '@/components/page/body';
import { Disclosure } from '@/components/page/disclosure';
import { EmptyState } from '@/components/page/empty-state';
import { type GoalActions, GoalCard } from './goal-card';

const ARCHIVE = 'Archive';

interface Props extends GoalActions {
  summary: ReactNode;
  /** Soonest target date first. */
  standings: readonly GoalStanding[];
  today: Day;
  onAdd(): void;
}

export function PlanScreen({ summary, standings, today, onAdd, onOpen, onDelete, onTick }: Props): ReactNode {
  const [showsArchive, setShowsArchive] = useState(false);
  const open = standings.filter(isOpen);
  const archived = standings.filter((standing) => !isOpen(standing)).reverse();
  return (
    <ListBody<GoalStanding | typeof ARCHIVE>
      items={archived.length > 0 ? [...open, ARCHIVE, ...(showsArchive ? archived : [])] : open}
      keyOf={(row) => (row === ARCHIVE ? row : row.goal.id)}
      getItemType={(row) => typeof row}
      render={(row) =>
        row === ARCHIVE ? (
          <Disclosure
            title={ARCHIVE}
            tally={pluralize(archived.length, 'goal')}
            isOpen={showsArchive}
            onToggle={() => setShowsArchive(!showsArchive)}
          />
        ) : (
          <GoalCard standing={row} today={today} onOpen={onOpen} onDelete={onDelete} onTick={onTick} />
        )
      }
      action={{ title: 'New Goal', onPress: onAdd }}
    >
      {summary}
      {open.length === 0 && (
        <EmptyState
          title={archived.length > 0 ? 'No Open Goals' : 'No Goals Yet'}
          hint="Pick one thing to get better at, and a date to aim for."
        />
      )}
    </ListBody>
  );
}
