import { z } from 'zod';
import { FEED_LIMIT } from '../calendars/records';
import type { RecordDefinition } from '../records/definition';
import { arrayField, dateField, recordId, textField } from '../records/fields';

/** An athlete's first team has the athlete's id, and needs no record while its name is the athlete's club. */
export const team = {
  noun: 'team',
  plural: 'teams',
  fields: z.object({
    athleteId: recordId,
    name: textField('Team name'),
    /** The day on which this team became the athlete's club. */
    clubSince: dateField('Club since').nullish(),
    /** The calendars that named no team when the athlete left this club. A child's phone cannot write to them. */
    feedIds: arrayField('Calendars', recordId, FEED_LIMIT).nullish(),
  }),
  parents: { athleteId: 'athlete' },
  links: { feedIds: 'calendarFeed' },
  titleField: 'name',
} as const satisfies RecordDefinition;

/** A season that the family ended. */
export const season = {
  noun: 'season',
  plural: 'seasons',
  fields: z.object({
    athleteId: recordId,
    teamId: recordId.nullish(),
    startDate: dateField('First day'),
    endDate: dateField('Last day'),
  }),
  parents: { athleteId: 'athlete' },
  links: { teamId: 'team' },
  fieldGroups: [['startDate', 'endDate']],
} as const satisfies RecordDefinition;
