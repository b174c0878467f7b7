import { createVideoSchema, type VideoInput, type VideoOutput } from '@cleatbook/domain/videos/form';
import { listTags } from '@cleatbook/domain/videos/library';
import { parseLink } from '@cleatbook/domain/videos/links';
import { suggestTags } from '@cleatbook/domain/videos/tags';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldGroup,
  FormSheet,
  type FormSource,
  LongTextField,
  MoreFields,
  SegmentField,
  type SheetForm,
  TextField,
  ToggleField,
  useSheetForm,
} from '@/components/form';
import { Chip, ChipRow } from '@/components/page/chip';
import { useList, useRecord } from '@/features/records/use-records';
import { ClipField } from './clip-field';
import { ClipNotice } from './clip-notice';
import { GameField } from './game-field';
import { useClip } from './use-clips';

const SOURCES = [
  { value: 'link', title: 'Link' },
  { value: 'upload', title: 'From this phone' },
];
const KINDS = [
  { value: 'training', title: 'Training' },
  { value: 'game', title: 'Game' },
];

type Form = SheetForm<VideoInput, VideoOutput>;

function LinkField({ form }: { form: Form }): ReactNode {
  const input = useWatch({ control: form.control, name: 'url' }) ?? '';
  const { url } = parseLink(input);
  return (
    <TextField
      form={form}
      name="url"
      label="Link"
      placeholder="Paste the video’s link"
      hint={url && url !== input.trim() ? `Opens ${url}` : undefined}
      inputMode="url"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

function TagsField({ form }: { form: Form }): ReactNode {
  const suggestions = suggestTags(useWatch({ control: form.control, name: 'tags' }), listTags(useList('video')));
  return (
    <TextField form={form} name="tags" label="Tags" placeholder="goal, left foot" autoCapitalize="none">
      {suggestions.length > 0 && (
        <ChipRow isScrollable label="Earlier tags">
          {suggestions.map(({ tag, text }) => (
            <Chip
              key={tag}
              icon={Plus}
              title={tag}
              label={`Add tag ${tag}`}
              onPress={() => form.setValue('tags', text)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  );
}

/** The saved clip's status, and the picker while the video can still take a clip or one has been picked. */
function ClipSection({ form, videoId, isNew }: { form: Form; videoId: string; isNew: boolean }): ReactNode {
  const clip = useClip(useRecord('video', isNew ? undefined : videoId));
  const hasPickedClip = !!useWatch({ control: form.control, name: 'clip' });
  return (
    <>
      {clip && <ClipNotice clip={clip} />}
      {(hasPickedClip || !clip?.source || clip.stage === 'failed') && <ClipField form={form} videoId={videoId} />}
    </>
  );
}

interface Props {
  source: FormSource<VideoInput, VideoOutput>;
  videoId: string;
  isNew: boolean;
}

export function VideoForm({ source, videoId, isNew }: Props): ReactNode {
  const form = useSheetForm(createVideoSchema(source.initial, isNew), source);
  const videoSource = useWatch({ control: form.control, name: 'source' });
  const hasTagsOrNotes = useWatch({
    control: form.control,
    name: ['tags', 'notes'],
    compute: (values) => values.some(Boolean),
  });
  return (
    <FormSheet form={form} title={isNew ? 'Add video' : 'Edit video'} action="Save video">
      {isNew && <SegmentField isLabelHidden form={form} name="source" label="Source" options={SOURCES} />}
      {videoSource === 'upload' && <ClipSection form={form} videoId={videoId} isNew={isNew} />}
      <FieldGroup>
        {videoSource === 'link' && <LinkField form={form} />}
        <TextField form={form} name="title" label="Title" placeholder="What does it show?" />
      </FieldGroup>
      <FieldGroup>
        <SegmentField isLabelHidden form={form} name="kind" label="Kind" options={KINDS} />
        <DateField form={form} name="date" label="Date" />
        <GameField form={form} />
        <ToggleField form={form} name="highlight" label="Highlight" />
      </FieldGroup>
      <MoreFields summary="Tags, notes" isInitiallyOpen={hasTagsOrNotes}>
        <FieldGroup>
          <TagsField form={form} />
          <LongTextField form={form} name="notes" label="Notes" placeholder="What should we watch for?" />
        </FieldGroup>
      </MoreFields>
    </FormSheet>
  );
}
