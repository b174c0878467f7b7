import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** The format of all the settings. Each chunk carries its own. */
export const SETTINGS_FORMAT = defineSetting('format', z.number(), 1);
/** A chunk could not be read, and the user has not yet dismissed the notice. */
export const FOUND_DAMAGE = defineSetting('foundDamage', z.boolean(), false);
/** Stored while several chunks are being written. After a kill a record may be in two, so launch then defers none. */
export const IS_WRITE_INCOMPLETE = defineSetting('isWriteIncomplete', z.boolean(), false);
/** A chunk was rewritten without a damaged history group, and the pull has not yet been restarted for it. */
export const HAS_DROPPED_GROUP = defineSetting('hasDroppedGroup', z.boolean(), false);
