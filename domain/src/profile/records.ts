import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import {
  arrayField,
  decimalField,
  enumField,
  integerField,
  longTextField,
  NAME_LIMIT,
  optionalTextField,
  recordId,
} from '../records/fields';
import { emailAddress, phoneNumber } from '../contacts';

const MAX_VIDEOS = 3;
const MAX_GAMES = 5;
const MAX_TESTS = 6;
export const STATEMENT_LIMIT = 450;

/** What a family chose to put on an athlete's recruiting profile. Every field is optional. */
export const playerProfile = {
  noun: 'player profile',
  plural: 'player profiles',
  fields: z.object({
    athleteId: recordId,
    email: emailAddress,
    phone: phoneNumber,
    parentName: optionalTextField('Parent', NAME_LIMIT),
    parentEmail: emailAddress,
    parentPhone: phoneNumber,
    graduationYear: integerField('Graduation year', 1990, 2199).nullish(),
    school: optionalTextField('School', NAME_LIMIT),
    gpa: decimalField('GPA', 0, 100).nullish(),
    heightM: decimalField('Height', 0.5, 2.5).nullish(),
    foot: enumField('Stronger foot', ['left', 'right', 'both']).nullish(),
    positions: optionalTextField('Positions', NAME_LIMIT),
    statement: longTextField('About me').refine(
      (text) => !text || text.length <= STATEMENT_LIMIT,
      `About me can have up to ${STATEMENT_LIMIT} characters.`,
    ),
    isSeasonHidden: z.boolean().nullish(),
    referenceName: optionalTextField('Coach', NAME_LIMIT),
    referenceEmail: emailAddress,
    referencePhone: phoneNumber,
    reelVideoId: recordId.nullish(),
    videoIds: arrayField('Videos', recordId, MAX_VIDEOS).nullish(),
    testIds: arrayField('Tests', recordId, MAX_TESTS).nullish(),
    eventIds: arrayField('Games', recordId, MAX_GAMES).nullish(),
    /** The showcase or tournament of the chosen games. */
    eventName: optionalTextField('Event', NAME_LIMIT),
  }),
  parents: { athleteId: 'athlete' },
  links: { reelVideoId: 'video', videoIds: 'video', testIds: 'fitnessTest', eventIds: 'event' },
  idField: 'athleteId',
  longText: ['statement'],
  parentOnlyFields: ['eventIds'],
} as const satisfies RecordDefinition;
