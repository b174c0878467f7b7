import type { Day } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { type EnteredVideo, type VideoEntry, videoForm } from '@cleatbook/domain/videos/form';
import { gamesAround } from '@cleatbook/domain/videos/library';
import { readLink } from '@cleatbook/domain/videos/links';
import { suggestTags } from '@cleatbook/domain/videos/tags';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Clip } from './use-clips';
import { Chip, ChipRow } from '@/components/page/chip';
import {
  DateField,
  FieldGroup,
  FormSheet,
  type FormSource,
  LongTextField,
  MoreFields,
  SegmentField,
  SelectField,
  type SheetForm,
  TextField,
  ToggleField,
  useSheetForm,
} from '@/components/form';
import { details, shortDate } from '@/components/format';
import { ClipField, type PickClip } from './clip-field';
import { ClipNotice } from './clip-notice';

const SOURCES = [
  { value: 'link', title: 'Link' },
  { value: 'upload', title: 'From this phone' },
];
const KINDS = [
  { value: 'training', title: 'Training' },
  { value: 'game', title: 'Game' },
];

type Form = SheetForm<VideoEntry, EnteredVideo>;

interface Props {
  source: FormSource<VideoEntry, EnteredVideo>;
  isNew: boolean;
  /** The clip that the saved video has. */
  clip: Clip | undefined;
  earlierTags: readonly string[];
  games: readonly ActiveRecord<'gameReview'>[];
  today: Day;
  onPickClip: PickClip;
}

function LinkField({ form }: { form: Form }): ReactNode {
  const input = useWatch({ control: form.control, name: 'url' }) ?? '';
  const { url } = readLink(input);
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

function TagsField({ form, earlierTags }: { form: Form } & Pick<Props, 'earlierTags'>): ReactNode {
  const suggestions = suggestTags(useWatch({ control: form.control, name: 'tags' }), earlierTags);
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

function GameField({ form, games, today }: { form: Form } & Pick<Props, 'games' | 'today'>): ReactNode {
  const [date, gameId] = useWatch({ control: form.control, name: ['date', 'gameId'] });
  const near = gamesAround(games, date, gameId);
  return (
    <SelectField
      form={form}
      name="gameId"
      label="Linked game"
      emptyText="None"
      hint={near.length < games.length ? 'Change the date to see other games.' : undefined}
      options={near.map((game) => ({ value: game.id, title: details(shortDate(game.date, today), game.opponent) }))}
      onChange={() => form.setValue('kind', 'game')}
    />
  );
}

export function VideoForm({ source, isNew, clip, earlierTags, games, today, onPickClip }: Props): ReactNode {
  const form = useSheetForm(videoForm(isNew), source);
  const isLink = useWatch({ control: form.control, name: 'source' }) === 'link';
  const hasTagsOrNotes = useWatch({
    control: form.control,
    name: ['tags', 'notes'],
    compute: (values) => values.some(Boolean),
  });
  const mayPick = !clip?.place || clip.stage === 'failed';
  return (
    <FormSheet form={form} title={isNew ? 'Add video' : 'Edit video'} action="Save video">
      {isNew && <SegmentField isLabelHidden form={form} name="source" label="Source" options={SOURCES} />}
      {clip && !isNew && <ClipNotice clip={clip} />}
      {!isLink && (isNew || mayPick) && <ClipField form={form} onPick={onPickClip} />}
      <FieldGroup>
        {isLink && <LinkField form={form} />}
        <TextField form={form} name="title" label="Title" placeholder="What does it show?" />
      </FieldGroup>
      <FieldGroup>
        <SegmentField isLabelHidden form={form} name="kind" label="Kind" options={KINDS} />
        <DateField form={form} name="date" label="Date" />
        {games.length > 0 && <GameField form={form} games={games} today={today} />}
        <ToggleField form={form} name="highlight" label="Highlight" />
      </FieldGroup>
      <MoreFields summary="Tags, notes" isInitiallyOpen={hasTagsOrNotes}>
        <FieldGroup>
          <TagsField form={form} earlierTags={earlierTags} />
          <LongTextField form={form} name="notes" label="Notes" placeholder="What should we watch for?" />
        </FieldGroup>
      </MoreFields>
    </FormSheet>
  );
}
