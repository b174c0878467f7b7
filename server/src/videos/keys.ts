import { createHash } from 'node:crypto';

export const PIECES_DIRECTORY = 'pieces';

export interface VideoRef {
  familyId: string;
  videoId: string;
}

/** One file on its way to one video. */
export interface UploadRef extends VideoRef {
  uploadId: string;
  totalBytes: number;
}

function hashParts(...parts: (string | number)[]): string {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 32);
}

/** It follows from the ids alone, so a repeated upload gives the same key and a file can find its row again. */
export function getStorageKey({ familyId, videoId }: VideoRef): string {
  return `${hashParts(familyId, videoId)}.mp4`;
}

export function getClipKey(video: VideoRef): string {
  return `${video.familyId}/${getStorageKey(video)}`;
}

export function getPieceDirectory(familyId: string): string {
  return `${PIECES_DIRECTORY}/${familyId}`;
}

/** What the keys of the pieces of all of a video's uploads start with. */
export function getVideoPrefix({ familyId, videoId }: VideoRef): string {
  return `${getPieceDirectory(familyId)}/${hashParts(familyId, videoId)}.`;
}

export function getUploadPrefix(upload: UploadRef): string {
  return `${getVideoPrefix(upload)}${hashParts(upload.uploadId, upload.totalBytes)}.`;
}
