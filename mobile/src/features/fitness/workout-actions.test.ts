import { TestPhone } from '@cleatbook/test/support/phone';
import { record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { saveWorkout } from './workout-actions';

test('a workout that moves to another event offline keeps the intensity that another phone logged there', async () => {
  const phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 12));
  phone.session.recordStore.receive([
    record('athlete'),
    record('event', { id: 'morning', type: 'practice' }),
    record('event', { id: 'evening', type: 'practice' }),
    record('workout', { id: 'morning', eventId: 'morning', intensity: null }),
  ]);
  const { records, recordSet, device } = phone;
  const editor = { id: 'morning', isNew: false, onSave: () => {} };
  const values = { ...recordSet.get('workout', 'morning')!, eventId: 'evening' };

  saveWorkout({ records, recordSet, editor, createId: device.newId }, values, { eventId: 'evening' });
  phone.session.recordStore.receive([record('workout', { id: 'evening', eventId: 'evening', intensity: 8 })]);

  expect(phone.recordSet.list('workout')).toMatchObject([{ id: 'evening', intensity: 8 }]);
});
