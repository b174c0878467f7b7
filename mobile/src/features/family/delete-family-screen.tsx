import { isSameName } from '@cleatbook/domain/family/wording';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { FieldGroup, FormSheet, TextField, useSheetForm } from '@/components/form';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { Text } from '@/components/text';
import { useSession, useSessionManager } from '@/features/app/context';
import { goBack, stay } from '@/features/app/navigation';
import { ExportRow } from '@/features/backup/export-row';
import { useFamily, useIsParent } from '@/features/records/use-records';

function DeleteFamilyForm({ familyName }: { familyName: string }): ReactNode {
  const sessionManager = useSessionManager();
  const session = useSession();
  const prompt = `Type “${familyName}” to show that you mean it.`;
  const form = useSheetForm(
    z.object({ name: z.string(prompt).refine((input) => isSameName(input, familyName), prompt) }),
    { initial: {}, onSave: () => sessionManager.deleteFamily(session), onDone: stay, onClose: goBack },
  );
  return (
    <FormSheet form={form} title="Delete all data" action="Delete forever" actionKind="danger">
      <Text centered>
        Every athlete, rating, event, workout, goal, game and clip is erased from the server and from all your family’s
        phones. Weekly reports stop. This cannot be undone.
      </Text>
      <FieldGroup>
        <ExportRow title="Export a copy first" detail="Everything but clips" />
      </FieldGroup>
      <TextField form={form} name="name" label="Family name" hint={prompt} autoCorrect={false} autoComplete="off" />
    </FormSheet>
  );
}

export function DeleteFamilyScreen(): ReactNode {
  const family = useFamily();
  return useIsParent() && family ? <DeleteFamilyForm familyName={family.name} /> : <NotFoundScreen />;
}
