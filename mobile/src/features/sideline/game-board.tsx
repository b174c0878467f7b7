import { listLinesToDelete } from '@cleatbook/domain/sideline/corrections';
import {
  type EntryKind,
  findLastLine,
  getCurrentTime,
  isLeftRunning,
  type LogLine,
} from '@cleatbook/domain/sideline/timeline';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ask } from '@/components/overlay/dialog';
import { showFailure } from '@/components/overlay/toast';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Notice } from '@/components/page/notice';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useIsParent, useUndoable } from '@/features/records/use-records';
import { Banners } from '@/features/sync/banners';
import { GameDisplay } from './game-display';
import { GameEndPanel, LinePanel, StartPanel } from './line-panels';
import { LogChoicePanel } from './log-choice-panel';
import { ScorerControls } from './scorer-controls';
import { SetupPanel } from './setup-panel';
import {
  addEntry,
  changeSetup,
  correctLine,
  deleteLines,
  discardLog,
  getScorerTime,
  saveToReview,
  takeOver,
} from './sideline-actions';
import { SidelineHeader } from './sideline-header';
import type { SidelineModel } from './sideline-model';
import { useScorerTime, useSidelineContext } from './use-scorer-time';
import { formatLine } from './wording';

type OpenPanel = { name: 'setup' | 'logChoice' } | { name: 'line'; line?: LogLine };

function CorrectionPanel({
  model,
  line,
  onClose,
}: {
  model: SidelineModel;
  line?: LogLine;
  onClose(): void;
}): ReactNode {
  const { log, timeline } = model;
  const context = useSidelineContext();
  const runUndoable = useUndoable();
  const saveLine = (kind: EntryKind, time: number): void => {
    if (line) correctLine(context.session, log, line, kind, time);
    else addEntry(context, log, kind, time);
    onClose();
  };
  const linesToDelete = line ? listLinesToDelete(timeline, line) : [];
  const deleteLine = (): void => {
    blockDoubleTap();
    runUndoable('Line deleted', () => deleteLines(context.session, log, linesToDelete));
    onClose();
  };
  const props = { model, now: getCurrentTime(timeline, getScorerTime(context, log)), onSave: saveLine, onClose };
  if (line?.entry.kind === 'periodStart') return <StartPanel {...props} line={line} />;
  return <LinePanel {...props} line={line} onDelete={linesToDelete.length > 0 ? deleteLine : undefined} />;
}

/** The scoreboard from kick-off on, for the phone that keeps score and for those that follow. */
export function GameBoard({ model }: { model: SidelineModel }): ReactNode {
  const { game, log, timeline, names, isScorer, canCorrect } = model;
  const context = useSidelineContext();
  const { session } = context;
  const isParent = useIsParent();
  const runUndoable = useUndoable();
  const [panel, setPanel] = useState<OpenPanel>();
  const [isStillPlaying, setIsStillPlaying] = useState(false);
  const isOverdue = useScorerTime(model, (time) => isLeftRunning(timeline, time));
  const isEndUnknown = isOverdue && !isStillPlaying;
  const isFinished = timeline.phase === 'finished';
  const lastLine = findLastLine(timeline);

  const closePanel = (): void => setPanel(undefined);
  const openReview = (): void => router.replace({ pathname: '/review', params: { id: game.id } });
  const recordEntry = (kind: EntryKind, time?: number): void => {
    blockDoubleTap();
    if (kind === 'fullTime' && isOverdue && time === undefined) return setIsStillPlaying(false);
    addEntry(context, log, kind, time);
    if (kind === 'fullTime') openReview();
  };
  const undoLine = (line: LogLine): void => {
    blockDoubleTap();
    if (timeline.lines.length === 1) discardLog(session, game, log);
    else deleteLines(session, log, [line]);
    AccessibilityInfo.announceForAccessibility(`${formatLine(line, log.periodCount, names)} undone`);
  };
  const showOptions = async (): Promise<void> => {
    const isInLastPeriod = timeline.phase === 'playing' && timeline.periods.length >= log.periodCount;
    const options = [
      { title: 'Add a line', value: () => setPanel({ name: 'line' }) },
      { title: 'Game details', value: () => setPanel({ name: 'setup' }) },
      isInLastPeriod && { title: 'Break before extra time', value: () => recordEntry('periodEnd') },
      !isInLastPeriod && !isFinished && { title: 'End the game now', value: () => recordEntry('fullTime') },
      isParent && model.hasOtherLogs && { title: 'Choose another log', value: () => setPanel({ name: 'logChoice' }) },
      {
        title: 'Delete this log',
        kind: 'danger' as const,
        value: () => runUndoable('Game log deleted', () => discardLog(session, game, log)),
      },
    ];
    const runOption = await ask(
      { title: 'Game options' },
      options.flatMap((option) => option || []),
    );
    runOption?.();
  };

  const renderControls = (): ReactNode => {
    if (isFinished) {
      const reviewGame = (): void => {
        if (!game.review) saveToReview(session, log.id);
        openReview();
      };
      return (
        <ControlRow left={<Key shape="square" title="Add line" onPress={() => setPanel({ name: 'line' })} />}>
          <LargeKey title="Review" onPress={reviewGame} />
        </ControlRow>
      );
    }
    if (isScorer) return <ScorerControls model={model} onRecord={recordEntry} />;
    const takeOverLog = (): void => {
      blockDoubleTap();
      takeOver(context, log);
    };
    return (
      <ControlRow>
        <LargeKey title="Take over" finish="metal" onPress={takeOverLog} />
      </ControlRow>
    );
  };
  const undo = lastLine && {
    accessibilityLabel: `Undo ${formatLine(lastLine, log.periodCount, names)}`,
    onPress: () => undoLine(lastLine),
  };
  const header = (
    <SidelineHeader
      timeline={timeline}
      periodCount={log.periodCount}
      undo={isScorer ? undo : undefined}
      onOptions={canCorrect ? () => void showOptions().catch(showFailure) : undefined}
    />
  );

  return (
    <Scoreboard header={header} controls={renderControls()}>
      <GameDisplay model={model} isEndUnknown={isEndUnknown} onCorrect={(line) => setPanel({ name: 'line', line })}>
        {model.needsChoice && (
          <Notice
            text={isParent ? 'This game has more than one log.' : 'This game has more than one log. A parent chooses.'}
            action={isParent ? { title: 'Choose', onPress: () => setPanel({ name: 'logChoice' }) } : undefined}
          />
        )}
        {!canCorrect && (
          <Notice
            text={isOverdue ? `${model.scorerName} left the clock running.` : `${model.scorerName} is keeping score.`}
          />
        )}
        {!canCorrect && <Banners />}
      </GameDisplay>
      {isScorer && isEndUnknown && (
        <GameEndPanel
          model={model}
          now={getScorerTime(context, log)}
          onSave={recordEntry}
          onClose={() => setIsStillPlaying(true)}
        />
      )}
      {panel?.name === 'line' && canCorrect && <CorrectionPanel model={model} line={panel.line} onClose={closePanel} />}
      {panel?.name === 'logChoice' && <LogChoicePanel game={game} onClose={closePanel} />}
      {panel?.name === 'setup' && (
        <SetupPanel
          game={game}
          athleteName={names.athlete}
          setup={log}
          onSave={(setup) => changeSetup(session, log, setup)}
          onClose={closePanel}
        />
      )}
    </Scoreboard>
  );
}
