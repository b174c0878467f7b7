import { CLIP_TOO_LARGE } from '@cleatbook/domain/videos/clips';
import { Refusal } from '../http/refusal';

export const noSuchVideo = (): Refusal => new Refusal(404, 'notFound', 'There is no such video.');
export const notArrived = (): Refusal => new Refusal(404, 'notArrived', 'This clip has not arrived yet.');
export const isLink = (): Refusal => new Refusal(409, 'isLink', 'This video is a link, so it takes no clip.');
export const tooLarge = (): Refusal => new Refusal(413, 'tooLarge', CLIP_TOO_LARGE);

export const noFile = (): Refusal =>
  new Refusal(400, 'invalid', 'Send the whole clip as the field "file" of a multipart body.');

export const notVideo = (): Refusal =>
  new Refusal(415, 'notVideo', 'This file is not a video that Cleatbook can play. Choose an MP4 or MOV clip.');

export const overQuota = (gigabytes: number): Refusal =>
  new Refusal(
    413,
    'overQuota',
    `This clip does not fit in your family’s ${gigabytes} GB. Delete some clips, then try again.`,
  );

export const tooManyAtOnce = (): Refusal =>
  new Refusal(429, 'tooMany', 'Your family is sending too many clips at once. Try again soon.');

export const diskFull = (): Refusal =>
  new Refusal(507, 'diskFull', 'The server is out of space for clips. Try again later.');

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
}
