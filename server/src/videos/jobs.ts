import { defineFamilyJob } from '../jobs/job';

export const ERASE_FAMILY_CLIPS = defineFamilyJob('eraseFamilyClips');
export const RECONCILE_CLIPS = defineFamilyJob('reconcileClips', { isSlow: true });
