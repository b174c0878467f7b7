import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** For each goal that this phone has seen, whether its celebration is over. */
export const CELEBRATED = defineSetting('celebratedGoals', z.record(z.string(), z.boolean()), {});
