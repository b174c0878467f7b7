import type { ReactNode } from 'react';
import { StyleSheet, type TextProps, View, type ViewProps } from 'react-native';
import { Gradient } from '@/components/gradient';
import { Text, type Variant } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { paperGradient, ticketColor, ticketSize, ticketType } from '@/theme/ticket';
import { layout, space } from '@/theme/tokens';

/** The sheet of a ticket or of a report's preview. */
export function Paper({ style, children, ...props }: ViewProps): ReactNode {
  return (
    <View {...props} style={[styles.paper, style]}>
      <Gradient colors={paperGradient} />
      {children}
    </View>
  );
}

interface PaperTextProps extends TextProps {
  variant?: Variant;
  tone?: 'ink' | 'mutedInk' | 'accent';
}

export function PaperText({ variant = 'mono', tone = 'ink', style, ...props }: PaperTextProps): ReactNode {
  return <Text variant={variant} {...props} style={[{ color: ticketColor[tone] }, style]} />;
}

/** The first line of a sheet, over a double rule. */
export function PaperHeader({ title, detail }: { title: string; detail: string }): ReactNode {
  return (
    <View style={styles.header}>
      <View style={layout.spread}>
        <PaperText variant={ticketType.label} style={layout.shrink}>
          {title}
        </PaperText>
        <PaperText variant="monoCaps" style={layout.shrink}>
          {detail}
        </PaperText>
      </View>
      <View style={styles.doubleRule} />
    </View>
  );
}

export interface PaperLineProps {
  label: string;
  value?: string;
  /** Prints the value in the accent colour, as for a personal best. */
  isHighlighted?: boolean;
  isUppercase?: boolean;
}

export function PaperLine({ label, value, isHighlighted, isUppercase }: PaperLineProps): ReactNode {
  const { isLargeType } = useMetrics();
  return (
    <View accessible style={styles.line}>
      <PaperText
        variant={isUppercase ? 'monoCaps' : 'mono'}
        style={[styles.label, !isLargeType && styles.wrappingLabel]}
      >
        {label}
      </PaperText>
      {!!value && (
        <PaperText
          variant={isUppercase ? ticketType.label : ticketType.value}
          tone={isHighlighted ? 'accent' : 'ink'}
          style={styles.value}
        >
          {value}
        </PaperText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    paddingHorizontal: 20,
    paddingVertical: space.row,
    borderRadius: ticketSize.radius,
    backgroundColor: paperGradient[1],
    overflow: 'hidden',
  },
  header: { gap: 9, marginBottom: space.tight },
  doubleRule: { height: 3, borderTopWidth: 1, borderBottomWidth: 1, borderColor: ticketColor.ink },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: space.card, marginBottom: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
  wrappingLabel: { flexBasis: '45%' },
  value: { flexShrink: 1, textAlign: 'right' },
});
