import { fitsInText } from '../sms';
import { listRows, type Report } from './report';
import { joinFacts, type ReportRow } from './rows';

export const EMPTY_REPORT_TEXT = 'Nothing to report on these days.';

function formatRow({ label, value }: ReportRow): string {
  return `- ${joinFacts(label, value)}`;
}

export function formatSignature(signature: string): string {
  return `From ${signature}`;
}

function listClosingLines({ question, signature }: Report): (string | undefined)[] {
  return [question && `Question: ${question}`, signature && formatSignature(signature)];
}

/** The whole report. A phone's own composer takes any length, so it gets this too. */
export function formatReportText(report: Report, footer?: string): string {
  const sections = report.sections.map(({ title, rows }) => [title, ...rows.map(formatRow)].join('\n'));
  const body = sections.join('\n\n') || EMPTY_REPORT_TEXT;
  return [report.title, body, ...listClosingLines(report), footer].filter(Boolean).join('\n\n');
}

/** One curly quote or long dash would more than halve what a text holds. Letters are never changed. */
function normalizePunctuation(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/[^\S\n]/g, ' ');
}

/** For the server's gateway, which sends four parts at most. The last rows give way, and `footer` never does. */
export function formatReportSms(report: Report, footer: string): string {
  const rowLines = listRows(report).map(formatRow);
  const format = (rowCount: number, closingLines: (string | undefined)[]): string => {
    const omittedCount = rowLines.length - rowCount;
    const lines = [report.title, ...rowLines.slice(0, rowCount), omittedCount && `- and ${omittedCount} more`];
    return normalizePunctuation([...lines, ...closingLines, footer].filter(Boolean).join('\n'));
  };
  const closingVariants = [listClosingLines(report), listClosingLines({ ...report, question: undefined }), []];
  const candidates = closingVariants.flatMap((closingLines) =>
    rowLines.map((_, index) => format(rowLines.length - index, closingLines)),
  );
  return candidates.find(fitsInText) ?? format(0, []);
}
