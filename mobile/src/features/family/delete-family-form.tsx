import { isSameName } from '@cleatbook/domain/family/wording';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/page/button';
import { FormSheet } from '@/components/form/form-sheet';
import { type FormSource, useSheetForm } from '@/components/form/sheet-form';
import { TextField } from '@/components/form/text-field';
import { Text } from '@/components/text';

interface Props {
  familyName: string;
  source: FormSource<{ name: string }>;
  isExporting: boolean;
  onExport(): void;
}

export function DeleteFamilyForm({ familyName, source, isExporting, onExport }: Props): ReactNode {
  const request = `Type “${familyName}” to show that you mean it.`;
  const form = useSheetForm(
    z.object({ name: z.string(request).refine((typed) => isSameName(typed, familyName), request) }),
    source,
  );
  return (
    <FormSheet form={form} title="Delete All Data" action="Delete Forever" actionKind="danger">
      <Text>
        Every athlete, rating, event, workout, goal, game and clip is erased from the server and from all your family’s
        phones. Weekly reports stop. This cannot be undone.
      </Text>
      <TextField form={form} name="name" label="Family name" hint={request} autoCorrect={false} autoComplete="off" />
      <Button icon={Share} title="Export a Copy First" isBusy={isExporting} onPress={onExport} />
    </FormSheet>
  );
}
