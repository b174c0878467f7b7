import type { Game } from '@cleatbook/domain/games/games';
import { type GameLog, getTimeline, listCurrentLogs, listLogs } from '@cleatbook/domain/sideline/logs';
import { getMinutesPlayed } from '@cleatbook/domain/sideline/timeline';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Panel } from '@/components/overlay/panel';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { ValueChip } from '@/components/page/value-chip';
import { useSession } from '@/features/app/context';
import { useRecordSet, useUndoable } from '@/features/records/use-records';
import { chooseLog, separateLogs } from './sideline-actions';
import { formatPhase, getScorerName, listAthleteCounts } from './wording';

export function LogChoicePanel({ game, onClose }: { game: Game; onClose(): void }): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const runUndoable = useUndoable();
  const currentLogs = listCurrentLogs(recordSet, game);
  const needsChoice = currentLogs.length > 1;
  const closePanel = (): void => {
    blockDoubleTap();
    onClose();
  };
  const applyChoice = (message: string, write: () => void): void => {
    runUndoable(message, write);
    closePanel();
  };
  const renderLog = (log: GameLog): ReactNode => {
    const timeline = getTimeline(recordSet, log);
    const scorerName = getScorerName(recordSet, log);
    const score = `${timeline.teamScore}–${timeline.oppScore}`;
    const minutes = getMinutesPlayed(timeline, timeline.lines.at(-1)?.time ?? 0);
    const detail = details(formatPhase(timeline, log.periodCount), `${minutes} min`, ...listAthleteCounts(timeline));
    const isChosen = !needsChoice && currentLogs.includes(log);
    return (
      <Row
        key={log.id}
        role="radio"
        aria-checked={isChosen}
        label={details(scorerName, score, detail)}
        title={scorerName}
        detail={detail}
        end={<ValueChip value={score} />}
        accessory={isChosen ? 'selected' : 'none'}
        onPress={() => applyChoice(`The ${score} log counts`, () => chooseLog(session, game, log))}
      />
    );
  };
  return (
    <Panel title="Which log counts?" footer={<Button title="Cancel" onPress={closePanel} />} onClose={closePanel}>
      <RowGroup>{(needsChoice ? currentLogs : listLogs(recordSet, game)).map(renderLog)}</RowGroup>
      {needsChoice && (
        <Button
          title="They are different games"
          onPress={() => applyChoice('Kept as different games', () => separateLogs(session, game))}
        />
      )}
    </Panel>
  );
}
