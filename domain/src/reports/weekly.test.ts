import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import { listPendingReports } from './weekly';

function countPendingReports(entry) {
  const email = { address: 'rivera@club.example', from: '2027-03-08', to: '2027-03-14' };
  const coverage = { email: { ...email, entryKeys: [`${entry.recordType}/reported`] } };
  const recordSet = createRecordSet(
    record('coachContact', { id: 'rivera', coverage }),
    record('reportSchedule', { recipientIds: ['rivera'] }),
    entry,
  );
  return listPendingReports(recordSet, recordSet.get('athlete', 'sam')!, '2027-03-21').length;
}

test.each(['gameReview', 'workout'] as const)('a late %s is reported', (type) => {
  expect(countPendingReports(record(type))).toBe(1);
});

test.each(['gameReview', 'workout'] as const)('a %s that replaced a reported one is not reported again', (type) => {
  expect(countPendingReports(record(type, { formerId: 'reported' }))).toBe(0);
});
