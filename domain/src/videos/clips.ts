import { z } from 'zod';

export const CLIP_BYTE_LIMIT = 500 * 1024 * 1024;
export const CLIP_TOO_LARGE = 'This clip is over 500 MB. Trim it in your photo app, then choose it again.';

export const PIECE_CONTENT_TYPE = 'application/octet-stream';

/** `storageKey` once the video has a clip. Until then `receivedBytes`, if the request named an upload. */
export const uploadStatus = z.object({ storageKey: z.string().optional(), receivedBytes: z.int().min(0).optional() });
export type UploadStatus = z.infer<typeof uploadStatus>;

const MAX_FILE_TITLE_LENGTH = 50;

/** "Left-foot winner 2027-03-09.mp4". Android finds no media type for a name that has other ASCII punctuation. */
export function getClipFileName({ title, date }: { title: string; date: string }): string {
  const words = title.replaceAll("'", '’').replace(/[!-,./:-@[-`{-~]/g, ' ');
  const characters = [...words].slice(0, MAX_FILE_TITLE_LENGTH);
  return `${characters.join('')} ${date}.mp4`.replace(/\s+/g, ' ').trim();
}
