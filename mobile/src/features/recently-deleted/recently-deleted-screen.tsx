import { toDay } from '@cleatbook/domain/days';
import { groupBy } from '@cleatbook/domain/lists';
import { getRecordKey } from '@cleatbook/domain/records/registry';
import { RETENTION_DAYS } from '@cleatbook/domain/sync/deletion';
import { pluralize } from '@cleatbook/domain/words';
import { parseISO } from 'date-fns/parseISO';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { nearDate } from '@/components/format';
import { confirm } from '@/components/overlay/dialog';
import { Panel } from '@/components/overlay/panel';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { EmptyState } from '@/components/page/empty-state';
import { GroupedList } from '@/components/page/grouped-list';
import { Page } from '@/components/page/page';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { goBack } from '@/features/app/navigation';
import { EnteredValues } from '@/features/records/entered-values';
import { useIsParent, useRecordSet, useUndoable } from '@/features/records/use-records';
import { useClock, useToday } from '@/services/use-clock';
import {
  type DeletedItem,
  eraseItems,
  isWithinRetention,
  listDeletedItems,
  restoreItem,
} from './recently-deleted-model';
import { describeItem, formatTimeLeft } from './wording';

export function RecentlyDeletedScreen(): ReactNode {
  const { records, memberId } = useSession();
  const recordSet = useRecordSet();
  const isParent = useIsParent();
  const runUndoable = useUndoable();
  const [openKey, setOpenKey] = useState<string>();
  const today = useToday();
  const itemsAtMidnight = listDeletedItems(recordSet, parseISO(today).getTime());
  const itemCount = useClock((now) => itemsAtMidnight.filter((item) => isWithinRetention(item, now)).length);
  const items = itemsAtMidnight.slice(0, itemCount);
  const erasableItems = isParent ? items.filter((item) => !item.isSeriesEnding) : [];
  const openItem = items.find(({ record }) => getRecordKey(record) === openKey);

  const restore = (item: DeletedItem): void => {
    blockDoubleTap();
    setOpenKey(undefined);
    runUndoable('Restored', () => restoreItem(records, item));
  };
  const erase = async (subject: string, selectedItems: DeletedItem[]): Promise<void> => {
    const message = 'Nobody in the family can bring this back.';
    if (!(await confirm({ title: `Erase ${subject}?`, message, action: 'Erase for good' }))) return;
    setOpenKey(undefined);
    eraseItems(records, selectedItems);
  };
  const renderRow = (item: DeletedItem): ReactNode => {
    const { title, detail, deleterName } = describeItem(recordSet, item, memberId, today);
    return (
      <Row
        title={title}
        detail={detail}
        onPress={() => setOpenKey(getRecordKey(item.record))}
        controls={
          <Button kind="accent" shape="pill" title="Restore" label={`Restore ${title}`} onPress={() => restore(item)} />
        }
      >
        <Text variant="detail" tone="muted">
          {`Deleted by ${deleterName}`}
        </Text>
      </Row>
    );
  };
  const renderPanel = (item: DeletedItem): ReactNode => {
    const { title, detail } = describeItem(recordSet, item, memberId, today);
    const closePanel = (): void => setOpenKey(undefined);
    return (
      <Panel title={title} onClose={closePanel}>
        <Text tone="muted" centered>
          {detail}
        </Text>
        <Card>
          <EnteredValues record={item.record} />
        </Card>
        <Button kind="main" title="Restore" onPress={() => restore(item)} />
        {erasableItems.includes(item) && (
          <Button kind="danger" title="Erase now" onPress={() => void erase(`“${title}”`, [item])} />
        )}
        <Button title="Close" onPress={closePanel} />
      </Panel>
    );
  };

  const itemsByDay = groupBy(items, ({ deletedAt }) => toDay(deletedAt));
  return (
    <Page title="Recently deleted" onBack={goBack}>
      <GroupedList
        groups={Array.from(itemsByDay, ([day, dayItems]) => ({
          key: day,
          title: nearDate(day, today),
          end: formatTimeLeft(day, today),
          items: dayItems,
        }))}
        getKey={({ record }) => getRecordKey(record)}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon={Trash}
            title="Nothing deleted"
            hint={`What you delete waits here for ${RETENTION_DAYS} days.`}
          />
        }
        footer={
          erasableItems.length > 1 && (
            <Row
              title="Erase all"
              tone="red"
              onPress={() => void erase(pluralize(erasableItems.length, 'item'), erasableItems)}
            />
          )
        }
      />
      {openItem && renderPanel(openItem)}
    </Page>
  );
}
