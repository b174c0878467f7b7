import { Video } from 'react-native-compressor';
import type { Compressor } from './clips';

/** The automatic method ignores `bitrate` and stops at 1.67 Mbit/s. */
export const compressor: Compressor = (uri, options, onProgress) =>
  Video.compress(uri, { ...options, compressionMethod: 'manual', progressDivider: 1 }, onProgress);
