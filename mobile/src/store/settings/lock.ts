import { z } from 'zod';
import { defineSetting } from '../local-settings';

export const LOCK_ENABLED = defineSetting('lockEnabled', z.boolean(), false);
