import { timeOfDay } from '@cleatbook/domain/schedule/wall-time';
import { type ReactNode, useState } from 'react';
import { clock, weekdayDate } from '@/components/format';
import { Display } from '@/components/scoreboard/display';
import { DisplayLine } from '@/components/scoreboard/display-text';
import { PitchMessage } from '@/components/scoreboard/pitch-message';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useFamily } from '@/features/records/use-records';
import { Banners } from '@/features/sync/banners';
import { AthleteList } from './athlete-list';
import { HomeControls } from './home-controls';
import { HomeHeader } from './home-header';
import { buildHomeModel, getSelectedRow, type RowSelection } from './home-model';
import { HomeRowView } from './home-row-view';
import { ROW_SOURCES } from './row-sources';
import { useHomeCommands } from './use-home-commands';
import { useHomeContext } from './use-home-context';

function EmptyMessage({ hasAthletes }: { hasAthletes: boolean }): ReactNode {
  const family = useFamily();
  if (hasAthletes) return <PitchMessage title="Nothing planned" />;
  if (family) return <PitchMessage title="Add your first athlete" />;
  return <PitchMessage title="Getting your data" detail="Needs a connection the first time" />;
}

export function HomeScreen(): ReactNode {
  const context = useHomeContext();
  const { recordSet, athletes, today, now } = context;
  const runHandler = useHomeCommands(athletes);
  const [selection, setSelection] = useState<RowSelection>();
  const { rows, isIncomplete } = buildHomeModel(ROW_SOURCES, context);
  const selectedRow = getSelectedRow(rows, selection);
  const hasAthletes = athletes.length > 0;
  return (
    <Scoreboard
      header={<HomeHeader recordSet={recordSet} athletes={athletes} today={today} />}
      controls={<HomeControls selectedRow={selectedRow} hasAthletes={hasAthletes} onRun={runHandler} />}
    >
      <Display>
        <DisplayLine
          role="heading"
          tone="dim"
          text={weekdayDate(today).replace(',', '')}
          value={clock(timeOfDay(now))}
        />
        <Banners />
        {rows.map((row) => (
          <HomeRowView
            key={row.id}
            row={row}
            isSelected={row === selectedRow}
            onSelect={setSelection}
            onRun={runHandler}
          />
        ))}
        {isIncomplete && <DisplayLine tone="dim" text="Some rows can’t be shown" />}
        {rows.length === 0 && !isIncomplete && <EmptyMessage hasAthletes={hasAthletes} />}
      </Display>
      {hasAthletes && <AthleteList recordSet={recordSet} today={today} />}
    </Scoreboard>
  );
}
