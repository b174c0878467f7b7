import { createSystemState } from '../harness/system';

export const speaker = createSystemState(() => ({
  playedSources: [] as unknown[],
  /** iOS then refuses to activate the audio session. */
  isInCall: false,
  /** The mocked phone is muted, as most are. */
  playsInSilentMode: false,
}));

function createAudioPlayer(source: unknown) {
  let isAtEnd = false;
  return {
    play() {
      if (speaker.isInCall) throw new Error('Session activation failed');
      // A player that has finished does not rewind by itself.
      if (!isAtEnd && speaker.playsInSilentMode) speaker.playedSources.push(source);
      isAtEnd = true;
    },
    async seekTo() {
      isAtEnd = false;
    },
  };
}

jest.doMock('expo-audio', () => ({
  createAudioPlayer: jest.fn(createAudioPlayer),
  setAudioModeAsync: jest.fn(async ({ playsInSilentMode = false }) => {
    speaker.playsInSilentMode = playsInSilentMode;
  }),
}));
