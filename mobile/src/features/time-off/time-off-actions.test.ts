import { findOccurrence } from '@cleatbook/domain/schedule/occurrences';
import { isAbsent } from '@cleatbook/domain/time-off/attendance';
import { isOnTimeOff } from '@cleatbook/domain/time-off/time-off';
import { expect, onTestFinished, test } from 'vitest';
import { TestPhone } from '../../../../test/support/phone';
import { record } from '../../../../test/support/records';
import { endTimeOff, setAbsent } from './time-off-actions';

const TODAY = '2027-03-10';

async function startPhone(...entries: object[]) {
  const phone = await TestPhone.start({ url: '' }, { familyId: 'family', memberId: 'alex', token: 'token' });
  onTestFinished(() => phone.stop());
  const timeOff = entries.map((fields) => record('timeOff', fields));
  phone.session.recordStore.receive([record('athlete'), record('event', { id: 'game' }), ...timeOff]);
  return phone;
}

test('ending time off makes yesterday its last day', async () => {
  const phone = await startPhone({ startDate: '2027-03-01', endDate: '2027-03-31' });
  endTimeOff(phone.session, 'sam', TODAY);
  expect(phone.recordSet.list('timeOff')).toMatchObject([{ startDate: '2027-03-01', endDate: '2027-03-09' }]);
});

test('one tap ends the entries of two phones', async () => {
  const phone = await startPhone({ startDate: '2027-03-09' }, { startDate: TODAY });
  endTimeOff(phone.session, 'sam', TODAY);
  expect(isOnTimeOff(phone.recordSet, 'sam', TODAY)).toBe(false);
});

test('ending time off leaves a coming trip alone', async () => {
  const phone = await startPhone({ startDate: '2027-03-01' }, { startDate: '2027-04-01' });
  endTimeOff(phone.session, 'sam', TODAY);
  expect(isOnTimeOff(phone.recordSet, 'sam', '2027-04-01')).toBe(true);
});

test('an absence can be marked again after it was removed', async () => {
  const phone = await startPhone();
  const game = findOccurrence(phone.recordSet, 'sam', 'game')!;
  for (const value of [true, false, true]) setAbsent(phone.session, game, value);
  expect(isAbsent(phone.recordSet, game)).toBe(true);
});
