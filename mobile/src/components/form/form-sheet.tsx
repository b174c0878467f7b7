import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { triggerHaptic } from '@/components/haptics';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { useBodyPadding } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { floating, FloatingAction } from '@/components/page/floating-action';
import { Notice } from '@/components/page/notice';
import { Page } from '@/components/page/page';
import { sentenceFor } from '@/services/user-facing-error';
import { layout, size, space } from '@/theme/tokens';
import { getChanges, type Outcome, type SheetForm } from './sheet-form';
import { ErrorReporterContext, useErrorReporter } from './use-error-reporter';
import { findErrorMessage } from './use-field';
import { useFormExit } from './use-form-exit';

interface Props<Input extends FieldValues, Output> {
  form: SheetForm<Input, Output>;
  title: string;
  /** Follows the athlete's name under the title. */
  subtitle?: string;
  /** The main button's title, as in "Save workout". */
  action: string;
  actionKind?: 'danger';
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  form,
  title,
  subtitle,
  action,
  actionKind,
  children,
}: Props<Input, Output>): ReactNode {
  const { source } = form;
  const { remove } = source;
  const exitForm = useFormExit(form);
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const contentRef = useRef<View>(null);
  const { errors, submitCount } = useFormState({ control: form.control });
  const firstError = findErrorMessage(errors);
  const { reporter, unreportedError } = useErrorReporter({ submitCount, firstError, scrollRef, contentRef });
  const [actionError, setActionError] = useState<string>();
  const [isBusy, setIsBusy] = useState(false);
  const formError = actionError ?? unreportedError;

  const showActionError = (error: unknown): void => {
    const message = sentenceFor(error);
    setActionError(message);
    AccessibilityInfo.announceForAccessibility(message);
  };
  const runAction = (start: () => Promise<unknown>): void => {
    setActionError(undefined);
    Keyboard.dismiss();
    start().catch(showActionError);
  };
  const saveValues = (values: Output): Outcome => {
    triggerHaptic('save');
    // `onSave` may open a dialog, whose buttons take the place of Save.
    blockDoubleTap();
    const outcome = source.onSave(values, getChanges(form, values) ?? {});
    if (!(outcome instanceof Promise)) return outcome;
    setIsBusy(true);
    return outcome.finally(() => setIsBusy(false));
  };
  const submitForm = form.handleSubmit(
    (values) => exitForm(() => saveValues(values)),
    () => triggerHaptic('error'),
  );

  return (
    <Page title={title} subtitle={[source.athleteName, subtitle].filter(Boolean).join(', ')} onClose={source.onClose}>
      <View style={layout.fill}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={size.action + size.fade}
          disableScrollOnKeyboardHide
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={useBodyPadding(true)}
        >
          <View ref={contentRef} collapsable={false} style={layout.cards}>
            {source.draft && <Notice text="Here is what you entered last time. It is not saved yet." />}
            <ErrorReporterContext value={reporter}>{children}</ErrorReporterContext>
            {remove && (
              <Button kind="danger" title={remove.title} onPress={() => runAction(() => exitForm(remove.run))} />
            )}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView
          offset={{ opened: Math.max(0, bottom - space.card) }}
          pointerEvents="box-none"
          style={floating.foot}
        >
          <FloatingAction title={action} kind={actionKind} isBusy={isBusy} onPress={() => runAction(submitForm)}>
            {formError !== undefined && <Notice isError text={formError} />}
          </FloatingAction>
        </KeyboardStickyView>
      </View>
    </Page>
  );
}
