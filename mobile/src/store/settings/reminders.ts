import { z } from 'zod';
import { defineSetting } from '../local-settings';

export const HAS_ASKED = defineSetting('hasAskedForReminders', z.boolean(), false);
export const HAS_OPENED_ALARM_SETTINGS = defineSetting('hasOpenedAlarmSettings', z.boolean(), false);
