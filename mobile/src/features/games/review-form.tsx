import { gameReview } from '@cleatbook/domain/games/records';
import type { ReactNode } from 'react';
import type { Editor } from '@/features/records/use-editor';
import {
  DateField,
  FieldGroup,
  FormSheet,
  LongTextField,
  MoreFields,
  ScaleField,
  SegmentField,
  StepperField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { weekdayDate } from '@/components/format';

const VENUE_OPTIONS = [
  { value: 'home', title: 'Home' },
  { value: 'away', title: 'Away' },
];
/** The usual halves and whole games, from the youngest age group to the oldest. */
const USUAL_MINUTES = [20, 25, 30, 40, 45, 50, 60, 70, 80, 90];
const COUNT_RANGE = { min: 0, max: 999 };

interface Props {
  editor: Editor<'gameReview'>;
  /** An athlete who opens a saved review has come to reflect, so that field is first. */
  startsWithReflection: boolean;
  videos: ReactNode;
}

export function ReviewForm({ editor, startsWithReflection, videos }: Props): ReactNode {
  const form = useSheetForm(gameReview.fields, editor);
  const { initial } = editor;
  const hasKnownGame = !!initial.opponent && !!initial.homeAway;
  const gameDetails = (
    <FieldGroup>
      <TextField
        form={form}
        name="opponent"
        label="Opponent"
        placeholder="Who did you play?"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SegmentField isLabelHidden form={form} name="homeAway" label="Home or away" options={VENUE_OPTIONS} />
      <DateField form={form} name="date" label="Date" />
    </FieldGroup>
  );
  const reflection = (
    <LongTextField form={form} name="reflection" label="Athlete reflection" placeholder="How did the game feel?" />
  );
  return (
    <FormSheet
      form={form}
      title={initial.opponent ? `vs ${initial.opponent}` : 'Review game'}
      subtitle={initial.date && hasKnownGame ? weekdayDate(initial.date) : undefined}
      action="Save review"
    >
      {startsWithReflection && reflection}
      {!hasKnownGame && gameDetails}
      <FieldGroup>
        <StepperField form={form} name="teamScore" label="Team score" {...COUNT_RANGE} />
        <StepperField form={form} name="oppScore" label="Opponent score" {...COUNT_RANGE} />
      </FieldGroup>
      <FieldGroup>
        <StepperField
          form={form}
          name="minutesPlayed"
          label="Minutes played"
          min={0}
          max={130}
          step={5}
          presets={USUAL_MINUTES}
        />
        <StepperField form={form} name="goals" label="Goals" {...COUNT_RANGE} />
        <StepperField form={form} name="assists" label="Assists" {...COUNT_RANGE} />
      </FieldGroup>
      <ScaleField form={form} name="rating" label="Overall rating" max={10} />
      <FieldGroup title="Notes">
        <LongTextField form={form} name="strengths" label="Strengths" placeholder="What went well?" />
        <LongTextField form={form} name="improve" label="Areas to improve" placeholder="What could go better?" />
        <LongTextField form={form} name="coachFeedback" label="Coach feedback" placeholder="What did the coach say?" />
        {!startsWithReflection && reflection}
      </FieldGroup>
      {hasKnownGame && <MoreFields summary="Opponent, home or away, date">{gameDetails}</MoreFields>}
      {videos}
    </FormSheet>
  );
}
