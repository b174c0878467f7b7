import { filterVideos, NO_FILTER, tagsIn, type Video, type VideoFilter } from '@cleatbook/domain/videos/library';
import { pluralize } from '@cleatbook/domain/words';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { ListBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { layout } from '@/theme/tokens';
import { TileRow, useTileRows } from './tile-row';
import { VideoFilters } from './video-filters';

const FILTER_DELAY_MS = 120;

interface Props {
  summary: ReactNode;
  videos: readonly Video[];
  renderTile(video: Video): ReactNode;
  onAdd(): void;
}

/** A tag whose last video has gone has no chip left to turn it off, so it no longer counts. */
function among(videos: readonly Video[], filter: VideoFilter): VideoFilter {
  return { ...filter, tags: filter.tags.filter((tag) => tagsIn(videos).includes(tag)) };
}

export function VideosScreen({ summary, videos, renderTile, onAdd }: Props): ReactNode {
  const [filter, setFilter] = useState(NO_FILTER);
  // `leading` applies a single tap immediately. Only a burst of changes is delayed.
  const [debouncedFilter] = useDebounce(filter, FILTER_DELAY_MS, { leading: true });
  const appliedFilter = useDeferredValue(debouncedFilter);
  const shown = filterVideos(videos, among(videos, appliedFilter));
  const showAll = (): void => setFilter(NO_FILTER);
  // A filter would hide the new video, as if it had not been saved.
  const add = (): void => {
    showAll();
    onAdd();
  };
  return (
    <ListBody
      items={useTileRows(shown)}
      getKey={(row) => row.key}
      render={(row) => <TileRow row={row} renderTile={renderTile} />}
      empty={
        videos.length > 0 ? (
          <EmptyState title="No videos match" hint="Turn off a filter to see more." />
        ) : (
          <EmptyState
            icon={Clapperboard}
            title="No videos yet"
            hint="Add a clip from this phone, or a link to YouTube, Vimeo or any other site."
          />
        )
      }
      footer={
        shown.length < videos.length && (
          <View style={layout.center}>
            <Button
              shape="pill"
              title={`Show ${pluralize(videos.length - shown.length, 'hidden video')}`}
              onPress={showAll}
            />
          </View>
        )
      }
      action={{ title: 'Add video', onPress: add }}
    >
      {summary}
      {videos.length > 0 && (
        <VideoFilters
          filter={among(videos, filter)}
          tags={tagsIn(videos)}
          videoCount={videos.length}
          onChange={setFilter}
        />
      )}
    </ListBody>
  );
}
