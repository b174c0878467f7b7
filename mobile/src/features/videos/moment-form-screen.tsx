import { createMomentSchema } from '@cleatbook/domain/videos/form';
import { getDurationSec } from '@cleatbook/domain/videos/library';
import { formatOffset, parseOffset } from '@cleatbook/domain/videos/offsets';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldGroup, FormSheet, TextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { type Editor, useEditor } from '@/features/records/use-editor';
import { useRecord } from '@/features/records/use-records';

const NOTE_SUGGESTIONS = ['Goal', 'Assist', 'Good first touch', 'Good pass', 'Won the ball', 'Good save'];

function MomentForm({ editor }: { editor: Editor<'videoMoment'> }): ReactNode {
  const { videoId, offsetSec: initialOffsetSec } = editor.initial;
  const video = useRecord('video', videoId);
  const initial = {
    ...editor.initial,
    offsetSec: initialOffsetSec === undefined ? '' : formatOffset(initialOffsetSec),
  };
  const form = useSheetForm(createMomentSchema(video && getDurationSec(video)), { ...editor, initial });
  const timeInput = useWatch({ control: form.control, name: 'offsetSec' });
  const offsetSec = parseOffset(timeInput);
  return (
    <FormSheet
      form={form}
      title={editor.isNew ? 'Add moment' : 'Edit moment'}
      subtitle={video?.title}
      action="Save moment"
    >
      <FieldGroup>
        <TextField
          form={form}
          name="offsetSec"
          label="Time"
          placeholder="12:05"
          hint={offsetSec !== undefined && !timeInput.includes(':') ? `At ${formatOffset(offsetSec)}` : undefined}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
        />
        <TextField form={form} name="text" label="Note" placeholder="What happens?" suggestions={NOTE_SUGGESTIONS} />
      </FieldGroup>
    </FormSheet>
  );
}

/** `at` proposes a new moment's time, in seconds. */
export function MomentFormScreen(): ReactNode {
  const { id, videoId, at = '' } = useLocalSearchParams<{ id?: string; videoId?: string; at?: string }>();
  const editor = useEditor('videoMoment', { noun: 'Moment', id, defaults: { videoId, offsetSec: parseOffset(at) } });
  return editor ? <MomentForm editor={editor} /> : <NotFoundScreen />;
}
