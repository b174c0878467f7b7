import { z } from 'zod';
import { defineSetting } from '../local-settings';

export const PAPER_SIZE = defineSetting('paperSize', z.enum(['letter', 'a4']));
