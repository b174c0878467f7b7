import type { ReactNode } from 'react';
import { useServices } from '@/features/app/context';
import { useReminderAccess } from './use-reminders';
import type { ReminderPermission } from '@/services/reminders';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { showFailure } from '@/components/overlay/toast';

const ADVICE: Record<ReminderPermission, string> = {
  on: 'This phone reminds you before events.',
  askable: 'Reminders are off until you allow notifications.',
  off: 'Reminders are off. In your phone’s settings, choose Cleatbook, then Notifications, and allow them.',
};

export function ReminderSettings(): ReactNode {
  const { reminders } = useServices();
  const { permission, onAsk } = useReminderAccess();
  return (
    <Section isMinor title="Reminders">
      <RowGroup>
        <Row
          title="Notifications"
          value={permission && (permission === 'on' ? 'On' : 'Off')}
          detail={permission ? ADVICE[permission] : 'Checking…'}
        />
        {permission === 'askable' && <Row title="Allow Notifications" onPress={onAsk} />}
        {permission === 'off' && (
          <Row title="Open Phone Settings" onPress={() => void reminders.openSystemSettings().catch(showFailure)} />
        )}
      </RowGroup>
    </Section>
  );
}
