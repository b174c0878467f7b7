import type { Day } from '@cleatbook/domain/days';
import { hasOtherVersions } from '@cleatbook/domain/sync/long-text';
import { clipLength } from '@cleatbook/domain/videos/clips';
import type { Video } from '@cleatbook/domain/videos/library';
import { platformOf } from '@cleatbook/domain/videos/links';
import { capitalized } from '@cleatbook/domain/words';
import { Image } from 'expo-image';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DotGrid } from '@/components/page/display-panel';
import type { Clip } from './use-clips';
import type { ClipFrame } from '@/services/clips';
import { Button } from '@/components/page/button';
import { details, shortDate } from '@/components/format';
import { Icon } from '@/components/icon';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Press } from '@/components/press';
import { ProgressBar } from '@/components/page/progress-bar';
import { Text } from '@/components/text';
import { color, layout, radius, size, space } from '@/theme/tokens';
import { briefStatus, STAGES } from './stages';

interface Props {
  video: Video;
  clip: Clip | undefined;
  frame: ClipFrame;
  today: Day;
  onWatch(): void;
  onEdit(): void;
}

function captionOf({ url, durationSec }: Video, clip: Clip | undefined): string {
  if (!clip) return url ? platformOf(url) : 'Link';
  return briefStatus(clip) ?? (durationSec ? clipLength(durationSec) : 'Clip');
}

export function VideoTile({ video, clip, frame, today, onWatch, onEdit }: Props): ReactNode {
  const { title, highlight } = video;
  const caption = captionOf(video, clip);
  const about = [capitalized(video.kind), shortDate(video.date, today)];
  const spoken = [title, caption, ...about, highlight && 'highlight', hasOtherVersions(video) && 'has another version'];
  // A frame can be any color, so whatever lies on one gets a dark ground.
  const ground = frame ? styles.ground : undefined;
  return (
    <View style={styles.tile}>
      <Press
        role={clip ? 'button' : 'link'}
        label={spoken.filter(Boolean).join(', ')}
        onPress={onWatch}
        style={styles.face}
      >
        <View style={styles.media}>
          {frame ? (
            <Image source={frame} alt="" recyclingKey={video.id} style={StyleSheet.absoluteFill} />
          ) : (
            <DotGrid />
          )}
          <View style={[styles.sign, ground]}>
            <Icon
              glyph={clip ? STAGES[clip.stage].icon : ExternalLink}
              size={frame ? 18 : 26}
              tone={clip?.failure ? 'red' : 'orange'}
            />
          </View>
          {highlight && (
            <View style={[styles.badge, styles.star, ground]}>
              <Icon glyph={Star} size={16} filled />
            </View>
          )}
          <View style={[styles.caption, ground]}>
            <Text variant="monoCaption" tone="orange" numberOfLines={1}>
              {caption}
            </Text>
          </View>
          {clip?.percent !== undefined && (
            <View aria-hidden style={styles.progress}>
              <ProgressBar label={caption} share={clip.percent / 100} tone="orange" />
            </View>
          )}
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {details(...about)}
          </Text>
          <OtherVersionMark record={video} />
        </View>
      </Press>
      <Press label={`Edit ${title}`} onPress={onEdit} style={styles.edit}>
        <View style={[styles.badge, ground]}>
          <Icon glyph={Pencil} size={15} tone={frame ? 'text' : 'muted'} />
        </View>
      </Press>
      {clip?.failure !== undefined && (
        <View style={styles.failure}>
          <Text variant="caption" tone="red">
            {clip.failure}
          </Text>
          <Button shape="pill" title="Retry" label={`Retry ${title}`} onPress={clip.onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, backgroundColor: color.card, borderRadius: radius.card, overflow: 'hidden' },
  face: { flexGrow: 1 },
  media: { ...layout.center, width: '100%', aspectRatio: 16 / 9, minHeight: 96, backgroundColor: color.display },
  ground: { backgroundColor: color.display },
  sign: { padding: 9, marginBottom: space.hair, borderRadius: radius.round },
  badge: { ...layout.center, width: 28, height: 28, borderRadius: radius.round },
  star: { position: 'absolute', top: 8, left: 8 },
  edit: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    padding: 8,
    alignItems: 'flex-end',
  },
  caption: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    maxWidth: '92%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.bar,
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  words: { padding: space.card, gap: 2 },
  failure: { gap: space.tight, padding: space.card, paddingTop: 0 },
});
