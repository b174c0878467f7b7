import { defineFamilyJob } from '../jobs/job';

export const ERASE_FAMILY_CLIPS = defineFamilyJob('eraseFamilyClips');
