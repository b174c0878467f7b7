import type { VideoInput, VideoOutput } from '@cleatbook/domain/videos/form';
import { formatOffset } from '@cleatbook/domain/videos/offsets';
import { Image } from 'expo-image';
import Film from 'lucide-react-native/icons/film';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type SheetForm, useField } from '@/components/form';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { Button } from '@/components/page/button';
import { DisplayPanel } from '@/components/page/display-panel';
import { AddRow, Row } from '@/components/page/row';
import { useBusy } from '@/components/use-busy';
import { sentenceFor } from '@/services/user-facing-error';
import { layout, radius } from '@/theme/tokens';
import { useClipFrame, useUploads } from './use-clips';

export function ClipField({ form, videoId }: { form: SheetForm<VideoInput, VideoOutput>; videoId: string }): ReactNode {
  const { localClips } = useUploads();
  const clipName = useField({ form, name: 'clip' });
  const duration = useField({ form, name: 'durationSec' });
  const frame = useClipFrame(clipName.value);
  const [isBusy, runBusy] = useBusy();

  async function pickClip(): Promise<void> {
    const picked = await localClips
      .pickClip(videoId)
      .catch((error: unknown) => form.setError('clip', { message: sentenceFor(error) }));
    if (!picked) return;
    form.clearErrors('clip');
    clipName.setValue(picked.name);
    duration.setValue(picked.durationSec ? Math.max(1, Math.round(picked.durationSec)) : null);
  }
  const pickAction = { isBusy, onPress: () => runBusy(pickClip) };

  return (
    <Field hint="Only your family can watch it. The place where it was filmed is removed." error={clipName.error}>
      {clipName.value ? (
        <Row
          start={
            <DisplayPanel style={styles.frame}>
              <Icon glyph={Film} tone="orange" />
              {!!frame && <Image source={frame} alt="" style={StyleSheet.absoluteFill} />}
            </DisplayPanel>
          }
          title={details('Clip', !!duration.value && formatOffset(duration.value))}
          controls={<Button shape="pill" title="Change" label="Change clip" {...pickAction} />}
        />
      ) : (
        <AddRow title="Choose clip" {...pickAction} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.center, width: 64, height: 48, borderRadius: radius.chip },
});
