import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useContext } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Press, type PressProps } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, layout, size, space, type Tone } from '@/theme/tokens';
import { Divider, IsOnCardContext } from './card';

interface RowFrameProps extends Pick<PressProps, 'label' | 'role' | 'aria-checked' | 'aria-expanded' | 'aria-busy'> {
  onPress?(): void;
  /** Buttons or segments at the far end. They sit outside the row's own press target. */
  controls?: ReactNode;
  children?: ReactNode;
}

/** A row's padding, height and press target around any content. Outside a group it is a card of its own. */
export function RowFrame({ onPress, controls, children, ...accessibility }: RowFrameProps): ReactNode {
  const isOnCard = useContext(IsOnCardContext);
  const { isLargeType } = useMetrics();
  const { label } = accessibility;
  const style = [
    styles.target,
    !!controls && [styles.besideControls, isLargeType && [styles.wide, styles.aboveControls]],
  ];
  return (
    <View style={[!isOnCard && layout.surface, !!controls && styles.wrapping]}>
      {onPress ? (
        <Press {...accessibility} feedback="fade" onPress={() => onPress()} style={style}>
          {children}
        </Press>
      ) : (
        <View accessible={!!label} role={label ? 'group' : undefined} aria-label={label} style={style}>
          {children}
        </View>
      )}
      {!!controls && (
        <View style={[styles.end, styles.controls]}>
          <IsOnCardContext value>{controls}</IsOnCardContext>
        </View>
      )}
      {isOnCard && <Divider />}
    </View>
  );
}

const ACCESSORIES = {
  chevron: <Icon glyph={ChevronRight} tone="faint" />,
  check: <Icon glyph={Check} tone="green" size={22} />,
  selected: <Icon glyph={Check} tone="orange" size={22} />,
  add: <Icon glyph={Plus} tone="orange" />,
  play: <Icon glyph={Play} tone="orange" size={18} filled />,
  expand: <Icon glyph={ChevronDown} />,
  collapse: <Icon glyph={ChevronUp} />,
  busy: <ActivityIndicator aria-hidden color={color.muted} />,
  none: null,
};

export interface RowProps extends Omit<RowFrameProps, 'aria-expanded' | 'aria-busy'> {
  title: string;
  /** Of the title: orange adds or starts, red deletes. */
  tone?: 'text' | 'muted' | 'orange' | 'red';
  detail?: string;
  detailTone?: Tone;
  /** Cuts a long `detail`, such as a note, after this many lines. */
  detailLines?: number;
  /** A short answer at the far end, as in "Allowed". */
  value?: string;
  /** Before the title, as a time is. */
  start?: ReactNode;
  /** A `ValueChip`, `Stars` or other picture at the far end. Buttons go in `controls`. */
  end?: ReactNode;
  /** The last icon. A plain row that can be pressed has a chevron by default. */
  accessory?: keyof typeof ACCESSORIES;
  /** For a row that shows or hides the rows under it. */
  isExpanded?: boolean;
  isBusy?: boolean;
}

function getAccessory({ accessory, isBusy, isExpanded, onPress, end, controls, tone }: RowProps): ReactNode {
  if (isBusy) return ACCESSORIES.busy;
  if (accessory) return ACCESSORIES[accessory];
  if (isExpanded !== undefined) return isExpanded ? ACCESSORIES.collapse : ACCESSORIES.expand;
  const isPlain = !end && !controls && tone !== 'red' && tone !== 'orange';
  return onPress && isPlain ? ACCESSORIES.chevron : null;
}

/** `children` are further lines under the detail. */
export function Row(props: RowProps): ReactNode {
  const { title, tone, detail, detailTone = 'muted', detailLines, value, start, end, children } = props;
  const { isLargeType } = useMetrics();
  return (
    <RowFrame
      label={props.label}
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      aria-expanded={props.isExpanded}
      aria-busy={props.isBusy}
      onPress={props.onPress}
      controls={props.controls}
    >
      <View style={styles.line}>
        {!!start && !isLargeType && <View style={styles.start}>{start}</View>}
        <View style={styles.content}>
          <View style={[styles.texts, isLargeType && styles.wide]}>
            {isLargeType && start}
            <Text variant="strong" tone={tone}>
              {title}
            </Text>
            {!!detail && (
              <Text variant="detail" tone={detailTone} numberOfLines={detailLines}>
                {detail}
              </Text>
            )}
            {children}
          </View>
          {!!value && (
            <Text tone="muted" numberOfLines={2} style={layout.shrink}>
              {value}
            </Text>
          )}
          {!!end && <View style={styles.end}>{end}</View>}
        </View>
        {getAccessory(props)}
      </View>
    </RowFrame>
  );
}

/** The orange row that ends a list, as in "Add goal". */
export function AddRow(props: Pick<RowProps, 'title' | 'label' | 'isBusy'> & { onPress(): void }): ReactNode {
  return <Row {...props} tone="orange" accessory="add" />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.row,
    justifyContent: 'center',
    gap: space.hair,
    paddingHorizontal: space.row,
    paddingVertical: 10,
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  besideControls: { flexGrow: 1, flexShrink: 1, flexBasis: 120, paddingRight: 0 },
  aboveControls: { paddingRight: space.card },
  // Yoga ignores the `flexBasis` of a line's only flexible child, so without `flexShrink` here nothing would wrap.
  end: { ...layout.inline, flexShrink: 1 },
  controls: { paddingLeft: space.tight, paddingRight: 14, paddingVertical: space.tight },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  start: { minWidth: 66 },
  // What does not fit beside the title's minimum width wraps under it.
  content: { ...layout.fill, ...layout.spread, rowGap: space.hair },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 1 },
  wide: { flexBasis: '68%' },
});
