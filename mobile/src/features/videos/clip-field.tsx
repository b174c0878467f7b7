import { clipLength } from '@cleatbook/domain/videos/clips';
import type { EnteredVideo, VideoEntry } from '@cleatbook/domain/videos/form';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useClipFrame } from './use-clips';
import { sentenceFor } from '@/services/user-facing-error';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Field, type SheetForm } from '@/components/form';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { color, layout, radius, space } from '@/theme/tokens';

export type PickClip = () => Promise<{ name: string; seconds: number | undefined } | undefined>;

export function ClipField({
  form,
  onPick,
}: {
  form: SheetForm<VideoEntry, EnteredVideo>;
  onPick: PickClip;
}): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: 'clip' });
  const length = useController({ control: form.control, name: 'durationSec' }).field;
  const frame = useClipFrame(field.value);
  const [isBusy, setIsBusy] = useState(false);
  const pick = async (): Promise<void> => {
    setIsBusy(true);
    const picked = await onPick().catch((error: unknown) => form.setError('clip', { message: sentenceFor(error) }));
    setIsBusy(false);
    if (!picked) return;
    field.onChange(picked.name);
    length.onChange(picked.seconds ? Math.max(1, Math.round(picked.seconds)) : null);
  };
  return (
    <Field
      hint="Only your family can watch it. The place where it was filmed is removed."
      error={fieldState.error?.message}
    >
      {!!field.value && (
        <Card style={styles.chosen}>
          <View style={styles.frame}>
            {frame ? (
              <Image source={frame} alt="" style={StyleSheet.absoluteFill} />
            ) : (
              <Icon glyph={Film} tone="muted" />
            )}
          </View>
          <Text variant="strong" style={layout.fill}>
            {details('Clip chosen', !!length.value && clipLength(length.value))}
          </Text>
        </Card>
      )}
      <Button
        icon={Film}
        title={field.value ? 'Choose another' : 'Choose clip'}
        isBusy={isBusy}
        onPress={() => void pick()}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  chosen: { ...layout.row, padding: space.tight },
  frame: {
    ...layout.center,
    width: 96,
    height: 54,
    borderRadius: radius.control,
    overflow: 'hidden',
    backgroundColor: color.controlOnCard,
  },
});
