import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { getReplyAddress } from '@cleatbook/domain/reports/recipients';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { showToast } from '@/components/overlay/toast';
import { Notice } from '@/components/page/notice';
import { useBusy } from '@/components/use-busy';
import { useSession } from '@/features/app/context';
import type { Session } from '@/store/session';
import { requestConfirmation } from './auto-report-actions';

export async function sendConfirmationLink(session: Session, athleteId: string): Promise<void> {
  const { isConfirmed } = await requestConfirmation(session, athleteId);
  if (!isConfirmed) showToast('Open the link in your email to get replies');
}

/** Shows while the reply address waits to be confirmed. */
export function ReplyNotice({ schedule }: { schedule: ActiveRecord<'reportSchedule'> }): ReactNode {
  const session = useSession();
  const [isBusy, run] = useBusy();
  if (!schedule.replyTo || getReplyAddress(schedule)) return null;
  return (
    <Notice
      icon={Mail}
      text={`Confirm ${schedule.replyTo} to get replies.`}
      action={{
        title: 'Send link',
        isBusy,
        onPress: () => run(() => sendConfirmationLink(session, schedule.athleteId)),
      }}
    />
  );
}
