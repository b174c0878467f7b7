import { type Day, toDay } from '@cleatbook/domain/days';
import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { nearDate } from '@/components/format';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Toggle } from '@/components/page/toggle';
import { clockAt } from '@/features/settings/moment';

interface Props {
  isOn: boolean;
  lastSyncAt: number | undefined;
  unsent: number;
  today: Day;
  onChange(isOn: boolean): void;
}

export function SyncSection({ isOn, lastSyncAt, unsent, today, onChange }: Props): ReactNode {
  return (
    <Section isMinor title="Sync">
      <RowGroup>
        <Toggle
          title="Cloud Sync"
          detail={
            isOn ? 'This phone shares changes with your family.' : 'Changes wait on this phone until you turn it on.'
          }
          isOn={isOn}
          onChange={onChange}
        />
        <Row
          title="Last Sync"
          value={lastSyncAt ? `${nearDate(toDay(lastSyncAt), today)}, ${clockAt(lastSyncAt)}` : 'Not yet'}
        />
        {unsent > 0 && <Row title="Waiting" value={pluralize(unsent, 'change')} />}
      </RowGroup>
    </Section>
  );
}
