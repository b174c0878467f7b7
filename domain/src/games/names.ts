/** Words that people add to a club's name or leave out. */
const OPTIONAL_WORDS = new Set(['the', 'fc', 'sc', 'afc', 'cf']);
const SEPARATORS = /[\s,:;!?"“”()[\]/@#&+_–—-]+/;

/** Returns the words of `name` without case, accents, punctuation or "FC", joined by single spaces. */
export function normalizeName(name: string | null | undefined): string {
  const words = (name ?? '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[.'’]/g, '')
    .toLowerCase()
    .split(SEPARATORS)
    .filter(Boolean);
  const significantWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return (significantWords.length > 0 ? significantWords : words).join(' ');
}

/** "Eagles F.C." is the same name as "eagles". */
export function isSameName(a: string | null | undefined, b: string | null | undefined): boolean {
  return normalizeName(a) === normalizeName(b);
}

/** Whether `text` has the words of `name`, whole and in order. No text has an empty name. */
export function includesName(text: string | null | undefined, name: string | null | undefined): boolean {
  const normalizedName = normalizeName(name);
  return normalizedName !== '' && ` ${normalizeName(text)} `.includes(` ${normalizedName} `);
}

/** Whether one name is the other or a shorter form of it, as "Eagles" is of "Eagles U14". */
export function isSimilarName(a: string | null | undefined, b: string | null | undefined): boolean {
  return includesName(a, b) || includesName(b, a);
}
