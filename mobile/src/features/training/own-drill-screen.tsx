import { compareText } from '@cleatbook/domain/lists';
import { SKILL_CATEGORIES } from '@cleatbook/domain/skills/records';
import { drill, DRILL_NEEDS } from '@cleatbook/domain/training/records';
import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import {
  FieldGroup,
  FormSheet,
  LongTextField,
  MultiChoiceField,
  MultiSelectField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { useSession } from '@/features/app/context';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useList } from '@/features/records/use-records';
import { NEED_LABELS } from './wording';

const NEED_OPTIONS = DRILL_NEEDS.map((value) => ({ value, title: NEED_LABELS[value].title }));

function OwnDrillForm({ editor }: { editor: Editor<'drill'> }): ReactNode {
  const form = useSheetForm(drill.fields, editor);
  const skillOptions = [...useList('skill')]
    .sort(
      (a, b) =>
        SKILL_CATEGORIES.indexOf(a.category) - SKILL_CATEGORIES.indexOf(b.category) || compareText(a.name, b.name),
    )
    .map(({ id, name, category }) => ({ value: id, title: name, group: category }));
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'New drill' : 'Edit drill'}
      subtitle="For every athlete"
      action="Save drill"
    >
      <FieldGroup>
        <TextField form={form} name="name" label="Name" placeholder="What do you call it?" autoFocus={editor.isNew} />
        <LongTextField form={form} name="cue" label="What to do" placeholder="One or two sentences" />
      </FieldGroup>
      <MultiSelectField form={form} name="skillIds" label="Skills" addTitle="Add skill" options={skillOptions} />
      <MultiChoiceField form={form} name="needs" label="Needs" options={NEED_OPTIONS} />
    </FormSheet>
  );
}

export function OwnDrillScreen(): ReactNode {
  const { id, skillId } = useLocalSearchParams<{ id?: string; skillId?: string }>();
  const { recordStore } = useSession();
  const navigation = useNavigation();
  const editor = useEditor('drill', { noun: 'Drill', id, defaults: { skillIds: skillId ? [skillId] : [] } });
  if (!editor) return <NotFoundScreen />;

  // A deleted drill's page would have nothing to show, so it closes with the form.
  const closeForm = (): void => {
    const isOverDrillPage = navigation.getState()?.routes.at(-2)?.name === 'drill';
    if (isOverDrillPage && !recordStore.recordSet.get('drill', editor.id)) router.dismiss(2);
    else editor.onClose();
  };
  return <OwnDrillForm editor={{ ...editor, onDone: closeForm }} />;
}
