import { z } from 'zod';

export const CLIP_BYTE_LIMIT = 500 * 1024 * 1024;
export const CLIP_TOO_LARGE = 'This clip is over 500 MB. Trim it in your photo app, then choose it again.';

export const PIECE_CONTENT_TYPE = 'application/octet-stream';

/** `storageKey` once the video has a clip. Until then `receivedBytes`, if the request named an upload. */
export const uploadStatus = z.object({ storageKey: z.string().optional(), receivedBytes: z.int().min(0).optional() });
export type UploadStatus = z.infer<typeof uploadStatus>;

/** The key is absent while the server still wants the clip. */
export const clipCheckReply = z.object({ storageKey: z.string().optional() });
export const uploadReply = clipCheckReply.required();

/** "0:24", "1:02:05". */
export function clipLength(seconds: number): string {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const padded = (part: number): string => String(part).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(seconds % 60)}`;
}
