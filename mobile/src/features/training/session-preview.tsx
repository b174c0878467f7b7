import { shortName } from '@cleatbook/domain/athletes/roster';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getHomePlan, SESSION_DURATIONS_MIN } from '@cleatbook/domain/training/home-plan';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { details } from '@/components/format';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { ControlRow } from '@/components/scoreboard/control-row';
import { Display } from '@/components/scoreboard/display';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, joinDisplayParts } from '@/components/scoreboard/display-text';
import { Key } from '@/components/scoreboard/key';
import { LargeKey } from '@/components/scoreboard/large-key';
import { Scoreboard } from '@/components/scoreboard/scoreboard';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { HomeSetupPanel } from './home-setup-panel';
import { StepPanel } from './step-panel';
import { saveHomePlan } from './training-actions';
import { type SessionRow, useSessionRows } from './use-training';
import { WeekLightsKey } from './week-lights-key';

interface Props {
  athlete: ActiveRecord<'athlete'>;
  onStart(): void;
}

export function SessionPreview({ athlete, onStart }: Props): ReactNode {
  const session = useSession();
  const recordSet = useRecordSet();
  const rows = useSessionRows(athlete);
  const [openRow, setOpenRow] = useState<SessionRow>();
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const { durationMin } = getHomePlan(recordSet, athlete.id);

  const renderDurationKey = (title: string, offset: 1 | -1): ReactNode => {
    const minutes = SESSION_DURATIONS_MIN[SESSION_DURATIONS_MIN.indexOf(durationMin) + offset];
    return (
      <Key
        shape="square"
        title={title}
        caption="min"
        accessibilityLabel={offset > 0 ? '5 minutes more' : '5 minutes less'}
        disabled={!minutes}
        onPress={() => saveHomePlan(session, athlete.id, { durationMin: minutes })}
      />
    );
  };
  const startSession = (): void => {
    blockDoubleTap();
    onStart();
  };
  return (
    <Scoreboard
      header={
        <>
          <Key icon={X} accessibilityLabel="Close" onPress={goBack} />
          <WeekLightsKey athleteId={athlete.id} />
          <Key icon={SlidersHorizontal} accessibilityLabel="Home setup" onPress={() => setIsSetupOpen(true)} />
        </>
      }
      controls={
        <ControlRow left={renderDurationKey('−5', -1)} right={renderDurationKey('+5', 1)}>
          <LargeKey title="Start" onPress={startSession} />
        </ControlRow>
      }
    >
      <Display>
        <DisplayLine
          role="heading"
          tone="dim"
          numberOfLines={2}
          text={joinDisplayParts(shortName(recordSet, athlete.id), 'Home session')}
          value={`${durationMin} min`}
        />
        {rows.map((row) => (
          <DisplayRow
            key={row.step.id}
            aria-label={details(row.title, row.reason, row.duration)}
            isBright
            title={row.title}
            details={[{ text: row.reason, value: row.duration }]}
            onPress={() => setOpenRow(row)}
          />
        ))}
      </Display>
      {openRow && <StepPanel athlete={athlete} row={openRow} onClose={() => setOpenRow(undefined)} />}
      {isSetupOpen && <HomeSetupPanel athleteId={athlete.id} onClose={() => setIsSetupOpen(false)} />}
    </Scoreboard>
  );
}
