import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { Credentials } from '@cleatbook/domain/family/entry';
import { toCanonicalText } from '@cleatbook/domain/sync/equality';
import { and, eq, gt, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context';
import type { FamilyTransaction } from '../db/family-transaction';
import { idempotentReplies } from '../db/tables/family';
import { createRevocationError } from '../http/errors';
import { hashSecret } from '../lib/hash';
import { markDeviceUnconfirmed } from './devices';

const REPLAY_WINDOW_MS = 10 * 60_000;
const CIPHER = 'aes-256-gcm';

export const idempotencyHeaders = z.looseObject({
  'idempotency-key': z
    .string()
    .regex(/^\S{16,255}$/, 'Idempotency-Key must be 16 to 255 random characters, such as a UUID.')
    .optional()
    .describe('Random, and as secret as a token. A repeat with the same body within ten minutes gets the same reply.'),
});

/** Stores the reply in the transaction that signs the phone in, and returns it. */
export type ReplyStore = <Reply extends Credentials>(write: FamilyTransaction, reply: Reply) => Promise<Reply>;

export const skipStoringReply: ReplyStore = (_write, reply) => Promise.resolve(reply);

interface SignInRequest {
  headers: z.infer<typeof idempotencyHeaders>;
  routeOptions: { url: string | undefined };
  body: object;
}

/** The database has only `requestHash`, which does not reveal `encryptionKey`. */
interface RequestKeys {
  requestHash: string;
  encryptionKey: Buffer;
}

function deriveKeys(idempotencyKey: string, { routeOptions, body }: SignInRequest): RequestKeys {
  const deriveKey = (purpose: string): Buffer =>
    createHmac('sha256', idempotencyKey)
      .update(toCanonicalText([purpose, routeOptions.url, body]))
      .digest();
  return { requestHash: deriveKey('lookup').toString('base64url'), encryptionKey: deriveKey('encryption') };
}

function encryptReply(reply: Credentials, key: Buffer): string {
  const iv = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, iv);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(reply)), cipher.final()]);
  return [iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64url')).join('.');
}

function decryptReply(encryptedReply: string, key: Buffer): Credentials {
  const [iv = '', authTag = '', ciphertext = ''] = encryptedReply.split('.');
  const decipher = createDecipheriv(CIPHER, key, Buffer.from(iv, 'base64url'));
  decipher.setAuthTag(Buffer.from(authTag, 'base64url'));
  return JSON.parse(decipher.update(ciphertext, 'base64url', 'utf8') + decipher.final('utf8')) as Credentials;
}

/** A replay grants nothing new: it repeats a token, and only while that token still works. */
async function findReply({ db, devices, now }: Context, keys: RequestKeys): Promise<Credentials | undefined> {
  const isFresh = gt(idempotentReplies.expiresAt, new Date(now()).toISOString());
  const [stored] = await db
    .select()
    .from(idempotentReplies)
    .where(and(eq(idempotentReplies.requestHash, keys.requestHash), isFresh));
  if (!stored) return undefined;
  const reply = decryptReply(stored.encryptedReply, keys.encryptionKey);
  if (!(await devices.load(hashSecret(reply.token)))) throw createRevocationError('removed');
  return reply;
}

function createReplyStore({ requestHash, encryptionKey }: RequestKeys): ReplyStore {
  return async ({ db, familyId, now }, reply) => {
    const isExpired = lte(idempotentReplies.expiresAt, new Date(now).toISOString());
    await db.delete(idempotentReplies).where(and(eq(idempotentReplies.requestHash, requestHash), isExpired));
    await db.insert(idempotentReplies).values({
      requestHash,
      familyId,
      encryptedReply: encryptReply(reply, encryptionKey),
      expiresAt: new Date(now + REPLAY_WINDOW_MS).toISOString(),
    });
    await markDeviceUnconfirmed(db, reply.token);
    return reply;
  };
}

/** Runs `signIn`, unless the same request has succeeded within the replay window. */
export async function runIdempotently<Reply extends Credentials>(
  context: Context,
  request: SignInRequest,
  signIn: (storeReply: ReplyStore) => Promise<Reply>,
): Promise<Reply> {
  const idempotencyKey = request.headers['idempotency-key'];
  if (!idempotencyKey) return signIn(skipStoringReply);
  const keys = deriveKeys(idempotencyKey, request);
  const earlierReply = await findReply(context, keys);
  if (earlierReply) return earlierReply as Reply;
  try {
    return await signIn(createReplyStore(keys));
  } catch (error) {
    // A concurrent copy of the request may have used the code, or stored its reply first.
    const concurrentReply = await findReply(context, keys);
    if (!concurrentReply) throw error;
    return concurrentReply as Reply;
  }
}
