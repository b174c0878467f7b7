import { family } from '@cleatbook/domain/family/records';
import { getCalendars } from 'expo-localization';

export function phoneZone(): string {
  return family.fields.shape.timeZone.catch('UTC').parse(getCalendars()[0].timeZone);
}
