import type { Day } from '@cleatbook/domain/days';
import type { Live } from '@cleatbook/domain/records/registry';
import { skillRating } from '@cleatbook/domain/skills/records';
import { counted } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Editor } from '../../hooks/editor';
import { Field } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { MomentField } from '../../ui/form/MomentField';
import { ProseField } from '../../ui/form/ProseField';
import { useSheetForm } from '../../ui/form/sheet-form';
import { details, pastDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { spokenStars } from '../../ui/Stars';
import { RatingPanel } from './RatingPanel';

interface Props {
  editor: Editor<'skillRating'>;
  skill: Live<'skill'>;
  history: readonly Live<'skillRating'>[];
  today: Day;
  onOpenHistory: (() => void) | undefined;
}

export function RatingForm({ editor, skill, history, today, onOpenHistory }: Props): ReactNode {
  // A rating dated ahead would stand as the current level over every true one until then.
  const schema = skillRating.fields.refine(({ ratedAt }) => ratedAt <= today || ratedAt === editor.initial.ratedAt, {
    path: ['ratedAt'],
    error: 'Date cannot be in the future.',
  });
  const form = useSheetForm(schema, editor);
  const { field, fieldState } = useController({ control: form.control, name: 'stars' });
  const [latest] = history;
  const subtitle = details(
    skill.category,
    latest ? `${spokenStars(latest.stars)} ${pastDate(latest.ratedAt, today)}` : 'Not rated yet',
  );
  return (
    <FormSheet form={form} title={skill.name} subtitle={subtitle} action="Save Rating">
      <Field error={fieldState.error?.message}>
        <RatingPanel skillId={skill.id} stars={field.value} onChange={field.onChange} />
      </Field>
      <MomentField form={form} name="ratedAt" label="Date" mode="date" />
      <ProseField form={form} name="notes" label="Notes" placeholder="What did you see?" />
      {onOpenHistory && (
        <Row
          isCard
          title={skill.isCustom ? 'History and Editing' : 'History'}
          value={counted(history.length, 'rating')}
          onPress={onOpenHistory}
        />
      )}
    </FormSheet>
  );
}
