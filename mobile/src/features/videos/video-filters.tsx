import type { VideoFilter } from '@cleatbook/domain/videos/library';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/page/chip';
import { Input } from '@/components/form/input';
import { layout } from '@/theme/tokens';

/** Rarer tags are found by searching. */
const CHIP_LIMIT = 20;
/** Fewer videos than this are taken in at a glance. */
const SEARCH_FROM = 9;

interface Props {
  filter: VideoFilter;
  tags: readonly string[];
  videoCount: number;
  onChange(filter: VideoFilter): void;
}

export function VideoFilters({ filter, tags, videoCount, onChange }: Props): ReactNode {
  const { highlightsOnly, search, tags: chosen } = filter;
  const toggle = (tag: string): void =>
    onChange({ ...filter, tags: chosen.includes(tag) ? chosen.filter((other) => other !== tag) : [...chosen, tag] });
  return (
    <View style={layout.cards}>
      {(videoCount >= SEARCH_FROM || tags.length > CHIP_LIMIT || search !== '') && (
        <Input
          label="Search videos"
          placeholder="Search videos"
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="always"
          value={search}
          onChangeText={(typed) => onChange({ ...filter, search: typed })}
        />
      )}
      <ChipRow isScrollable label="Filters">
        <Chip
          role="checkbox"
          icon={Star}
          title="Highlights only"
          isOn={highlightsOnly}
          onPress={() => onChange({ ...filter, highlightsOnly: !highlightsOnly })}
        />
        {tags
          .filter((tag, index) => index < CHIP_LIMIT || chosen.includes(tag))
          .map((tag) => (
            <Chip key={tag} role="checkbox" title={tag} isOn={chosen.includes(tag)} onPress={() => toggle(tag)} />
          ))}
      </ChipRow>
    </View>
  );
}
