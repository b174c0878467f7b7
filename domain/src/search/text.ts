import { getOrCreate } from '../lists';

/** Characters that Unicode does not decompose into a base letter and a mark. Other matches of the pattern are dropped. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_PATTERN = /[\u0300-\u036f'‘’ßæœøłđðıς]/g;
const NEEDS_FOLDING_PATTERN = /['\u0080-\uffff]/;
const SEPARATOR_PATTERN = /[\s,.;:!?¿¡"“”()#/–—-]+/;
const MAX_TERM_COUNT = 12;

/** Returns `text` in lower case, without accents or apostrophes. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NEEDS_FOLDING_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(REPLACED_PATTERN, (character) => REPLACEMENTS[character] ?? '');
}

/** Returns the distinct folded words of `query`. */
export function parseQuery(query: string): string[] {
  return [...new Set(foldText(query).split(SEPARATOR_PATTERN))].filter(Boolean).slice(0, MAX_TERM_COUNT);
}

export function hasEveryTerm(foldedText: string, terms: readonly string[]): boolean {
  return terms.every((term) => foldedText.includes(term));
}

function joinWords(text: string): string {
  return ` ${foldText(text).split(SEPARATOR_PATTERN).filter(Boolean).join(' ')} `;
}

/** Whether `text` has the whole words of `phrase` in order, so that "returns" does not contain "turns". */
export function hasPhrase(text: string, phrase: string): boolean {
  return joinWords(text).includes(joinWords(phrase));
}

const foldedLengths = new Map<string, number>();

/** Converts an offset into `foldText(text)` to one into `text`. Folding can change a character's length. */
export function toSourceOffset(text: string, foldedOffset: number): number {
  if (!NEEDS_FOLDING_PATTERN.test(text)) return foldedOffset;
  let sourceOffset = 0;
  let remainingLength = foldedOffset;
  for (const character of text) {
    const foldedLength = getOrCreate(foldedLengths, character, () => foldText(character).length);
    if (remainingLength <= 0 && foldedLength > 0) break;
    remainingLength -= foldedLength;
    sourceOffset += character.length;
  }
  return sourceOffset;
}
