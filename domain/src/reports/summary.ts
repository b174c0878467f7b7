import type { Day } from '../days';

export interface SummaryRow {
  title: string;
  detail?: string;
  value: string;
  /** The value spells it out too, so color is never the only sign. */
  trend?: 'up' | 'down';
  url?: string;
}

export interface SummarySection {
  title: string;
  /** Totals over all there is, even when the rows are cut short. */
  note?: string;
  rows: SummaryRow[];
  /** How many rows were left out. */
  more: number;
}

/** A report or a player profile, already in words. The screen, the text, the mail and the PDF only lay it out. */
export interface Summary {
  /** For a subject line or a file name. */
  title: string;
  kind: string;
  name: string;
  dates: string;
  lead: string;
  figures: { value: number; title: string }[];
  sections: SummarySection[];
}

/** How the reader writes dates, and which day it is for them at a moment. */
export interface Almanac {
  monthDay(day: Day): string;
  fullDate(day: Day): string;
  toDay(moment: number): Day;
}

/** The first `most` items as a section, or none when there is nothing to say. */
export function section<Item>(
  { title, note, most }: { title: string; note?: string; most: number },
  items: readonly Item[],
  toRow: (item: Item) => SummaryRow,
): SummarySection[] {
  if (items.length === 0 && !note) return [];
  return [{ title, note, rows: items.slice(0, most).map(toRow), more: Math.max(0, items.length - most) }];
}

export function tally(value: number, one: string, many = `${one}s`): Summary['figures'][number] {
  return { value, title: value === 1 ? one : many };
}

export function moreLine(more: number): string {
  return `and ${more} more`;
}

/** The facts that there are: "Jan 6, 60 min, 1 goal". */
export function listed(...facts: (string | false | 0 | null | undefined)[]): string {
  return facts.filter(Boolean).join(', ');
}
