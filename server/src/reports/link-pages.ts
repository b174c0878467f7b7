import { randomBytes } from 'node:crypto';
import { html } from '@cleatbook/domain/reports/html';
import { PAGE_COLOR, renderHeading, renderPage } from '@cleatbook/domain/reports/page';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Api } from '../http/api';
import { SendFailure } from '../messages/channels';
import type { Settings } from '../settings';

/** 96 bits, in characters that no messaging app leaves off the end of a link. */
const TOKEN_BYTES = 12;
const BUTTON_STYLE = `width:100%;min-height:56px;border:0;border-radius:28px;background:${PAGE_COLOR.accent};color:${PAGE_COLOR.ink};font:inherit;font-weight:700`;

type LinkPath = '/stop' | '/confirm';

/** What a link in a message opens. A link can be forwarded, so a page names nobody. */
export interface LinkPage {
  title: string;
  text: string;
  /** Posts to the page's own path, with `query`. Mail scanners follow links, so only a POST changes anything. */
  button?: { title: string; query: string };
  status?: number;
}

/** Messaging apps take the punctuation after a link for a part of it. */
export const linkParams = z.object({
  token: z.string().overwrite((text) => /^[\da-f]*/.exec(text.toLowerCase())?.[0] ?? ''),
});

export function createToken(): string {
  return randomBytes(TOKEN_BYTES).toString('hex');
}

export function createLink({ PUBLIC_URL }: Settings, path: LinkPath, token: string): string {
  if (!PUBLIC_URL) throw new SendFailure('This server is not set up to send reports.', 'permanent');
  return `${PUBLIC_URL.replace(/\/$/, '')}${path}/${token}`;
}

export function sendPage(reply: FastifyReply, { title, text, button, status = 200 }: LinkPage): FastifyReply {
  const body = html`${renderHeading('Cleatbook', title)}
    <p style="margin:20px 0">${text}</p>
    ${button && html`<form method="post" action="?${button.query}"><button style="${BUTTON_STYLE}">${button.title}</button></form>`}`;
  return reply.status(status).type('text/html; charset=utf-8').send(renderPage(title, body));
}

export function registerTrailingSlashRedirect(api: Api, path: LinkPath): void {
  api.get(
    `${path}/:token/*`,
    {
      config: { access: 'public' },
      schema: { summary: 'Redirect a link that has a slash after its token', params: linkParams },
    },
    // Relative, since PUBLIC_URL may have a path.
    ({ params }, reply) => reply.redirect(`../${params.token}`),
  );
}
