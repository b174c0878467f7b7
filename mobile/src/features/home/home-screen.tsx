import type { Day } from '@cleatbook/domain/days';
import { timeOfDay, wallTimeOf } from '@cleatbook/domain/schedule/wall-time';
import type { ReactNode } from 'react';
import { clock, weekdayDate } from '@/components/format';
import { Display } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, DisplayText } from '@/components/scoreboard/display-text';
import { PitchMessage } from '@/components/scoreboard/pitch-message';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { useFamily } from '@/features/records/use-records';
import { Banners } from '@/features/sync/banners';
import { useClock, useClockModel } from '@/services/use-clock';
import { AthleteList } from './athlete-list';
import { HomeControls } from './home-controls';
import { HomeHeader } from './home-header';
import { buildHomeModel, collapseRows, getSelectedRow } from './home-model';
import { HomeRows } from './home-rows';
import { findOwnAthlete } from './own-athlete';
import { PlayerBanner } from './player-banner';
import { ROW_SOURCES } from './row-sources';
import { getPlayerAnswerRows, isAskingForPlayer } from './sources/player-question';
import { useDisplayState } from './use-display-state';
import { useHomeCommands } from './use-home-commands';
import { useHomeContext } from './use-home-context';

/** What a phone's display holds without scrolling. An athlete's own Home also has their bests. */
const MAX_ROW_COUNT = { family: 5, athlete: 3 };

function EmptyMessage({ hasAthletes }: { hasAthletes: boolean }): ReactNode {
  const family = useFamily();
  if (hasAthletes) return <PitchMessage title="Nothing planned" />;
  if (family) return <PitchMessage title="Add your first athlete" />;
  return <PitchMessage title="Getting your data" detail="Needs a connection the first time" />;
}

function ClockLine({ today }: { today: Day }): ReactNode {
  const time = useClock((now) => clock(timeOfDay(wallTimeOf(now))));
  return <DisplayLine role="heading" tone="dim" text={weekdayDate(today).replace(',', '')} value={time} />;
}

export function HomeScreen(): ReactNode {
  const context = useHomeContext();
  const { recordSet, athletes, today } = context;
  const { isBodyScrollable } = useScoreboardLayout();
  const runHandler = useHomeCommands(athletes);
  const { selection, setSelection, isExpanded, setIsExpanded, resumedAt } = useDisplayState();
  const ownAthlete = findOwnAthlete(recordSet, context.memberId);
  const isAsking = isAskingForPlayer(context);
  const { rows, isIncomplete } = useClockModel((now) =>
    buildHomeModel(isAsking ? [getPlayerAnswerRows] : ROW_SOURCES, { ...context, now: wallTimeOf(now) }),
  );
  const collapsedRows = collapseRows(rows, ownAthlete ? MAX_ROW_COUNT.athlete : MAX_ROW_COUNT.family);
  const omittedCount = rows.length - collapsedRows.length;
  const visibleRows = isExpanded ? rows : collapsedRows;
  const selectedRow = getSelectedRow(visibleRows, selection);
  const hasAthletes = athletes.length > 0;
  const isEmpty = !hasAthletes || (rows.length === 0 && !isIncomplete);
  // In a body that scrolls, a long display would push the athletes out of sight. An athlete's own day still comes first.
  const isListFirst = isBodyScrollable && !isAsking && !ownAthlete;
  const athleteList = hasAthletes && <AthleteList recordSet={recordSet} ownAthlete={ownAthlete} today={today} />;
  return (
    <Scoreboard
      header={<HomeHeader recordSet={recordSet} athletes={athletes} today={today} />}
      controls={<HomeControls selectedRow={selectedRow} hasAthletes={hasAthletes} onRun={runHandler} />}
    >
      {isListFirst && athleteList}
      <Display contentKey={resumedAt}>
        <ClockLine today={today} />
        <Banners />
        {isAsking && <DisplayLine role="heading" variant="heading" text="Which player are you?" />}
        {ownAthlete && <PlayerBanner recordSet={recordSet} athlete={ownAthlete} />}
        <HomeRows rows={visibleRows} selectedId={selectedRow?.id} onSelect={setSelection} onRun={runHandler} />
        {omittedCount > 0 && (
          <DisplayRow aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
            <DisplayText centered tone="dim">
              {isExpanded ? 'Show fewer' : `${omittedCount} more to do`}
            </DisplayText>
          </DisplayRow>
        )}
        {isIncomplete && <DisplayLine tone="dim" text="Some rows can’t be shown" />}
        {isEmpty && <EmptyMessage hasAthletes={hasAthletes} />}
      </Display>
      {!isListFirst && athleteList}
    </Scoreboard>
  );
}
