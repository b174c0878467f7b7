import type { Dice } from '@cleatbook/dev/sample/dice';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

const deliver = axios.getAdapter('http');

interface Line {
  isDown(): boolean;
  /** Life goes on while a call is in the air. */
  meanwhile(): Promise<void>;
}

/** A network that loses requests and replies, repeats old ones, and answers with a 401 or a 5xx now and then. */
export function badNetwork(dice: Dice, pushes: InternalAxiosRequestConfig[], line: Line): AxiosAdapter {
  return async (config) => {
    const lost = new AxiosError('Network Error');
    const refused = (status: number, code: string) =>
      new AxiosError(code, code, config, {}, { status, data: { code, message: code }, headers: {} } as never);
    if (line.isDown() || dice.chance(6)) throw lost;
    if (dice.chance(3)) throw refused(503, 'serverError');
    if (dice.chance(2)) throw refused(401, 'unauthorized');

    if (config.method === 'post') pushes.push(config);
    const reply = await deliver(config);
    if (pushes.length > 0 && dice.chance(10)) await Promise.allSettled([deliver(dice.pick(pushes))]);
    await line.meanwhile();
    if (line.isDown() || dice.chance(10)) throw lost;
    if (dice.chance(3)) throw refused(502, 'serverError');
    return reply;
  };
}
