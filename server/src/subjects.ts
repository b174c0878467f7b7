import type { Context, Subject } from './context';
import { familySubject } from './family/routes';
import { syncSubject } from './sync/routes';

export const SUBJECTS: ((context: Context) => Subject)[] = [familySubject, syncSubject];
