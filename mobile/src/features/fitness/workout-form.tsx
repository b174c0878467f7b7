import type { Unit } from '@cleatbook/domain/fitness/distance';
import { DURATION_LIMIT, workout } from '@cleatbook/domain/fitness/records';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { Chip, ChipRow } from '@/components/page/chip';
import {
  ChoiceField,
  DateField,
  Field,
  FieldGroup,
  FormSheet,
  LongTextField,
  MoreFields,
  ScaleField,
  StepperField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { DistanceField } from './distance-field';

const CATEGORIES = workout.fields.shape.category.options.map((value) => ({ value, title: capitalized(value) }));
/** The date and the notes belong to the day that it was done. */
const REPEATED_FIELDS = ['category', 'title', 'durationMin', 'intensity', 'sets', 'reps', 'distanceKm'] as const;

interface Props {
  editor: Editor<'workout'>;
  unit: Unit;
  recent: readonly ActiveRecord<'workout'>[];
}

export function WorkoutForm({ editor, unit, recent }: Props): ReactNode {
  const form = useSheetForm(workout.fields, editor);
  const hasMeasurements = useWatch({
    control: form.control,
    name: ['sets', 'reps', 'distanceKm'],
    compute: (values) => values.some(Boolean),
  });
  const repeatWorkout = (earlier: ActiveRecord<'workout'>): void =>
    REPEATED_FIELDS.forEach((name) => form.setValue(name, earlier[name] ?? null, { shouldValidate: true }));
  return (
    <FormSheet form={form} title={editor.isNew ? 'New workout' : 'Edit workout'} action="Save workout">
      {editor.isNew && recent.length > 0 && (
        <Field label="Repeat">
          <ChipRow isScrollable label="Recent workouts">
            {recent.map((earlier) => (
              <Chip
                key={earlier.id}
                icon={Repeat}
                title={earlier.title}
                label={`Repeat ${earlier.title}`}
                onPress={() => repeatWorkout(earlier)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <ChoiceField form={form} name="category" label="Category" options={CATEGORIES} />
      <FieldGroup>
        <TextField form={form} name="title" label="Title" placeholder="What did you do?" autoCapitalize="words" />
        <DateField form={form} name="date" label="Date" />
        <StepperField form={form} name="durationMin" label="Duration (minutes)" min={0} max={DURATION_LIMIT} step={5} />
      </FieldGroup>
      <ScaleField form={form} name="intensity" label="Intensity" hint="1 is very easy. 10 is all out." max={10} />
      <LongTextField form={form} name="notes" label="Notes" placeholder="How did it feel?" />
      <MoreFields summary="Sets, reps, distance" isInitiallyOpen={hasMeasurements}>
        <FieldGroup>
          <StepperField isOptional form={form} name="sets" label="Sets" min={0} max={999} />
          <StepperField isOptional form={form} name="reps" label="Reps" min={0} max={9999} />
          <DistanceField form={form} unit={unit} />
        </FieldGroup>
      </MoreFields>
    </FormSheet>
  );
}
