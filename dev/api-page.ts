import { getDefinition, RECORD_TYPES, type RecordType } from '@cleatbook/domain/records/registry';
import { buildServer } from '@cleatbook/server/server';
import { readSettings } from '@cleatbook/server/settings';
import type { RouteOptions } from 'fastify';
import { format } from 'prettier';
import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;

const INTRODUCTION = `# API

\`npm run docs:api\` writes this page from the server's schemas.

Bodies and replies are JSON unless a call says otherwise. A call that is not public needs \`Authorization: Bearer <token>\`. [Sync](sync.md) explains cursors and conflicts, and [AUTH.md](../AUTH.md) tokens and roles.

An error is \`{code, message}\`, where \`message\` is a sentence for the user.

| Status | Meaning |
| - | - |
| 400, 409, 415, 422 | The call cannot be carried out as it is. |
| 401 | The token does not work. With the code \`removed\` or \`familyDeleted\`, it never will again. |
| 403 | Only a parent may do this. |
| 404 | It is not there, or not in the caller's family. |
| 408 | The body stalled for 30 seconds, or took over 5 minutes. |
| 413 | Too large. A body may have 64 kB unless its call says otherwise. |
| 429 | Too many. \`Retry-After\` gives the wait in seconds. |
| 503 | With the code \`busy\`, nothing was stored. \`Retry-After\` gives the wait in seconds. |
| 5xx | The server or its database has a problem. Try again later. |`;

function jsonSchema(schema: unknown): Schema {
  return z.toJSONSchema(schema as z.ZodType, { io: 'input', unrepresentable: 'any' });
}

function describe(schema: Schema): string {
  const { type, anyOf, items, properties, minimum, maximum, maxLength, maxItems } = schema;
  if (anyOf)
    return anyOf
      .filter((option) => option.type !== 'null')
      .map(describe)
      .join(' or ');
  if (schema.enum) return schema.enum.map((value) => `\`${value}\``).join(', ');
  if (type === 'array') return `list${maxItems ? ` (up to ${maxItems})` : ''} of ${describe(items as Schema)}`;
  if (properties) return 'updatedAt' in properties ? 'record' : `\`{${Object.keys(properties).join(', ')}}\``;
  if (maximum !== undefined && maximum < Number.MAX_SAFE_INTEGER) return `${type}, ${minimum}–${maximum}`;
  return schema.format ?? `${[type ?? 'record'].flat()[0]}${maxLength ? `, up to ${maxLength}` : ''}`;
}

function rows(place: string, given: unknown, isAlwaysOptional = false): string[] {
  if (!given) return [];
  const schema = jsonSchema(given);
  if (!schema.properties) return [`| ${place} | | ${describe(schema)} |`];
  return Object.entries(schema.properties as Record<string, Schema>).map(([name, field]) => {
    const mark = schema.required?.includes(name) && !isAlwaysOptional ? '' : '?';
    return `| ${place} | \`${name}${mark}\` | ${[describe(field), field.description].filter(Boolean).join('. ')} |`;
  });
}

const table = (head: string, lines: string[]): string =>
  lines.length > 0 ? [`| ${head} | Field | Value |`, '| - | - | - |', ...lines].join('\n') : '';

function callSection({ method, url, config, schema = {}, bodyLimit }: RouteOptions): string {
  const who = { public: 'Public', parent: 'For a parent', member: 'For any member' }[config?.access ?? 'member'];
  const limit = bodyLimit ? ` Takes up to ${Math.round(bodyLimit / 2 ** 20)} MB.` : '';
  const reply = (schema.response as Record<number, unknown> | undefined)?.[200];
  const fields = [...rows('query', schema.querystring), ...rows('body', schema.body), ...rows('reply', reply)];
  return `### \`${method} ${url.replace(/:(\w+)/, '{$1}')}\`\n\n${schema.summary}. ${who}.${limit}\n\n${table('In', fields)}`;
}

function recordSection(type: RecordType): string {
  const { fields, serverFields, writer = 'member' } = getDefinition(type);
  return `### \`${type}\`\n\n${table('Written by', [...rows(writer, fields), ...rows('server', serverFields, true)])}`;
}

/** The server is built and never started, so this needs no database. */
export async function apiPage(): Promise<string> {
  const routes: RouteOptions[] = [];
  await buildServer({
    settings: readSettings({ DATABASE_URL: 'postgres://localhost/unused' }),
    channels: {},
    now: Date.now,
    logTo: process.stderr,
    extend: async (http) => void http.addHook('onRoute', (route) => void routes.push({ ...route })),
  });
  const calls = routes.filter(({ method }) => method !== 'HEAD').map(callSection);
  const records = [
    '## Records',
    'Each also has `recordType`, `id`, `updatedAt`, `updatedBy` and `deleted`.',
    ...RECORD_TYPES.map(recordSection),
  ];
  return format([INTRODUCTION, '## Calls', 'A field marked `?` may be left out.', ...calls, ...records].join('\n\n'), {
    parser: 'markdown',
  });
}
