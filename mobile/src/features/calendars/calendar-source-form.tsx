import { linkRequest } from '@cleatbook/domain/calendars/calls';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { sentenceFor } from '@/services/user-facing-error';
import { Button } from '@/components/page/button';
import { Field, FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';

interface Props {
  source: FormSource<{ url: string }>;
  onPickFile(): Promise<void>;
}

export function CalendarSourceForm({ source, onPickFile }: Props): ReactNode {
  const form = useSheetForm(linkRequest, source);
  const [file, setFile] = useState<{ isBusy?: boolean; failure?: string }>({});
  const pickFile = (): void => {
    setFile({ isBusy: true });
    onPickFile().then(
      () => setFile({}),
      (error: unknown) => setFile({ failure: sentenceFor(error) }),
    );
  };
  return (
    <FormSheet form={form} title="Add calendar" action="Find events">
      <TextField
        form={form}
        name="url"
        label="Calendar link"
        placeholder="webcal://…"
        hint="In the team’s app or site, look for Subscribe, Sync or Export, and copy the link. Cleatbook checks it every hour."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Field label="No link?" hint="An .ics file works too, but it does not update by itself." error={file.failure}>
        <Button icon={FileUp} title="Choose file" isBusy={file.isBusy} onPress={pickFile} />
      </Field>
    </FormSheet>
  );
}
