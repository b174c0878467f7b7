import { groupBy } from '../lists';
import type { RecordSet } from '../records/record-set';
import { getNoun } from '../records/registry';
import { getSkillLevel, type SkillLevel } from '../skills/levels';
import { getHiddenSkills, getVisibleSkills } from '../skills/visibility';
import { capitalized } from '../words';
import { getExcerpt } from './excerpt';
import { listPassages, type Passage, type SearchEntry, type SearchIndex } from './search-index';
import { foldText, hasEveryTerm } from './text';

export interface SkillMatch extends SkillLevel {
  athleteId: string;
}

interface SearchOptions {
  /** Leaves out the records of the other athletes. */
  athleteId?: string;
  limit?: number;
}

export interface SearchResults {
  /** The entries that have the terms as a phrase or, if none does, all that have them. */
  best: SearchEntry[];
  /** The rest, in which the terms are apart. */
  others: SearchEntry[];
}

/** A club game and its review have the same id. Where both match, the review stands for the game. */
function omitReviewedGames(entries: readonly SearchEntry[]): SearchEntry[] {
  const reviews = entries.filter(({ record }) => record.recordType === 'gameReview');
  const reviewIds = new Set(reviews.map(({ record }) => record.id));
  return entries.filter(({ record }) => record.recordType !== 'feedEvent' || !reviewIds.has(record.id));
}

/** Returns up to `limit` entries that contain every one of `terms`. No terms match nothing. */
export function searchEntries(
  index: SearchIndex,
  terms: readonly string[],
  { athleteId, limit = Infinity }: SearchOptions = {},
): SearchResults {
  const [firstTerm, ...otherTerms] = terms;
  if (!firstTerm) return { best: [], others: [] };
  const entries = index
    .filter(({ foldedText }) => foldedText.includes(firstTerm) && hasEveryTerm(foldedText, otherTerms))
    .filter((entry) => !athleteId || !entry.athleteId || entry.athleteId === athleteId);
  const matches = omitReviewedGames(entries);
  const [phrase, hyphenatedPhrase] = [terms.join(' '), terms.join('-')];
  const groups = groupBy(
    matches,
    ({ foldedText }) => foldedText.includes(phrase) || foldedText.includes(hyphenatedPhrase),
  );
  const best = (groups.get(true) ?? matches).slice(0, limit);
  const others = groups.has(true) ? (groups.get(false) ?? []) : [];
  return { best, others: others.slice(0, limit - best.length) };
}

/** Returns each athlete's skills whose name contains every one of `terms`. */
export function searchSkills(
  recordSet: RecordSet,
  terms: readonly string[],
  athleteIds: readonly string[],
): SkillMatch[] {
  if (terms.length === 0) return [];
  const matches = athleteIds.flatMap((athleteId) =>
    [...getVisibleSkills(recordSet, athleteId), ...getHiddenSkills(recordSet, athleteId)]
      .filter(({ name }) => hasEveryTerm(foldText(name), terms))
      .map((skill) => ({ athleteId, ...getSkillLevel(recordSet, athleteId, skill) })),
  );
  // Rated skills come first, since only they have a history to open.
  return [...matches.filter(({ stars }) => stars), ...matches.filter(({ stars }) => !stars)];
}

/** Returns the first of the passages that contain the most `terms`. The whole phrase counts as one more. */
function findBestPassage(passages: readonly Passage[], terms: readonly string[]): Passage | undefined {
  const scores = passages.map(({ text }) => {
    const foldedText = foldText(text);
    return [...terms, terms.join(' ')].filter((term) => foldedText.includes(term)).length;
  });
  return passages[scores.indexOf(Math.max(...scores))];
}

/** Returns the excerpt that shows why `entry` matched, and the names that it does not already show. */
export function describeMatch(
  { record, names }: SearchEntry,
  terms: readonly string[],
): Passage & { names: readonly string[] } {
  const passage = findBestPassage(listPassages(record), terms);
  if (!passage) return { caption: capitalized(getNoun(record.recordType)), text: names.join(', '), names: [] };
  return {
    caption: passage.caption,
    text: getExcerpt(passage.text, terms),
    names: names.filter((name) => !name.endsWith(passage.text)),
  };
}
