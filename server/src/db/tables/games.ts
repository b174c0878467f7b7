import { boolean, date, integer, text } from 'drizzle-orm/pg-core';
import { dateTime, recordTable } from '../record-table';

export const gameReviews = recordTable('game_reviews', {
  athleteId: text(),
  eventId: text(),
  date: date(),
  opponent: text(),
  homeAway: text(),
  teamScore: integer(),
  oppScore: integer(),
  minutesPlayed: integer(),
  goals: integer(),
  assists: integer(),
  rating: integer(),
  isUnscheduled: boolean(),
  createdAt: dateTime(),
  teamId: text(),
  saves: integer(),
  goalsConceded: integer(),
  teamShootoutScore: integer(),
  oppShootoutScore: integer(),
  feeling: text(),
  skillIds: text().array(),
  strengths: text(),
  improve: text(),
  coachFeedback: text(),
  reflection: text(),
});
