import { TestPhone } from '@cleatbook/test/support/phone';
import { record, VALID_FIELDS } from '@cleatbook/test/support/records';
import { beforeEach, expect, test, vi } from 'vitest';

let phone: TestPhone;
beforeEach(async () => {
  phone = await TestPhone.startFromSample({}, Date.UTC(2027, 2, 10));
  phone.session.recordStore.receive([
    record('athlete'),
    record('goal', { id: 'goal' }),
    record('workout', { id: 'run' }),
  ]);
});

function writeThreeRecords() {
  phone.records.save('goal', 'goal', { title: 'Shoot earlier' });
  phone.records.save('actionStep', 'step', VALID_FIELDS.actionStep);
  phone.records.remove('workout', 'run');
}

test('a transaction notifies once', () => {
  const listener = vi.fn();
  phone.session.recordStore.state.subscribe(listener);
  phone.records.transact(writeThreeRecords);
  expect(listener).toHaveBeenCalledOnce();
});

test('a transaction that throws stores nothing', async () => {
  const expectedRecords = phone.recordSet.listStored();
  const write = () => {
    writeThreeRecords();
    phone.records.save('goal', 'goal', { targetLevel: 9 });
  };
  expect(() => phone.records.transact(write)).toThrow('Target level');
  await phone.session.localStore.flush();
  await phone.restart();
  expect(phone.recordSet.listStored()).toEqual(expectedRecords);
  expect(phone.queue).toEqual([]);
});

test('Undo reverts every write of its transaction', () => {
  const expectedRecords = phone.recordSet.listStored();
  phone.records.undoable(writeThreeRecords).undo();
  expect(phone.recordSet.listStored()).toEqual(expectedRecords);
});

test('an undoable transaction is not pushed until it is committed', () => {
  const { recordStore } = phone.session;
  const { commit } = phone.records.undoable(writeThreeRecords);
  expect(recordStore.getOutgoingBatch(Infinity)).toEqual([]);
  commit();
  expect(recordStore.getOutgoingBatch(Infinity)).toHaveLength(3);
});

test('Undo spares a record that was edited again since', () => {
  const { undo } = phone.records.undoable(writeThreeRecords);
  phone.records.save('goal', 'goal', { title: 'Shoot with my left' });
  undo();
  expect(phone.recordSet.get('goal', 'goal')?.title).toBe('Shoot with my left');
});
