export interface ClipAddress {
  uri: string;
  headers?: Record<string, string>;
}

/** The name of a clip on this phone, or the address of one on the server. */
export type ClipSource = string | ClipAddress;
/** A source for expo-image, with its size in pixels. */
export type ClipFrame = { width: number; height: number } | undefined;
/** `fraction` is from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

export interface TransferOptions {
  onProgress: ProgressListener;
  signal: AbortSignal;
}

/** `byteCount` bytes of the clip `name`, from `offset`. */
export interface ClipPiece {
  name: string;
  offset: number;
  byteCount: number;
}

/** The clips that this phone stores. A name is a relative path, as in "family/clip". */
export interface Clips {
  /** Stores the clip that the user chooses where no cache clean-up removes it. Undefined if they cancel. */
  pick(name: string): Promise<{ durationSec: number | undefined } | undefined>;
  /** Replaces the clip with a compressed copy, unless that is larger. Rejects, leaving the clip, if no whole copy was made. */
  compress(name: string, onProgress: ProgressListener): Promise<void>;
  /** Undefined if there is no such clip. */
  getSize(name: string): Promise<number | undefined>;
  /** Posts `piece` as the whole body. Resolves with any reply, and rejects if there was none. */
  uploadPiece(piece: ClipPiece, to: ClipAddress, options: TransferOptions): Promise<{ status: number; body: string }>;
  /** Returns the URI of a temporary copy, whose file is named `fileName`. */
  download(from: ClipAddress, fileName: string, options: TransferOptions): Promise<string>;
  shareFile(uri: string): Promise<void>;
  /** Asks if it may, and returns whether the app may add to the phone's photos. */
  requestPhotoAccess(): Promise<boolean>;
  /** Also removes the file at `uri` if `download` made it. */
  saveToPhotos(uri: string): Promise<void>;
  /** The address from which a player can load `source`. */
  resolveSource(source: ClipSource): Promise<ClipAddress>;
  createFrame(source: ClipSource): Promise<ClipFrame>;
  listNames(directory: string): Promise<string[]>;
  /** Removes one clip, or a directory of them. */
  remove(name: string): Promise<void>;
  /** Removes the copies that picking, compressing, uploading and sharing have left. None may be in use. */
  removeTemporaryFiles(): Promise<void>;
}
