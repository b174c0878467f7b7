import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';
import { recordId } from '@cleatbook/domain/records/fields';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { PIECE_CONTENT_TYPE, uploadStatus } from '@cleatbook/domain/videos/clips';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context, ServerModule } from '../context';
import type { Api } from '../http/api';
import { handleError } from '../http/errors';
import { enqueueJobs, handleJob, scheduleJob } from '../jobs/job';
import { eraseFamilyClips, reconcileClips, sweepClips } from './cleanup';
import { type ClipContext, ClipStore, createClipContext } from './clip-store';
import { createClipError, isDiskFull } from './errors';
import { ERASE_FAMILY_CLIPS, RECONCILE_CLIPS } from './jobs';
import { getClipKey } from './keys';
import { receiveFile, withStallTimeout } from './receive';
import { ResumableUploads } from './resumable-uploads';
import { streamClip } from './stream';

/** The most that a multipart body adds round its file. */
const FRAMING_BYTES = 16 * 1024;
/** For one family on one process. Scratch files count toward no quota, so this bounds them. */
const MAX_CONCURRENT_UPLOADS = 12;
const SCRATCH_SWEEP_INTERVAL_MS = 10 * 60_000;

const params = z.object({ id: recordId });
const checkBody = z.object({
  bytes: z.int('bytes must be the size of the clip.').min(0),
  uploadId: recordId.optional(),
});
const pieceQuery = z.object({
  uploadId: recordId,
  bytes: z.coerce.number('bytes must be the size of the clip.').int().min(0),
  offset: z.coerce.number('offset must be the number of bytes before this piece.').int().min(0),
});

/** A slow upload or a paused player would delay a shutdown indefinitely. Both try again by themselves. */
function endTransfersOnClose(api: Api): void {
  const transfers = new Set<ServerResponse>();
  api.addHook('onRequest', async (_request, { raw }) => {
    if (!raw.destroyed) transfers.add(raw.once('close', () => transfers.delete(raw)));
  });
  api.addHook('preClose', async () => transfers.forEach((transfer) => transfer.destroy()));
}

/** This is no job, because a job runs on one process and each process may have its own disk. */
function sweepScratchPeriodically(api: Api, { scratch, now, log }: ClipContext): void {
  const sweepScratch = (): Promise<void> =>
    scratch.removeAbandoned(now()).catch((err: unknown) => log.error({ err }, 'Could not sweep CLIP_DIR'));
  const timer = setInterval(() => void sweepScratch(), SCRATCH_SWEEP_INTERVAL_MS).unref();
  api.addHook('onReady', sweepScratch);
  api.addHook('onClose', async () => clearInterval(timer));
}

function createUploadLimiter(): <Result>(request: FastifyRequest, task: () => Promise<Result>) => Promise<Result> {
  const activeRequests = new Set<FastifyRequest>();
  return async (request, task) => {
    const familyRequests = [...activeRequests].filter(({ caller }) => caller.familyId === request.caller.familyId);
    if (familyRequests.length >= MAX_CONCURRENT_UPLOADS) throw createClipError('tooMany');
    activeRequests.add(request);
    return task().finally(() => activeRequests.delete(request));
  };
}

function registerClipRoutes(api: Api, context: ClipContext, clips: ClipStore): void {
  const uploads = new ResumableUploads(context, clips);
  const limitUploads = createUploadLimiter();

  api.post(
    '/videos/:id/check',
    {
      schema: {
        summary: 'Ask whether a clip is still needed and would fit, and how much of an upload has arrived',
        params,
        body: checkBody,
        response: { 200: uploadStatus },
      },
    },
    async ({ caller: { familyId }, params: { id: videoId }, body: { bytes, uploadId } }) => {
      if (uploadId) return uploads.checkUpload({ familyId, videoId, uploadId, totalBytes: bytes });
      const clip = await clips.findClip({ familyId, videoId });
      if (!clip) await clips.assertRoom(familyId, bytes);
      return { storageKey: clip?.storageKey };
    },
  );

  api.post(
    '/videos/:id/pieces',
    {
      config: { streamedContentType: PIECE_CONTENT_TYPE },
      schema: {
        summary: 'Send a video’s clip from an offset, as an application/octet-stream body',
        params,
        querystring: pieceQuery,
        response: { 200: uploadStatus },
      },
    },
    async (request) => {
      const { body, caller, query } = request;
      if (!(body instanceof Readable)) throw createClipError('invalidPiece');
      const { uploadId, bytes: totalBytes, offset } = query;
      const upload = { familyId: caller.familyId, videoId: request.params.id, uploadId, totalBytes };
      await limitUploads(request, () => withStallTimeout(request, () => uploads.receivePieces(upload, offset, body)));
      return uploads.checkUpload(upload);
    },
  );

  api.post(
    '/videos/:id/upload',
    {
      config: { streamedContentType: 'multipart/form-data' },
      schema: {
        summary: 'Send a video’s clip, as the multipart field "file"',
        params,
        response: { 200: z.object({ storageKey: z.string() }) },
      },
    },
    async (request) => {
      const video = { familyId: request.caller.familyId, videoId: request.params.id };
      const clip = await clips.findClip(video);
      if (clip) return { storageKey: clip.storageKey };
      await clips.assertRoom(video.familyId, Number(request.headers['content-length'] ?? 0) - FRAMING_BYTES);
      const writeInput = (path: string): Promise<void> => withStallTimeout(request, () => receiveFile(request, path));
      const addClip = (): Promise<string> => clips.addClip({ ...video, uploadId: randomUUID() }, writeInput);
      return { storageKey: await limitUploads(request, addClip) };
    },
  );

  api.get(
    '/videos/:id/stream',
    { compress: false, schema: { summary: 'Play a clip, with Range', params } },
    async (request, reply) => {
      const video = { familyId: request.caller.familyId, videoId: request.params.id };
      const clip = await clips.findClip(video);
      if (!clip) throw createClipError('notArrived');
      return streamClip(context.storage, { key: getClipKey(video), byteCount: clip.byteCount }, request, reply);
    },
  );
}

/** An erased video, or one that waits for its clip. A link has no clip to look for. */
function needsReconciling({ recordType, source, storageKey }: SyncRecord): boolean {
  return recordType === 'video' && source !== 'link' && !storageKey;
}

export function createVideoModule(serverContext: Context): ServerModule {
  const { log } = serverContext;
  const context = createClipContext(serverContext);
  const clips = new ClipStore(context);
  return {
    async registerRoutes(api) {
      await api.register(multipart);
      api.addContentTypeParser(PIECE_CONTENT_TYPE, (_request, body, done) => done(null, body));
      api.setErrorHandler((error: FastifyError, request, reply) => {
        if (!isDiskFull(error)) return handleError(error, request, reply);
        log.error('The disk that holds CLIP_DIR is full');
        handleError(createClipError('diskFull'), request, reply);
      });
      endTransfersOnClose(api);
      sweepScratchPeriodically(api, context);
      registerClipRoutes(api, context, clips);
    },
    // As a job, so that records go on syncing while the storage is slow or down.
    async afterWrite({ client, familyId }, records) {
      if (records.some(needsReconciling)) await enqueueJobs(client, RECONCILE_CLIPS, [{ familyId }]);
    },
    jobs: [
      handleJob(ERASE_FAMILY_CLIPS, ({ familyId }) => eraseFamilyClips(context, familyId)),
      handleJob(RECONCILE_CLIPS, ({ familyId }) => reconcileClips(context, clips, familyId)),
      scheduleJob('sweepClips', '*/10 * * * *', () => sweepClips(context)),
    ],
  };
}
