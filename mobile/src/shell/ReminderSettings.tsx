import type { ReactNode } from 'react';
import { useServices } from '../hooks/context';
import { useReminderAccess } from '../hooks/reminders';
import type { ReminderPermission } from '../services/reminders';
import { RowGroup } from '../ui/Card';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { showFailure } from '../ui/Toast';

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
