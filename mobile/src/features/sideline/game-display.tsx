import { getClockMs, getMinutesPlayed, type LogLine } from '@cleatbook/domain/sideline/timeline';
import { formatClock } from '@cleatbook/domain/timer';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Display } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { joinDisplayParts } from '@/components/scoreboard/display-text';
import { LogLines } from './log-lines';
import { ClockText, ScoreDisplay } from './score-display';
import type { SidelineModel } from './sideline-model';
import { useScorerTime } from './use-scorer-time';
import { listAthleteCounts } from './wording';

interface TimedProps {
  model: SidelineModel;
  /** The clock was left running, so neither it nor the minutes mean anything. */
  isEndUnknown: boolean;
}

function GameClock({ model, isEndUnknown }: TimedProps): ReactNode {
  const { timeline } = model;
  const text = useScorerTime(model, (time) =>
    isEndUnknown ? '--:--' : formatClock(Math.floor(getClockMs(timeline, time) / 1000)),
  );
  return <ClockText text={text} />;
}

function AthleteRow({ model, isEndUnknown }: TimedProps): ReactNode {
  const { timeline, names } = model;
  const minutes = useScorerTime(model, (time) => (isEndUnknown ? '' : `${getMinutesPlayed(timeline, time)} min`));
  const isFinished = timeline.phase === 'finished';
  const status = !isFinished && (timeline.isOn ? 'Playing' : 'Bench');
  const counts = listAthleteCounts(timeline);
  return (
    <DisplayRow
      accessible
      role="group"
      aria-label={details(names.athlete, status, minutes, ...counts)}
      isBright
      isDone={timeline.isOn || isFinished}
      title={joinDisplayParts(names.athlete, status)}
      value={minutes}
      details={counts.length > 0 ? [{ text: joinDisplayParts(...counts) }] : []}
    />
  );
}

interface Props extends TimedProps {
  onCorrect(line: LogLine): void;
  /** Notices, which sit above the log. */
  children: ReactNode;
}

export function GameDisplay({ model, isEndUnknown, onCorrect, children }: Props): ReactNode {
  const { names, timeline } = model;
  return (
    <Display>
      <ScoreDisplay names={names} teamScore={timeline.teamScore} oppScore={timeline.oppScore}>
        <GameClock model={model} isEndUnknown={isEndUnknown} />
      </ScoreDisplay>
      <AthleteRow model={model} isEndUnknown={isEndUnknown} />
      {children}
      <LogLines model={model} onCorrect={onCorrect} />
    </Display>
  );
}
