import { Video } from 'react-native-compressor';
import type { Compressor } from './clips';

/** The library's own 640 pixels would lose the ball. */
const LONGEST_SIDE = 1280;

export const compressor: Compressor = (uri, onProgress) =>
  Video.compress(uri, { maxSize: LONGEST_SIDE, progressDivider: 1 }, onProgress);
