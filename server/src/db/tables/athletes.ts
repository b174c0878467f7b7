import { boolean, date, doublePrecision, integer, text } from 'drizzle-orm/pg-core';
import { moment, recordTable } from '../record-table';

export const athletes = recordTable('athletes', {
  name: text(),
  birthYear: integer(),
  position: text(),
  club: text(),
  jerseyNumber: integer(),
  createdAt: moment(),
});

export const skills = recordTable('skills', {
  category: text(),
  name: text(),
  isCustom: boolean(),
  sortOrder: integer(),
});

export const skillRatings = recordTable('skill_ratings', {
  athleteId: text(),
  skillId: text(),
  stars: integer(),
  notes: text(),
  ratedAt: date(),
  authorMemberId: text(),
});

export const workouts = recordTable('workouts', {
  athleteId: text(),
  eventId: text(),
  category: text(),
  title: text(),
  date: date(),
  durationMin: integer(),
  intensity: integer(),
  sets: integer(),
  reps: integer(),
  distanceKm: doublePrecision(),
  notes: text(),
});

export const goals = recordTable('goals', {
  athleteId: text(),
  skillId: text(),
  title: text(),
  currentLevel: integer(),
  targetLevel: integer(),
  startDate: date(),
  targetDate: date(),
  status: text(),
});

export const actionSteps = recordTable('action_steps', {
  goalId: text(),
  text: text(),
  done: boolean(),
  order: integer(),
});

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
  strengths: text(),
  improve: text(),
  coachFeedback: text(),
  reflection: text(),
});
