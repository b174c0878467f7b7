import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { isKeeper } from '../athletes/position';
import { showPhone } from '../contacts';
import { findTest, getTestTitle, HEIGHT_TEST_ID } from '../fitness-tests/catalogue';
import { formatTestValue } from '../fitness-tests/units';
import { getScheduledGame } from '../games/games';
import { getLatestSeasonYear, listReviews, listTeamTotals } from '../games/seasons';
import { type GameTotals, getTotals } from '../games/totals';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields } from '../records/registry';
import { getFamilyUnit, joinFacts } from '../reports/rows';
import type { Occurrence } from '../schedule/occurrences';
import type { WallTime } from '../schedule/wall-time';
import { getTeam } from '../teams/teams';
import { capitalized } from '../words';
import { listComingGames, listTestBests, listVideoLinks } from './choices';

type Choices = Fields<'playerProfile'>;

const MAX_TEAM_ROWS = 4;

export interface ProfileFact {
  label: string;
  value: string;
}

export interface ProfileGame {
  time: string;
  title: string;
  location: string;
}

export interface ProfileVideo {
  title: string;
  url: string;
}

/** A recruiting profile in its final words. A part with nothing to say is empty. */
export interface Profile {
  /** The file's name. */
  title: string;
  mailSubject: string;
  name: string;
  /** "Class of 2029, Midfielder" */
  summary: string;
  /** As the family typed them. */
  positions: string;
  club: string;
  jerseyNumber: string;
  figures: ProfileFact[];
  statement: string;
  /** The pinned reel comes first. */
  videos: ProfileVideo[];
  facts: ProfileFact[];
  teamsTitle: string;
  /** Empty when every game was for `club`. */
  teams: ProfileFact[];
  gamesTitle: string;
  games: ProfileGame[];
  contact: string[];
  reference: string[];
}

/** Leaves out each total that is zero or unknown. */
function listFigures(totals: GameTotals, playsInGoal: boolean): ProfileFact[] {
  const counts: [string, number | undefined][] = [
    ['game', totals.gameCount],
    ['minute', totals.minutes],
    ['save', totals.saves],
    ['clean sheet', playsInGoal ? totals.cleanSheets : undefined],
    ['goal', totals.goals],
    ['assist', totals.assists],
  ];
  return counts.flatMap(([noun, count]) =>
    count ? { label: count === 1 ? noun : `${noun}s`, value: count.toLocaleString('en-US') } : [],
  );
}

function getSeasonFigures(
  recordSet: RecordSet,
  athlete: ActiveRecord<'athlete'>,
  choices: Choices,
  today: string,
): Pick<Profile, 'figures' | 'teams' | 'teamsTitle'> {
  const season = getLatestSeasonYear(recordSet, athlete.id, today);
  const teamsTitle = `${season.name} by team`;
  if (choices.isSeasonHidden) return { figures: [], teams: [], teamsTitle };
  const playsInGoal = isKeeper({ position: choices.positions ?? athlete.position });
  const figures = listFigures(getTotals(listReviews(recordSet, athlete.id, season)), playsInGoal).map(
    ({ label, value }, index) => ({ label: joinFacts(capitalized(label), index === 0 && season.name), value }),
  );
  const clubId = getTeam(recordSet, choices, today).id;
  const teamTotals = listTeamTotals(recordSet, athlete.id, season);
  if (teamTotals.every(({ team }) => team.id === clubId)) return { figures, teams: [], teamsTitle };
  const teams = teamTotals
    .sort((a, b) => b.totals.gameCount - a.totals.gameCount)
    .slice(0, MAX_TEAM_ROWS)
    .map(({ team, totals }) => ({
      label: team.name,
      value: joinFacts(...listFigures(totals, playsInGoal).map(({ label, value }) => `${value} ${label}`)),
    }));
  return { figures, teams, teamsTitle };
}

function listFacts(recordSet: RecordSet, { athleteId, school, heightM, foot, testIds }: Choices): ProfileFact[] {
  const unit = getFamilyUnit(recordSet);
  const heightTest = findTest(recordSet, HEIGHT_TEST_ID);
  const testFacts = listTestBests(recordSet, athleteId)
    .filter(({ test }) => testIds?.includes(test.id))
    .map(({ test, value }) => ({
      label: joinFacts(getTestTitle(test), test.measure === 'time' && 'hand-timed'),
      value: formatTestValue(test, value, unit),
    }));
  return [
    { label: 'School', value: school ?? '' },
    { label: 'Height', value: heightM && heightTest ? formatTestValue(heightTest, heightM, unit) : '' },
    { label: 'Stronger foot', value: capitalized(foot ?? '') },
    ...testFacts,
  ].filter(({ value }) => value);
}

