import { record } from '@cleatbook/test/support/records';
import {
  loggedEntries,
  REPORT_DAY,
  REPORT_FAMILY,
  REPORT_SKILL_IDS,
  sharingChoices,
} from '@cleatbook/test/support/report-family';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { buildProfile, formatProfileMail } from '../profile/profile';
import { createProfileDocument } from '../profile/profile-html';
import { playerProfile } from '../profile/records';
import { RecordSet } from '../records/record-set';
import { getDefinition, getParents, RECORD_TYPES, type RecordType, type SyncRecord } from '../records/registry';
import { getLastDays } from './range';
import { listRecipients } from './recipients';
import { buildReport } from './report';
import { createReportDocument, renderReportMail } from './report-html';
import { formatReportSms, formatReportText } from './text';
import { buildWeeklyReport } from './weekly';

/** The texts that may leave by default. Every other text of every type in the registry gets a marker. */
const PUBLIC_FIELDS: Partial<Record<string, string[]>> = {
  athlete: ['name', 'position', 'club'],
  team: ['name'],
  skill: ['name'],
  fitnessTest: ['name'],
  workout: ['title'],
  gameReview: ['opponent'],
  reportSchedule: ['signature', 'question'],
  playerProfile: Object.keys(playerProfile.fields.shape),
};

const PHONE_MARKER = '+12015550199';
const MARKER_PATTERN = /secret[ .][\w.]+|201.?555.?0199/gi;

/** Returns a marker for each private field of `type` that accepts free text, an address, a link or a list of texts. */
function createMarkers(type: RecordType) {
  const { fields, serverFields } = getDefinition(type);
  const entries = Object.entries({ ...fields.shape, ...serverFields?.shape })
    .filter(([field]) => !PUBLIC_FIELDS[type]?.includes(field))
    .map(([field, schema]) => {
      const name = `${type}.${field}`;
      const candidates = [
        `secret ${name}`,
        [`secret ${name}`],
        `secret.${name}+a@example.com`,
        PHONE_MARKER,
        `https://secret.${name}.example/`,
      ];
      return [field, candidates.find((candidate) => z.safeParse(schema, candidate).success)];
    });
  return Object.fromEntries(entries.filter(([, marker]) => marker));
}

const MARKERS = new Map<string, object>(RECORD_TYPES.map((type) => [type, createMarkers(type)]));

function plantMarkers(original: SyncRecord) {
  const marked = { ...original, ...MARKERS.get(original.recordType) };
  if (original.athleteId === 'mia' || original.id === 'mia')
    return { ...marked, name: 'secret sibling', title: 'secret sibling', opponent: 'secret sibling' };
  if (original.recordType === 'workout' && original.eventId) return { ...marked, title: 'secret schedule' };
  return marked;
}

const ONE_OF_EACH_TYPE = RECORD_TYPES.map((type) => {
  const parentIds = getParents(type).map((parent) => [parent.field, parent.type === 'athlete' ? 'sam' : parent.type]);
  return record(type, { ...Object.fromEntries(parentIds), id: getDefinition(type).idField ? 'sam' : type });
});

function renderEveryOutput(records: SyncRecord[], choices: object, dayCount: number) {
  const schedule = record('reportSchedule', {
    ...choices,
    ...MARKERS.get('reportSchedule'),
    recipientIds: ['club', 'futsal'],
  });
  const recordSet = RecordSet.empty.with([...records, schedule]);
  const athlete = recordSet.get('athlete', 'sam')!;
  const reports = [
    buildReport(recordSet, athlete, { ...choices, range: getLastDays(dayCount, REPORT_DAY), today: REPORT_DAY }),
    ...listRecipients(recordSet, 'sam').flatMap(
      (recipient) => buildWeeklyReport(recordSet, athlete, recipient, REPORT_DAY).report ?? [],
    ),
  ];
  // Before the events that `record` dates, so that they are coming games.
  const profile = buildProfile(recordSet, athlete, '2027-03-01T12:00');
  return [
    ...reports.flatMap((report) => [
      formatReportText(report),
      formatReportSms(report, 'Stop'),
      renderReportMail(report, '', ''),
      createReportDocument(report, 'letter').html,
    ]),
    profile.mailSubject,
    formatProfileMail(profile),
    createProfileDocument(profile, 'a4').html,
  ].join('\n');
}

const BASE_RECORDS = [...ONE_OF_EACH_TYPE, ...REPORT_FAMILY, ...REPORT_SKILL_IDS.map((id) => record('skill', { id }))];

test('no output has the marker of any private field', () => {
  fc.assert(
    fc.property(loggedEntries, sharingChoices, fc.constantFrom(7, 30, 365), (entries, choices, dayCount) => {
      const output = renderEveryOutput([...BASE_RECORDS, ...entries].map(plantMarkers), choices, dayCount);
      expect(output.match(MARKER_PATTERN)).toBeNull();
    }),
    { numRuns: 50, seed: 22 },
  );
});

test('a marker in a public field is found', () => {
  const output = renderEveryOutput([...BASE_RECORDS, record('gameReview', { opponent: 'secret opponent' })], {}, 7);
  expect(output.match(MARKER_PATTERN)).toContain('secret opponent');
});

test.each([
  ['event', ['title', 'location', 'notes', 'opponent']],
  ['gameReview', ['strengths', 'improve', 'coachFeedback', 'reflection']],
  ['video', ['url', 'tags', 'title']],
  ['coachContact', ['name', 'email', 'phone']],
  ['timeOff', ['notes']],
  ['goal', ['title']],
])('the private fields of %s get markers', (type, fields) => {
  expect(Object.keys(MARKERS.get(type)!)).toEqual(expect.arrayContaining(fields));
});
