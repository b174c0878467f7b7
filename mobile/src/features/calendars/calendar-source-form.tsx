import { linkRequest } from '@cleatbook/domain/calendars/calls';
import { type ReactNode, useState } from 'react';
import { Field, FieldGroup, FormSheet, type FormSource, TextField, useSheetForm } from '@/components/form';
import { Row } from '@/components/page/row';
import { sentenceFor } from '@/services/user-facing-error';

interface Props {
  source: FormSource<{ url: string }>;
  onPickFile(): Promise<void>;
}

export function CalendarSourceForm({ source, onPickFile }: Props): ReactNode {
  const form = useSheetForm(linkRequest, source);
  const [fileState, setFileState] = useState<{ isBusy?: boolean; errorMessage?: string }>({});
  const pickFile = (): void => {
    setFileState({ isBusy: true });
    onPickFile().then(
      () => setFileState({}),
      (error: unknown) => setFileState({ errorMessage: sentenceFor(error) }),
    );
  };
  return (
    <FormSheet form={form} title="Add calendar" action="Find events">
      <FieldGroup footer="In the team’s app or site, look for Subscribe, Sync or Export, and copy the link. Cleatbook checks it every hour.">
        <TextField
          form={form}
          name="url"
          label="Calendar link"
          placeholder="webcal://…"
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
      </FieldGroup>
      <Field label="No link" error={fileState.errorMessage}>
        <Row
          title="Choose file"
          label="Choose file"
          detail="An .ics file, which does not update by itself"
          isBusy={fileState.isBusy}
          onPress={pickFile}
        />
      </Field>
    </FormSheet>
  );
}
