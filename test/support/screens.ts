import type { SyncRecord } from '@cleatbook/domain/records/registry';
import { at, record } from './records';

/** A Wednesday evening in New York, on the default date of `record`. */
export const SCREEN_TIME = '2027-03-10T23:00:00Z';

const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
const title = 'Regional quarter-final warm-up with the combined under-14 and under-15 squads at the far end';
const notes = 'Kept the ball under pressure and looked up before passing. '.repeat(33).trim();
const conflictStamps = {
  fields: at(0),
  prose: { notes: { at: at(0), others: [{ at: at(-1), text: 'Legs were heavy.' }] } },
};

/** Every record type for the athlete "sam", with texts near their maximum length. The athlete "mia" has no records. */
export const LONG_TEXT_RECORDS: SyncRecord[] = [
  record('athlete', { name, position: 'Attacking Midfielder', club: title, jerseyNumber: 88 }),
  record('athlete', { id: 'mia', name: 'Mia', birthYear: 2018 }),
  record('skill', { id: 'custom', name }),
  record('skillRating', { stars: 2, ratedAt: '2026-10-01' }),
  record('skillRating', { id: 'rating', stars: 4, notes }),
  record('evaluation', { id: 'evaluation', coachName: name, notes }),
  record('evaluationMark', { notes }),
  record('note', { id: 'note', text: notes, saidBy: name, skillIds: ['close-control', 'custom'] }),
  record('eventSeries', { id: 'series', weekdays: [3, 5], title, location: title, reminderMinutes: 60, notes }),
  record('event', {
    id: 'event',
    opponent: name,
    homeAway: 'away',
    start: '2027-03-08T10:00',
    end: '2027-03-08T11:30',
  }),
  record('calendarFeed', { id: 'feed', name, hasLink: true, lastError: 'There is no calendar at that link.' }),
  record('feedEvent', { id: 'club', location: title, cancelled: true }),
  record('workout', {
    id: 'workout',
    title,
    sets: 3,
    reps: 12,
    distanceKm: 12.34,
    notes: 'Felt good.',
    stamps: conflictStamps,
  }),
  record('goal', { id: 'goal', title, skillId: 'close-control', targetLevel: 5 }),
  record('actionStep', { text: title }),
  record('fitnessTest', { id: 'own-test', name, measure: 'time' }),
  record('testResult', { testId: 'own-test', value: 754.5, date: '2027-02-01' }),
  record('testResult', { id: 'result', testId: 'own-test', value: 812.3 }),
  record('gameReview', { id: 'review', opponent: name, teamScore: 12, strengths: notes }),
  record('gameLog', { id: 'log', gameId: 'review', isStarter: true }),
  record('gameLogEntry'),
  record('gameLogEntry', { kind: 'goal', occurredAt: '2027-03-10T15:10:00.000Z' }),
  record('gameLogEntry', { kind: 'fullTime', occurredAt: '2027-03-10T16:00:00.000Z' }),
  record('team', { name: title.toUpperCase() }),
  record('season'),
  record('video', { id: 'link', title, gameId: 'review', highlight: true, tags: ['left foot', 'set piece'] }),
  record('videoMoment', { videoId: 'link', text: title }),
  record('video', { id: 'clip', source: 'upload', url: null, notes }),
  record('coachContact', { id: 'coach', name, phone: '+12025550143' }),
  record('reportSchedule', { enabled: true, recipientIds: ['coach'] }),
];

export interface Screen {
  path: string;
  /** The accessible name of a heading or button that is visible once the screen has rendered. */
  expectedName: string;
  /** A control that opens a second state of the screen, such as a dialog or validation errors. */
  control?: string | RegExp;
}

export const SIGNED_OUT_SCREENS: Screen[] = [
  { path: '/welcome', expectedName: 'Cleatbook' },
  { path: '/create', expectedName: 'New family', control: 'Create family' },
  { path: '/join', expectedName: 'Join family', control: 'Join family' },
  { path: '/recover', expectedName: 'Close' },
];

function listTabScreens(athleteId: string): Screen[] {
  return [
    { path: `/athletes/${athleteId}/skills`, expectedName: 'Assess skills', control: /^Dribbling, / },
    { path: `/athletes/${athleteId}/schedule`, expectedName: 'Add event', control: 'List' },
    { path: `/athletes/${athleteId}/fitness`, expectedName: 'Add workout', control: 'Tests' },
    { path: `/athletes/${athleteId}/plan`, expectedName: 'Add goal' },
    { path: `/athletes/${athleteId}/videos`, expectedName: 'Add video' },
    { path: `/athletes/${athleteId}/games`, expectedName: 'Review game' },
    { path: `/athletes/${athleteId}/reports`, expectedName: 'Share', control: 'Custom' },
  ];
}

export const EMPTY_TAB_SCREENS = listTabScreens('mia');

