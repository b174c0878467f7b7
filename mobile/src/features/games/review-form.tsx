import { isKeeper } from '@cleatbook/domain/athletes/position';
import type { Day } from '@cleatbook/domain/days';
import { MAX_COUNT, MAX_MINUTES_PLAYED, MAX_SHOOTOUT_SCORE } from '@cleatbook/domain/games/records';
import { createReviewFormSchema } from '@cleatbook/domain/games/review-rules';
import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import { getVisibleSkills } from '@cleatbook/domain/skills/visibility';
import { getTeam } from '@cleatbook/domain/teams/teams';
import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldGroup,
  FormSheet,
  LongTextField,
  MoreFields,
  MultiSelectField,
  ScaleField,
  SegmentField,
  type SheetForm,
  StepperField,
  TextField,
  useSheetForm,
} from '@/components/form';
import { useSession } from '@/features/app/context';
import type { Editor } from '@/features/records/use-editor';
import { TeamField } from '@/features/teams/team-field';
import { FeelingField } from './feeling-field';
import { createScoreProposals, type ScoreProposals } from './score-proposals';

const SIDE_OPTIONS = [
  { value: 'home', title: 'Home' },
  { value: 'away', title: 'Away' },
  { value: 'neutral', title: 'Neutral' },
];
/** The usual halves and whole games, from the youngest age group to the oldest. */
const MINUTE_PRESETS = [20, 25, 30, 40, 45, 50, 60, 70, 80, 90];
const COUNT_RANGE = { min: 0, max: MAX_COUNT, isOptional: true };
const SHOOTOUT_RANGE = { ...COUNT_RANGE, max: MAX_SHOOTOUT_SCORE };

type Form = SheetForm<FieldsInput<'gameReview'>, Fields<'gameReview'>>;

interface FieldsProps {
  form: Form;
  athleteId: string;
}

function ScoreFields({ form, athleteId, proposals }: FieldsProps & { proposals: ScoreProposals }): ReactNode {
  const { recordSet } = useSession().recordStore;
  const [opponent, teamId, date] = useWatch({ control: form.control, name: ['opponent', 'teamId', 'date'] });
  const team = getTeam(recordSet, { athleteId, teamId }, date);
  return (
    <FieldGroup>
      <StepperField
        form={form}
        name="teamScore"
        label="Team score"
        title={team.hasName ? team.name : undefined}
        onChange={proposals.createHandler(form, 'teamScore')}
        {...COUNT_RANGE}
      />
      <StepperField
        form={form}
        name="oppScore"
        label="Opponent score"
        title={opponent?.trim() || undefined}
        onChange={proposals.createHandler(form, 'oppScore')}
        {...COUNT_RANGE}
      />
    </FieldGroup>
  );
}

function GameFields({ form, children }: { form: Form; children?: ReactNode }): ReactNode {
  const clearRepeatedSide = (side: string, previousSide?: string): void => {
    if (side === previousSide) form.setValue('homeAway', null);
  };
  return (
    <FieldGroup>
      <TextField
        form={form}
        name="opponent"
        label="Opponent"
        placeholder="Who did you play?"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SegmentField
        isLabelHidden
        form={form}
        name="homeAway"
        label="Home or away"
        options={SIDE_OPTIONS}
        onChange={clearRepeatedSide}
      />
      <DateField form={form} name="date" label="Date" />
      {children}
    </FieldGroup>
  );
}

function ReviewTeamField({ form, athleteId }: FieldsProps): ReactNode {
  const date = useWatch({ control: form.control, name: 'date' });
  return <TeamField form={form} name="teamId" athleteId={athleteId} day={date} />;
}

interface Props {
  editor: Editor<'gameReview'>;
  athleteId: string;
  title: string;
  subtitle?: string;
  today: Day;
  /** An athlete has come to reflect, so those fields are first. */
  startsWithReflection: boolean;
  hasManyTeams: boolean;
  /** The row that opens the game's log, if it has one. The minutes were then measured, and need no presets. */
  logRow: ReactNode;
  videos: ReactNode;
}

