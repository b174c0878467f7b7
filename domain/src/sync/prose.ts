import hash from '@emotion/hash';
import { compareText } from '../lists';
import { OTHERS_LIMIT, REPLACED_LIMIT } from './stamps';

export interface Version {
  at: string;
  text?: string | null;
}

/** One prose field: the texts that nobody has replaced, newest first, and the names of those that somebody has. */
export interface Prose {
  versions: Version[];
  replaced: string[];
}

export const UNWRITTEN: Prose = { versions: [], replaced: [] };

/** Two phones can give different texts one stamp, so a version's name has both. */
export function nameOf({ at, text }: Version): string {
  return `${at}/${hash(text ?? '')}`;
}

export function newerFirst(a: Version, b: Version): number {
  return compareText(b.at, a.at) || compareText(b.text ?? '', a.text ?? '');
}

/** Keeps every text that neither side has replaced. A blank or a repeat beneath the newest says nothing, and goes. */
export function mergeProse(a: Prose, b: Prose): Prose {
  const replaced = new Set([...a.replaced, ...b.replaced]);
  const candidates = new Map(
    [...a.versions, ...b.versions].sort(newerFirst).map((version) => [nameOf(version), version]),
  );
  const versions: Version[] = [];
  for (const [name, version] of candidates) {
    if (replaced.has(name) || replaced.has(version.at)) continue;
    if (versions.some((kept) => !version.text || kept.text === version.text)) replaced.add(name);
    else versions.push(version);
  }
  return { versions: versions.slice(0, OTHERS_LIMIT + 1), replaced: [...replaced].sort().slice(-REPLACED_LIMIT) };
}

/** Writes a text in place of the versions that its author saw. */
export function rewrite(prose: Prose, version: Version, seen: readonly Version[]): Prose {
  return mergeProse(prose, { versions: [version], replaced: seen.map(nameOf) });
}
