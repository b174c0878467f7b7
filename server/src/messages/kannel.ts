import { isGsm7 } from '@cleatbook/domain/sms';
import axios from 'axios';
import { type Channel, SendFailure, type Text } from './channels';

const TIMEOUT_MS = 15_000;

/** Kannel's `sendsms`. The address carries the login, and whatever else the operator's gateway needs, such as `from`. */
export function kannelChannel(gatewayUrl: string): Channel<Text> {
  return {
    async send({ to, text }) {
      const url = new URL(gatewayUrl);
      for (const [name, value] of Object.entries({ to, text, charset: 'UTF-8', coding: isGsm7(text) ? '0' : '2' }))
        url.searchParams.set(name, value);
      const { status } = await axios
        .get(url.href, { timeout: TIMEOUT_MS, maxRedirects: 0, proxy: false, validateStatus: null })
        .catch((cause: unknown) => {
          throw new SendFailure('The text gateway could not be reached.', true, { cause });
        });
      if (status === 202) return;
      const options = { cause: { code: status } };
      if (status >= 500) throw new SendFailure('The text gateway is busy.', true, options);
      const refused = status === 403 ? 'this server’s login' : 'the message';
      throw new SendFailure(`The text gateway refused ${refused}.`, false, options);
    },
  };
}
