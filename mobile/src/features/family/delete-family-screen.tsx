import { isSameName } from '@cleatbook/domain/family/wording';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FieldGroup, FormSheet, TextField, useSheetForm } from '@/components/form';
import { Icon } from '@/components/icon';
import { Card } from '@/components/page/card';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Notice } from '@/components/page/notice';
import { Text } from '@/components/text';
import { useSession, useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { ExportRow } from '@/features/backup/export-row';
import { useFamily, useIsParent } from '@/features/records/use-records';
import { SaveClipsRow } from '@/features/videos/save-clips-row';
import type { Session } from '@/store/session';
import { useServerRefresh } from './use-server-refresh';

/** With sync off, this phone would not know of other phones' clips. */
function pullRecords({ sync }: Session): Promise<void> {
  return sync.runCycle({ isPullOnly: true });
}

function DeleteFamilyForm({ familyName }: { familyName: string }): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSession();
  const pullStatus = useServerRefresh(pullRecords);
  const prompt = `Type “${familyName}” to show that you mean it.`;
  const form = useSheetForm(
    z.object({ name: z.string(prompt).refine((input) => isSameName(input, familyName), prompt) }),
    { initial: {}, onSave: () => sessionManager.deleteFamily(session), onDone: stay, onClose: goBack },
  );
  return (
    <FormSheet form={form} title="Delete all data" action="Delete forever" actionKind="danger">
      <Card>
        <Text>
          Every athlete, rating, event, workout, goal, game and clip is erased from the server and from all your
          family’s phones. Weekly reports stop. This cannot be undone.
        </Text>
      </Card>
      {pullStatus === 'failed' && <Notice text="Can’t reach the server, so this phone may lack what others added." />}
      <FieldGroup>
        <ExportRow
          title="Export a copy first"
          detail="Everything but clips"
          end={<Icon glyph={Share} tone="muted" />}
        />
        <SaveClipsRow />
      </FieldGroup>
      <TextField form={form} name="name" label="Family name" hint={prompt} autoCorrect={false} autoComplete="off" />
    </FormSheet>
  );
}

export function DeleteFamilyScreen(): ReactNode {
  const family = useFamily();
  return useIsParent() && family ? <DeleteFamilyForm familyName={family.name} /> : <NotFoundScreen />;
}
