import type { Fields, FieldsInput } from '@cleatbook/domain/records/registry';
import Frown from 'lucide-react-native/icons/frown';
import Meh from 'lucide-react-native/icons/meh';
import Smile from 'lucide-react-native/icons/smile';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, type SheetForm, useField } from '@/components/form';
import { triggerHaptic } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';

export const FACES = [
  { value: 'sad', title: 'Tough', glyph: Frown },
  { value: 'okay', title: 'Okay', glyph: Meh },
  { value: 'happy', title: 'Great', glyph: Smile },
] as const;
const LABEL = 'How did it feel?';

/** Three faces, for a child who does not write yet. A tap on the selected one clears it. */
export function FeelingField({
  form,
}: {
  form: SheetForm<FieldsInput<'gameReview'>, Fields<'gameReview'>>;
}): ReactNode {
  const { value: selectedValue, setValue, clearValue } = useField({ form, name: 'feeling' });
  const renderFace = ({ value, title, glyph }: (typeof FACES)[number]): ReactNode => {
    const isSelected = value === selectedValue;
    const toggleFace = (): void => {
      triggerHaptic('selection');
      if (isSelected) clearValue();
      else setValue(value);
    };
    return (
      <Press
        key={value}
        role="radio"
        label={title}
        aria-checked={isSelected}
        onPress={toggleFace}
        style={[styles.face, isSelected && styles.selected]}
      >
        <Icon glyph={glyph} size={36} tone={isSelected ? 'page' : 'text'} />
        <Text variant="label" tone={isSelected ? 'page' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </Press>
    );
  };
  return (
    <Field label={LABEL}>
      <View role="radiogroup" aria-label={LABEL} style={styles.row}>
        {FACES.map(renderFace)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.tight },
  face: {
    ...layout.fill,
    ...layout.center,
    gap: space.hair,
    paddingVertical: space.card,
    borderRadius: radius.control,
    backgroundColor: color.controlOnCard,
  },
  selected: { backgroundColor: color.orange },
});
