import { html, type Html } from './html';

export const PAGE_COLOR = {
  ink: '#2A2925',
  muted: '#55534E',
  rule: '#E6E4DE',
  panel: '#F3F1EC',
  display: '#121211',
  accent: '#FF6A1A',
  /** The accent for text, darkened to a contrast of 4.5 on white. */
  accentText: '#B93C08',
};

/** A PDF embeds the app's fonts under the first names. Mail and web pages fall back to the reader's own. */
export const PAGE_FONT = {
  text: 'Nunito,-apple-system,Roboto,Helvetica,Arial,sans-serif',
  mono: 'IBM Plex Mono,Menlo,Consolas,monospace',
  dotMatrix: 'Doto,Menlo,Consolas,monospace',
};

export function renderDocument(title: string, body: Html, styleSheet = ''): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}</title>
        ${styleSheet && { markup: `<style>${styleSheet}</style>` }}
      </head>
      <body style="margin:0;background:#FFFFFF;color:${PAGE_COLOR.ink}">
        ${body}
      </body>
    </html>`.markup;
}

/** A mail or a web page. Its styles are inline, since mail programs drop style sheets. */
export function renderPage(title: string, body: Html): string {
  const style = `max-width:560px;margin:0 auto;padding:24px 20px;font:16px/1.35 ${PAGE_FONT.text};overflow-wrap:anywhere`;
  return renderDocument(title, html`<div role="main" style="${style}">${body}</div>`);
}

export function renderHeading(caption: string, title: string): Html {
  return html`<div style="border-left:6px solid ${PAGE_COLOR.accent};padding-left:14px">
    <div style="font-size:14px;color:${PAGE_COLOR.muted}">${caption}</div>
    <h1 style="margin:0;padding-top:4px;font-size:30px;line-height:1.15">${title}</h1>
  </div>`;
}
