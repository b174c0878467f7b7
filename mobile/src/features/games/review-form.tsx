import { gameReview } from '@cleatbook/domain/games/records';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { Editor } from '@/features/records/use-editor';
import { Choices } from '@/components/page/chip';
import { Field, FieldPair } from '@/components/form/field';
import { FormSheet } from '@/components/form/form-sheet';
import { MomentField } from '@/components/form/moment-field';
import { ProseField } from '@/components/form/prose-field';
import { ScaleField } from '@/components/form/scale-field';
import { useSheetForm } from '@/components/form/sheet-form';
import { StepperField } from '@/components/form/stepper-field';
import { TextField } from '@/components/form/text-field';
import { details, weekdayDate } from '@/components/format';
import { NumberChoices } from '@/components/page/number-choices';
import { layout } from '@/theme/tokens';

const GROUNDS = [
  { value: 'home', title: 'Home' },
  { value: 'away', title: 'Away' },
];
/** The usual halves and whole games, from the youngest age group to the oldest. */
const USUAL_MINUTES = [20, 25, 30, 40, 45, 50, 60, 70, 80, 90];
const COUNT = { min: 0, max: 999 };

interface Props {
  editor: Editor<'gameReview'>;
  /** An athlete who opens a saved review has come to reflect, so that field is first. */
  startsWithReflection: boolean;
  videos: ReactNode;
}

export function ReviewForm({ editor, startsWithReflection, videos }: Props): ReactNode {
  const form = useSheetForm(gameReview.fields, editor);
  const minutes = useWatch({ control: form.control, name: 'minutesPlayed' });
  const { field: ground, fieldState } = useController({ control: form.control, name: 'homeAway' });
  const scheduledOn = editor.isNew && editor.initial.eventId ? editor.initial.date : undefined;
  const date = <MomentField form={form} name="date" label="Date" mode="date" />;
  const reflection = (
    <ProseField form={form} name="reflection" label="Athlete reflection" placeholder="How did the game feel?" />
  );
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'Review Game' : 'Game Review'}
      subtitle={scheduledOn && details('From the schedule', weekdayDate(scheduledOn))}
      action="Save Review"
    >
      {startsWithReflection && reflection}
      <View style={layout.lines}>
        <TextField form={form} name="opponent" label="Opponent" autoCapitalize="words" autoCorrect={false} />
        <Field error={fieldState.error?.message}>
          <Choices label="Home or away" options={GROUNDS} value={ground.value} onChange={ground.onChange} />
        </Field>
      </View>
      {!scheduledOn && date}
      <FieldPair>
        <StepperField form={form} name="teamScore" label="Team score" {...COUNT} />
        <StepperField form={form} name="oppScore" label="Opponent score" {...COUNT} />
      </FieldPair>
      <FieldPair>
        <StepperField form={form} name="goals" label="Goals" {...COUNT} />
        <StepperField form={form} name="assists" label="Assists" {...COUNT} />
      </FieldPair>
      <StepperField form={form} name="minutesPlayed" label="Minutes played" min={0} max={130} step={5}>
        <NumberChoices
          label="Usual minutes"
          numbers={USUAL_MINUTES}
          spoken={(number) => `${number} minutes`}
          value={minutes}
          onChange={(number) => form.setValue('minutesPlayed', number, { shouldValidate: true })}
        />
      </StepperField>
      <ScaleField form={form} name="rating" label="Overall rating" top={10} />
      {!!scheduledOn && date}
      <ProseField form={form} name="strengths" label="Strengths" placeholder="What went well?" />
      <ProseField form={form} name="improve" label="Areas to improve" placeholder="What could go better?" />
      <ProseField form={form} name="coachFeedback" label="Coach feedback" placeholder="What did the coach say?" />
      {!startsWithReflection && reflection}
      {videos}
    </FormSheet>
  );
}
