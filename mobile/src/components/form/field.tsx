import { type ReactNode, type RefObject, useContext, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';
import { Divider, IsOnCardContext } from '@/components/page/card';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, size, space } from '@/theme/tokens';
import { ExpandFieldsContext } from './more-fields';
import { ErrorReporterContext } from './use-error-reporter';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  /** Sits at the end of the label's line. */
  end?: ReactNode;
  children?: ReactNode;
}

/** Returns the ref for the view that the form scrolls to while it has `error`. */
function useErrorTarget(error: string | undefined): RefObject<View | null> {
  const viewRef = useRef<View>(null);
  const { submitCount, reportError } = useContext(ErrorReporterContext);
  const expandFields = useContext(ExpandFieldsContext);
  const revealError = useEffectEvent((message: string) => {
    expandFields?.();
    if (viewRef.current) reportError(viewRef.current, message);
  });
  useEffect(() => {
    if (error) revealError(error);
  }, [error, submitCount]);
  return viewRef;
}

function FieldMessage({ hint, error, style }: Pick<Props, 'hint' | 'error'> & { style: TextStyle }): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text role={error ? 'alert' : undefined} variant="detail" tone={error ? 'red' : 'muted'} style={style}>
      {error ?? hint}
    </Text>
  );
}

/** A row's label, with `children` at the end of the line, or under it when both do not fit. */
export function LabelLine({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View style={styles.line}>
      <Text variant="strong" numberOfLines={3} style={[styles.label, !isLargeType && styles.wrappingLabel]}>
        {label}
      </Text>
      {!!children && <View style={styles.end}>{children}</View>}
    </View>
  );
}

/** Content under the label's line of a `FieldRow`. */
export function RowContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

/** A row of a `FieldGroup`, or a card of its own outside one. `children` and the message sit under the label's line. */
export function FieldRow({ label, hint, error, end, children }: Props): ReactNode {
  const viewRef = useErrorTarget(error);
  const isGrouped = useContext(IsOnCardContext);
  return (
    <View ref={viewRef} collapsable={false} style={[styles.row, !isGrouped && layout.surface]}>
      <IsOnCardContext value>
        {label !== undefined && <LabelLine label={label}>{end}</LabelLine>}
        {children}
      </IsOnCardContext>
      <FieldMessage hint={hint} error={error} style={styles.rowMessage} />
      {isGrouped && <Divider />}
    </View>
  );
}

function FieldSection({ label, hint, error, end, children }: Props): ReactNode {
  const viewRef = useErrorTarget(error);
  return (
    <View ref={viewRef} collapsable={false} style={styles.section}>
      {label === undefined ? (
        children
      ) : (
        <Section title={label} end={end}>
          {children}
        </Section>
      )}
      <FieldMessage hint={hint} error={error} style={styles.sectionMessage} />
    </View>
  );
}

/** Any control under its label, with its error or hint beneath. */
export function Field({ children, ...props }: Props): ReactNode {
  if (!useContext(IsOnCardContext)) return <FieldSection {...props}>{children}</FieldSection>;
  return (
    <FieldRow {...props}>
      <View style={[styles.content, props.label === undefined && styles.unlabelled]}>{children}</View>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.tight,
    minHeight: size.row,
  },
  label: { flexGrow: 1, flexShrink: 1, marginVertical: space.tight },
  wrappingLabel: { flexBasis: 84 },
  end: { ...layout.inline, flexShrink: 1, gap: 6, marginLeft: 'auto', paddingVertical: 6, marginRight: -space.tight },
  content: { gap: space.tight, paddingBottom: space.card },
  row: { paddingHorizontal: space.row, overflow: 'hidden' },
  unlabelled: { paddingTop: space.card },
  rowMessage: { marginTop: -space.hair, paddingBottom: space.card },
  section: { gap: space.tight },
  sectionMessage: { paddingHorizontal: space.tight },
});
