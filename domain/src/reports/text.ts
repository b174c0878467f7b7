import { fitsInText } from '../sms';
import { moreLine, type Summary, type SummarySection } from './summary';

function sectionText({ title, note, rows, more }: SummarySection): string {
  return [
    note ? `${title} (${note})` : title,
    ...rows.map(({ title, value, detail }) => `- ${title}: ${value}${detail ? ` (${detail})` : ''}`),
    ...(more > 0 ? [`- ${moreLine(more)}`] : []),
  ].join('\n');
}

export function plainText({ title, lead, sections }: Summary, footer?: string): string {
  return [`${title}\n${lead}`, ...sections.map(sectionText), footer].filter(Boolean).join('\n\n');
}

/** One curly quote or long dash would more than halve what a text holds. Letters are never changed. */
function withPlainMarks(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[–—−]/g, '-')
    .replace(/[^\S\n]/g, ' ');
}

/** The most of a report that fits in a text. Whole lines give way, and the footer never does. */
export function shortText(summary: Summary, footer?: string): string {
  const withRows = (most: number): Summary => ({
    ...summary,
    sections: summary.sections
      .map(({ title, rows, more }) => ({
        title,
        rows: rows.slice(0, most).map((row) => ({ ...row, detail: undefined })),
        more: more + rows.slice(most).length,
      }))
      .filter(({ rows }) => rows.length > 0),
  });
  const totals = summary.figures.map(({ title, value }) => `${title}: ${value}`).join(', ');
  const leadAlone = (lead: string): Summary => ({ ...summary, lead, sections: [] });
  const write = (version: Summary): string => withPlainMarks(plainText(version, footer));
  const versions = [summary, ...[5, 3, 2, 1].map(withRows), leadAlone(`${summary.lead}\n${totals}`)];
  return versions.map(write).find(fitsInText) ?? write(leadAlone(totals));
}
