import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import { HttpError } from '../http/errors';
import type { ByteRange, ObjectStorage } from './storage/object-storage';

const UNSATISFIABLE = -1;

/** Undefined for the whole clip, which also answers a malformed header and one with several ranges. */
function readRange(header: string | undefined, byteCount: number): ByteRange | undefined {
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(byteCount, header, { combine: true });
  if (ranges === UNSATISFIABLE)
    throw new HttpError(416, 'invalid', 'The clip has no such part.', { 'content-range': `bytes */${byteCount}` });
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

/** Replies with the clip at `key`, or with the part of it that the Range header names. */
export async function streamClip(
  storage: ObjectStorage,
  { key, byteCount }: { key: string; byteCount: number },
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const range = readRange(request.headers.range, byteCount);
  const stream = await storage.openStream(key, range);
  // Fastify would read all of the stream for a HEAD request.
  if (request.method === 'HEAD') reply.raw.once('close', () => stream.destroy());
  if (range) void reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
  const contentLength = range ? range.end - range.start + 1 : byteCount;
  return reply.type('video/mp4').headers({ 'accept-ranges': 'bytes', 'content-length': contentLength }).send(stream);
}
