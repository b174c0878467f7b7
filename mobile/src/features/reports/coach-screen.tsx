import { coachContact } from '@cleatbook/domain/reports/records';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FieldGroup, FormSheet, MoreFields, TextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useIsParent } from '@/features/records/use-records';
import { TeamField } from '@/features/teams/team-field';
import { useTeams } from '@/features/teams/use-teams';
import { useToday } from '@/services/use-clock';
import { EMAIL_INPUT, localPhoneNumber, NAME_INPUT, PHONE_INPUT } from './contact-inputs';

const coachSchema = coachContact.fields.extend({ phone: localPhoneNumber });

function CoachForm({ editor, athleteId }: { editor: Editor<'coachContact'>; athleteId: string }): ReactNode {
  const form = useSheetForm(coachSchema, {
    ...editor,
    initial: { ...editor.initial, teamId: editor.initial.teamId ?? athleteId },
  });
  const teams = useTeams(athleteId);
  return (
    <FormSheet form={form} title={editor.isNew ? 'New coach' : 'Edit coach'} action="Save coach">
      <FieldGroup>
        <TextField form={form} name="name" label="Name" {...NAME_INPUT} placeholder="The coach’s name" />
        <TextField form={form} name="email" label="Email" {...EMAIL_INPUT} />
        <TextField form={form} name="phone" label="Phone" {...PHONE_INPUT} />
      </FieldGroup>
      <MoreFields summary="Team" isInitiallyOpen={teams.length > 1}>
        <TeamField form={form} name="teamId" athleteId={athleteId} />
      </MoreFields>
    </FormSheet>
  );
}

/** `newId` is the id for a new coach, by which the screen that opened this one recognizes it. */
export function CoachScreen(): ReactNode {
  const { id, newId, athleteId } = useLocalSearchParams<{ id?: string; newId?: string; athleteId?: string }>();
  const isParent = useIsParent();
  const { recordSet } = useSession().recordStore;
  const today = useToday();
  const teamId = athleteId && getTeam(recordSet, { athleteId }, today).id;
  const editor = useEditor('coachContact', { noun: 'Coach', id, derivedId: newId, defaults: { athleteId, teamId } });
  if (!editor?.initial.athleteId || !isParent) return <NotFoundScreen />;
  return <CoachForm editor={editor} athleteId={editor.initial.athleteId} />;
}
