import { findClubEvent, getOccurrenceId } from '../calendars/copies';
import type { Day } from '../days';
import { formatOpponent } from '../games/results';
import { formatSkillNames } from '../notes/notes';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord, Fields, RecordType } from '../records/registry';
import { onThisWall } from '../schedule/wall-time';
import { formatOffset } from '../videos/offsets';

export interface SearchContext {
  day?: Day | null;
  /** Names that identify the record, such as its coach, skill or opponent. They are searched with its texts. */
  names?: readonly (string | null | undefined)[];
  /** The record is stored, but the family sees it nowhere. */
  isHidden?: boolean | null;
}

export interface SearchSource<Source, Field extends PropertyKey = string> {
  /** The text fields that a result can quote, each with its caption. The first one with a text is the default. */
  captions: Partial<Record<Field, string>>;
  getContext?(record: Source, recordSet: RecordSet): SearchContext;
  /** The other record types that `getContext` reads. */
  dependencies?: readonly RecordType[];
}

function getLocalDay(time: string): Day {
  return onThisWall(time).slice(0, 10);
}

/** Within a day, results are in this order. Skills are searched apart, since each has a result for every athlete. */
export const SEARCH_SOURCES: { [Type in RecordType]?: SearchSource<ActiveRecord<Type>, keyof Fields<Type>> } = {
  note: {
    captions: { text: 'Note' },
    getContext: ({ date, saidBy, skillIds }, recordSet) => ({
      day: date,
      names: [saidBy, formatSkillNames(recordSet, skillIds)],
    }),
    dependencies: ['skill'],
  },
  evaluation: {
    captions: { notes: 'Evaluation' },
    getContext: ({ date, coachName }) => ({ day: date, names: [coachName] }),
  },
  evaluationMark: {
    captions: { notes: 'Evaluation' },
    getContext({ evaluationId, skillId }, recordSet) {
      const evaluation = recordSet.get('evaluation', evaluationId);
      return { day: evaluation?.date, names: [evaluation?.coachName, recordSet.get('skill', skillId)?.name] };
    },
    dependencies: ['evaluation', 'skill'],
  },
  gameReview: {
    captions: {
      coachFeedback: 'Coach feedback',
      improve: 'To improve',
      strengths: 'Strengths',
      reflection: 'Reflection',
      opponent: 'Game review',
    },
    getContext: (review) => ({ day: review.date, names: [review.opponent && formatOpponent(review)] }),
  },
  gameLog: {
    captions: { opponent: 'Game log' },
    getContext: ({ date, gameId, opponent }, recordSet) => ({
      day: date,
      isHidden: recordSet.get('gameReview', gameId)?.opponent === opponent,
    }),
    dependencies: ['gameReview'],
  },
  skillRating: {
    captions: { notes: 'Rating' },
    getContext: ({ ratedAt, skillId }, recordSet) => ({ day: ratedAt, names: [recordSet.get('skill', skillId)?.name] }),
    dependencies: ['skill'],
  },
  video: {
    captions: { title: 'Video', notes: 'Video', tags: 'Video tags' },
    getContext: ({ date, title }) => ({ day: date, names: [title] }),
  },
  videoMoment: {
    captions: { text: 'Video' },
    getContext({ videoId, offsetSec }, recordSet) {
      const video = recordSet.get('video', videoId);
      return { day: video?.date, names: [formatOffset(offsetSec)] };
    },
    dependencies: ['video'],
  },
  goal: { captions: { title: 'Goal' }, getContext: ({ startDate }) => ({ day: startDate }) },
  actionStep: {
    captions: { text: 'Goal step' },
    getContext: ({ goalId }, recordSet) => ({ day: recordSet.get('goal', goalId)?.startDate }),
    dependencies: ['goal'],
  },
  workout: {
    captions: { title: 'Workout', notes: 'Workout' },
    getContext: ({ date, title }) => ({ day: date, names: [title] }),
  },
  event: {
    captions: { title: 'Event', notes: 'Event', opponent: 'Opponent', location: 'Place' },
    getContext: ({ start, title, deleterId }) => ({ day: getLocalDay(start), names: [title], isHidden: !!deleterId }),
  },
  eventSeries: {
    captions: { title: 'Repeating event', notes: 'Repeating event', opponent: 'Opponent', location: 'Place' },
    getContext: ({ startDate, title, isEnding }) => ({ day: startDate, names: [title], isHidden: isEnding }),
  },
  // Of the club's own text only its games are searched: a coach's name on every practice would bury the family's notes.
  feedEvent: {
    captions: { title: 'Club game', opponent: 'Club game' },
    getContext(event, recordSet) {
      const id = getOccurrenceId(event);
      const isVisibleGame =
        event.type === 'game' && findClubEvent(recordSet, id) === event && !recordSet.get('feedEventNote', id)?.hidden;
      return isVisibleGame ? { day: getLocalDay(event.start) } : { isHidden: true };
    },
    dependencies: ['feedEventNote'],
  },
  feedEventNote: {
    captions: { notes: 'Club event', opponent: 'Club game' },
    getContext({ id, eventDate, eventTitle }, recordSet) {
      const event = findClubEvent(recordSet, id);
      return { day: event ? getLocalDay(event.start) : eventDate, names: [event?.title ?? eventTitle] };
    },
    dependencies: ['feedEvent'],
  },
  timeOff: { captions: { notes: 'Time off' }, getContext: ({ startDate }) => ({ day: startDate }) },
  athlete: { captions: { name: 'Athlete', position: 'Position', club: 'Club' } },
  team: { captions: { name: 'Team' } },
  coachContact: {
    captions: { name: 'Coach', email: 'Coach', phone: 'Coach' },
    getContext: ({ name }) => ({ names: [name] }),
  },
  drill: { captions: { name: 'Drill', cue: 'Drill' }, getContext: ({ name }) => ({ names: [name] }) },
  fitnessTest: { captions: { name: 'Test' } },
  calendarFeed: { captions: { name: 'Club calendar', teamName: 'Club calendar' } },
  reportSchedule: { captions: { question: 'Auto-report', signature: 'Auto-report' } },
  playerProfile: {
    captions: {
      statement: 'Player profile',
      school: 'Player profile',
      positions: 'Player profile',
      parentName: 'Player profile',
      eventName: 'Player profile',
      referenceName: 'Player profile',
    },
  },
};
