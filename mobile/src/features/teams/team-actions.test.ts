import { getSeasonYear, listTeamTotals } from '@cleatbook/domain/games/seasons';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { listTickedCoaches } from '@cleatbook/domain/reports/recipients';
import { findOccurrence, occurrencesBetween } from '@cleatbook/domain/schedule/occurrences';
import { proposeSeasonStart } from '@cleatbook/domain/teams/seasons';
import { getCoachTeam, getTeam } from '@cleatbook/domain/teams/teams';
import { TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { describe, expect, test } from 'vitest';
import { getSeasonTicketContent } from './season-ticket-model';
import { addTeam, canDeleteTeam, endSeason, joinClub } from './team-actions';

const TODAY = '2027-03-10';
const FUTSAL = { id: 'futsal', name: 'Futsal', hasName: true };

async function startPhone(...records: SyncRecord[]) {
  const phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 10, 12));
  const parent = record('member', { id: 'member', role: 'parent' });
  phone.session.recordStore.receive([
    parent,
    record('athlete', { club: 'Lakeside' }),
    record('team', FUTSAL),
    ...records,
  ]);
  return phone;
}

function countGamesByTeam({ recordSet }: TestPhone) {
  const teamTotals = listTeamTotals(recordSet, 'sam', getSeasonYear(TODAY));
  return Object.fromEntries(teamTotals.map(({ team, totals }) => [team.name, totals.gameCount]));
}

test('two phones that add the same team give it one id', async () => {
  const [first, second] = [await startPhone(), await startPhone()];
  expect(addTeam(first.session, 'sam', 'School FC')).toBe(addTeam(second.session, 'sam', 'school'));
});

test.for(['gameReview', 'gameLog', 'workout'] as const)('a team with a %s cannot be deleted', async (type) => {
  const { recordSet } = await startPhone(record(type, { teamId: 'futsal' }));
  expect(canDeleteTeam(recordSet, 'sam', FUTSAL)).toBe(false);
});

test('a game that arrives for a deleted team stays out of the club’s totals', async () => {
  const phone = await startPhone(record('gameReview'));
  phone.records.remove('team', 'futsal');
  phone.session.recordStore.receive([record('gameReview', { teamId: 'futsal' })]);
  expect(countGamesByTeam(phone)).toEqual({ Lakeside: 1, Futsal: 1 });
});

describe('joining a new club', () => {
  function changeClub(phone: TestPhone, club: string, day: string) {
    joinClub(phone.session, 'sam', club, day);
    phone.records.save('athlete', 'sam', { club });
    phone.records.save('gameReview', `first-game-${day}`, { athleteId: 'sam', date: day });
  }

  test('leaves the former club its games, today’s included', async () => {
    const phone = await startPhone(record('gameReview', { date: '2026-10-03' }), record('gameReview'));
    changeClub(phone, 'Harbor', TODAY);
    expect(countGamesByTeam(phone)).toEqual({ Lakeside: 2, Harbor: 1 });
  });

  test('for the second time keeps the games of the first', async () => {
    const phone = await startPhone();
    changeClub(phone, 'Harbor', '2026-09-01');
    changeClub(phone, 'Millford', '2026-11-01');
    changeClub(phone, 'Harbor', TODAY);
    expect(countGamesByTeam(phone)).toEqual({ Harbor: 2, Millford: 1 });
  });

  test.for(['parent', 'athlete'])('on the %s’s phone leaves the former club its coach', async (role) => {
    const phone = await startPhone(record('member', { id: 'member', role }), record('coachContact', { id: 'coach' }));
    changeClub(phone, 'Harbor', TODAY);
    expect(getCoachTeam(phone.recordSet, phone.recordSet.get('coachContact', 'coach')!).name).toBe('Lakeside');
  });

  test.for(['parent', 'athlete'])('on the %s’s phone leaves each former club its calendar', async (role) => {
    const createCalendar = (id: string) => [record('calendarFeed', { id }), record('feedEvent', { id, feedId: id })];
    const phone = await startPhone(record('member', { id: 'member', role }), ...createCalendar('first'));
    changeClub(phone, 'Harbor', '2026-09-01');
    phone.session.recordStore.receive(createCalendar('second'));
    changeClub(phone, 'Millford', '2026-11-01');
    const getTeamName = (id: string) =>
      getTeam(phone.recordSet, findOccurrence(phone.recordSet, 'sam', id)!, TODAY).name;
    expect(['first', 'second'].map(getTeamName)).toEqual(['Lakeside', 'Harbor']);
  });
});

describe('ending a season', () => {
  const season = { athleteId: 'sam', team: FUTSAL, from: '2026-11-01', to: TODAY };

  async function endFutsalSeason(...records: SyncRecord[]) {
    const coaches = [
      record('coachContact', { id: 'club' }),
      record('coachContact', { id: 'futsal', teamId: 'futsal' }),
    ];
    const phone = await startPhone(...coaches, ...records);
    endSeason(phone.session, season, () => phone.device.newId());
    return phone.recordSet;
  }

  test('ends only that team’s repeats', async () => {
    const recordSet = await endFutsalSeason(
      record('eventSeries'),
      record('eventSeries', { title: 'Futsal', teamId: 'futsal' }),
    );
    expect(occurrencesBetween(recordSet, 'sam', '2027-03-11', '2027-03-11', TODAY)).toMatchObject([
      { title: 'Practice' },
    ]);
  });

  test('keeps the weekly report for another team’s coach', async () => {
    const recordSet = await endFutsalSeason(
      record('reportSchedule', { enabled: true, recipientIds: ['club', 'futsal'] }),
    );
    expect(recordSet.get('reportSchedule', 'sam')).toMatchObject({ enabled: true, recipientIds: ['club'] });
  });

  test('keeps its coach off the report if an offline phone’s list wins', async () => {
    const schedule = record('reportSchedule', { enabled: true, recipientIds: ['club', 'futsal'] });
    const recordSet = (await endFutsalSeason(schedule)).with([schedule]);
    expect(listTickedCoaches(recordSet, 'sam')).toMatchObject([{ id: 'club' }]);
  });

  test('turns off a weekly report that has no other coach', async () => {
    const recordSet = await endFutsalSeason(record('reportSchedule', { enabled: true, recipientIds: ['futsal'] }));
    expect(recordSet.get('reportSchedule', 'sam')?.enabled).toBe(false);
  });

  test('starts the team’s next season on the following day', async () => {
    expect(proposeSeasonStart(await endFutsalSeason(), 'sam', 'futsal', '2027-10-01')).toBe('2027-03-11');
  });

  test('prints a ticket of that team’s season', async () => {
    const recordSet = await endFutsalSeason(
      record('gameReview'),
      record('gameReview', { teamId: 'futsal', minutesPlayed: 25, goals: 0 }),
      record('skill', { id: 'close-control', name: 'Close control' }),
      record('skillRating', { stars: 2, ratedAt: '2026-10-01' }),
      record('skillRating', { stars: 4 }),
      record('testResult', { date: '2026-10-01' }),
      record('testResult', { value: 23 }),
    );
    expect(getSeasonTicketContent(recordSet, season)).toMatchObject({
      title: 'Futsal',
      value: '1',
      stubLines: [
        { label: 'Minutes', value: '25' },
        { label: 'Close control', value: '2 to 4 stars' },
        { label: 'Juggling', value: 'Best 23' },
      ],
    });
  });
});
