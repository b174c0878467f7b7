import { ALL_DAY_START } from '@cleatbook/domain/schedule/reminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { ExactAlarmNotice } from '@/features/reminders/exact-alarms';
import type { ReminderAccess } from '@/features/reminders/use-reminders';
import { Choices } from '@/components/page/chip';
import { Field } from '@/components/form';
import { clock } from '@/components/format';
import { Notice } from '@/components/page/notice';

const OPTIONS = [
  { value: null, title: 'None' },
  { value: 30, title: '30 minutes' },
  { value: 60, title: '1 hour' },
  { value: 1440, title: '1 day' },
];

interface Props {
  minutes: number | null | undefined;
  onChange(minutes: number | null): void;
  access: ReminderAccess;
  isAllDay?: boolean;
}

export function ReminderField({ minutes, onChange, access, isAllDay }: Props): ReactNode {
  const isOff = !!minutes && !!access.permission && access.permission !== 'on';
  const before = isAllDay ? `Before ${clock(ALL_DAY_START)} that day.` : 'Before it starts.';
  const choose = (chosen: number | null): void => {
    onChange(chosen);
    if (chosen) access.onAsk();
  };
  return (
    <Field label="Reminder" hint={minutes && !isOff ? before : undefined}>
      <Choices label="Reminder" options={OPTIONS} value={minutes || null} onChange={choose} />
      {isOff && (
        <Notice
          icon={BellOff}
          text="Reminders are off on this phone."
          action={
            access.permission === 'askable'
              ? { title: 'Allow', onPress: access.onAsk }
              : { title: 'Settings', onPress: access.onOpenSettings }
          }
        />
      )}
      {!!minutes && access.permission === 'on' && <ExactAlarmNotice />}
    </Field>
  );
}
