import { type Day, dayOf } from '@cleatbook/domain/days';
import { counted } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/Card';
import { nearDate } from '../../ui/format';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Toggle } from '../../ui/Toggle';
import { clockAt } from './moment';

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
          value={lastSyncAt ? `${nearDate(dayOf(lastSyncAt), today)}, ${clockAt(lastSyncAt)}` : 'Not yet'}
        />
        {unsent > 0 && <Row title="Waiting" value={counted(unsent, 'change')} />}
      </RowGroup>
    </Section>
  );
}