export function ReviewForm(props: Props): ReactNode {
  const { editor, athleteId, title, subtitle, today, startsWithReflection, hasManyTeams, logRow, videos } = props;
  const { recordStore } = useSession();
  const { recordSet } = recordStore;
  const schema = useMemo(() => createReviewFormSchema(today), [today]);
  const [proposals] = useState(createScoreProposals);
  const form = useSheetForm(schema, {
    ...editor,
    onSave: (values, changes) =>
      editor.onSave(values, proposals.omitProposed(changes, recordStore.recordSet.get('gameReview', editor.id))),
  });
  const { initial } = editor;
  const hasOpponent = !!initial.opponent;
  const hasShootout = (initial.teamShootoutScore ?? initial.oppShootoutScore) != null;
  const hasKeeperFields =
    isKeeper(recordSet.get('athlete', athleteId) ?? {}) || (initial.saves ?? initial.goalsConceded) != null;
  const skillOptions = getVisibleSkills(recordSet, athleteId).map(({ id, name, category }) => ({
    value: id,
    title: name,
    group: category,
  }));

  const teamField = <ReviewTeamField form={form} athleteId={athleteId} />;
  const gameFields = <GameFields form={form}>{hasManyTeams && teamField}</GameFields>;
  const keeperFields = (
    <>
      <StepperField form={form} name="saves" label="Saves" {...COUNT_RANGE} />
      <StepperField form={form} name="goalsConceded" label="Goals conceded" {...COUNT_RANGE} />
    </>
  );
  const reflectionFields = (
    <FieldGroup>
      <FeelingField form={form} />
      <LongTextField form={form} name="reflection" label="Athlete reflection" placeholder="What will you remember?" />
    </FieldGroup>
  );
  return (
    <FormSheet form={form} title={title} subtitle={subtitle} action="Save review">
      {startsWithReflection && reflectionFields}
      {!hasOpponent && gameFields}
      <ScoreFields proposals={proposals} form={form} athleteId={athleteId} />
      <FieldGroup>
        <StepperField
          isOptional
          form={form}
          name="minutesPlayed"
          label="Minutes played"
          min={0}
          max={MAX_MINUTES_PLAYED}
          step={logRow ? 1 : 5}
          presets={logRow ? undefined : MINUTE_PRESETS}
        />
        {hasKeeperFields && keeperFields}
        <StepperField form={form} name="goals" label="Goals" {...COUNT_RANGE} />
        <StepperField form={form} name="assists" label="Assists" {...COUNT_RANGE} />
      </FieldGroup>
      {logRow}
      <ScaleField isOptional form={form} name="rating" label="Overall rating" max={10} />
      <MultiSelectField form={form} name="skillIds" label="To work on" options={skillOptions} addTitle="Add skill" />
      <FieldGroup>
        <LongTextField form={form} name="strengths" label="Strengths" placeholder="What went well?" />
        <LongTextField form={form} name="improve" label="Areas to improve" placeholder="What could go better?" />
        <LongTextField form={form} name="coachFeedback" label="Coach feedback" placeholder="What did the coach say?" />
      </FieldGroup>
      {!startsWithReflection && reflectionFields}
      <MoreFields summary={hasOpponent ? 'Opponent, date, shoot-out' : 'Shoot-out'} isInitiallyOpen={hasShootout}>
        {hasOpponent && gameFields}
        {!hasManyTeams && <FieldGroup>{teamField}</FieldGroup>}
        <FieldGroup title="Shoot-out">
          <StepperField
            form={form}
            name="teamShootoutScore"
            label="Team penalties"
            onChange={proposals.createHandler(form, 'teamShootoutScore')}
            {...SHOOTOUT_RANGE}
          />
          <StepperField
            form={form}
            name="oppShootoutScore"
            label="Opponent penalties"
            onChange={proposals.createHandler(form, 'oppShootoutScore')}
            {...SHOOTOUT_RANGE}
          />
        </FieldGroup>
        {!hasKeeperFields && <FieldGroup title="In goal">{keeperFields}</FieldGroup>}
      </MoreFields>
      {videos}
    </FormSheet>
  );
}