function listVideos(recordSet: RecordSet, { athleteId, reelVideoId, videoIds }: Choices): ProfileVideo[] {
  const links = listVideoLinks(recordSet, athleteId);
  return [...new Set([reelVideoId, ...(videoIds ?? [])])]
    .flatMap((videoId) => links.find(({ id }) => id === videoId) ?? [])
    .map(({ title, url }) => ({ title, url }));
}

/** "Fri May 28, 9:00 AM", on the venue's clock. */
export function formatGameTime({ start, allDay, venueTime }: Occurrence): string {
  return format(parseISO(venueTime?.start ?? start), allDay ? 'EEE MMM d' : 'EEE MMM d, h:mm a');
}

function listGames(recordSet: RecordSet, { athleteId, eventIds }: Choices, now: WallTime): ProfileGame[] {
  if (!eventIds?.length) return [];
  return listComingGames(recordSet, athleteId, now)
    .filter(({ id }) => eventIds.includes(id))
    .map((event) => ({
      time: formatGameTime(event),
      title: getScheduledGame(recordSet, event).title,
      location: event.location ?? '',
    }));
}

function formatContact(email: string | null | undefined, phone: string | null | undefined): string {
  return joinFacts(email, phone && showPhone(phone).replaceAll(' ', '\u00A0'));
}

/** "3.8", "4.0" or "3.85". */
function formatGpa(gpa: number): string {
  return gpa.toFixed(2).replace(/0$/, '');
}

/** It goes to strangers, so beyond the athlete's own card and season totals it has only what the family put on it. */
export function buildProfile(recordSet: RecordSet, athlete: ActiveRecord<'athlete'>, now: WallTime): Profile {
  const today = now.slice(0, 10);
  const choices: Choices = recordSet.get('playerProfile', athlete.id) ?? { athleteId: athlete.id };
  const { graduationYear, gpa, parentName, eventName } = choices;
  const team = getTeam(recordSet, choices, today);
  const club = team.hasName ? team.name : '';
  const positions = choices.positions ?? athlete.position ?? '';
  const summary = joinFacts(graduationYear ? `Class of ${graduationYear}` : `Born ${athlete.birthYear}`, positions);
  const season = getSeasonFigures(recordSet, athlete, choices, today);
  const parentContact = formatContact(choices.parentEmail, choices.parentPhone);
  const parentLines = parentName
    ? [`Parent: ${parentName}`, parentContact]
    : [parentContact && `Parent: ${parentContact}`];
  return {
    ...season,
    title: `${athlete.name}’s player profile`,
    mailSubject: joinFacts(athlete.name, summary, club),
    name: athlete.name,
    summary,
    positions,
    club,
    jerseyNumber: String(athlete.jerseyNumber ?? ''),
    figures: gpa ? [...season.figures, { label: 'GPA', value: formatGpa(gpa) }] : season.figures,
    statement: choices.statement?.replace(/\s+/g, ' ') ?? '',
    videos: listVideos(recordSet, choices),
    facts: listFacts(recordSet, choices),
    gamesTitle: eventName ? `Come and watch: ${eventName}` : 'Come and watch',
    games: listGames(recordSet, choices, now),
    contact: [formatContact(choices.email, choices.phone), ...parentLines].filter(Boolean),
    reference: [choices.referenceName ?? '', formatContact(choices.referenceEmail, choices.referencePhone)].filter(
      Boolean,
    ),
  };
}

/** The opening of the player's own mail to a college coach, who may never open the attachment. */
export function formatProfileMail({ name, summary, club, statement, videos, gamesTitle, games }: Profile): string {
  const gameLines = games.map(({ time, title, location }) => joinFacts(time, title, location));
  const paragraphs = [
    'Dear Coach,',
    statement,
    videos.map(({ title, url }) => `${title}: ${url}`).join('\n'),
    games.length > 0 && [gamesTitle, ...gameLines].join('\n'),
    'My player profile is attached.',
    [name, summary, club].filter(Boolean).join('\n'),
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
