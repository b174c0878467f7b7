export type TypedNumber = { value: number } | { problem: string };

/** Reads a number as people type it, with a decimal point or comma. Digit grouping is never guessed at. */
export function readNumber(typed: string): TypedNumber {
  const text = typed.normalize('NFKC').trim();
  if (/^-?[1-9]\d{0,2},\d{3}$/.test(text) || /^-?\d+([.,' ]\d+){2,}$/.test(text)) {
    return { problem: 'could be read two ways. Leave out thousands separators, like 1234.5' };
  }
  if (!/^[-+]?(\d+[.,]?\d*|[.,]\d+)$/.test(text)) return { problem: 'must be a number' };
  return { value: Number(text.replace(',', '.')) };
}
