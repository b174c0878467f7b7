import type { FastifyInstance } from 'fastify';
import { createTooLargeError } from './errors';

/** Keys count too. A full push of real records has about 30,000. Parsing takes time and memory per value, not per byte. */
const MAX_VALUE_COUNT = 250_000;

const [QUOTE, BACKSLASH, COMMA, COLON, OPEN_BRACKET, OPEN_BRACE] = Buffer.from('"\\,:[{');

/** Counts separators and containers outside strings, without allocating. */
function hasTooManyValues(json: Buffer): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_VALUE_COUNT; index++) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) index++;
    else if (!isInString && (byte === COMMA || byte === COLON || byte === OPEN_BRACKET || byte === OPEN_BRACE))
      valueCount++;
  }
  return valueCount > MAX_VALUE_COUNT;
}

/** Fastify's own parser, behind a check that the body cannot block the event loop or exhaust the heap. */
export function registerJsonParser(api: FastifyInstance): void {
  // With the default, 'error', one `__proto__` key would fail a whole push.
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.addContentTypeParser<Buffer>('application/json', { parseAs: 'buffer' }, (request, body, done) => {
    if (hasTooManyValues(body)) done(createTooLargeError());
    else void parseJson(request, body.toString(), done);
  });
}
