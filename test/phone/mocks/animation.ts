import { useState } from 'react';
import { createSystemState } from '../harness/system';

export const motion = createSystemState(() => ({ isReduced: false }));

jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.doMock('react-native-reanimated', () => {
  const reanimated = require('react-native-reanimated/mock');
  return {
    ...reanimated,
    __esModule: true,
    // The library's mock returns a new value on each render.
    useSharedValue: (initialValue: unknown) => useState(() => reanimated.useSharedValue(initialValue))[0],
    useReducedMotion: () => motion.isReduced,
    useFrameCallback: () => ({ setActive() {} }),
    isSharedValue: () => false,
    cubicBezier: () => 'ease',
    steps: () => 'step-end',
    css: { create: (styles: object) => styles, keyframes: (keyframes: object) => keyframes },
    LayoutAnimationConfig: ({ children }: any) => children,
    ReducedMotionConfig: () => null,
  };
});
