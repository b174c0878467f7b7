import { normalizeName } from '../../games/names';
import { getOrCreate } from '../../lists';
import { getActivity } from './activity';
import { hasClubWords, isPlaceholder, isVenue, type Matchup } from './matchup';

/** Words that a team's name has in one title and lacks in another. */
const OPTIONAL_WORD = /^(team|soccer|football|club|schedule|calendar|fixtures|games|season|u\d+|\d+u|boys|girls)$/;
const AGE_GROUP = /^(u\d+|\d+u)$/;
const EXACT_MATCH_SCORE = 1000;

interface Candidate {
  name: string;
  opponents: Set<Candidate>;
  isFirst: boolean;
  isSecond: boolean;
  /** The number of its opponents, and one more if it is also named by an event that is no matchup. */
  score: number;
}

/** How well `side` names `teamName`: 0 if it has a word that the team's name lacks, or another age group. */
export function getNameScore(side: string, teamName: string): number {
  const [sideKey, teamKey] = [normalizeName(side), normalizeName(teamName)];
  if (sideKey === teamKey) return sideKey ? EXACT_MATCH_SCORE : 0;
  const [sideWords, teamWords] = [sideKey.split(' '), teamKey.split(' ')];
  const [sideAge, teamAge] = [sideWords, teamWords].map((words) => words.find((word) => AGE_GROUP.test(word)));
  if (sideAge && teamAge && sideAge.replace('u', '') !== teamAge.replace('u', '')) return 0;
  const words = sideWords.filter((word) => !OPTIONAL_WORD.test(word));
  return words.every((word) => teamWords.includes(word)) && words.some((word) => /\D/.test(word)) ? words.length : 0;
}

function canBeTeam(name: string): boolean {
  return /\p{L}/u.test(name) && (!getActivity(name) || (hasClubWords(name) && !/(practi[cs]e|training)$/i.test(name)));
}

/** The names in `matchups`, most frequent first. `otherTitles` are those of the practices and the like. */
export function rankTeams(matchups: readonly Matchup[], otherTitles: readonly string[]): Candidate[] {
  const candidates = new Map<string, Candidate>();
  const getCandidate = (name: string): Candidate =>
    getOrCreate(candidates, normalizeName(name), () => {
      return { name, opponents: new Set<Candidate>(), isFirst: false, isSecond: false, score: 0 };
    });
  for (const { separator, first, second } of matchups) {
    if (!canBeTeam(first) || !canBeTeam(second) || (separator === 'at' && isVenue(second))) continue;
    const [firstTeam, secondTeam] = [getCandidate(first), getCandidate(second)];
    firstTeam.opponents.add(secondTeam);
    firstTeam.isFirst = true;
    secondTeam.opponents.add(firstTeam);
    secondTeam.isSecond = true;
  }
  // What follows "at" in a practice's title is its venue, which may share its name with an opponent.
  const otherText = ` ${otherTitles.map((title) => normalizeName(title.split(/@|\sat\s/i)[0])).join(' | ')} `;
  for (const [key, candidate] of candidates) {
    if (!isPlaceholder(candidate.name))
      candidate.score = candidate.opponents.size + (otherText.includes(` ${key} `) ? 1 : 0);
  }
  return [...candidates.values()].filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
}

/**
 * Whether a team recurs at least twice as much as each of its opponents. A family's calendar can have several such
 * teams, and a whole league's has none.
 */
export function isRecurring({ score, opponents }: Candidate): boolean {
  return score >= 2 && [...opponents].every((opponent) => score >= 2 * opponent.score);
}
