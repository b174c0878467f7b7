import { useState } from 'react';
import { createSystemState } from '../harness/system';

export const speaker = createSystemState(() => ({ playedSources: [] as unknown[] }));

function createAudioPlayer(source: unknown) {
  return {
    play: () => void speaker.playedSources.push(source),
    pause() {},
    async seekTo() {},
    remove() {},
    release() {},
  };
}

jest.doMock('expo-audio', () => ({
  createAudioPlayer: jest.fn(createAudioPlayer),
  useAudioPlayer: (source: unknown) => useState(() => createAudioPlayer(source))[0],
  setAudioModeAsync: jest.fn(async () => {}),
}));
