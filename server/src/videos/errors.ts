import { CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { HttpError } from '../http/errors';

/** Why a file cannot become a clip. A reason's name is stored in the key of a rejected upload's marker. */
const REJECTION_MESSAGES = {
  notVideo: 'This file is not a video that Cleatbook can play. Choose an MP4 or MOV clip.',
  damaged: 'This clip is damaged or cut short. Choose it again.',
  videoCodec: 'This clip’s picture is in a format that phones can’t play. Convert it to H.264, then choose it again.',
  audioCodec: 'This clip’s sound is in a format that phones can’t play. Convert it to AAC, then choose it again.',
  edited:
    'This clip still holds footage that was cut or slowed. Save it as a new clip in your editor, then choose that.',
  tooLong: 'This clip is too long. Trim it to under three hours, then choose it again.',
};
export type RejectionReason = keyof typeof REJECTION_MESSAGES;

export function isRejectionReason(name: string): name is RejectionReason {
  return Object.hasOwn(REJECTION_MESSAGES, name);
}

/** The same file would be rejected again. */
export class ClipRejectedError extends HttpError {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason) {
    super(415, 'notVideo', REJECTION_MESSAGES[reason]);
    this.reason = reason;
  }
}

const CLIP_ERRORS = {
  noSuchVideo: [404, 'notFound', 'There is no such video.'],
  notArrived: [404, 'notArrived', 'This clip has not arrived yet.'],
  isLink: [409, 'isLink', 'This video is a link, so it takes no clip.'],
  wrongOffset: [409, 'wrongOffset', 'This piece does not start where the upload ends. Try again.'],
  tooLarge: [413, 'tooLarge', CLIP_TOO_LARGE],
  noFile: [400, 'invalid', 'Send the whole clip as the field "file" of a multipart body.'],
  invalidPiece: [400, 'invalid', 'Send a piece as an application/octet-stream body that ends within the clip.'],
  tooMany: [429, 'tooMany', 'Your family is sending too many clips at once. Try again soon.'],
  remuxLimit: [500, 'serverError', 'The server could not finish preparing this clip. Try again, or trim it.'],
  diskFull: [507, 'diskFull', 'The server is out of space for clips. Try again later.'],
} as const;

export function createClipError(name: keyof typeof CLIP_ERRORS): HttpError {
  const [status, code, message] = CLIP_ERRORS[name];
  return new HttpError(status, code, message);
}

export function createQuotaError(gigabytes: number): HttpError {
  return new HttpError(
    413,
    'overQuota',
    `This clip does not fit in your family’s ${gigabytes} GB. Delete some clips, erase them in Recently deleted, then try again.`,
  );
}

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT', 'diskFull'].includes((error as NodeJS.ErrnoException).code ?? '');
}
