import { html, type Html } from './html';
import { PAGE_COLOR, PAGE_FONT, renderHeading, renderPage } from './page';
import { createPrintDocument, type PaperSize, type PrintDocument } from './print';
import type { Report, ReportSection } from './report';
import type { ReportRow } from './rows';
import { EMPTY_REPORT_TEXT, formatSignature } from './text';

const { ink, muted, rule, panel, accentText } = PAGE_COLOR;
const LABEL_STYLE = `font:700 12px ${PAGE_FONT.mono};letter-spacing:1px;text-transform:uppercase;color:${accentText};`;
const CELL_STYLE = `padding:6px 0;border-top:1px solid ${rule};vertical-align:top;`;

function renderRow({ label, value, isHighlighted }: ReportRow): Html {
  const valueStyle = `${CELL_STYLE}padding-left:12px;white-space:nowrap;font-weight:700;color:${isHighlighted ? accentText : ink}`;
  return html`<tr>
    <td colspan="${value ? 1 : 2}" style="${CELL_STYLE}">${label}</td>
    ${value && html`<td align="right" style="${valueStyle}">${value}</td>`}
  </tr>`;
}

function renderSection({ title, rows }: ReportSection): Html {
  return html`<h2 style="${LABEL_STYLE}margin:20px 0 0;padding-bottom:5px;border-bottom:1px solid ${ink}">${title}</h2>
    <table role="presentation" width="100%" style="border-collapse:collapse;font:inherit">
      ${rows.map(renderRow)}
    </table>`;
}

function renderQuestion(question: string): Html {
  return html`<div style="margin-top:20px;padding:14px 16px;border-radius:14px;background:${panel}">
    <h2 style="${LABEL_STYLE}margin:0 0 4px">Question</h2>
    ${question}
  </div>`;
}

function renderReport({ athleteName, dates, year, sections, question, signature }: Report): Html {
  return html`${renderHeading(`Soccer report, ${dates}, ${year}`, athleteName)}
  ${sections.length > 0 ? sections.map(renderSection) : html`<p>${EMPTY_REPORT_TEXT}</p>`}
  ${question && renderQuestion(question)}
  ${signature && html`<p style="margin:20px 0 0;font-weight:700">${formatSignature(signature)}</p>`}`;
}

export function renderReportMail(report: Report, footer: string, stopUrl: string): string {
  return renderPage(
    report.title,
    html`${renderReport(report)}
      <p style="margin:24px 0 0;font-size:13px;color:${muted}">
        ${footer} <a href="${stopUrl}" style="color:${muted}">Stop these reports</a>
      </p>`,
  );
}

export function createReportDocument(report: Report, paperSize: PaperSize): PrintDocument {
  return createPrintDocument(report.title, paperSize, renderReport(report));
}
