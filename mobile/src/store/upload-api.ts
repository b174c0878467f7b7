import { type UploadStatus, uploadStatus } from '@cleatbook/domain/videos/clips';
import type { ClipAddress } from '@/services/clips';
import { apiErrorFor } from './api';
import type { Session } from './session';
import type { PreparedClip } from './settings/videos';

const getPath = (videoId: string, action: string): string => `/videos/${encodeURIComponent(videoId)}/${action}`;

/** For the native uploader, downloader and player, which make their own requests. */
function createAddress({ http, token }: Session, url: string, params?: object): ClipAddress {
  return { uri: http.getUri({ url, params }), headers: { Authorization: `Bearer ${token}` } };
}

export function getStreamAddress(session: Session, videoId: string): ClipAddress {
  return createAddress(session, getPath(videoId, 'stream'));
}

export function getPieceAddress(session: Session, clip: PreparedClip, offset: number): ClipAddress {
  const { videoId, uploadId, byteCount } = clip;
  return createAddress(session, getPath(videoId, 'pieces'), { uploadId, bytes: byteCount, offset });
}

/** Throws an `ApiError` for any other reply, such as a refusal or a Wi-Fi sign-in page. */
export function parseUploadStatus(httpStatus: number, body: unknown): UploadStatus {
  const { data } = uploadStatus.safeParse(body);
  if (!data || (data.storageKey ?? data.receivedBytes) === undefined) throw apiErrorFor(httpStatus, body);
  return data;
}

/** Throws the server's refusal, if it has one, before any mobile data is spent on the clip. */
export async function fetchUploadStatus(
  { http }: Session,
  { videoId, uploadId, byteCount }: PreparedClip,
  signal: AbortSignal,
): Promise<UploadStatus> {
  const reply = await http.post<unknown>(getPath(videoId, 'check'), { uploadId, bytes: byteCount }, { signal });
  return parseUploadStatus(reply.status, reply.data);
}
