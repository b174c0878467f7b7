import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** Identifies this phone in the game logs that it keeps. It is created at the first kick-off. */
export const SCORER_ID = defineSetting('scorerId', z.string());

/** The server's clock minus this phone's steady clock, as last measured. */
export const CLOCK_OFFSET_SEC = defineSetting('clockOffsetSec', z.number(), 0);
