import { includesName, isSameName } from '../../games/names';
import { TITLE_LIMIT } from '../../records/fields';
import type { EventType, HomeAway } from '../../schedule/records';
import { getActivity } from './activity';
import { parseCancellation } from './cancellation';
import {
  getFirstName,
  hasClubWords,
  isCompetition,
  isLabel,
  isPlaceholder,
  isVenue,
  looksLikeTeam,
  type Matchup,
  parseMatchup,
  removeTrailingPlace,
} from './matchup';
import { getNameScore, isRecurring, rankTeams } from './team-names';

export interface EventText {
  title: string;
  description?: string | null;
  location?: string | null;
}

/** What the whole calendar says about how to read each of its titles. */
export interface TitleContext {
  /** The names of our team or teams. It is empty if they are unknown. */
  teamNames: string[];
  /** The most frequent names, from which a parent can correct `teamNames`. */
  candidateNames: string[];
  /** Whether the calendar writes a game as "Home - Away". */
  hasDashMatchups: boolean;
}

export interface TitleFields {
  type: EventType | undefined;
  opponent: string | undefined;
  homeAway: HomeAway | undefined;
  cancelled: boolean;
}

interface Sides {
  opponent?: string;
  homeAway?: HomeAway;
  /** Our team as the text names it. It is absent in "vs Falcons". */
  ownName?: string;
}

