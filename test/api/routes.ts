import { MOCK_FEEDS_ONLY, serveFeed, vcalendar, vevent } from '../support/calendars';
import { addMember, createFamily } from '../support/client';
import { CLIP, clipRecord, formWith, uploadClip } from '../support/clips';
import { record, VALID_FIELDS } from '../support/records';
import { startServer } from '../support/server';

export interface Route {
  /** Who may call it on another member's things. */
  access: 'public' | 'member' | 'parent';
  /** Whether it names something of one family, so that another family's parent finds nothing. */
  names?: boolean;
  param?: string;
  query?: string;
  body?: unknown;
}

const CALENDAR = vcalendar(vevent('cup', ':20270313T150000Z', 'Cup Game'));
const ROUTES = {
  'GET /health': { access: 'public' },
  'POST /families': { access: 'public', body: { ...VALID_FIELDS.family, ...VALID_FIELDS.member } },
  'POST /families/join': { access: 'public', body: { code: '000000', displayName: 'Kai' } },
  'POST /families/recover': { access: 'public', body: { recoveryKey: '2'.repeat(26), displayName: 'Kai' } },
  'POST /families/recover/parents': { access: 'public', body: { recoveryKey: '2'.repeat(26) } },
  'GET /stop/:token': { access: 'public', param: 'none' },
  'POST /stop/:token': { access: 'public', param: 'none' },
  'GET /stop/:token/*': { access: 'public', param: 'abc' },
  'GET /confirm/:token': { access: 'public', param: 'none' },
  'POST /confirm/:token': { access: 'public', param: 'none' },
  'GET /confirm/:token/*': { access: 'public', param: 'abc' },
  'GET /sync/pull': { access: 'member' },
  'POST /sync/push': { access: 'member', body: [record('gameReview', { id: 'game', reflection: 'Fun' })] },
  'POST /videos/:id/check': { access: 'member', names: true, param: 'clip', body: { bytes: 100 } },
  'POST /videos/:id/pieces': {
    access: 'member',
    names: true,
    param: 'resumed',
    query: `?uploadId=upload&bytes=${CLIP.length}&offset=0`,
    body: new Blob([CLIP], { type: 'application/octet-stream' }),
  },
  'POST /videos/:id/upload': { access: 'member', names: true, param: 'unsent', body: formWith(CLIP) },
  'GET /videos/:id/stream': { access: 'member', names: true, param: 'clip' },
  'POST /calendars/preview': { access: 'member', body: new Blob([CALENDAR], { type: 'text/calendar' }) },
  'POST /calendars': { access: 'parent', names: true, body: { ...VALID_FIELDS.calendarFeed, text: CALENDAR } },
  'POST /families/invites': { access: 'parent', body: { role: 'parent', email: 'kai@family.example' } },
  'GET /families/invites': { access: 'parent' },
  'DELETE /families/invites': { access: 'parent' },
  'GET /devices': { access: 'member' },
  'PUT /devices/current': { access: 'member', body: { kind: 'iphone' } },
  'POST /families/recovery-key': { access: 'parent' },
  'PUT /report-schedules/:athleteId': {
    access: 'parent',
    names: true,
    param: 'sam',
    body: { ...VALID_FIELDS.reportSchedule, replyTo: 'alex@family.example' },
  },
  'POST /report-schedules/:athleteId/send': { access: 'parent', names: true, param: 'sam' },
  'POST /report-schedules/:athleteId/confirmation': { access: 'parent', names: true, param: 'sam' },
} satisfies Record<string, Route>;

/** A server with one family that has some of everything, and a call to each route that its parent could make. */
export async function startWithEveryRoute() {
  const served: string[] = [];
  const feed = await serveFeed(CALENDAR);
  const server = await startServer({
    now: () => Date.UTC(2027, 2, 10),
    feedPolicy: MOCK_FEEDS_ONLY,
    extend: async (http) =>
      void http.addHook('onRoute', ({ method, url }) => void (method === 'HEAD' || served.push(`${method} ${url}`))),
  });
  const parent = await createFamily(server);
  const { memberId } = await addMember(server, parent, 'athlete');
  await parent.push(
    record('athlete', { name: 'Secret Sam' }),
    clipRecord({ id: 'clip' }),
    clipRecord({ id: 'unsent' }),
    clipRecord({ id: 'resumed' }),
  );
  await uploadClip(server, parent, 'clip');
  const calendar = await parent.call('POST', '/calendars', { ...VALID_FIELDS.calendarFeed, url: feed.url });

  const { body: key } = await parent.call('POST', '/families/recovery-key', { needsConfirmation: true });
  const spare = await addMember(server, parent, 'athlete');
  const { body: spareDevice } = await spare.call('PUT', '/devices/current', { kind: 'android' });
  const removals = { members: [], removedMemberIds: [spare.memberId], revokedDeviceIds: [spareDevice.id] };

  const routes: Record<string, Route> = {
    // These three come first, because later calls void the invite and the key.
    'POST /families/invites/send': {
      access: 'parent',
      names: true,
      body: { code: parent.inviteCode, email: 'kai@family.example' },
    },
    'DELETE /families/invites/:id': { access: 'parent', names: true, param: parent.inviteId },
    'POST /families/recovery-key/confirm': { access: 'parent', names: true, body: { keyId: key.keyId } },
    ...ROUTES,
    'POST /calendars/preview-link': { access: 'parent', body: { url: feed.url } },
    'POST /calendars/:id/refresh': { access: 'parent', names: true, param: calendar.body.id },
    'DELETE /devices/:id': { access: 'parent', names: true, param: spareDevice.id },
    'POST /families/reapply-removals': { access: 'parent', body: removals },
    'PUT /members/:id/role': { access: 'parent', names: true, param: memberId, body: { role: 'parent' } },
    'DELETE /members/:id': { access: 'parent', names: true, param: memberId },
    'DELETE /families/:id': { access: 'parent', names: true, param: parent.familyId },
  };

  async function send(name: string, token: string | undefined, changes: Partial<Route> = {}) {
    const { param = '', query = '', body } = { ...routes[name], ...changes };
    const [method, path] = name.split(' ');
    const isRaw = body === undefined || body instanceof Blob || body instanceof FormData;
    const response = await fetch(server.url + path!.replace(/:\w+/, () => param) + query, {
      method,
      headers: token ? { authorization: `Bearer ${token}` } : {},
      body: isRaw ? body : new Blob([JSON.stringify(body)], { type: 'application/json' }),
      signal: AbortSignal.timeout(30_000),
    });
    return { status: response.status, text: await response.text() };
  }
  return { server, parent, routes, served, send, stop: () => server.stop().then(() => feed.stop()) };
}
