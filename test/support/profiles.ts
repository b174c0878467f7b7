import { buildProfile } from '@cleatbook/domain/profile/profile';
import { STATEMENT_LIMIT } from '@cleatbook/domain/profile/records';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { createRecordSet, record } from './records';

export function createProfile(...records: SyncRecord[]) {
  const recordSet = createRecordSet(...records);
  return buildProfile(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-11T12:00');
}

/** A profile with every list at its limit, and every text at `share` of its limit, filled by repeating `filler`. */
export function createLongestProfile(filler: string, share = 1) {
  const text = (limit: number) => filler.repeat(limit).slice(0, Math.ceil(limit * share));
  const email = `${'name.surname'.repeat(20).slice(0, 240 * share)}@mail.example`;
  const phone = '+12015550123';
  const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
  return createProfile(
    record('athlete', { name: text(60), club: text(120), jerseyNumber: 999, position: 'GK' }),
    ...ids.flatMap((id) => [
      record('team', { id, name: text(120) }),
      record('gameReview', { teamId: id, goals: 999, assists: 999, saves: 999, oppScore: 0 }),
      record('fitnessTest', { id, name: text(60), measure: 'time' }),
      record('testResult', { testId: id, value: 3599 }),
      record('video', { id, title: text(120), url: `https://video.example/${id.padEnd(86 * share, 'w')}` }),
      record('event', {
        id,
        opponent: text(120),
        location: text(200),
        start: '2027-05-26T10:45',
        end: '2027-05-26T12:00',
      }),
    ]),
    record('playerProfile', {
      ...{ email, phone, parentName: text(60), parentEmail: email, parentPhone: phone },
      ...{ referenceName: text(60), referenceEmail: email, referencePhone: phone },
      ...{
        graduationYear: 2029,
        school: text(60),
        gpa: 99.25,
        heightM: 1.88,
        foot: 'both',
        positions: `GK ${text(57)}`,
      },
      ...{ statement: text(STATEMENT_LIMIT), eventName: text(60) },
      ...{ reelVideoId: 'a', videoIds: ids.slice(1, 4), testIds: ids, eventIds: ids.slice(0, 5) },
    }),
  );
}
