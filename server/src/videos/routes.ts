import type { ServerResponse } from 'node:http';
import { recordId } from '@cleatbook/domain/records/fields';
import { clipCheckReply, uploadReply } from '@cleatbook/domain/videos/clips';
import multipart from '@fastify/multipart';
import send from '@fastify/send';
import { z } from 'zod';
import type { Context, ServerModule } from '../context';
import type { Api } from '../http/api';
import { HttpError } from '../http/errors';
import { handleJob, scheduleJob } from '../jobs/job';
import { ClipDirectory } from './clip-directory';
import { notArrived } from './errors';
import { ERASE_FAMILY_CLIPS } from './jobs';
import { receiveFile } from './receive';
import { ClipStore } from './store';

/** The most that a multipart body adds round its file. */
const FRAMING_BYTES = 16 * 1024;

const params = z.object({ id: recordId });
const checkBody = z.object({ bytes: z.int('bytes must be the size of the clip.').min(0) });

/** A slow upload or a paused player would hold up a shutdown for as long as it liked. Both try again by themselves. */
function endTransfersOnClose(api: Api): void {
  const transfers = new Set<ServerResponse>();
  api.addHook('onRequest', async (_request, { raw }) => {
    if (!raw.destroyed) transfers.add(raw.once('close', () => transfers.delete(raw)));
  });
  api.addHook('preClose', async () => transfers.forEach((transfer) => transfer.destroy()));
}

export function createVideoModule(context: Context): ServerModule {
  const directory = new ClipDirectory(context.settings.CLIP_DIR);
  const clips = new ClipStore(context, directory);
  return {
    async registerRoutes(api) {
      await api.register(multipart);
      endTransfersOnClose(api);

      api.post(
        '/videos/:id/check',
        {
          schema: {
            summary: 'Ask whether a clip is still wanted and would fit, before sending it',
            params,
            body: checkBody,
            response: { 200: clipCheckReply },
          },
        },
        async ({ caller: { familyId }, params: { id }, body }) => {
          const storageKey = await clips.findStorageKey(familyId, id);
          if (!storageKey) await clips.checkRoom(familyId, body.bytes);
          return { storageKey };
        },
      );

      api.post(
        '/videos/:id/upload',
        {
          config: { streamedContentType: 'multipart/form-data' },
          schema: {
            summary: 'Send a video’s clip, as the multipart field "file"',
            params,
            response: { 200: uploadReply },
          },
        },
        async (request) => {
          const [{ familyId }, { id }] = [request.caller, request.params];
          const storageKey = await clips.findStorageKey(familyId, id);
          if (storageKey) return { storageKey };
          await clips.checkRoom(familyId, Number(request.headers['content-length'] ?? 0) - FRAMING_BYTES);
          return { storageKey: await clips.add(familyId, id, (path) => receiveFile(request, path)) };
        },
      );

      api.get(
        '/videos/:id/stream',
        { compress: false, schema: { summary: 'Play a clip, with Range', params } },
        async (request, reply) => {
          const { familyId } = request.caller;
          const storageKey = await clips.findStorageKey(familyId, request.params.id);
          if (!storageKey) throw notArrived();
          const sent = await send(request.raw, `/${storageKey}`, {
            root: directory.getFamilyPath(familyId),
            cacheControl: false,
          });
          if (sent.type !== 'error') return reply.status(sent.statusCode).headers(sent.headers).send(sent.stream);
          if (sent.statusCode >= 500) throw sent.metadata.error;
          const range = sent.headers['Content-Range'];
          throw new HttpError(
            sent.statusCode,
            'invalid',
            'The clip has no such part.',
            range ? { 'content-range': range } : {},
          );
        },
      );
    },
    afterWrite: (write, records) => clips.reconcileFiles(write, records),
    jobs: [
      handleJob(ERASE_FAMILY_CLIPS, ({ familyId }) => directory.removeFamily(familyId)),
      scheduleJob('sweepClips', '*/10 * * * *', () => clips.sweep()),
    ],
  };
}