/** Each depends on the athlete "sam" or the skill "custom". */
export const RECORD_SCREENS: Screen[] = [
  ...listTabScreens('sam'),
  { path: '/athlete?id=sam', expectedName: 'Save athlete', control: 'Delete athlete' },
  { path: '/skill?id=custom', expectedName: 'Save skill' },
  { path: '/rating?id=rating', expectedName: 'Save rating' },
  { path: '/skill-history?athleteId=sam&skillId=close-control', expectedName: 'Rate skill' },
  { path: '/notes?athleteId=sam', expectedName: 'Add note' },
  { path: '/note?id=note', expectedName: 'Save note' },
  { path: '/evaluation?id=evaluation', expectedName: 'Save evaluation' },
  { path: '/assess?athleteId=sam', expectedName: 'Assess skills', control: /^Starter/ },
  { path: '/progress?athleteId=sam', expectedName: 'Progress' },
  { path: '/event?athleteId=sam&id=series:2027-03-12', expectedName: 'Edit event', control: 'Delete event' },
  { path: '/event?athleteId=sam&id=club', expectedName: 'Club event' },
  { path: '/event-details?athleteId=sam&id=series:2027-03-12', expectedName: 'Edit event' },
  { path: '/time-off?athleteId=sam', expectedName: 'Save time off', control: 'Save time off' },
  { path: '/calendars?athleteId=sam', expectedName: 'Add calendar' },
  { path: '/add-calendar?athleteId=sam', expectedName: 'Find events', control: 'Find events' },
  { path: '/calendar?id=feed', expectedName: 'Save calendar' },
  { path: '/workout?id=workout', expectedName: 'Save workout' },
  { path: '/test?athleteId=sam', expectedName: 'Juggling', control: 'Type the result' },
  { path: '/test?athleteId=sam&testId=own-test', expectedName: 'Start' },
  { path: '/test-history?athleteId=sam&testId=own-test', expectedName: 'Start test', control: 'Show ticket' },
  { path: '/test-result?id=result', expectedName: 'Save result' },
  { path: '/train?athleteId=sam', expectedName: 'Home setup', control: 'Home setup' },
  { path: '/drills?athleteId=sam', expectedName: 'Add drill' },
  { path: '/drill?athleteId=sam&id=wall-pass-and-turn', expectedName: 'Start drill' },
  { path: '/goal?id=goal', expectedName: 'Save goal', control: /^Linked skill/ },
  { path: '/review?id=review', expectedName: 'Save review' },
  { path: '/review?athleteId=sam', expectedName: 'Save review', control: 'Save review' },
  { path: '/sideline?athleteId=sam&gameId=event', expectedName: 'Kick off', control: 'Teams' },
  { path: '/sideline?athleteId=sam&gameId=review', expectedName: 'Add line', control: /^Minute 10/ },
  { path: '/teams?athleteId=sam', expectedName: 'Teams and seasons', control: 'Add team' },
  { path: '/end-season?athleteId=sam', expectedName: 'Close' },
  { path: '/video?id=link', expectedName: 'Save video' },
  { path: '/moment?videoId=link', expectedName: 'Save moment' },
  { path: '/clip?id=link', expectedName: 'Add moment' },
  { path: '/clip?id=clip', expectedName: 'Free kick' },
  { path: '/coach?id=coach', expectedName: 'Save coach' },
  { path: '/auto-report?athleteId=sam', expectedName: 'Save settings' },
  { path: '/weekly-report?athleteId=sam', expectedName: 'Weekly report' },
  { path: '/player-profile?athleteId=sam', expectedName: 'Email profile' },
  { path: '/profile?athleteId=sam', expectedName: 'Save profile' },
];

export const SIGNED_IN_SCREENS: Screen[] = [
  { path: '/', expectedName: 'Add', control: 'Add' },
  ...RECORD_SCREENS,
  { path: '/custom-test?id=own-test', expectedName: 'Save test', control: 'Delete test' },
  { path: '/search', expectedName: 'Search' },
  { path: '/week', expectedName: 'Next week' },
  { path: '/own-drill', expectedName: 'Save drill', control: 'Save drill' },
  { path: '/settings', expectedName: 'Settings', control: 'Leave family / delete all data' },
  { path: '/invites', expectedName: 'Invite family', control: 'Invite a parent' },
  { path: '/family', expectedName: 'Save family' },
  { path: '/name', expectedName: 'Save name' },
  { path: '/member', expectedName: 'Phones' },
  { path: '/invite?id=expired', expectedName: 'Not here' },
  { path: '/recovery-key', expectedName: 'Recovery key' },
  { path: '/restore', expectedName: 'Close' },
  { path: '/privacy', expectedName: 'Privacy' },
  { path: '/recently-deleted', expectedName: 'Recently deleted' },
  { path: '/rejected', expectedName: 'Back' },
  { path: '/delete-family', expectedName: 'Delete forever' },
  { path: '/not-found', expectedName: 'Not here' },
];
