import { describeRecord } from '@cleatbook/domain/records/description';
import type { RecordType } from '@cleatbook/domain/records/registry';
import { getDeletion } from '@cleatbook/domain/sync/deletion';
import { capitalized } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { useSettingSelector } from '@/features/records/use-records';
import { showToast } from '@/components/overlay/toast';
import { COVERING_DELETIONS } from '@/store/settings/deletions';
import { layout } from '@/theme/tokens';
import { getDeleterName } from './recently-deleted-model';

/** Tells the user of a deletion that covered their edit, one deletion at a time. */
export function CoveredEditNotice(): ReactNode {
  const { records, recordStore, settings, memberId } = useSession();
  const { recordSet } = recordStore;
  const deletion = useSettingSelector(COVERING_DELETIONS, (deletions) =>
    deletions.find(({ isDismissed }) => !isDismissed),
  );
  const record = deletion && recordSet.stored(deletion.recordType, deletion.id);
  if (!record) return null;

  const restore = (): void => {
    blockDoubleTap();
    records.restore(record.recordType as RecordType, record.id);
    showToast('Restored');
  };
  const dismiss = (): void => {
    blockDoubleTap();
    settings.update(COVERING_DELETIONS, (deletions) =>
      deletions.map((other) => (other === deletion ? { ...other, isDismissed: true } : other)),
    );
  };
  const deleterName = capitalized(getDeleterName(recordSet, getDeletion(record).by, memberId));
  const { title } = describeRecord(recordSet, record.recordType, record);
  return (
    <Card>
      <Text role="alert" variant="detail">{`${deleterName} deleted “${title}” without seeing your change.`}</Text>
      <View style={layout.spread}>
        <Button shape="pill" title="Leave deleted" onPress={dismiss} />
        <Button kind="accent" shape="pill" title="Restore" onPress={restore} />
      </View>
    </Card>
  );
}
