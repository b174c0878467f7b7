import type { RecordSet } from '../records/record-set';

/** The name of a current or former member. Undefined if there is no author, or the family no longer has the name. */
export function getAuthorName(recordSet: RecordSet, memberId: string | null | undefined): string | undefined {
  return (recordSet.get('member', memberId) ?? recordSet.get('formerMember', memberId))?.displayName;
}
