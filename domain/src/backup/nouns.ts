import { isRecordType, type RecordType } from '../records/registry';

const NOUNS: Record<RecordType, string> = {
  family: 'family setting',
  member: 'member',
  athlete: 'athlete',
  skill: 'custom skill',
  skillRating: 'rating',
  eventSeries: 'repeating event',
  event: 'event',
  calendarFeed: 'club calendar',
  feedEvent: 'club event',
  feedEventNote: 'club event note',
  workout: 'workout',
  goal: 'goal',
  actionStep: 'action step',
  gameReview: 'game review',
  video: 'video',
  coachContact: 'coach contact',
  reportSchedule: 'auto-report',
};

/** What the user calls records of a type. */
export function nounFor(type: string, count = 1): string {
  return `${isRecordType(type) ? NOUNS[type] : 'record'}${count === 1 ? '' : 's'}`;
}
