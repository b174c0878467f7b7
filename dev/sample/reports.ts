import type { FieldsInput } from '@cleatbook/domain/records/registry';

const GRADUATION_AGE = 18;

/** It is off, so that a sample family sends nothing by itself. */
export function createSampleReportSchedule(athleteId: string, coachId: string): FieldsInput<'reportSchedule'> {
  return {
    athleteId,
    enabled: false,
    weekday: 0,
    hour: 18,
    recipientIds: [coachId],
    signature: 'Alex Okafor',
    question: 'What is one thing to work on at home next?',
  };
}

export function createSampleProfile(athleteId: string, birthYear: number): FieldsInput<'playerProfile'> {
  return {
    athleteId,
    parentName: 'Alex Okafor',
    parentEmail: 'alex@example.com',
    parentPhone: '+12015550142',
    graduationYear: birthYear + GRADUATION_AGE,
    foot: 'left',
    statement: 'I like to win the ball high and play forward quickly. This year I am working on my first touch.',
    referenceName: 'Coach Rivera, Riverside SC',
    referenceEmail: 'rivera@example.com',
    testIds: ['juggling', 'sprint-20m', 'standing-jump'],
  };
}
