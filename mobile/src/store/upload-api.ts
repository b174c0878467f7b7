import { clipCheckReply, uploadReply } from '@cleatbook/domain/videos/clips';
import type { ClipAddress } from '@/services/clips';
import { apiErrorFor } from './api';
import type { Session } from './session';

const pathOf = (videoId: string, call: string): string => `/videos/${encodeURIComponent(videoId)}/${call}`;

/** For the uploader and the player, which make their own requests. */
export function clipAddress({ http, token }: Session, videoId: string, call: 'upload' | 'stream'): ClipAddress {
  return { uri: http.getUri({ url: pathOf(videoId, call) }), headers: { Authorization: `Bearer ${token}` } };
}

/** Throws the server's refusal, if it has one, before any mobile data is spent on the clip. */
export async function serverWantsClip(
  { http }: Session,
  videoId: string,
  bytes: number,
  signal: AbortSignal,
): Promise<boolean> {
  const reply = await http.post<unknown>(pathOf(videoId, 'check'), { bytes }, { signal });
  const { data } = clipCheckReply.safeParse(reply.data);
  if (!data) throw apiErrorFor(reply.status, reply.data);
  return !data.storageKey;
}

/** The uploader resolves whatever the answer, even a Wi-Fi sign-in page. */
export function assertUploaded({ status, body }: { status: number; body: string }): void {
  const reply: unknown = JSON.parse(body);
  if (!uploadReply.safeParse(reply).success) throw apiErrorFor(status, reply);
}
