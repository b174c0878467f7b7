import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** The keys of the club changes that this phone's user has seen, oldest first. */
export const SEEN_CLUB_CHANGES = defineSetting('seenClubChanges', z.array(z.string()), []);
