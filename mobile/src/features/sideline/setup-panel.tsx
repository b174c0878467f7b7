import type { Game } from '@cleatbook/domain/games/games';
import { gameLog } from '@cleatbook/domain/sideline/records';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FieldGroup, SegmentField, TextField, ToggleField } from '@/components/form';
import { useRecordSet } from '@/features/records/use-records';
import { TeamField } from '@/features/teams/team-field';
import { FormPanel } from './form-panel';
import type { GameSetup } from './sideline-actions';
import { PERIOD_OPTIONS } from './wording';

const SCHEMA = gameLog.fields.pick({ opponent: true, teamId: true, periodCount: true, isStarter: true });

interface Props {
  game: Game;
  athleteName: string;
  setup: GameSetup;
  onSave(setup: GameSetup): void;
  onClose(): void;
}

export function SetupPanel({ game, athleteName, setup, onSave, onClose }: Props): ReactNode {
  const { athleteId, date, review } = game;
  const teamId = getTeam(useRecordSet(), { athleteId, teamId: setup.teamId }, date).id;
  const form = useForm({ resolver: zodResolver(SCHEMA), defaultValues: { ...setup, teamId } });
  const submitForm = form.handleSubmit((values) => {
    onSave(values);
    onClose();
  });
  return (
    <FormPanel title="Game details" action="Save details" onSubmit={submitForm} onClose={onClose}>
      <FieldGroup>
        {!review && (
          <TextField
            form={form}
            name="opponent"
            label="Opponent"
            placeholder="Optional"
            autoCapitalize="words"
            autoCorrect={false}
          />
        )}
        {!review && <TeamField form={form} name="teamId" athleteId={athleteId} day={date} />}
        <SegmentField isLabelHidden form={form} name="periodCount" label="Periods" options={PERIOD_OPTIONS} />
        <ToggleField form={form} name="isStarter" label={`${athleteName} on at kick-off`} />
      </FieldGroup>
    </FormPanel>
  );
}
