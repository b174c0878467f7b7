import type { Dice } from '@cleatbook/dev/sample/dice';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

const sendRequest = axios.getAdapter('http');

interface Connection {
  isDown(): boolean;
  /** Runs between the server's handling of a request and the phone's receiving its response. */
  onInFlight(): Promise<void>;
}

/** An adapter that loses requests and responses, replays old pushes, and sometimes answers with a 401 or a 5xx. */
export function createFaultyAdapter(
  random: Dice,
  sentPushes: InternalAxiosRequestConfig[],
  connection: Connection,
): AxiosAdapter {
  return async (config) => {
    const networkError = new AxiosError('Network Error');
    const createHttpError = (status: number, code: string) =>
      new AxiosError(code, code, config, {}, { status, data: { code, message: code }, headers: {} } as never);
    if (connection.isDown() || random.chance(6)) throw networkError;
    if (random.chance(3)) throw createHttpError(503, 'serverError');
    if (random.chance(2)) throw createHttpError(401, 'unauthorized');

    if (config.method === 'post') sentPushes.push(config);
    const response = await sendRequest(config);
    if (sentPushes.length > 0 && random.chance(10)) await Promise.allSettled([sendRequest(random.pick(sentPushes))]);
    await connection.onInFlight();
    if (connection.isDown() || random.chance(10)) throw networkError;
    if (random.chance(3)) throw createHttpError(502, 'serverError');
    return response;
  };
}
