import { getTeamScore, type TitleContext } from '@cleatbook/domain/calendars/titles/title-reader';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { type ReactNode, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { FieldGroup, MoreFields, SelectField, type SelectOption, type SheetForm, TextField } from '@/components/form';
import { useReminderAccess } from '@/features/reminders/use-reminders';
import { ReminderField } from '@/features/schedule/reminder-field';
import { TeamField } from '@/features/teams/team-field';
import { useTeams } from '@/features/teams/use-teams';

interface Props {
  form: SheetForm<FieldsInput<'calendarFeed'>, Fields<'calendarFeed'>>;
  /** As inferred, without a parent's correction. */
  titleContext: TitleContext;
  /** More rows for the first group. */
  children?: ReactNode;
}

/** The inferred team's option has no value, so that it follows the calendar from season to season. */
function listTeamOptions(context: TitleContext, storedName: string | null | undefined): SelectOption<string | null>[] {
  const { candidateNames, teamNames } = context;
  const inferredName =
    candidateNames.filter((name) => teamNames.includes(name)).join(', ') ||
    candidateNames.find((name) => getTeamScore(name, context) > 0);
  const otherNames = new Set(candidateNames.filter((name) => name !== inferredName));
  if (storedName) otherNames.add(storedName);
  const options = [...otherNames].map((name) => ({ value: name, title: name }));
  return inferredName && inferredName !== storedName ? [{ value: null, title: inferredName }, ...options] : options;
}

export function CalendarFields({ form, titleContext, children }: Props): ReactNode {
  const { athleteId = '', teamName } = form.source.initial;
  const teamOptions = useMemo(() => listTeamOptions(titleContext, teamName), [titleContext, teamName]);
  const reminders = useReminderAccess();
  const teams = useTeams(athleteId);
  const { field } = useController({ control: form.control, name: 'reminderMinutes' });
  return (
    <>
      <FieldGroup>
        <TextField form={form} name="name" label="Name" autoCapitalize="words" />
        {teamOptions.length > 0 && <SelectField form={form} name="teamName" label="Our team" options={teamOptions} />}
        {children}
      </FieldGroup>
      <ReminderField minutes={field.value} onChange={field.onChange} access={reminders} />
      <MoreFields summary="Team" isInitiallyOpen={teams.length > 1}>
        <TeamField form={form} name="teamId" athleteId={athleteId} />
      </MoreFields>
    </>
  );
}
