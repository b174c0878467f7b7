import { CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { HttpError } from '../http/errors';

export const noSuchVideo = (): HttpError => new HttpError(404, 'notFound', 'There is no such video.');
export const notArrived = (): HttpError => new HttpError(404, 'notArrived', 'This clip has not arrived yet.');
export const isLink = (): HttpError => new HttpError(409, 'isLink', 'This video is a link, so it takes no clip.');
export const tooLarge = (): HttpError => new HttpError(413, 'tooLarge', CLIP_TOO_LARGE);

export const noFile = (): HttpError =>
  new HttpError(400, 'invalid', 'Send the whole clip as the field "file" of a multipart body.');

export const notVideo = (): HttpError =>
  new HttpError(415, 'notVideo', 'This file is not a video that Cleatbook can play. Choose an MP4 or MOV clip.');

export const overQuota = (gigabytes: number): HttpError =>
  new HttpError(
    413,
    'overQuota',
    `This clip does not fit in your family’s ${gigabytes} GB. Delete some clips, erase them in Recently deleted, then try again.`,
  );

export const tooManyAtOnce = (): HttpError =>
  new HttpError(429, 'tooMany', 'Your family is sending too many clips at once. Try again soon.');

export const diskFull = (): HttpError =>
  new HttpError(507, 'diskFull', 'The server is out of space for clips. Try again later.');

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
}
