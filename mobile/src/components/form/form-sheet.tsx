import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { sentenceFor } from '@/services/user-facing-error';
import { Button } from '@/components/page/button';
import { useIsDeferred } from '@/components/deferred';
import { floating, FloatingAction, useClearance } from '@/components/page/floating-action';
import { feel } from '@/components/haptics';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { layout, space } from '@/theme/tokens';
import { FormBody } from './form-body';
import { useLeaving } from './leaving';
import { changesIn, type Outcome, type SheetForm } from './sheet-form';

interface Props<Input extends FieldValues, Output> {
  form: SheetForm<Input, Output>;
  title: string;
  subtitle?: string;
  /** The main button's title, as in "Save Workout". */
  action: string;
  actionKind?: 'danger';
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  form,
  action,
  actionKind,
  children,
  ...page
}: Props<Input, Output>): ReactNode {
  const { source } = form;
  const { remove } = source;
  const leave = useLeaving(form);
  // The sheet starts to slide up with its title and action, and the fields mount while it does.
  const isDeferred = useIsDeferred();
  const [refusals, setRefusals] = useState(0);
  const [failure, setFailure] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  const finish = (act: () => Outcome): Promise<void> => {
    setFailure(undefined);
    Keyboard.dismiss();
    return leave(act).catch((error: unknown) => setFailure(sentenceFor(error)));
  };
  const save = (values: Output): Outcome => {
    feel('save');
    const outcome = source.onSave(values, changesIn(form, values) ?? {});
    if (!(outcome instanceof Promise)) return outcome;
    setIsBusy(true);
    return outcome.finally(() => setIsBusy(false));
  };
  const refuse = (): void => setRefusals(refusals + 1);
  const submit = (): void => void form.handleSubmit((values) => finish(() => save(values)), refuse)();

  return (
    <Page {...page} onClose={source.onClose}>
      <View style={layout.fill}>
        {!isDeferred && (
          <FormBody
            refusals={refusals}
            header={source.draft && <Notice text="Here is what you entered last time. It is not saved yet." />}
            footer={remove && <Button kind="danger" title={remove.title} onPress={() => void finish(remove.run)} />}
          >
            {children}
          </FormBody>
        )}
        <KeyboardStickyView
          offset={{ opened: useClearance(false) - space.card }}
          pointerEvents="box-none"
          style={floating.foot}
        >
          <FloatingAction title={action} kind={actionKind} isBusy={isBusy} onPress={submit}>
            {failure !== undefined && <Notice isError text={failure} />}
          </FloatingAction>
        </KeyboardStickyView>
      </View>
    </Page>
  );
}
