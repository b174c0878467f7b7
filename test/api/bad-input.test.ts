import { request } from 'node:http';
import { getDefinition, RECORD_TYPES } from '@cleatbook/domain/records/registry';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { record } from '../support/records';
import { type Route, startWithEveryRoute } from './routes';

const { server, parent, routes, send, stop } = await startWithEveryRoute();
afterAll(stop);

const notText = fc.constantFrom<unknown>(
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  1e308,
  5e-324,
  [],
  [[]],
  [null],
  {},
  { toString: 1 },
  Array(300).fill(1),
);
const oddText = fc.constantFrom(
  '',
  ' ',
  '\0',
  'a\uD83D',
  "'; --",
  'x'.repeat(5000),
  '0000-00-00',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59.999999Z',
  '25:61',
);
const junk = fc.oneof(notText, oddText, fc.jsonValue({ maxDepth: 2 }));

/** No text goes into a `url`, so that the server is never asked to fetch anything but the mock feed. */
const withOneBadField = (valid: object, fields = Object.keys(valid)) =>
  fc
    .constantFrom(...fields)
    .chain((field) => (field === 'url' ? notText : junk).map((value) => ({ ...valid, [field]: value })));

const rawBody = fc
  .tuple(
    fc.oneof(
      fc.uint8Array(),
      fc.constantFrom(
        '',
        '{',
        '['.repeat(20_000),
        '{"__proto__":{"a":1}}',
        'BEGIN:VCALENDAR\nBEGIN:VEVENT',
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nhalf',
      ),
    ),
    fc.constantFrom(
      'application/json',
      'text/calendar',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
      'nonsense',
      '',
    ),
  )
  .map(([bytes, type]) => new Blob([bytes], { type }));
const badParam = fc.constantFrom('%00', '%', '%F0%9F', '..%2F..', "'", 'x'.repeat(190), 'x'.repeat(5000));

const { pool } = server.context;
const { rows: tables } = await pool.query(
  `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
);
/** A prepared statement, since planning it takes longer than running it. */
const allRowsQuery = {
  name: 'all-rows',
  text: tables.map(({ tablename }) => `select t::text from ${tablename} t`).join(' union all ') + ' order by 1',
};

async function readAllRows() {
  return (await pool.query(allRowsQuery)).rows;
}

test.each(Object.entries(routes).filter(([name, { param }]) => param || !name.startsWith('GET')))(
  '%s answers bad input with no 5xx, no hang and no partial write',
  async (name, { body, param }) => {
    const isJson = body?.constructor === Object;
    const bodies = name.startsWith('GET')
      ? fc.constant(undefined)
      : fc.oneof(junk, rawBody, ...(isJson ? [{ arbitrary: withOneBadField(body as object), weight: 3 }] : []));
    // A delete that worked would leave the later calls nothing to act on.
    const params = name.startsWith('DELETE')
      ? badParam
      : fc.oneof(badParam, { arbitrary: fc.constant(param), weight: 3 });
    let before = await readAllRows();
    const property = fc.asyncProperty(fc.record<Partial<Route>>({ body: bodies, param: params }), async (changes) => {
      const { status, text } = await send(name, parent.token, changes);
      const after = await readAllRows();
      expect(status, text).toBeLessThan(500);
      if (status >= 400) expect(after).toEqual(before);
      if (status >= 400 && !/\/(stop|confirm)\/:token/.test(name))
        expect(JSON.parse(text)).toEqual({ code: expect.any(String), message: expect.stringMatching(/\w/) });
      before = after;
    });
    await fc.assert(property, { numRuns: 40 });
  },
);

test('in a push with bad fields of every type, each record is stored whole or rejected with a reason', async () => {
  const stamps = fc.record({
    fields: junk,
    prose: fc.record({ notes: fc.record({ at: junk, from: junk, others: junk }) }),
  });
  const records = RECORD_TYPES.flatMap((type) => [
    withOneBadField(record(type, { isRestored: true }), [
      'id',
      'updatedAt',
      'deleted',
      'stamps',
      'recordType',
      ...Object.keys(getDefinition(type).fields.shape),
    ]),
    stamps.map((bad) => record(type, { stamps: bad })),
  ]);
  let count = 0;
  const property = fc.asyncProperty(
    fc.array(fc.oneof(...records), { minLength: 60, maxLength: 60 }),
    async (generated) => {
      const batch = generated.map((each: any) => ({
        ...each,
        id: typeof each.id === 'string' ? `${count++}${each.id}` : each.id,
      }));
      const { cursor } = await parent.push();
      const { rejected } = await parent.push(...batch);
      const stored = (await parent.pull(cursor)).records.filter(({ id }) => batch.some((pushed) => pushed.id === id));
      expect(stored.length + rejected.length).toBe(batch.length);
      for (const { reason } of rejected) expect(reason).toMatch(/\w/);
      for (const each of stored.filter(({ deleted }) => !deleted))
        expect(getDefinition(each.recordType)?.fields.safeParse(each).error).toBeUndefined();
    },
  );
  await fc.assert(property, { numRuns: 60 });
});

test.each(Object.keys(routes).filter((name) => !name.startsWith('GET')))(
  '%s refuses a gigabyte before it is sent',
  async (name) => {
    const [method, path] = name.split(' ');
    const type = routes[name]!.body instanceof FormData ? 'multipart/form-data; boundary=x' : 'application/json';
    const headers = { authorization: `Bearer ${parent.token}`, 'content-type': type, 'content-length': 2 ** 30 };
    const status = await new Promise((resolve, reject) => {
      const sending = request(
        server.url + path!.replace(/:\w+/, routes[name]!.param!),
        { method, headers },
        ({ statusCode }) => {
          resolve(statusCode);
          sending.destroy();
        },
      );
      sending.on('error', reject).write('[');
    });
    expect(status).toBe(413);
  },
);
