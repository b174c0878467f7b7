import type { ImageProps } from 'expo-image';

export interface ClipAddress {
  uri: string;
  headers?: Record<string, string>;
}

/** The name of a clip on this phone, or the address of one on the server. */
export type ClipPlace = string | ClipAddress;
export type ClipFrame = ImageProps['source'];
/** `share` is from 0 to 1. */
export type OnProgress = (share: number) => void;

/** The clips that this phone holds. A name is a relative path, as in "family/clip". */
export interface Clips {
  /** Keeps the clip that the user chooses, out of reach of cache clean-ups. Nothing when they cancel. */
  pick(name: string): Promise<{ seconds: number | undefined } | undefined>;
  /** Puts a smaller copy in the clip's place, if it can make one. */
  compress(name: string, onProgress: OnProgress): Promise<void>;
  /** Nothing when the clip is not there. */
  bytes(name: string): Promise<number | undefined>;
  /** Resolves with any answer, and rejects when there was none. */
  upload(
    name: string,
    to: ClipAddress,
    onProgress: OnProgress,
    signal: AbortSignal,
  ): Promise<{ status: number; body: string }>;
  /** What the player is to load. */
  source(place: ClipPlace): Promise<ClipAddress>;
  frame(place: ClipPlace): Promise<ClipFrame>;
  /** Removes one clip, or all those whose names begin with this folder. */
  remove(name: string): Promise<void>;
}
