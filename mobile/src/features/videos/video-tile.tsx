import { findGame } from '@cleatbook/domain/games/games';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import type { Video } from '@cleatbook/domain/videos/library';
import { pluralize } from '@cleatbook/domain/words';
import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { Button } from '@/components/page/button';
import { IsOnCardContext } from '@/components/page/card';
import { DotGrid } from '@/components/page/display-panel';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useList, useRecordStore } from '@/features/records/use-records';
import { useToday } from '@/services/use-clock';
import { color, layout, radius, size, space } from '@/theme/tokens';
import { type Clip, useClip, useClipFrame } from './use-clips';
import { useOpenVideo } from './use-open-video';
import { formatCaption, formatKindAndDate, STAGES } from './wording';

interface Props {
  video: Video;
  mediaHeight: number;
}

function TileMedia({ video, mediaHeight, clip }: Props & { clip: Clip | undefined }): ReactNode {
  const frame = useClipFrame(clip?.source);
  const tone = clip?.stage === 'failed' ? 'red' : 'orange';
  // A frame can be any color, so whatever lies on one gets a dark background.
  const backdrop = !!frame && styles.backdrop;
  return (
    <View style={[styles.media, { minHeight: mediaHeight }]}>
      {frame ? <Image source={frame} alt="" recyclingKey={video.id} style={StyleSheet.absoluteFill} /> : <DotGrid />}
      <View style={styles.icons}>
        <View style={[styles.icon, backdrop]}>
          <Icon glyph={clip ? STAGES[clip.stage].icon : ArrowUpRight} size={frame ? 18 : 28} tone={tone} />
        </View>
        {video.highlight && (
          <View style={[styles.icon, backdrop]}>
            <Icon glyph={Star} size={18} filled />
          </View>
        )}
      </View>
      <View style={[styles.caption, !clip && styles.besideButton, backdrop]}>
        <Text variant="monoCaps" tone={tone} numberOfLines={clip ? 2 : 1}>
          {formatCaption(video, clip)}
        </Text>
      </View>
      {clip?.percent !== undefined && <View style={[styles.progress, { width: `${clip.percent}%` }]} />}
    </View>
  );
}

/** Each tile follows its own upload, so that progress re-renders no other. */
export const VideoTile = memo(function VideoTile({ video, mediaHeight }: Props): ReactNode {
  const { id, title, gameId, highlight } = video;
  const today = useToday();
  const openVideo = useOpenVideo();
  const clip = useClip(video);
  const gameTitle = useRecordStore(({ recordSet }) => findGame(recordSet, gameId)?.title);
  const noteCount = useList('videoMoment', id).length;
  const notesText = noteCount > 0 && pluralize(noteCount, 'note').replace(' ', '\u00A0');
  const detail = details(gameTitle ?? formatKindAndDate(video, today), notesText);
  const marks = details(highlight && 'highlight', hasOtherVersions(video) && 'has another version');
  return (
    <View style={styles.tile}>
      <Press
        role={clip ? 'button' : 'link'}
        feedback="fade"
        label={details(title, formatCaption(video, clip), detail, marks)}
        onPress={() => openVideo(video)}
        style={styles.target}
      >
        <TileMedia video={video} mediaHeight={mediaHeight} clip={clip} />
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
          <OtherVersionMark record={video} />
        </View>
      </Press>
      {!clip && (
        <Press
          label={`Details of ${title}`}
          onPress={() => open('/clip', { id })}
          style={[styles.detailsButton, { top: mediaHeight - size.target }]}
        >
          <Icon glyph={Ellipsis} tone="muted" />
        </Press>
      )}
      {clip?.action && (
        <View style={styles.action}>
          {!!clip.failure && (
            <Text variant="caption" tone="red">
              {clip.failure}
            </Text>
          )}
          <IsOnCardContext value>
            <Button kind="accent" shape="pill" label={`${clip.action.title} ${title}`} {...clip.action} />
          </IsOnCardContext>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { ...layout.surface, flexGrow: 1, overflow: 'hidden' },
  target: { flexGrow: 1 },
  media: {
    justifyContent: 'space-between',
    padding: space.tight,
    backgroundColor: color.displayOnPage,
  },
  backdrop: { backgroundColor: color.displayOnPage },
  icons: { flexDirection: 'row', justifyContent: 'space-between' },
  icon: { ...layout.center, width: 34, height: 34, borderRadius: radius.round },
  caption: { alignSelf: 'flex-start', paddingHorizontal: 6, marginBottom: space.hair, borderRadius: radius.bar },
  besideButton: { maxWidth: '80%' },
  progress: { position: 'absolute', left: 0, bottom: 0, height: space.hair, backgroundColor: color.orange },
  detailsButton: {
    ...layout.center,
    position: 'absolute',
    right: 3,
    width: size.target,
    height: size.target,
  },
  texts: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: space.card },
  action: { gap: space.tight, padding: space.card, paddingTop: 0 },
});
