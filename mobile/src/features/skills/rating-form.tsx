import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { skillRating } from '@cleatbook/domain/skills/records';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Editor } from '@/features/records/use-editor';
import { DateField, Field, FormSheet, LongTextField, useSheetForm } from '@/components/form';
import { details, pastDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { spokenStars } from '@/components/page/stars';
import { RatingPanel } from './rating-panel';

interface Props {
  editor: Editor<'skillRating'>;
  skill: ActiveRecord<'skill'>;
  history: readonly ActiveRecord<'skillRating'>[];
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
      <DateField form={form} name="ratedAt" label="Date" />
      <LongTextField form={form} name="notes" label="Notes" placeholder="What did you see?" />
      {onOpenHistory && (
        <Row
          isCard
          title={skill.isCustom ? 'History and Editing' : 'History'}
          value={pluralize(history.length, 'rating')}
          onPress={onOpenHistory}
        />
      )}
    </FormSheet>
  );
}
