import { trainingRunSchema } from '@cleatbook/domain/training/run';
import { z } from 'zod';
import { defineSetting } from '../local-settings';

/** The sessions and drills in progress on this phone, at most one for each athlete. */
export const TRAINING_RUNS = defineSetting('trainingRuns', z.array(trainingRunSchema), []);
