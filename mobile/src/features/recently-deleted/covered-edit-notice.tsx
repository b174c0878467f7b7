import type { ReactNode } from 'react';
import { View } from 'react-native';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { Card } from '@/components/page/card';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { useSetting } from '@/features/records/use-records';
import { showToast } from '@/components/overlay/toast';
import { COVERING_DELETIONS } from '@/store/settings/deletions';
import { layout } from '@/theme/tokens';
import { listCoveredEdits } from './covered-edits';

/** Tells the user of a deletion that covered their edit, one deletion at a time. */
export function CoveredEditNotice(): ReactNode {
  const session = useSession();
  const [deletions] = useSetting(COVERING_DELETIONS);
  const [coveredEdit] = listCoveredEdits(session.recordStore.recordSet, deletions, session.memberId);
  if (!coveredEdit) return null;

  const { deleterName, title } = coveredEdit;
  const restore = (): void => {
    blockDoubleTap();
    coveredEdit.restore(session);
    showToast('Restored');
  };
  const dismiss = (): void => {
    blockDoubleTap();
    coveredEdit.dismiss(session);
  };
  return (
    <Card>
      <View style={layout.cards}>
        <Text role="alert" variant="detail">{`${deleterName} deleted “${title}” without seeing your change.`}</Text>
        <View style={layout.spread}>
          <Button shape="pill" title="Leave deleted" onPress={dismiss} />
          <Button kind="accent" shape="pill" title="Restore" onPress={restore} />
        </View>
      </View>
    </Card>
  );
}
