import { Children, type ComponentRef, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBodyPadding } from '@/components/page/body';
import { useIsCommitted } from '@/components/deferred';
import { size, space } from '@/theme/tokens';
import { FieldErrorsContext } from './field';

/** About as many as fill the screen. The remaining fields mount after these are painted. */
const INITIAL_FIELD_COUNT = 4;

interface Props {
  /** How many saves have failed validation. After each, the form scrolls to its first error. */
  refusals: number;
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

export function FormBody({ refusals, header, footer, children }: Props): ReactNode {
  const scroll = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const content = useRef<View>(null);
  const firstError = useRef({ refusals: 0, y: 0 });
  const hasMounted = useIsCommitted(true);
  const fields = Children.toArray(children);

  const reveal = (field: View): void => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) => {
      if (firstError.current.refusals === refusals && firstError.current.y <= y) return;
      firstError.current = { refusals, y };
      scroll.current?.scrollTo({ y: y - space.section });
    });
  };

  return (
    <KeyboardAwareScrollView
      ref={scroll}
      bottomOffset={size.action + size.fade}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useBodyPadding(true)}
    >
      <View ref={content} collapsable={false} style={styles.fields}>
        {header}
        <FieldErrorsContext value={{ refusals, reveal }}>
          {hasMounted ? fields : fields.slice(0, INITIAL_FIELD_COUNT)}
        </FieldErrorsContext>
        {hasMounted && footer}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ fields: { gap: 20, paddingTop: space.tight } });
