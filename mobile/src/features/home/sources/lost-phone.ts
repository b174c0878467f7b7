import { HAS_RECOVERED } from '@/store/settings/access';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';

/** After a recovery, any other parent's phone may be the lost one. */
export function getLostPhoneRows({ recordSet, memberId, isParent, getSetting }: HomeContext): HomeRow[] {
  if (!isParent || !getSetting(HAS_RECOVERED)) return [];
  const otherParents = recordSet.list('member').filter(({ id, role }) => role === 'parent' && id !== memberId);
  return otherParents.map((member) => ({
    id: `lost-phone:${member.id}`,
    urgency: URGENCY.security,
    title: `${member.displayName}’s phone lost?`,
    details: [{ facts: ['It can still open your data'] }],
    action: { title: 'Remove', run: ({ removeMember }) => removeMember(member) },
    sideAction: { title: 'Not now', run: ({ session }) => session.settings.set(HAS_RECOVERED, false) },
  }));
}
