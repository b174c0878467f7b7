import { shortName } from '@cleatbook/domain/athletes/roster';
import { describeRecord } from '@cleatbook/domain/records/description';
import { getNoun, getRecordKey } from '@cleatbook/domain/records/registry';
import { getPermissionError } from '@cleatbook/domain/sync/permission';
import { capitalized } from '@cleatbook/domain/words';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { confirm } from '@/components/overlay/dialog';
import { ListBody } from '@/components/page/body';
import { RowGroup } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { Page } from '@/components/page/page';
import { Row, RowFrame } from '@/components/page/row';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { EnteredValues } from '@/features/records/entered-values';
import { getRecordForm } from '@/features/records/record-forms';
import { useIsParent, useRecordStore } from '@/features/records/use-records';
import type { Entry } from '@/store/record-store';

function RejectedChange({ record, server, rejected }: Entry): ReactNode {
  const session = useSession();
  const { recordStore } = session;
  const role = useIsParent() ? 'parent' : 'athlete';
  const form = getPermissionError({ ...session, role }, record) ? undefined : getRecordForm(record);
  const { athleteId } = describeRecord(recordStore.recordSet, record.recordType, record);
  const noun = capitalized(`${record.deleted ? 'deleted ' : ''}${getNoun(record.recordType)}`);
  const drop = async (): Promise<void> => {
    const message = server
      ? 'This phone goes back to your family’s copy.'
      : 'It is only on this phone, so it will be gone for good.';
    if (await confirm({ title: 'Drop this change?', message, action: 'Drop' })) recordStore.drop(record);
  };
  return (
    <RowGroup>
      <Row
        title={details(noun, athleteId && shortName(recordStore.recordSet, athleteId))}
        detail={rejected}
        detailTone="red"
      />
      <RowFrame>
        <EnteredValues record={record.deleted ? (server ?? record) : record} />
      </RowFrame>
      {form && <Row title="Fix" onPress={() => open(...form)} />}
      <Row title="Try again" tone="orange" onPress={() => recordStore.put([record])} />
      <Row title="Drop change" tone="red" onPress={() => void drop()} />
    </RowGroup>
  );
}

export function RejectedScreen(): ReactNode {
  const queue = useRecordStore((state) => state.queue);
  return (
    <Page title="Needs a fix" onBack={goBack}>
      <ListBody
        items={queue.filter((entry) => entry.rejected)}
        getKey={({ record }) => getRecordKey(record)}
        render={(entry) => <RejectedChange {...entry} />}
        empty={<EmptyState icon={CloudCheck} title="Nothing to fix" hint="A change that can’t sync waits here." />}
      />
    </Page>
  );
}
