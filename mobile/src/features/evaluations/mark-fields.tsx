import { type EvaluationValues, getCommentField, getStarsField } from '@cleatbook/domain/evaluations/form';
import { groupBy } from '@cleatbook/domain/lists';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { Fragment, type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldGroup, FieldRow, LongTextField, type SheetForm, toggleValue, useField } from '@/components/form';
import { Row } from '@/components/page/row';
import { StarPicker } from '@/components/page/stars';
import { ValueChip } from '@/components/page/value-chip';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { space } from '@/theme/tokens';

type Form = SheetForm<EvaluationValues>;
type Skill = ActiveRecord<'skill'>;

const MIN_NAME_WIDTH = 84;
const CHARACTER_WIDTH = 8.5;

function MarkRow({ form, skill }: { form: Form; skill: Skill }): ReactNode {
  const { value, setValue, clearValue, error } = useField({ form, name: getStarsField(skill.id) });
  const { isLargeType } = useMetrics();
  const toggleStars = (stars: number): void => (stars === value ? clearValue() : setValue(stars));
  // Native text breaks inside a word that is wider than its box, so the stars wrap under such a name instead.
  const longestWordLength = Math.max(...skill.name.split(/[ -]/).map((word) => word.length));
  const flexBasis = isLargeType ? '100%' : Math.max(MIN_NAME_WIDTH, longestWordLength * CHARACTER_WIDTH);
  return (
    <FieldRow error={error}>
      <View style={styles.line}>
        <Text variant="label" style={[styles.name, { flexBasis }]}>
          {skill.name}
        </Text>
        <StarPicker isCompact label={skill.name} stars={value ?? undefined} onChange={toggleStars} />
      </View>
    </FieldRow>
  );
}

/** Every skill's stars by category, then a comment for the whole evaluation and one for each marked skill. */
export function MarkFields({ form, skills }: { form: Form; skills: readonly Skill[] }): ReactNode {
  const starValues = useWatch({ control: form.control, name: skills.map(({ id }) => getStarsField(id)) });
  const markedSkills = skills.filter((_, index) => starValues[index]);
  const commentSkills = skills.filter(({ id }, index) => starValues[index] || form.getValues(getCommentField(id)));
  const [expandedCategories, setExpandedCategories] = useState(() =>
    (markedSkills.length > 0 ? markedSkills : skills.slice(0, 1)).map(({ category }) => category),
  );
  return (
    <>
      <FieldGroup title="Marks" footer="Tap the same star again to clear a mark.">
        {[...groupBy(skills, ({ category }) => category)].map(([category, categorySkills]) => {
          const markCount = markedSkills.filter((skill) => skill.category === category).length;
          const isExpanded = expandedCategories.includes(category);
          return (
            <Fragment key={category}>
              <Row
                title={category}
                tone={isExpanded ? 'orange' : 'text'}
                label={`${category}, ${markCount} of ${categorySkills.length} marked`}
                end={
                  <ValueChip value={`${markCount}/${categorySkills.length}`} tone={markCount ? 'orange' : 'muted'} />
                }
                isExpanded={isExpanded}
                onPress={() => setExpandedCategories(toggleValue(expandedCategories, category))}
              />
              {isExpanded && categorySkills.map((skill) => <MarkRow key={skill.id} form={form} skill={skill} />)}
            </Fragment>
          );
        })}
      </FieldGroup>
      <FieldGroup title="Comments">
        <LongTextField form={form} name="notes" label="Overall" placeholder="What did the coach write?" />
        {commentSkills.map(({ id, name }) => (
          <LongTextField key={id} form={form} name={getCommentField(id)} label={`About ${name}`} />
        ))}
      </FieldGroup>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginHorizontal: -space.tight,
    paddingVertical: 6,
  },
  // With `flexShrink`, Yoga would ignore the `flexBasis` of the line's only flexible child.
  name: { flexGrow: 1, maxWidth: '100%', paddingLeft: space.tight, paddingVertical: space.hair },
});
