import { html, type Html } from './html';
import { moreLine, type Summary, type SummaryRow, type SummarySection } from './summary';

export const INK = '#2A2925';
export const ACCENT = '#FF6A1A';
/** The accent for text, darkened to a contrast of 4.5 on white. */
const ACCENT_TEXT = '#B93C08';
const MUTED = '#55534E';
const RULE = '#E6E4DE';
const TRENDS = { up: ACCENT_TEXT, down: INK };
const SMALL = `font-size:13px;color:${MUTED};`;
const ONE_LINE = 'white-space:nowrap;overflow:hidden;text-overflow:ellipsis;';

/** In points, on every side of a printed page. */
export const PAPER_MARGIN = 36;

/** Dark on white, in tables with inline styles, which is what mail programs keep. */
export function page(title: string, body: Html, width = 560): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>${title}</title>
        <style>
          @page {
            margin: ${PAPER_MARGIN}pt;
          }
          @media print {
            body > div {
              padding: 0 !important;
            }
            h1,
            p {
              max-height: 86px;
              overflow: hidden;
            }
          }
        </style>
      </head>
      <body style="margin:0;background:#FFFFFF">
        <div
          role="main"
          style="max-width:${width}px;margin:0 auto;padding:24px 20px;color:${INK};font:16px/1.35 -apple-system,Roboto,Helvetica,Arial,sans-serif;overflow-wrap:anywhere"
        >
          ${body}
        </div>
      </body>
    </html>`.markup;
}

export function heading(kind: string, title: string, size = 28): Html {
  return html`<div style="border-left:6px solid ${ACCENT};padding-left:14px">
    <div style="${SMALL}font-weight:600">${kind}</div>
    <h1 style="margin:0;padding-top:6px;font-size:${size}px;line-height:1.15">${title}</h1>
  </div>`;
}

function head({ kind, name, dates, lead, figures }: Summary): Html {
  const cells = figures.map(
    ({ value, title }) =>
      html`<td align="center" style="padding:12px 4px">
        <div style="font-size:24px;font-weight:700;white-space:nowrap">${value}</div>
        <div style="${SMALL}">${title}</div>
      </td>`,
  );
  return html`${heading(`${kind} · ${dates}`, name, name.length > 24 ? 22 : 34)}
    <p style="margin:14px 0">${lead}</p>
    <table role="presentation" width="100%" style="table-layout:fixed;border:1px solid ${RULE};border-radius:12px">
      <tr>
        ${cells}
      </tr>
    </table>`;
}

function valueCell({ value, trend }: SummaryRow, style: string): Html {
  const color = trend ? TRENDS[trend] : INK;
  return html`<td align="right" style="${style}padding-left:12px;white-space:nowrap;font-weight:600;color:${color}">
    ${value}
  </td>`;
}

function stackedRow(row: SummaryRow): Html {
  const cell = `padding:8px 0;border-top:1px solid ${RULE};vertical-align:top;`;
  return html`<tr>
    <td style="${cell}">${row.title}${row.detail && html`<div style="${SMALL}">${row.detail}</div>`}</td>
    ${valueCell(row, cell)}
  </tr>`;
}

/** One line of a fixed height whatever was typed, so that a bounded number of rows fits a sheet of paper. */
function paperRow(row: SummaryRow): Html {
  const cell = `padding:0;border-top:1px solid ${RULE};font-size:14px;line-height:25px;`;
  const detail = row.url ? html`<a href="${row.url}" style="color:${ACCENT_TEXT}">${row.url}</a>` : row.detail;
  return html`<tr>
    <td style="${cell}width:100%;max-width:0">
      <div style="display:flex;gap:10px;height:25px">
        <span style="${ONE_LINE}">${row.title}</span>
        <span style="${SMALL}${ONE_LINE}flex:none;max-width:70%">${detail}</span>
      </div>
    </td>
    ${valueCell(row, cell)}
  </tr>`;
}

function sectionOf({ title, note, rows, more }: SummarySection, toRow: (row: SummaryRow) => Html): Html {
  return html`<h2 style="margin:18px 0 6px;font-size:17px">
      ${title}&nbsp; <span style="${SMALL}font-weight:400">${note}</span>
    </h2>
    <table role="presentation" width="100%" style="border-collapse:collapse">
      ${rows.map(toRow)}
    </table>
    ${more > 0 && html`<div style="${SMALL}">${moreLine(more)}</div>`}`;
}

export function mailHtml(summary: Summary, reason: string, stopUrl: string): string {
  return page(
    summary.title,
    html`${head(summary)}${summary.sections.map((part) => sectionOf(part, stackedRow))}
      <p style="${SMALL}margin:28px 0 0">
        ${reason} <a href="${stopUrl}" style="color:${MUTED}">Stop these reports</a>
      </p>`,
  );
}

export function paperHtml(summary: Summary): string {
  return page(summary.title, html`${head(summary)}${summary.sections.map((part) => sectionOf(part, paperRow))}`, 720);
}
