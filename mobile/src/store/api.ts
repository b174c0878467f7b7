import { errorReply } from '@cleatbook/domain/errors';
import type { AccessSnapshot } from '@cleatbook/domain/family/access-snapshot';
import { type PullReply, type PullRequest, pushReply, type PushReply } from '@cleatbook/domain/sync/protocol';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { type AxiosError, type AxiosInstance, create } from 'axios';
import { z } from 'zod';
import { UserFacingError } from '@/services/user-facing-error';

const TIMEOUT_MS = 20_000;
/** A page or batch that takes longer is retried at a quarter of its size. */
const SYNC_TIMEOUT_MS = 30_000;

export class ApiError extends UserFacingError {
  readonly code: string;
  /** Absent when our server was not reached. */
  readonly status: number | undefined;

  constructor(code: string, message: string, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

const unreachable = (): ApiError =>
  new ApiError('offline', 'Can’t reach the server. Check your connection and try again.');

/** A refusal that is not in our server's words comes from something in between, such as a Wi-Fi sign-in page. */
export function apiErrorFor(status: number | undefined, body: unknown): ApiError {
  const { data } = errorReply.safeParse(body);
  if (data) return new ApiError(data.code, data.message, status);
  return status && status >= 500
    ? new ApiError('serverError', 'The server had a problem. Try again soon.', status)
    : unreachable();
}

/** A Wi-Fi sign-in page answers 200 to anything, and must not pass for the server. */
export function parseResponse<Reply>(schema: z.ZodType<Reply>, { data }: { data: unknown }): Reply {
  const reply = schema.safeParse(data);
  if (!reply.success) throw unreachable();
  return reply.data;
}

/** Every failure is an `ApiError`. */
export function createHttp(
  serverUrl: string,
  token?: string,
  onUnauthorized?: (error: ApiError) => void,
): AxiosInstance {
  const http = create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(undefined, ({ response }: AxiosError) => {
    const error = apiErrorFor(response?.status, response?.data);
    if (error.status === 401) onUnauthorized?.(error);
    throw error;
  });
  return http;
}

export interface SyncApi {
  push(records: readonly SyncRecord[], signal?: AbortSignal): Promise<PushReply>;
  pull(request: PullRequest, signal?: AbortSignal): Promise<PullReply>;
  /** Has no effect unless the server knows this phone as a parent's. */
  reapplyRemovals(snapshot: AccessSnapshot, signal?: AbortSignal): Promise<void>;
}

export function createSyncApi(http: AxiosInstance): SyncApi {
  return {
    async push(records, signal) {
      return parseResponse(pushReply, await http.post('/sync/push', records, { signal, timeout: SYNC_TIMEOUT_MS }));
    },
    async reapplyRemovals(snapshot, signal) {
      try {
        parseResponse(z.object({}), await http.post('/families/reapply-removals', snapshot, { signal }));
      } catch (error) {
        // A 1.0 server has no such route.
        if (!(error instanceof ApiError && ['parentOnly', 'notFound'].includes(error.code))) throw error;
      }
    },
    async pull(params, signal) {
      const { data } = await http.get<PullReply | null>('/sync/pull', { params, signal, timeout: SYNC_TIMEOUT_MS });
      if (!Array.isArray(data?.records)) throw unreachable();
      return data;
    },
  };
}
