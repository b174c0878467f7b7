import { buildReport, listRows } from '@cleatbook/domain/reports/report';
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

test.each([
  ['Practice @ Lincoln Elementary', 'Practice'],
  ['Hill sprints', 'Hill sprints'],
])(
  'a workout that is unlinked with the title "%s" is reported as "%s" once its event is gone',
  async (title, label) => {
    const phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 12));
    const scheduled = { id: 'practice', title: 'Practice @ Lincoln Elementary' };
    phone.session.recordStore.receive([
      record('athlete'),
      record('event', { ...scheduled, type: 'practice' }),
      record('workout', { ...scheduled, eventId: 'practice' }),
    ]);
    const { records, recordSet, device } = phone;
    const editor = { id: 'practice', isNew: false, onSave: () => {} };
    const changes = { title, eventId: null, isUnscheduled: true };
    const values = { ...recordSet.get('workout', 'practice')!, ...changes };

    saveWorkout({ records, recordSet, editor, createId: device.newId }, values, changes);
    records.remove('event', 'practice');

    const options = { range: { from: '2027-03-06', to: '2027-03-12' }, today: '2027-03-12' };
    expect(listRows(buildReport(phone.recordSet, recordSet.get('athlete', 'sam')!, options))).toMatchObject([
      { label },
    ]);
  },
);
