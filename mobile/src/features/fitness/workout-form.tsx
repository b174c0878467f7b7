import { DURATION_LIMIT, workout } from '@cleatbook/domain/fitness/records';
import { listRecentWorkouts } from '@cleatbook/domain/fitness/weeks';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { capitalized } from '@cleatbook/domain/words';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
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
import { Chip, ChipRow } from '@/components/page/chip';
import type { Editor } from '@/features/records/use-editor';
import { useList } from '@/features/records/use-records';
import { TeamField } from '@/features/teams/team-field';
import { useTeams } from '@/features/teams/use-teams';
import { DistanceField } from './distance-field';
import { EventField } from './event-field';
import { useUnit } from './use-unit';

const CATEGORIES = workout.fields.shape.category.unwrap().unwrap().options;
const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({ value, title: capitalized(value) }));
/** The date and the notes belong to the day that it was done. */
const REPEATED_FIELDS = ['category', 'title', 'durationMin', 'intensity', 'sets', 'reps', 'distanceKm'] as const;

export function WorkoutForm({ editor, athleteId }: { editor: Editor<'workout'>; athleteId: string }): ReactNode {
  const form = useSheetForm(workout.fields, editor);
  const unit = useUnit();
  const hasSeveralTeams = useTeams(athleteId).length > 1;
  const workouts = useList('workout', athleteId);
  const recentWorkouts = editor.isNew ? listRecentWorkouts(workouts) : [];
  const date = useWatch({ control: form.control, name: 'date' });
  const hasMeasurements = useWatch({
    control: form.control,
    name: ['sets', 'reps', 'distanceKm'],
    compute: (values) => values.some(Boolean),
  });
  const repeatWorkout = (earlier: ActiveRecord<'workout'>): void =>
    REPEATED_FIELDS.forEach((name) => form.setValue(name, earlier[name] ?? null, { shouldValidate: true }));
  return (
    <FormSheet form={form} title={editor.isNew ? 'New workout' : 'Edit workout'} action="Save workout">
      {!editor.initial.drillIds && <EventField form={form} athleteId={athleteId} workoutId={editor.id} />}
      {recentWorkouts.length > 0 && (
        <Field label="Repeat">
          <ChipRow isScrollable label="Recent workouts">
            {recentWorkouts.map((earlier) => (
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
      <FieldGroup>
        <TextField form={form} name="title" label="Title" placeholder="What did you do?" />
        <DateField
          form={form}
          name="date"
          label="Date"
          onChange={(day, previousDay) => editor.isNew && day !== previousDay && form.setValue('eventId', null)}
        />
        <StepperField form={form} name="durationMin" label="Duration (minutes)" min={0} max={DURATION_LIMIT} step={5} />
      </FieldGroup>
      <ChoiceField
        form={form}
        name="category"
        label="Category"
        options={CATEGORY_OPTIONS}
        onChange={(category, previousCategory) => category === previousCategory && form.setValue('category', null)}
      />
      <ScaleField
        isOptional
        form={form}
        name="intensity"
        label="Intensity"
        hint="1 is very easy. 10 is all out."
        max={10}
      />
      <LongTextField form={form} name="notes" label="Notes" placeholder="How did it feel?" />
      <MoreFields summary="Sets, reps, distance, team" isInitiallyOpen={hasMeasurements || hasSeveralTeams}>
        <FieldGroup>
          <StepperField isOptional form={form} name="sets" label="Sets" min={0} max={999} />
          <StepperField isOptional form={form} name="reps" label="Reps" min={0} max={9999} />
          <DistanceField form={form} unit={unit} />
        </FieldGroup>
        <TeamField form={form} name="teamId" athleteId={athleteId} day={date} />
      </MoreFields>
    </FormSheet>
  );
}
