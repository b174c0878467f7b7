import type { Role } from '../family/records';
import { getDefinition, type RecordRef } from '../records/registry';

export interface Author {
  familyId: string;
  memberId: string;
  role: Role;
}

/** Why a member may not write this record, or nothing if they may. */
export function getPermissionError(
  author: Author,
  record: RecordRef & { deleted: boolean; isRestored?: unknown },
): string | undefined {
  const { writer, remover } = getDefinition(record.recordType) ?? {};
  const isRestoredCopy = writer === 'server' && !record.deleted && record.isRestored === true;
  const allowed = isRestoredCopy ? 'parent' : (record.deleted && remover) || writer;
  const verb = record.deleted ? 'delete' : 'change';
  if (record.recordType === 'family' && record.id !== author.familyId) return 'That is not your family.';
  if (allowed === 'server') return `A phone cannot ${verb} this.`;
  if (allowed === 'parent' && author.role !== 'parent') return `Only a parent can ${verb} this.`;
  if (allowed === 'self' && record.id !== author.memberId) return 'You can change only your own name.';
  return undefined;
}
