import type { Unit } from '@cleatbook/domain/fitness/distance';
import { DURATION_LIMIT, workout } from '@cleatbook/domain/fitness/records';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import { Chip, ChipRow } from '@/components/page/chip';
import { ChoiceField } from '@/components/form/choice-field';
import { Field, FieldPair } from '@/components/form/field';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { ProseField } from '@/components/form/prose-field';
import { ScaleField } from '@/components/form/scale-field';
import { useSheetForm } from '@/components/form/sheet-form';
import { StepperField } from '@/components/form/stepper-field';
import { TextField } from '@/components/form/text-field';
import { DistanceField } from './distance-field';

const CATEGORIES = workout.fields.shape.category.options.map((value) => ({ value, title: capitalized(value) }));
/** The date and the notes belong to the day that it was done. */
const REPEATED = ['category', 'title', 'durationMin', 'intensity', 'sets', 'reps', 'distanceKm'] as const;

interface Props {
  editor: Editor<'workout'>;
  unit: Unit;
  recent: readonly ActiveRecord<'workout'>[];
}

export function WorkoutForm({ editor, unit, recent }: Props): ReactNode {
  const form = useSheetForm(workout.fields, editor);
  const repeat = (earlier: ActiveRecord<'workout'>): void =>
    REPEATED.forEach((name) => form.setValue(name, earlier[name] ?? null, { shouldValidate: true }));
  return (
    <FormSheet form={form} title={editor.isNew ? 'New Workout' : 'Edit Workout'} action="Save Workout">
      {editor.isNew && recent.length > 0 && (
        <Field label="Repeat a recent one">
          <ChipRow label="Recent workouts">
            {recent.map((earlier) => (
              <Chip
                key={earlier.id}
                icon={Repeat}
                title={earlier.title}
                label={`Repeat ${earlier.title}`}
                onPress={() => repeat(earlier)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <ChoiceField form={form} name="category" label="Category" options={CATEGORIES} />
      <TextField form={form} name="title" label="Title" placeholder="What did you do?" autoCapitalize="words" />
      <MomentField form={form} name="date" label="Date" mode="date" />
      <StepperField form={form} name="durationMin" label="Duration (minutes)" min={0} max={DURATION_LIMIT} step={5} />
      <ScaleField form={form} name="intensity" label="Intensity" hint="1 is very easy. 10 is all out." top={10} />
      <FieldPair>
        <StepperField form={form} name="sets" label="Sets" min={0} max={999} />
        <StepperField form={form} name="reps" label="Reps" min={0} max={9999} />
      </FieldPair>
      <DistanceField form={form} unit={unit} />
      <ProseField form={form} name="notes" label="Notes" placeholder="How did it feel?" />
    </FormSheet>
  );
}
