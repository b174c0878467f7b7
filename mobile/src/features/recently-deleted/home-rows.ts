import { type HomeContext, type HomeRow, URGENCY } from '@/features/home/home-row';
import { COVERING_DELETIONS } from '@/store/settings/deletions';
import { listCoveredEdits } from './covered-edits';

export function getCoveredEditRows({ recordSet, memberId, athletes, getSetting }: HomeContext): HomeRow[] {
  return listCoveredEdits(recordSet, getSetting(COVERING_DELETIONS), memberId).map((coveredEdit) => ({
    id: `covered-edit:${coveredEdit.key}`,
    // The user is told even if Home does not show that athlete.
    athleteId: athletes.find(({ id }) => id === coveredEdit.athleteId)?.id,
    urgency: URGENCY.unfinished,
    title: `Deleted by ${coveredEdit.deleterName}`,
    details: [{ facts: [coveredEdit.title] }, { facts: ['They had not seen your change'] }],
    action: {
      title: 'Restore',
      run: ({ session, showToast }) => {
        coveredEdit.restore(session);
        showToast('Restored');
      },
    },
    sideAction: { title: 'Leave it', run: ({ session }) => coveredEdit.dismiss(session) },
    open: ({ open }) => open('/recently-deleted'),
  }));
}
