import { getTeamScore, type TitleContext } from '@cleatbook/domain/calendars/titles/title-reader';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { FieldGroup, SelectField, type SheetForm, TextField } from '@/components/form';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { ReminderField } from '@/features/schedule/reminder-field';
import { TeamField } from '@/features/teams/team-field';
import { useTeams } from '@/features/teams/use-teams';

interface Props {
  form: SheetForm<FieldsInput<'calendarFeed'>, Fields<'calendarFeed'>>;
  /** As inferred, without a parent's correction. */
  titleContext: TitleContext;
}

/** While the field is empty it shows the inferred team, which follows the calendar from season to season. */
function TeamNameField({ form, titleContext }: Props): ReactNode {
  const { teamName } = form.source.initial;
  const { inferredName, options } = useMemo(() => {
    const { candidateNames, teamNames } = titleContext;
    const exactNames = candidateNames.filter((name) => teamNames.includes(name));
    const name = exactNames.join(', ') || candidateNames.find((candidate) => getTeamScore(candidate, titleContext) > 0);
    const names = new Set([
      ...candidateNames.filter((candidate) => candidate !== name),
      ...(teamName ? [teamName] : []),
    ]);
    return { inferredName: name, options: [...names].map((value) => ({ value, title: value })) };
  }, [titleContext, teamName]);
  if (options.length === 0) return null;
  return (
    <SelectField
      form={form}
      name="teamName"
      label="Our team"
      options={options}
      emptyText={inferredName ?? 'Not known'}
    />
  );
}

export function CalendarFields({ form, titleContext }: Props): ReactNode {
  const { athleteId = '' } = form.source.initial;
  const reminders = useReminderAccess();
  const teams = useTeams(athleteId);
  const { field } = useController({ control: form.control, name: 'reminderMinutes' });
  const teamField = <TeamField form={form} name="teamId" athleteId={athleteId} />;
  return (
    <>
      <FieldGroup>
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        <TeamNameField form={form} titleContext={titleContext} />
        {teams.length === 1 && teamField}
      </FieldGroup>
      {teams.length > 1 && teamField}
      <ReminderField minutes={field.value} onChange={field.onChange} access={reminders} />
    </>
  );
}
