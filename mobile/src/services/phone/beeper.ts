import { getOrCreate } from '@cleatbook/domain/lists';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Beep, Beeper } from '@/services/beeper';

const SOURCES: Record<Beep, number> = {
  tick: require('../../../assets/sounds/tick.wav') as number,
  start: require('../../../assets/sounds/start.wav') as number,
  end: require('../../../assets/sounds/end.wav') as number,
};

const players = new Map<Beep, AudioPlayer>();

async function playBeep(beep: Beep): Promise<void> {
  // iOS has one audio session for the app, which expo-video reconfigures, so the mode is set for every beep.
  await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
  const player = getOrCreate(players, beep, () => createAudioPlayer(SOURCES[beep]));
  // A player stays at the end of what it has played.
  await player.seekTo(0);
  player.play();
}

/** iOS refuses to activate the audio session during a call. The display and the haptic still signal the change. */
function ignoreUnavailableAudio(): void {}

export const beeper: Beeper = {
  play: (beep) => void playBeep(beep).catch(ignoreUnavailableAudio),
};
