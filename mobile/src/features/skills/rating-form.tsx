import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getSkillHint } from '@cleatbook/domain/skills/catalogue';
import type { Rating } from '@cleatbook/domain/skills/ratings';
import { skillRating } from '@cleatbook/domain/skills/records';
import { getStarMeaning } from '@cleatbook/domain/skills/star-meanings';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { DateField, Field, FieldGroup, FormSheet, LongTextField, useField, useSheetForm } from '@/components/form';
import { formatPastDate } from '@/components/format';
import { Card } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { StarPicker } from '@/components/page/stars';
import { Text } from '@/components/text';
import type { Editor } from '@/features/records/use-editor';
import { layout } from '@/theme/tokens';

interface Props {
  editor: Editor<'skillRating'>;
  skill: ActiveRecord<'skill'>;
  latestRating: Rating | undefined;
  today: Day;
  onOpenHistory: (() => void) | undefined;
}

export function RatingForm({ editor, skill, latestRating, today, onOpenHistory }: Props): ReactNode {
  // A rating dated ahead would stand as the current level over every true one until then.
  const schema = skillRating.fields.refine(({ ratedAt }) => ratedAt <= today || ratedAt === editor.initial.ratedAt, {
    path: ['ratedAt'],
    error: 'Date cannot be in the future.',
  });
  const form = useSheetForm(schema, editor);
  const { value: stars, setValue: setStars, error } = useField({ form, name: 'stars' });
  const selectStars = (selectedStars: number): void => {
    setStars(selectedStars);
    AccessibilityInfo.announceForAccessibility(getStarMeaning(skill.category, selectedStars));
  };
  const hint = getSkillHint(skill.id);
  const latestText =
    latestRating && `${pluralize(latestRating.stars, 'star')} ${formatPastDate(latestRating.ratedAt, today)}`;
  return (
    <FormSheet form={form} title={skill.name} action="Save rating">
      <Field error={error}>
        <Card style={layout.lines}>
          <StarPicker label="Stars" stars={stars} onChange={selectStars} />
          <Text variant="heading" centered>
            {stars ? getStarMeaning(skill.category, stars) : 'Tap a star'}
          </Text>
          {!!hint && (
            <Text variant="detail" tone="muted" centered>
              {hint}
            </Text>
          )}
        </Card>
      </Field>
      <FieldGroup>
        <DateField form={form} name="ratedAt" label="Date" />
        <LongTextField form={form} name="notes" label="Notes" placeholder="What did you see?" />
      </FieldGroup>
      {onOpenHistory && (
        <Row title="History and details" detail={latestText ?? 'Not rated yet'} onPress={onOpenHistory} />
      )}
    </FormSheet>
  );
}
