import { z } from 'zod';
import type { RecordDefinition } from '../records/definition';
import { instant } from '../records/fields';

/**
 * A coach stopped the family's reports to one address, whose hash is the id. A parent's phone can send a stop back after
 * a restore, and only the coach's link can delete it.
 */
export const reportStop = {
  noun: 'stopped address',
  plural: 'stopped addresses',
  fields: z.object({ stoppedAt: instant }),
  writer: 'parent',
  remover: 'server',
  onDelete: 'erase',
  restore: { mode: 'ifNew' },
} as const satisfies RecordDefinition;
