import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { formatClock } from '@cleatbook/domain/timer';
import { listSkillsToRate } from '@cleatbook/domain/training/history';
import { getHomePlan, SESSION_DURATIONS_MIN } from '@cleatbook/domain/training/home-plan';
import { getNoOfferReason } from '@cleatbook/domain/training/offer';
import { isPracticed, type TrainingRun } from '@cleatbook/domain/training/run';
import { type ReactNode, useState } from 'react';
import { details } from '@/components/format';
import { RowGroup } from '@/components/page/card';
import { Lights } from '@/components/page/light';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Segments } from '@/components/page/segments';
import { ValueChip } from '@/components/page/value-chip';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { HomeSetupPanel } from './home-setup-panel';
import { RateAgainRow } from './rate-again-row';
import { StepPanel } from './step-panel';
import { saveHomePlan } from './training-actions';
import { type SessionRow, useRun, useSessionRows, useWeekLights } from './use-training';
import { formatNeeds, getRunStepTitle, NO_OFFER_LABELS } from './wording';

interface Props {
  athlete: ActiveRecord<'athlete'>;
}

const DURATION_OPTIONS = SESSION_DURATIONS_MIN.map((value) => ({ value, title: `${value} min` }));

/** Returns the athlete's session in progress. A single drill is not one. */
function useSessionRun(athleteId: string): TrainingRun | undefined {
  const run = useRun(athleteId);
  return run && run.steps.length > 1 ? run : undefined;
}

/** Returns the Plan tab's main action, if a session is in progress or on offer. */
export function useHomeSessionAction(athlete: Props['athlete']): { title: string; onPress(): void } | undefined {
  const run = useSessionRun(athlete.id);
  const noOfferReason = getNoOfferReason(useRecordSet(), athlete, useToday());
  if (!run && noOfferReason) return undefined;
  return {
    title: run ? 'Resume session' : 'Start session',
    onPress: () => open('/train', { athleteId: athlete.id, start: 'session' }),
  };
}

function OfferedSession({ athlete }: Props): ReactNode {
  const session = useSession();
  const { durationMin } = getHomePlan(useRecordSet(), athlete.id);
  const rows = useSessionRows(athlete);
  const [openRow, setOpenRow] = useState<SessionRow>();
  return (
    <>
      <RowGroup>
        {rows.map((row) => (
          <Row
            key={row.step.id}
            title={row.title}
            detail={row.reason}
            label={details(row.title, row.reason, row.duration)}
            end={<ValueChip value={row.duration} />}
            onPress={() => setOpenRow(row)}
          />
        ))}
      </RowGroup>
      <Segments
        label="Session length"
        options={DURATION_OPTIONS}
        value={durationMin}
        onChange={(minutes) => saveHomePlan(session, athlete.id, { durationMin: minutes })}
      />
      {openRow && <StepPanel athlete={athlete} row={openRow} onClose={() => setOpenRow(undefined)} />}
    </>
  );
}

function TodaySession({ athlete }: Props): ReactNode {
  const run = useSessionRun(athlete.id);
  const noOfferReason = getNoOfferReason(useRecordSet(), athlete, useToday());
  if (run) {
    return (
      <RowGroup>
        {run.steps.map((step, index) => (
          <Row
            key={index}
            title={getRunStepTitle(step)}
            detail={index === run.index ? 'You are here' : undefined}
            value={isPracticed(step) ? 'Done' : undefined}
            end={
              <ValueChip tone={isPracticed(step) ? 'green' : 'orange'} value={formatClock(step.durationMs / 1000)} />
            }
          />
        ))}
      </RowGroup>
    );
  }
  if (!noOfferReason) return <OfferedSession athlete={athlete} />;
  const isDone = noOfferReason === 'doneToday' || noOfferReason === 'weekDone';
  return (
    <RowGroup>
      <Row {...NO_OFFER_LABELS[noOfferReason]} accessory={isDone ? 'check' : 'none'} />
      <Row
        title={isDone ? 'Do another' : 'Start one anyway'}
        onPress={() => open('/train', { athleteId: athlete.id })}
      />
    </RowGroup>
  );
}

/** The Plan tab's section above the goals. */
export function HomeSessionSection({ athlete }: Props): ReactNode {
  const recordSet = useRecordSet();
  const { lights, label } = useWeekLights(athlete.id);
  const [skillToRate] = listSkillsToRate(recordSet, athlete, useToday());
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const states = lights.map((isDone) => (isDone ? 'done' : 'waiting'));
  return (
    <Section title="Home session" end={lights.length > 0 && <Lights states={states} label={label} />}>
      <TodaySession athlete={athlete} />
      {skillToRate && <RateAgainRow athleteId={athlete.id} item={skillToRate} />}
      {!getHomePlan(recordSet, athlete.id).isHomeKnown && (
        <Row title="Have a wall, goal or helper?" onPress={() => setIsSetupOpen(true)} />
      )}
      {isSetupOpen && <HomeSetupPanel athleteId={athlete.id} onClose={() => setIsSetupOpen(false)} />}
    </Section>
  );
}

/** The Plan tab's last card. Until the home setup is known, `HomeSessionSection` asks for it instead. */
export function TrainingLinks({ athlete }: Props): ReactNode {
  const { sessionsPerWeek, available, isHomeKnown } = getHomePlan(useRecordSet(), athlete.id);
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const setup = details(
    sessionsPerWeek > 0 ? `${sessionsPerWeek} a week` : 'Off',
    `with ${formatNeeds(available) || 'a ball'}`,
  );
  return (
    <>
      <RowGroup>
        <Row title="All drills" onPress={() => open('/drills', { athleteId: athlete.id })} />
        {isHomeKnown && (
          <Row
            title="Home setup"
            detail={setup}
            label={details('Home setup', setup)}
            onPress={() => setIsSetupOpen(true)}
          />
        )}
      </RowGroup>
      {isSetupOpen && <HomeSetupPanel athleteId={athlete.id} onClose={() => setIsSetupOpen(false)} />}
    </>
  );
}
