import { findTest } from '@cleatbook/domain/fitness-tests/catalogue';
import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { TEST_ENTRIES } from '@/store/settings/fitness-tests';
import { clearEntry, listCurrentEntries } from './entry-model';
import { storeEntry } from './test-actions';

export function getUnfinishedTestRows({ athletes, recordSet, today, getSetting }: HomeContext): HomeRow[] {
  return listCurrentEntries(getSetting(TEST_ENTRIES), today).flatMap((entry): HomeRow[] => {
    const { athleteId, testId } = entry;
    const test = findTest(recordSet, testId);
    if (!test || !athletes.some(({ id }) => id === athleteId)) return [];
    const params = entry.isInRound ? { athleteId, startAt: testId } : { athleteId, testId };
    return [
      {
        id: `test:${athleteId}:${testId}`,
        athleteId,
        urgency: entry.timer && entry.day === today ? URGENCY.imminent : URGENCY.unfinished,
        title: test.name,
        details: [{ facts: ['Test'], value: 'To finish' }],
        action: { title: 'Resume', run: ({ open }) => open('/test', params) },
        sideAction: { title: 'Discard', run: ({ session }) => storeEntry({ session, today }, clearEntry(entry)) },
      },
    ];
  });
}
