import { isSameName } from '@cleatbook/domain/family/wording';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/page/button';
import { FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';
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
    z.object({ name: z.string(request).refine((input) => isSameName(input, familyName), request) }),
    source,
  );
  return (
    <FormSheet form={form} title="Delete all data" action="Delete forever" actionKind="danger">
      <Text centered>
        Every athlete, rating, event, workout, goal, game and clip is erased from the server and from all your family’s
        phones. Weekly reports stop. This cannot be undone.
      </Text>
      <TextField form={form} name="name" label="Family name" hint={request} autoCorrect={false} autoComplete="off" />
      <Button icon={Share} title="Export a copy first" isBusy={isExporting} onPress={onExport} />
    </FormSheet>
  );
}
