import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { html } from '@cleatbook/domain/reports/html';
import { renderHeading, renderPage } from '@cleatbook/domain/reports/page';
import type { Channels, Mail } from '@cleatbook/server/messages/channels';

type Message = Pick<Mail, 'to' | 'subject' | 'text' | 'html'> & { at: Date };

export interface Outbox {
  url: string;
  channels: Channels;
}

function render(messages: readonly Message[]): string {
  const items = messages.map(
    ({ to, subject, text, html: markup, at }) =>
      html`<h2 style="margin:32px 0 0;font-size:18px">${subject}</h2>
        <div>To ${to}, at ${at.toLocaleTimeString()}</div>
        <pre style="white-space:pre-wrap">${text}</pre>
        ${markup && html`<iframe title="${subject}" sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="${`<base target="_blank">${markup}`}" width="100%" height="560"></iframe>`}`,
  );
  return renderPage(
    'Outbox',
    html`${renderHeading('Cleatbook in development', 'Outbox')}
      <p>Mail and texts land here, newest first, and go nowhere else. Reload for new ones.</p>
      ${items}`,
  );
}

/** Stand-ins for mail and texts. Their page holds invite codes, so it has a loopback port of its own. */
export async function startOutbox(): Promise<Outbox> {
  const messages: Message[] = [];
  const server = createServer((request, response) => {
    if (!/^(localhost|127\.0\.0\.1):\d+$/.test(request.headers.host ?? '')) response.writeHead(404).end();
    else response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' }).end(render(messages));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    channels: {
      mail: { send: async (mail) => void messages.unshift({ ...mail, at: new Date() }) },
      sms: { send: async (text) => void messages.unshift({ ...text, subject: 'Text message', at: new Date() }) },
    },
  };
}
