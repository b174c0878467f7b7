import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { showFailure } from '@/components/overlay/toast';
import { Notice } from '@/components/page/notice';
import { Row } from '@/components/page/row';
import { useSetting } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { HAS_OPENED_ALARM_SETTINGS } from '@/store/settings/reminders';

/** Returns undefined on a system that delivers reminders on time without a grant. */
function useOpenAlarmSettings(): (() => void) | undefined {
  const { openExactAlarmSettings } = useServices().reminders;
  const [, setHasOpened] = useSetting(HAS_OPENED_ALARM_SETTINGS);
  if (!openExactAlarmSettings) return undefined;
  return () => void openExactAlarmSettings().then(() => setHasOpened(true), showFailure);
}

/** No library reports whether exact alarms are allowed, so this shows until the user has seen the setting. */
export function ExactAlarmNotice(): ReactNode {
  const openSettings = useOpenAlarmSettings();
  const [hasOpened] = useSetting(HAS_OPENED_ALARM_SETTINGS);
  if (!openSettings || hasOpened) return null;
  return (
    <Notice
      icon={AlarmClock}
      text="Reminders can be an hour late on this phone."
      action={{ title: 'Allow alarms', onPress: openSettings }}
    />
  );
}

export function ExactAlarmRow(): ReactNode {
  const openSettings = useOpenAlarmSettings();
  if (!openSettings) return null;
  return <Row title="On-time reminders" detail="Allow alarms, or they can be an hour late" onPress={openSettings} />;
}
