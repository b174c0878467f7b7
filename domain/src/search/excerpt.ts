import { foldText, toSourceOffset } from './text';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

const EXCERPT_LENGTH = 140;
const LEADING_CONTEXT_LENGTH = 40;
const MAX_WORD_LENGTH = 20;

/** Returns the offsets of each match in `foldedText`, ordered by start. They can overlap. */
function findMatches(foldedText: string, terms: readonly string[]): { start: number; end: number }[] {
  const matches: { start: number; end: number }[] = [];
  for (const term of terms) {
    for (let start = foldedText.indexOf(term); start >= 0; start = foldedText.indexOf(term, start + term.length)) {
      matches.push({ start, end: start + term.length });
    }
  }
  return matches.sort((a, b) => a.start - b.start);
}

/** Splits all of `text` into the spans that match one of `terms` and those between them. */
export function highlightTerms(text: string, terms: readonly string[]): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  const addSpan = (end: number, isMatch: boolean): void => {
    if (end <= offset) return;
    spans.push({ text: text.slice(offset, end), isMatch });
    offset = end;
  };
  for (const { start, end } of findMatches(foldText(text), terms)) {
    addSpan(toSourceOffset(text, start), false);
    addSpan(toSourceOffset(text, end), true);
  }
  addSpan(text.length, false);
  return spans;
}

/** Moves `offset` forward to a space or, in text without one nearby, out of a surrogate pair. */
function findBoundary(text: string, offset: number): number {
  if (offset <= 0) return 0;
  if (offset + MAX_WORD_LENGTH >= text.length) return text.length;
  const spaceOffset = text.indexOf(' ', offset);
  if (spaceOffset >= 0 && spaceOffset - offset <= MAX_WORD_LENGTH) return spaceOffset;
  return /[\uDC00-\uDFFF]/.test(text.charAt(offset)) ? offset + 1 : offset;
}

/** Returns the offset of `terms` as a phrase, or else of the longest term that occurs, or else 0. */
function findAnchor(text: string, terms: readonly string[]): number {
  const foldedText = foldText(text);
  const candidates = [terms.join(' '), ...[...terms].sort((a, b) => b.length - a.length)];
  const foldedOffset = candidates.map((candidate) => foldedText.indexOf(candidate)).find((offset) => offset >= 0);
  return toSourceOffset(text, foldedOffset ?? 0);
}

/** Returns the part of `fullText` around its best match, on one line, with an ellipsis where it was cut. */
export function getExcerpt(fullText: string, terms: readonly string[]): string {
  const text = fullText.replace(/\s*\n\s*/g, ' ');
  if (text.length <= EXCERPT_LENGTH) return text;
  const preferredStart = Math.min(findAnchor(text, terms) - LEADING_CONTEXT_LENGTH, text.length - EXCERPT_LENGTH);
  const start = findBoundary(text, preferredStart);
  const end = findBoundary(text, start + EXCERPT_LENGTH);
  return `${start > 0 ? '…' : ''}${text.slice(start, end).trim()}${end < text.length ? '…' : ''}`;
}
