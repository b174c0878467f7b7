import { type ComponentRef, type ReactNode, useCallback, useMemo, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { sentenceFor } from '../../state/problem';
import { useBodyPadding } from '../Body';
import { Button } from '../Button';
import { useDeferredChildren } from '../deferred';
import { floating, FloatingAction, useClearance } from '../FloatingAction';
import { feel } from '../haptics';
import { Notice } from '../Notice';
import { Page } from '../Page';
import { layout, size, space } from '../theme';
import { FieldErrorsContext } from './Field';
import { useLeaving } from './leaving';
import { changesIn, type Outcome, type SheetForm } from './sheet-form';

/** The remaining fields mount while the sheet slides up. */
const INITIAL_FIELD_COUNT = 2;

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
  const fields = useDeferredChildren(children, INITIAL_FIELD_COUNT);
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const topError = useRef(Infinity);
  const [refusals, setRefusals] = useState(0);
  const [failure, setFailure] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);

  const reveal = useCallback((field: View) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) => {
      topError.current = Math.min(topError.current, y);
      scroll.current?.scrollTo({ y: topError.current - space.section });
    });
  }, []);
  const errors = useMemo(() => ({ refusals, reveal }), [refusals, reveal]);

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
  const refuse = (): void => {
    topError.current = Infinity;
    setRefusals(refusals + 1);
  };
  const submit = (): void => void form.handleSubmit((values) => finish(() => save(values)), refuse)();

  return (
    <Page {...page} onClose={source.onClose}>
      <View style={layout.fill}>
        <KeyboardAwareScrollView
          ref={scroll}
          bottomOffset={size.action + size.fade}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={useBodyPadding(true)}
        >
          <View ref={content} collapsable={false} style={styles.fields}>
            {source.draft && <Notice text="Here is what you entered last time. It is not saved yet." />}
            <FieldErrorsContext value={errors}>{fields}</FieldErrorsContext>
            {remove && <Button kind="danger" title={remove.title} onPress={() => void finish(remove.run)} />}
          </View>
        </KeyboardAwareScrollView>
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

const styles = StyleSheet.create({ fields: { gap: 20, paddingTop: space.tight } });
