import type { Write } from '@cleatbook/domain/schedule/event-writes';
import type { Records } from './records';

export function applyWrites(records: Records, writes: readonly Write[]): void {
  records.transact(() => {
    for (const { recordType, id, changes, ...options } of writes) {
      if (changes) records.save(recordType, id, changes, options);
      else records.remove(recordType, id);
    }
  });
}
