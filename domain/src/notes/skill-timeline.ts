import type { Day } from '../days';
import { type CoachMark, listCoachMarks } from '../evaluations/marks';
import { compareText } from '../lists';
import type { RecordSet } from '../records/record-set';
import type { ActiveRecord } from '../records/registry';
import { getExcerpt } from '../search/excerpt';
import { getFoldedPassages, listPassages, type Passage } from '../search/search-index';
import { hasEveryTerm, hasPhrase, parseQuery } from '../search/text';
import { getRatingHistory, type Rating } from '../skills/ratings';
import type { Note } from './notes';

type Skill = ActiveRecord<'skill'>;

export interface ReviewMention {
  /** The review marks the skill as one to work on. */
  isMarked: boolean;
  /** The review's texts about the skill. */
  passages: Passage[];
}

export type TimelineItem = { id: string; day: Day } & (
  | { kind: 'rating'; rating: Rating }
  | ({ kind: 'mark' } & CoachMark)
  | { kind: 'note'; note: Note }
  | { kind: 'review'; review: ActiveRecord<'gameReview'> }
);

/** Returns the texts of `review` that name `skill` or, if none does, its areas to improve. */
export function getReviewMention(review: ActiveRecord<'gameReview'>, skill: Skill): ReviewMention {
  const mentions = listPassages(review).filter(({ text }) => hasPhrase(text, skill.name));
  const fallback = review.improve ? [{ caption: 'To improve', text: review.improve }] : [];
  const terms = parseQuery(skill.name);
  const passages = (mentions.length > 0 ? mentions : fallback).map(({ caption, text }) => ({
    caption,
    text: getExcerpt(text, terms),
  }));
  return { isMarked: !!review.skillIds?.includes(skill.id), passages };
}

function listSkillReviews(recordSet: RecordSet, athleteId: string, skill: Skill): ActiveRecord<'gameReview'>[] {
  const terms = parseQuery(skill.name);
  return recordSet.list('gameReview', athleteId).filter((review) => {
    if (review.skillIds?.includes(skill.id)) return true;
    const foldedText = getFoldedPassages(review);
    return hasEveryTerm(foldedText, terms) && hasPhrase(foldedText, skill.name);
  });
}

/** Returns the ratings, coaches' marks, notes and game reviews about an athlete's skill, newest first. */
export function getSkillTimeline(recordSet: RecordSet, athleteId: string, skill: Skill): TimelineItem[] {
  const ratings = getRatingHistory(recordSet, athleteId, skill.id).map((rating): TimelineItem => ({
    kind: 'rating',
    id: rating.id,
    day: rating.ratedAt,
    rating,
  }));
  const marks = listCoachMarks(recordSet, athleteId, skill.id).map(({ mark, evaluation }): TimelineItem => ({
    kind: 'mark',
    id: mark.id,
    day: evaluation.date,
    mark,
    evaluation,
  }));
  const notes = recordSet
    .list('note', athleteId)
    .filter(({ skillIds }) => skillIds?.includes(skill.id))
    .map((note): TimelineItem => ({ kind: 'note', id: note.id, day: note.date, note }));
  const reviews = listSkillReviews(recordSet, athleteId, skill).map((review): TimelineItem => ({
    kind: 'review',
    id: review.id,
    day: review.date,
    review,
  }));
  // The sort is stable, so the ratings of one day keep their order.
  return [...ratings, ...marks, ...notes, ...reviews].sort((a, b) => compareText(b.day, a.day));
}
