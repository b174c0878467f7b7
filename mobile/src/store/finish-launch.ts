import { warmHistoryCaches } from '@cleatbook/domain/athletes/warm-caches';
import { toDay } from '@cleatbook/domain/days';
import type { Task } from '@cleatbook/domain/tasks';
import type { RecordStore } from './record-store';

/** The part of a launch that waits until the first screen has rendered. */
export function* finishLaunch(recordStore: RecordStore, now: number): Task {
  yield* recordStore.loadHistory();
  yield* warmHistoryCaches(recordStore.recordSet, toDay(now));
}