const MAX_CANDIDATES = 200;
const MAX_OWN_TEAMS = 8;
const MAX_DESCRIPTION_LINES = 8;
const PARTIAL_NAME_SCORE = 0.5;
/** A location whose name is followed by a field number or a street address is a ground's, and not a town's. */
const NAMED_GROUND = /^([^,\n]+?)(?:[\s,(–—-]+(?:field|pitch) #?\d|[,\n]\s*\d+ )/i;
const TITLE_SIDE =
  /[([](home|away|neutral|h|a)[)\]]|\b(home|away) (?:game|match|vs?\b|to\b|against\b)|(?:^|[-–—|,:]\s)(home|away|neutral)(?=$|\s[-–—|]|[:,])|(?<!at)\s(home|away)$/i;
/** A mark that a title can give each of its teams, as in "Falcons (H) vs Comets (A)". */
const TEAM_SIDE = /\((?:home|away|h|a)\)|\b(?:home|away):/gi;
const DESCRIPTION_SIDE = /^\s*(?:home ?(?:\/|or) ?away\s*:\s*)?(home|away|neutral)(?: game| match)?\s*$/im;
const SIDES_BY_INITIAL: Record<string, HomeAway> = { h: 'home', a: 'away', n: 'neutral' };

function listDescriptionMatchups(description: EventText['description']): Matchup[] {
  const lines = description?.split('\n', MAX_DESCRIPTION_LINES) ?? [];
  return lines
    .flatMap((line) => (line.length <= 2 * TITLE_LIMIT && parseMatchup(line)) || [])
    .filter(({ separator, first }) => separator !== 'dash' && !/^(meet|arrive|be|park|please)\b/i.test(first));
}

/** `teamName` is a parent's correction. Without it our team is the name that recurs, or else the calendar's name. */
export function createTitleContext(
  events: readonly EventText[],
  { calendarName, teamName }: { calendarName?: string; teamName?: string | null } = {},
): TitleContext {
  const matchups: Matchup[] = [];
  const dashMatchups: Matchup[] = [];
  const otherTitles = new Set<string>();
  for (const { title, description } of events) {
    const { remainder } = parseCancellation(title);
    const matchup = parseMatchup(remainder);
    const activity = getActivity(remainder);
    if (matchup?.separator === 'dash') dashMatchups.push(matchup);
    else if (matchup && (matchup.separator === 'versus' || !activity || activity === 'game')) matchups.push(matchup);
    else {
      otherTitles.add(remainder);
      if (activity === 'game') matchups.push(...listDescriptionMatchups(description).slice(0, 1));
    }
  }

  const dashTeams = rankTeams(dashMatchups, []);
  const hasDashMatchups =
    dashMatchups.length > matchups.length && dashTeams.some((team) => team.isFirst && team.isSecond);
  const teams = hasDashMatchups ? dashTeams : rankTeams(matchups, [...otherTitles]);
  const candidateNames = teams.slice(0, MAX_CANDIDATES).map(({ name }) => name);
  if (teamName) return { teamNames: [teamName], candidateNames, hasDashMatchups };

  const teamNames = teams.filter(isRecurring).map(({ name }) => name);
  const canUseCalendarName = calendarName && !/\b(league|division|conference|tournament|cup)\b/i.test(calendarName);
  if (teamNames.length === 0 && canUseCalendarName) teamNames.push(calendarName);
  return { teamNames: teamNames.slice(0, MAX_OWN_TEAMS), candidateNames, hasDashMatchups };
}

/** Higher for a better match. A side that only contains our name, as "Otters Blue" does "Otters", scores lowest. */
export function getTeamScore(side: string, { teamNames }: TitleContext): number {
  return Math.max(
    0,
    ...teamNames.map((name) => getNameScore(side, name) || (includesName(side, name) ? PARTIAL_NAME_SCORE : 0)),
  );
}

/** Whether what follows "at" is an opponent. In "Game at Oakwood" it may be only where the game is played. */
function isHost({ first, second }: Matchup, { title, location }: EventText, context: TitleContext): boolean {
  if (isVenue(second)) return context.candidateNames.includes(second);
  if (hasClubWords(second)) return true;
  if (isCompetition(second)) return false;
  if (second.includes(' ') && isSameName(NAMED_GROUND.exec(location ?? '')?.[1], second)) return false;
  if (getActivity(second)) return looksLikeTeam(second) && !getActivity(second.split(' ').at(-1) ?? '');
  const hasOwnSide = first
    ? getTeamScore(first, context) >= (first.includes(' - ') ? 1 : PARTIAL_NAME_SCORE)
    : /^\W*(away\b.*)?(@|at\s)|:\s*@/i.test(title);
  return hasOwnSide || (!first && second.includes(' ') && looksLikeTeam(second) && !includesName(location, second));
}

/** "vs Falcons at Falcons High School" is an away game. */
function isAtOpponents(title: string, opponent: string): boolean {
  const laterText = title.slice(title.indexOf(opponent) + opponent.length);
  return includesName(/(?:@|\bat\s)(.*)/i.exec(laterText)?.[1], opponent);
}

/** Returns nothing unless the matchup says which side we are. A missing first side, as in "vs Falcons", is ours. */
function getSides(matchup: Matchup, event: EventText, context: TitleContext): Sides | undefined {
  const { separator, first, second, unclearSuffix } = matchup;
  if (separator === 'dash' && !context.hasDashMatchups) return undefined;
  const scoreDifference = getTeamScore(first, context) - getTeamScore(second, context);
  if (scoreDifference < 0) {
    const isActivityAtOwnVenue = separator === 'at' && !!getActivity(first) && !hasClubWords(first);
    if (!first || isActivityAtOwnVenue) return undefined;
    return { opponent: first, homeAway: separator === 'at' ? 'home' : 'away', ownName: second };
  }
  if (scoreDifference === 0 && first && (!isLabel(first) || isLabel(second))) return undefined;
  if (/^(kids|parents|coaches|players)$/i.test(second)) return undefined;

  const ownName = first || undefined;
  const mayBeCutShort = ownName && unclearSuffix && !includesName(event.location, unclearSuffix);
  // An opponent's own ground may be named after it.
  const isAway = separator === 'at' || getStatedSide(event, false) === 'away';
  const opponent = mayBeCutShort ? undefined : removeTrailingPlace(second, isAway ? undefined : event.location);
  if (separator !== 'at') return { opponent, homeAway: isAtOpponents(event.title, second) ? 'away' : 'home', ownName };
  if (/^home$/i.test(second)) return { homeAway: 'home', ownName };
  return isHost(matchup, event, context) ? { opponent, homeAway: 'away', ownName } : undefined;
}

function getDescriptionSides(event: EventText, context: TitleContext): Sides | undefined {
  const statedOpponent = /^\s*opponent\s*:(.+)/im.exec(event.description ?? '')?.[1];
  if (statedOpponent) return { opponent: getFirstName(statedOpponent) };
  return listDescriptionMatchups(event.description)
    .map((matchup) => getSides(matchup, event, context))
    .find((sides) => sides?.ownName && getTeamScore(sides.ownName, context) >= 1);
}

function getStatedSide({ title, description }: EventText, isOwnSecond: boolean): HomeAway | undefined {
  const [firstMark, secondMark] = [...title.matchAll(TEAM_SIDE)].map(([mark]) => /[ha]/.exec(mark.toLowerCase())?.[0]);
  if (firstMark && secondMark) return SIDES_BY_INITIAL[isOwnSecond ? secondMark : firstMark];
  const match = TITLE_SIDE.exec(title) ?? DESCRIPTION_SIDE.exec(description ?? '');
  return SIDES_BY_INITIAL[match?.slice(1).join('').charAt(0).toLowerCase() ?? ''];
}

/** What a club's words for an event say about it. What they leave unclear stays empty. */
export function readTitle(text: EventText, context: TitleContext): TitleFields {
  const { cancelled, remainder: title } = parseCancellation(text.title);
  const event = { ...text, title };
  const emptyFields = { type: undefined, opponent: undefined, homeAway: undefined, cancelled };
  const matchup = parseMatchup(title);
  const titleSides = matchup && getSides(matchup, event, context);

  // A team may be called "Elite Training Academy".
  const names = [titleSides?.opponent ?? '', ...context.teamNames.filter(hasClubWords)];
  const activity = getActivity(names.reduce((words, name) => words.replace(name, ''), title));
  const isOwnGame = matchup?.separator === 'versus' && getTeamScore(titleSides?.ownName ?? '', context) >= 1;
  if (/^bye( week)?$/i.test(titleSides?.opponent ?? '')) return { ...emptyFields, type: 'rest' };
  if (activity === 'other' && !isOwnGame) return emptyFields;
  if (activity && activity !== 'game' && activity !== 'other') return { ...emptyFields, type: activity };

  const sides = titleSides ?? getDescriptionSides(event, context);
  if (!activity && !sides && matchup?.separator !== 'versus') return emptyFields;
  return {
    type: 'game',
    opponent: isPlaceholder(sides?.opponent ?? '') ? undefined : sides?.opponent?.slice(0, TITLE_LIMIT),
    homeAway: getStatedSide(event, !!matchup && sides?.ownName === matchup.second) ?? sides?.homeAway,
    cancelled,
  };
}
