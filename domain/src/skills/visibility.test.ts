import { createRecordSet, record } from '@cleatbook/test/support/records';
import { expect, test } from 'vitest';
import type { SyncRecord } from '../records/registry';
import { CATALOGUE } from './catalogue';
import { getVisibleSkills } from './visibility';

const skills = CATALOGUE.map((skill) => record('skill', skill));
const keeper = record('athlete', { id: 'mia', position: 'Goalkeeper' });
const getVisibleIds = (athleteId: string, ...records: SyncRecord[]) =>
  getVisibleSkills(createRecordSet(keeper, ...skills, ...records), athleteId).map(({ id }) => id);

test('a keeper has ten skills more than a field player', () => {
  expect([getVisibleIds('sam').length, getVisibleIds('mia').length]).toEqual([48, 58]);
});

test('a former keeper keeps the keeper skills that were rated', () => {
  const ids = getVisibleIds('sam', record('skillRating', { skillId: 'keeper-diving' }));
  expect(ids.filter((id) => id.startsWith('keeper-'))).toEqual(['keeper-diving']);
});

test('a skill that is hidden for one child stays visible for a sibling', () => {
  const setting = record('skillSetting', { athleteId: 'sam', skillId: 'volleys', hidden: true });
  expect(getVisibleIds('sam', setting)).not.toContain('volleys');
  expect(getVisibleIds('mia', setting)).toContain('volleys');
});
