import type { ReactNode } from 'react';
import { showFailure } from '@/components/overlay/toast';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Segments } from '@/components/page/segments';
import { Toggle } from '@/components/page/toggle';
import { useSession } from '@/features/app/context';
import { AppLockContext } from '@/features/lock/lock-gate';
import { useFamily, useSetting } from '@/features/records/use-records';
import { ReminderSettings } from '@/features/reminders/reminder-settings';
import { SyncSettings } from '@/features/sync/sync-settings';
import { useProvided } from '@/services/context';
import { LOCK_ENABLED } from '@/store/settings/lock';

const UNITS = [
  { value: 'km', title: 'km' },
  { value: 'mi', title: 'mi' },
] as const;

export function AppSection(): ReactNode {
  const { records } = useSession();
  const family = useFamily();
  const appLock = useProvided(AppLockContext);
  const [isLockEnabled] = useSetting(LOCK_ENABLED);
  return (
    <Section title="App">
      <RowGroup>
        {family && (
          <Row
            title="Units"
            controls={
              <Segments
                isCompact
                label="Units"
                options={UNITS}
                value={family.unit}
                onChange={(unit) => records.save('family', family.id, { unit })}
              />
            }
          />
        )}
        <SyncSettings />
        <ReminderSettings />
        <Toggle
          title="App lock"
          isOn={isLockEnabled}
          onChange={(isOn) => void appLock.setEnabled(isOn).catch(showFailure)}
        />
      </RowGroup>
    </Section>
  );
}
