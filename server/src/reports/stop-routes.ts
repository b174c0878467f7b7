import { recordId } from '@cleatbook/domain/records/fields';
import { html } from '@cleatbook/domain/reports/html';
import { ACCENT, heading, INK, page } from '@cleatbook/domain/reports/page';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { reportConsents } from '../db/tables/reports';
import { storeReportStop } from '../family/report-stops';
import type { Api } from '../http/api';
import { markStopped } from './consent';

function notice(title: string, text: string, button?: { title: string; action: string }): string {
  const form =
    button &&
    html`<form method="post" action="${button.action}">
      <button
        style="width:100%;min-height:56px;border:0;border-radius:28px;background:${ACCENT};color:${INK};font:inherit;font-weight:700"
      >
        ${button.title}
      </button>
    </form>`;
  return page(
    title,
    html`${heading('Cleatbook', title)}
      <p style="margin:20px 0">${text}</p>
      ${form}`,
  );
}

// A link can be forwarded, so these pages name nobody.
const QUESTION = notice(
  'Stop These Reports?',
  'Cleatbook sends you one family’s soccer reports. If you stop them, the family will see that you did.',
  { title: 'Stop Reports', action: '?undo=false' },
);
const STOPPED = notice('Reports Stopped', 'Cleatbook will send no more of this family’s reports to this address.', {
  title: 'Get Them Again',
  action: '?undo=true',
});
const RESUMED = notice('Reports Are On Again', 'The next one will come as usual.');
const UNKNOWN = notice(
  'This Link Does Not Work',
  'Check that you opened all of it. If the family has left Cleatbook, their reports have stopped already.',
);

const params = z.object({ token: recordId });

export function registerStopRoutes(api: Api, { db, write }: Context): void {
  const find = async (token: string): Promise<typeof reportConsents.$inferSelect | undefined> =>
    (await db.select().from(reportConsents).where(eq(reportConsents.token, token)))[0];
  const show = (reply: FastifyReply, markup: string): FastifyReply =>
    reply
      .status(markup === UNKNOWN ? 404 : 200)
      .type('text/html; charset=utf-8')
      .send(markup);

  // A mail program posts a form of either kind. The link says all that matters.
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, done) => done(null));

  api.get(
    '/stop/:token',
    { config: { access: 'public' }, schema: { summary: 'Ask a coach whether to stop a family’s reports', params } },
    async (request, reply) => {
      const consent = await find(request.params.token);
      return show(reply, consent ? (consent.isStopped ? STOPPED : QUESTION) : UNKNOWN);
    },
  );

  api.post(
    '/stop/:token',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Stop a family’s reports to one address',
        params,
        querystring: z.object({ undo: z.stringbool().default(false).describe('Starts them again.') }),
      },
    },
    async ({ params: { token }, query: { undo } }, reply) => {
      const consent = await find(token);
      if (!consent) return show(reply, UNKNOWN);
      await write(consent.familyId, async (family) => {
        await family.db.update(reportConsents).set({ isStopped: !undo }).where(eq(reportConsents.token, token));
        await storeReportStop(family, consent.addressHash, !undo);
        await markStopped(family);
      });
      return show(reply, undo ? RESUMED : STOPPED);
    },
  );
}
