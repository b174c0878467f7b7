import { useEvent } from 'expo';
import { useIsFocused } from 'expo-router';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '@/components/page/notice';
import { RoundButton } from '@/components/page/round-button';
import { Segments } from '@/components/page/segments';
import { useSetting } from '@/features/records/use-records';
import type { ClipAddress, ClipSource } from '@/services/clips';
import { useServices } from '@/services/context';
import { LOCK_ENABLED } from '@/store/settings/lock';
import { useMetrics } from '@/theme/metrics';
import { color, layout, space } from '@/theme/tokens';
import { useWindowSize } from '@/theme/window-size';
import { useClipFrame } from './use-clips';

const SKIP_SEC = 5;
/** Of the window's height, for an upright clip. */
const MAX_HEIGHT_RATIO = 0.55;
const DEFAULT_ASPECT_RATIO = 16 / 9;
const SPEEDS = [
  { value: 0.25, title: '¼×', label: 'Quarter speed' },
  { value: 0.5, title: '½×', label: 'Half speed' },
  { value: 1, title: '1×', label: 'Normal speed' },
];

export interface ClipPlayerHandle {
  getOffsetSec(): number;
}

interface PlaybackProps {
  /** Each new object plays the clip from its offset, as soon as the clip has loaded. */
  seekRequest: { offsetSec: number } | undefined;
  ref: Ref<ClipPlayerHandle>;
}

interface PlayerViewProps extends PlaybackProps {
  /** Undefined while it is being resolved. */
  address: ClipAddress | undefined;
  isRemote: boolean;
  aspectRatio: number;
  /** Replaces the player if the clip does not play. */
  errorNotice: ReactNode;
}

function playFrom(player: VideoPlayer, offsetSec: number): void {
  player.currentTime = offsetSec;
  player.play();
}

function resumePlayback(player: VideoPlayer): void {
  // A phone's player stays at the end of a clip that has finished.
  if (player.currentTime >= player.duration - 0.1) playFrom(player, 0);
  else player.play();
}

function setSpeed(player: VideoPlayer, speed: number): void {
  const wasPlaying = player.playing;
  player.playbackRate = speed;
  // On iOS, setting the rate starts a paused clip.
  if (!wasPlaying) player.pause();
}

/** The system's controls seek and go full screen. These, within a thumb's reach, are for studying a move. */
function PlayerControls({ player }: { player: VideoPlayer }): ReactNode {
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { playbackRate } = useEvent(player, 'playbackRateChange', { playbackRate: player.playbackRate });
  const { isNarrow, isLargeType } = useMetrics();
  return (
    <View style={isNarrow || isLargeType ? styles.stacked : layout.spread}>
      <View style={layout.inline}>
        <RoundButton icon={Rewind} label={`Back ${SKIP_SEC} seconds`} onPress={() => player.seekBy(-SKIP_SEC)} />
        <RoundButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          tone="orange"
          onPress={() => (isPlaying ? player.pause() : resumePlayback(player))}
        />
        <RoundButton icon={FastForward} label={`Forward ${SKIP_SEC} seconds`} onPress={() => player.seekBy(SKIP_SEC)} />
      </View>
      <Segments
        isCompact
        label="Speed"
        options={SPEEDS}
        value={playbackRate}
        onChange={(speed) => setSpeed(player, speed)}
      />
    </View>
  );
}

function PlayerView({ address, isRemote, aspectRatio, errorNotice, seekRequest, ref }: PlayerViewProps): ReactNode {
  const player = useVideoPlayer(address ?? null, (created) => created.play());
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { width } = useMetrics();
  const maxHeight = useWindowSize().height * MAX_HEIGHT_RATIO;
  // The system's full-screen player lies over the app, where the lock could not cover it.
  const [isLockEnabled] = useSetting(LOCK_ENABLED);
  const isFocused = useIsFocused();
  const appliedSeekRequest = useRef<PlaybackProps['seekRequest']>(undefined);

  useImperativeHandle(ref, () => ({ getOffsetSec: () => Math.floor(player.currentTime) }), [player]);
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
  useEffect(() => {
    if (status === 'loading' || !(player.duration > 0)) return;
    if (seekRequest && seekRequest !== appliedSeekRequest.current) playFrom(player, seekRequest.offsetSec);
    appliedSeekRequest.current = seekRequest;
  }, [player, status, seekRequest]);

  if (status === 'error') return errorNotice;
  const height = Math.min(width / aspectRatio, maxHeight);
  return (
    <View style={layout.cards}>
      <View style={[styles.frame, { height }]}>
        <VideoView
          player={player}
          playsInline
          contentFit="contain"
          fullscreenOptions={{ enable: !isLockEnabled }}
          style={styles.video}
        />
        {isRemote && (!address || status === 'loading') && (
          <ActivityIndicator aria-label="Loading" color={color.text} style={styles.spinner} />
        )}
      </View>
      <PlayerControls player={player} />
    </View>
  );
}

export function ClipPlayer({ source, ...playback }: PlaybackProps & { source: ClipSource }): ReactNode {
  const { clips } = useServices();
  // A frame has the clip's rotation applied, which the size of the player's track does not.
  const frame = useClipFrame(source);
  const aspectRatio = frame?.height ? frame.width / frame.height : DEFAULT_ASPECT_RATIO;
  const [attemptCount, setAttemptCount] = useState(0);
  const [{ address, hasFailed }, setResolved] = useState<{ address?: ClipAddress; hasFailed?: boolean }>({});
  useEffect(() => {
    clips.resolveSource(source).then(
      (resolvedAddress) => setResolved({ address: resolvedAddress }),
      () => setResolved({ hasFailed: true }),
    );
  }, [clips, source, attemptCount]);

  function retryPlayback(): void {
    setResolved({});
    setAttemptCount(attemptCount + 1);
  }
  const isRemote = typeof source !== 'string';
  const errorNotice = (
    <Notice
      isError
      text={
        isRemote ? 'Can’t play this clip. It is not on this phone, so it needs a connection.' : 'Can’t play this clip.'
      }
      action={{ title: 'Try again', onPress: retryPlayback }}
    />
  );
  if (hasFailed) return errorNotice;
  return (
    <PlayerView
      key={address?.uri}
      address={address}
      isRemote={isRemote}
      aspectRatio={aspectRatio}
      errorNotice={errorNotice}
      {...playback}
    />
  );
}

const styles = StyleSheet.create({
  frame: { ...layout.surface, overflow: 'hidden', backgroundColor: color.displayOnPage },
  video: { width: '100%', height: '100%' },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  stacked: { alignItems: 'center', gap: space.tight },
});
