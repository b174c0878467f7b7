import { isKeeper } from '@cleatbook/domain/athletes/position';
import { type Day, shiftDay } from '@cleatbook/domain/days';
import { type EntryKind, MINUTE_MS } from '@cleatbook/domain/sideline/timeline';
import { isTeenager } from './athletes';
import type { SampleContext, SampleWeek } from './context';
import { hasSaturdayGame, isLeagueDay } from './seasons';
import { COACH_FEEDBACK, createPraise, IMPROVEMENTS, LOCATIONS, OPPONENTS, REFLECTIONS } from './words';

const LOG_INTERVAL_WEEKS = 3;
const HALF_TIME_MINUTES = 10;

interface Figures {
  teamScore: number;
  oppScore: number;
  minutesPlayed: number;
  goals: number;
  assists: number;
  saves?: number;
  goalsConceded?: number;
}

/** Returns the id of a week's league game, which its event and its review share. */
export function getGameId({ getId }: SampleContext, athleteId: string, weeksAgo: number): string {
  return getId('game', athleteId, weeksAgo);
}

export function getOpponent({ athlete, weeksAgo }: SampleWeek): string | undefined {
  return OPPONENTS.at((weeksAgo + athlete.age) % OPPONENTS.length);
}

function createFigures({ random, athlete }: SampleWeek): Figures {
  const gameMinutes = 2 * athlete.game.halfMinutes;
  const score = { teamScore: random.between(0, 4), oppScore: random.between(0, 3) };
  if (isKeeper(athlete)) {
    const keeping = { saves: random.between(2, 7), goalsConceded: score.oppScore };
    return { ...score, ...keeping, minutesPlayed: gameMinutes, goals: 0, assists: 0 };
  }
  const goals = Math.min(score.teamScore, random.pick([0, 0, 0, 1, 1, 2]));
  const assists = Math.min(score.teamScore - goals, random.between(0, 1));
  return { ...score, goals, assists, minutesPlayed: gameMinutes - random.pick([0, 0, 8, 14, 22]) };
}

/** Adds a sideline log whose entries add up to `figures`. */
function addGameLog(week: SampleWeek, gameId: string, date: Day, figures: Figures): void {
  const { add, random, athlete, authorMemberId } = week;
  const { startTime, halfMinutes } = athlete.game;
  const kickoff = new Date(`${date}T${startTime}`);
  const logId = add('gameLog', date, {
    athleteId: athlete.id,
    gameId,
    date,
    opponent: getOpponent(week),
    periodCount: 2,
    isStarter: true,
    scorerMemberId: authorMemberId,
    createdAt: kickoff.toISOString(),
  });
  function addEntry(kind: EntryKind, clockMinute: number, isSecondHalf = clockMinute > halfMinutes): void {
    const elapsedMs = (clockMinute + (isSecondHalf ? HALF_TIME_MINUTES : 0)) * MINUTE_MS;
    add('gameLogEntry', date, { logId, kind, occurredAt: new Date(kickoff.getTime() + elapsedMs).toISOString() });
  }

  const { teamScore, oppScore, minutesPlayed, goals, assists, saves = 0 } = figures;
  const playCounts: [EntryKind, number][] = [
    ['goal', goals],
    ['assist', assists],
    ['save', saves],
    ['teamGoal', teamScore - goals - assists],
    ['opponentGoal', oppScore],
  ];
  addEntry('periodStart', 0);
  addEntry('periodEnd', halfMinutes);
  addEntry('periodStart', halfMinutes, true);
  addEntry('fullTime', 2 * halfMinutes);
  if (minutesPlayed < 2 * halfMinutes) addEntry('off', minutesPlayed);
  for (const [kind, count] of playCounts)
    for (let index = 0; index < count; index++) addEntry(kind, random.between(2, minutesPlayed) - 0.5);
}

/** Adds Saturday's game and, once it is played, its review. Every third game was scored from the sideline. */
export function addLeagueGame(week: SampleWeek): void {
  if (!hasSaturdayGame(week)) return;
  const { add, random, athlete, monday, weeksAgo, today } = week;
  const date = shiftDay(monday, 5);
  const gameId = getGameId(week, athlete.id, weeksAgo);
  const isHome = weeksAgo % 2 === 0;
  const game = { athleteId: athlete.id, opponent: getOpponent(week), homeAway: isHome ? 'home' : 'away' } as const;
  const times = { start: `${date}T${athlete.game.startTime}`, end: `${date}T${athlete.game.endTime}` };
  const location = isHome ? athlete.practice.location : random.pick(LOCATIONS);
  const title = isLeagueDay(week, date) ? 'Game' : 'Friendly';
  add('event', date, { ...game, ...times, type: 'game', title, location }, gameId);
  // The younger athlete's last game is left for Home to offer.
  if (date >= (isTeenager(athlete) ? today : shiftDay(today, -7))) return;

  const role = isKeeper(athlete) ? 'keeper' : 'outfield';
  const figures = createFigures(week);
  const { skillId, text } = random.pick(IMPROVEMENTS[role]);
  const assessment = {
    rating: random.between(6, 9),
    feeling: figures.teamScore >= figures.oppScore ? ('happy' as const) : ('okay' as const),
    strengths: createPraise(random, role),
    improve: text,
    skillIds: [skillId],
    coachFeedback: random.chance(40) ? random.pick(COACH_FEEDBACK) : undefined,
    reflection: random.chance(50) ? random.pick(REFLECTIONS[role]) : undefined,
  };
  add('gameReview', date, { ...game, ...figures, ...assessment, eventId: gameId, date }, gameId);
  if (weeksAgo % LOG_INTERVAL_WEEKS === 1) addGameLog(week, gameId, date, figures);
}
