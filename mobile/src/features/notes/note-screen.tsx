import { suggestSpeakerNames } from '@cleatbook/domain/notes/notes';
import { note } from '@cleatbook/domain/notes/records';
import { getVisibleSkills } from '@cleatbook/domain/skills/visibility';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import {
  DateField,
  FieldGroup,
  FormSheet,
  LongTextField,
  MultiSelectField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { showToast } from '@/components/overlay/toast';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { open } from '@/features/app/navigation';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useRecordSet } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';

type Params = { id?: string; athleteId?: string; skillId?: string; from?: 'home' };

const NOTE_SCHEMA = note.fields.refine(({ text }) => !!text, { path: ['text'], error: 'Note is required.' });

function NoteForm({ editor, athleteId }: { editor: Editor<'note'>; athleteId: string }): ReactNode {
  const recordSet = useRecordSet();
  const form = useSheetForm(NOTE_SCHEMA, editor);
  const initialSkills = editor.initial.skillIds?.flatMap((id) => recordSet.get('skill', id) ?? []) ?? [];
  const skills = new Set([...getVisibleSkills(recordSet, athleteId), ...initialSkills]);
  const skillOptions = [...skills].map(({ id, name, category }) => ({ value: id, title: name, group: category }));
  return (
    <FormSheet form={form} title={editor.isNew ? 'New note' : 'Edit note'} action="Save note">
      <LongTextField
        form={form}
        name="text"
        label="Note"
        placeholder="What was said or seen?"
        autoFocus={editor.isNew}
      />
      <FieldGroup>
        <TextField
          form={form}
          name="saidBy"
          label="Who said it"
          placeholder="Name"
          autoCapitalize="words"
          suggestions={suggestSpeakerNames(recordSet, athleteId)}
        />
        <DateField form={form} name="date" label="Date" />
      </FieldGroup>
      <MultiSelectField form={form} name="skillIds" label="Skills" addTitle="Add skill" options={skillOptions} />
    </FormSheet>
  );
}

export function NoteScreen(): ReactNode {
  const { id, skillId, from, ...params } = useLocalSearchParams<Params>();
  const defaults = {
    athleteId: params.athleteId,
    date: useToday(),
    skillIds: skillId ? [skillId] : [],
    authorMemberId: useSession().memberId,
  };
  const editor = useEditor('note', { noun: 'Note', id, defaults });
  const athleteId = editor?.initial.athleteId;
  if (!editor || !athleteId) return <NotFoundScreen />;

  // Home lists no notes, so the toast says where this one went.
  const closeWithToast = (): void => {
    editor.onClose();
    showToast('Note saved', { title: 'Show', onPress: () => open('/notes', { athleteId }) });
  };
  return <NoteForm editor={from === 'home' ? { ...editor, onDone: closeWithToast } : editor} athleteId={athleteId} />;
}
