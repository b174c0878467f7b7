import { filterVideos, listTags, newestVideos, NO_FILTER, type VideoFilter } from '@cleatbook/domain/videos/library';
import { pluralize } from '@cleatbook/domain/words';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useShallow } from 'zustand/react/shallow';
import { ListBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { EmptyState } from '@/components/page/empty-state';
import { open } from '@/features/app/navigation';
import { useDashboard } from '@/features/dashboard/use-dashboard';
import { useList, useRecordStore } from '@/features/records/use-records';
import { layout } from '@/theme/tokens';
import { SaveClipsRow } from './save-clips-row';
import { TileRow, useTileRows } from './tile-row';
import { VideoFilters } from './video-filters';

const FILTER_DELAY_MS = 120;

/** A tag whose last video has gone has no chip left to turn it off, so it no longer counts. */
function dropUnusedTags(filter: VideoFilter, usedTags: readonly string[]): VideoFilter {
  return { ...filter, tags: filter.tags.filter((tag) => usedTags.includes(tag)) };
}

export function VideosScreen(): ReactNode {
  const { athlete, summary } = useDashboard();
  const videos = newestVideos(useList('video', athlete.id));
  const tags = listTags(videos);
  const [filter, setFilter] = useState(NO_FILTER);
  // `leading` applies a single tap immediately. Only a burst of changes is delayed.
  const [debouncedFilter] = useDebounce(filter, FILTER_DELAY_MS, { leading: true });
  const appliedFilter = dropUnusedTags(useDeferredValue(debouncedFilter), tags);
  const visibleVideos = useRecordStore(useShallow(({ recordSet }) => filterVideos(recordSet, videos, appliedFilter)));
  const hiddenCount = videos.length - visibleVideos.length;
  const clearFilter = (): void => setFilter(NO_FILTER);

  function addVideo(): void {
    // A filter would hide the new video, as if it had not been saved.
    clearFilter();
    open('/video', { athleteId: athlete.id });
  }

  return (
    <ListBody
      items={useTileRows(visibleVideos)}
      getKey={(row) => row.key}
      render={(row) => <TileRow row={row} />}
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
        hiddenCount > 0 ? (
          <View style={layout.center}>
            <Button shape="pill" title={`Show ${pluralize(hiddenCount, 'hidden video')}`} onPress={clearFilter} />
          </View>
        ) : (
          <SaveClipsRow athleteId={athlete.id} />
        )
      }
      action={{ title: 'Add video', onPress: addVideo }}
    >
      {summary}
      {videos.length > 0 && (
        <VideoFilters
          filter={dropUnusedTags(filter, tags)}
          tags={tags}
          videoCount={videos.length}
          onChange={setFilter}
        />
      )}
    </ListBody>
  );
}
