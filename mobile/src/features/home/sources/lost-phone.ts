import { HAS_RECOVERED } from '@/store/settings/access';
import { type HomeContext, type HomeRow, URGENCY } from '../home-row';

/** After a recovery, the lost phone is one of this member's own. */
export function getLostPhoneRows({ recordSet, memberId, isParent, getSetting }: HomeContext): HomeRow[] {
  const deviceCount = recordSet.get('member', memberId)?.deviceIds?.length ?? 0;
  if (!isParent || !getSetting(HAS_RECOVERED) || deviceCount < 2) return [];
  return [
    {
      id: 'lost-phone',
      urgency: URGENCY.security,
      title: 'Remove lost phone',
      details: [{ facts: ['It can still open your data'] }],
      action: { title: 'Open', run: ({ open }) => open('/member', { id: memberId }) },
      sideAction: { title: 'Not lost', run: ({ session }) => session.settings.set(HAS_RECOVERED, false) },
    },
  ];
}
