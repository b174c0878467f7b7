import type { Day } from '@cleatbook/domain/days';
import type { TestResult } from '@cleatbook/domain/fitness-tests/results';
import type { Device } from '@/services/device';
import type { Session } from '@/store/session';
import { TEST_ENTRIES, type TestEntry } from '@/store/settings/fitness-tests';
import { clearEntry, isEntryEmpty, listCurrentEntries } from './entry-model';

interface TestContext {
  session: Pick<Session, 'records' | 'settings'>;
  today: Day;
}

/** Replaces the stored entry of the same athlete and test. An empty entry is not kept. */
export function storeEntry({ session, today }: TestContext, entry: TestEntry): void {
  session.settings.update(TEST_ENTRIES, (entries) => {
    const otherEntries = listCurrentEntries(entries, today).filter(
      ({ athleteId, testId }) => athleteId !== entry.athleteId || testId !== entry.testId,
    );
    return isEntryEmpty(entry) ? otherEntries : [...otherEntries, entry];
  });
}

/** Saves `value` as the result of `entry`, and returns the result's id. */
export function saveEntry(context: TestContext & { device: Device }, entry: TestEntry, value: number): string {
  const { athleteId, testId } = entry;
  // A number that was left unsaved yesterday is yesterday's result. A new one is today's.
  const date = value === entry.value ? entry.day : context.today;
  const id = context.device.newId();
  const createdAt = new Date(context.device.now()).toISOString();
  context.session.records.save('testResult', id, { athleteId, testId, date, value, createdAt });
  storeEntry(context, clearEntry(entry));
  return id;
}

/** Deletes a result of a round, and puts its number back on the scoreboard to be corrected. */
export function undoResult(context: TestContext, { id, athleteId, testId, date, value }: TestResult): void {
  context.session.records.remove('testResult', id);
  storeEntry(context, { athleteId, testId, day: date, value, isInRound: true });
}
