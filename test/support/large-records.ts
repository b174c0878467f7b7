import { LONG_TEXT_LIMIT } from '@cleatbook/domain/records/fields';
import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { OTHER_VERSION_LIMIT } from '@cleatbook/domain/sync/stamps';
import { at, record } from './records';

const LONG_TEXT_FIELDS = ['strengths', 'improve', 'coachFeedback', 'reflection'];

/** A valid review of about 410 kB: four full long texts, each with as many other versions as it may have. */
export function createLargeReview(): SyncRecord {
  const createText = (index: number): string => String(index).padEnd(LONG_TEXT_LIMIT, 'x');
  const others = Array.from({ length: OTHER_VERSION_LIMIT }, (_, index) => ({
    at: at(index),
    text: createText(index),
  }));
  const mapFields = (value: unknown): object => Object.fromEntries(LONG_TEXT_FIELDS.map((field) => [field, value]));
  return record('gameReview', {
    ...mapFields(createText(100)),
    updatedAt: at(100),
    stamps: { fields: at(100), prose: mapFields({ at: at(100), others }) },
  });
}
