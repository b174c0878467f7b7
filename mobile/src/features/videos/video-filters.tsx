import type { VideoFilter } from '@cleatbook/domain/videos/library';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SearchBox, toggleValue } from '@/components/form';
import { Chip, ChipRow } from '@/components/page/chip';
import { layout } from '@/theme/tokens';

/** Rarer tags are found by searching. */
const MAX_TAG_CHIPS = 20;
const MIN_VIDEOS_FOR_SEARCH = 9;

interface Props {
  filter: VideoFilter;
  tags: readonly string[];
  videoCount: number;
  onChange(filter: VideoFilter): void;
}

export function VideoFilters({ filter, tags, videoCount, onChange }: Props): ReactNode {
  const { highlightsOnly, search, tags: selectedTags } = filter;
  const updateFilter = (changes: Partial<VideoFilter>): void => onChange({ ...filter, ...changes });
  return (
    <View style={layout.cards}>
      {(videoCount >= MIN_VIDEOS_FOR_SEARCH || tags.length > MAX_TAG_CHIPS || search !== '') && (
        <SearchBox label="Search videos" query={search} onChange={(text) => updateFilter({ search: text })} />
      )}
      <ChipRow isScrollable label="Filters">
        <Chip
          role="checkbox"
          icon={Star}
          title="Highlights only"
          isOn={highlightsOnly}
          onPress={() => updateFilter({ highlightsOnly: !highlightsOnly })}
        />
        {tags.length > 0 && (
          <Chip
            role="checkbox"
            title="All"
            isOn={selectedTags.length === 0}
            onPress={() => updateFilter({ tags: [] })}
          />
        )}
        {tags
          .filter((tag, index) => index < MAX_TAG_CHIPS || selectedTags.includes(tag))
          .map((tag) => (
            <Chip
              key={tag}
              role="checkbox"
              title={tag}
              isOn={selectedTags.includes(tag)}
              onPress={() => updateFilter({ tags: toggleValue(selectedTags, tag) })}
            />
          ))}
      </ChipRow>
    </View>
  );
}
