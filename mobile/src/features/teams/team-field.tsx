import type { Day } from '@cleatbook/domain/days';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { type ReactNode, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Field, useField } from '@/components/form';
import { Chip, ChipRow } from '@/components/page/chip';
import { AddRow } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { useToday } from '@/services/use-clock';
import { addTeam } from './team-actions';
import { TeamNamePanel } from './team-name-panel';
import { useTeams } from './use-teams';

interface Props<Values extends FieldValues, Output> {
  form: { control: Control<Values, unknown, Output> };
  name: FieldPath<Values>;
  athleteId: string;
  /** The record's date, which decides the club that an empty field stands for. Defaults to today. */
  day?: Day;
}

/** Chooses one of the athlete's teams. With a single team there is no choice, only a row that adds a second. */
export function TeamField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { form, name, athleteId, day } = props;
  const session = useSession();
  const today = useToday();
  const teams = useTeams(athleteId);
  const { value, setValue, error } = useField<Values, Output, FieldPath<Values>, string>({ form, name });
  const [isAdding, setIsAdding] = useState(false);
  const selectedTeam = getTeam(session.recordStore.recordSet, { athleteId, teamId: value }, day ?? today);
  return (
    <>
      {teams.length === 1 ? (
        <AddRow title="For another team" onPress={() => setIsAdding(true)} />
      ) : (
        <Field label="Team" error={error}>
          <ChipRow label="Team">
            {teams.map((team) => (
              <Chip
                key={team.id}
                role="radio"
                title={team.name}
                isOn={team.id === selectedTeam.id}
                onPress={() => setValue(team.id)}
              />
            ))}
            <Chip tone="orange" title="Add team" onPress={() => setIsAdding(true)} />
          </ChipRow>
        </Field>
      )}
      {isAdding && (
        <TeamNamePanel
          title="New team"
          onSave={(teamName) => setValue(addTeam(session, athleteId, teamName))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
