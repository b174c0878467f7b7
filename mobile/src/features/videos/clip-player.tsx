import { useEvent } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { type ReactNode, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ClipAddress } from '@/services/clips';
import { useMetrics } from '@/theme/metrics';
import { RoundButton } from '@/components/page/round-button';
import { color, layout, space } from '@/theme/tokens';
import { Segments } from '@/components/page/segments';

const SKIP_SECONDS = 5;
const SPEEDS = [
  { value: 0.25, title: '¼×', label: 'Quarter speed' },
  { value: 0.5, title: '½×', label: 'Half speed' },
  { value: 1, title: '1×', label: 'Normal speed' },
];

interface Props {
  /** Absent while it is being found. */
  source: ClipAddress | undefined;
  isInFront: boolean;
  mayFillScreen: boolean;
  /** Shown in the player's place when the clip will not play. */
  failure: ReactNode;
}

function play(player: VideoPlayer): void {
  // A phone's player stays at the end of a clip that has finished.
  if (player.currentTime >= player.duration - 0.1) player.currentTime = 0;
  player.play();
}

function setSpeed(player: VideoPlayer, speed: number): void {
  player.playbackRate = speed;
}

/** The system's controls seek and go full screen. Ours, within a thumb's reach, are for studying a move. */
export function ClipPlayer({ source, isInFront, mayFillScreen, failure }: Props): ReactNode {
  const player = useVideoPlayer(source ?? null, (created) => created.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { playbackRate } = useEvent(player, 'playbackRateChange', { playbackRate: player.playbackRate });
  const picture = useEvent(player, 'videoTrackChange')?.videoTrack?.size;
  const { width, isNarrow, isLargeType } = useMetrics();
  const tallest = useWindowDimensions().height * 0.55;
  const height = picture && picture.height > picture.width ? tallest : Math.min(tallest, width * 0.75);
  useEffect(() => {
    if (!isInFront) player.pause();
  }, [isInFront, player]);

  if (status === 'error') return failure;
  return (
    <View style={layout.cards}>
      <View style={[styles.stage, { height }]}>
        <VideoView
          player={player}
          playsInline
          contentFit="contain"
          fullscreenOptions={{ enable: mayFillScreen }}
          style={styles.view}
        />
        {(!source || status === 'loading') && (
          <ActivityIndicator aria-label="Loading" color={color.text} style={styles.spinner} />
        )}
      </View>
      <View style={isNarrow || isLargeType ? styles.stacked : layout.spread}>
        <Segments
          isCompact
          label="Speed"
          options={SPEEDS}
          value={playbackRate}
          onChange={(speed) => setSpeed(player, speed)}
        />
        <View style={layout.inline}>
          <RoundButton
            icon={Rewind}
            label={`Back ${SKIP_SECONDS} seconds`}
            onPress={() => player.seekBy(-SKIP_SECONDS)}
          />
          <RoundButton
            icon={isPlaying ? Pause : Play}
            label={isPlaying ? 'Pause' : 'Play'}
            tone="orange"
            onPress={() => (isPlaying ? player.pause() : source && play(player))}
          />
          <RoundButton
            icon={FastForward}
            label={`Forward ${SKIP_SECONDS} seconds`}
            onPress={() => player.seekBy(SKIP_SECONDS)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { ...layout.surface, overflow: 'hidden', backgroundColor: color.display },
  view: { width: '100%', height: '100%' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  stacked: { alignItems: 'center', gap: space.tight },
});
