import type { ReactNode } from 'react';
import { Row } from '@/components/page/row';
import { open } from '@/features/app/navigation';
import { useRecordStore } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { listDeletedItems } from './recently-deleted-model';

export function RecentlyDeletedRow(): ReactNode {
  const { device } = useServices();
  const itemCount = useRecordStore(({ recordSet }) => listDeletedItems(recordSet, device.now()).length);
  return (
    <Row
      title="Recently deleted"
      value={itemCount > 0 ? String(itemCount) : undefined}
      onPress={() => open('/recently-deleted')}
    />
  );
}
