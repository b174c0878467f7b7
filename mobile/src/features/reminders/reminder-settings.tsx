import type { ReactNode } from 'react';
import { Row } from '@/components/page/row';
import type { ReminderPermission } from '@/services/reminders';
import { ExactAlarmRow } from './exact-alarms';
import { useReminderAccess } from './use-reminders';

const PERMISSION_TEXTS: Record<ReminderPermission, { value: string; detail?: string }> = {
  on: { value: 'Allowed' },
  askable: { value: 'Off', detail: 'Reminders are off until you allow notifications.' },
  off: {
    value: 'Off',
    detail: 'Reminders are off. In your phone’s settings, choose Cleatbook, then Notifications, and allow them.',
  },
};

/** The notification rows of Settings. */
export function ReminderSettings(): ReactNode {
  const { permission, onAsk, onOpenSettings } = useReminderAccess();
  return (
    <>
      <Row title="Notifications" {...(permission && PERMISSION_TEXTS[permission])} />
      {permission === 'on' && <ExactAlarmRow />}
      {permission === 'askable' && <Row title="Allow notifications" tone="orange" onPress={onAsk} />}
      {permission === 'off' && <Row title="Open phone settings" tone="orange" onPress={onOpenSettings} />}
    </>
  );
}
