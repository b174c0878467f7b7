import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { type Glyph, Icon } from '@/components/icon';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { color, size, space } from '@/theme/tokens';

/** Below this content width, equal tabs would truncate "Schedule", so each is sized by its title. */
const MIN_EVEN_WIDTH = 370;

export interface Tab {
  name: string;
  title: string;
  icon: Glyph;
}

interface Props {
  tabs: readonly Tab[];
  active: string | undefined;
  /** The height of the home bar. */
  bottomInset: number;
  onSelect(name: string): void;
}

interface TabButtonProps extends Tab, Pick<Props, 'onSelect'> {
  isActive: boolean;
}

/** Seven titles do not fit under large type. As in the system's tab bar, a long press then shows one enlarged. */
function TabButton({ name, title, icon, isActive, onSelect }: TabButtonProps): ReactNode {
  const { width, isNarrow, isLargeType } = useMetrics();
  const tone = isActive ? 'orange' : 'muted';
  const selectTab = (): void => {
    triggerHaptic('selection');
    onSelect(name);
  };
  return (
    <Press
      role="tab"
      label={title}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={selectTab}
      style={[styles.tab, width >= MIN_EVEN_WIDTH && styles.even]}
    >
      <Icon glyph={icon} size={isLargeType ? 28 : 24} tone={tone} />
      {!isLargeType && (
        <Text variant={isNarrow ? 'micro' : 'caption'} tone={tone} numberOfLines={1} maxFontSizeMultiplier={1}>
          {title}
        </Text>
      )}
      {isActive && <View style={styles.indicator} />}
    </Press>
  );
}

export function TabBar({ tabs, active, bottomInset, onSelect }: Props): ReactNode {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} isActive={tab.name === active} onSelect={onSelect} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.hair,
    backgroundColor: color.page,
    borderTopWidth: 1,
    borderTopColor: color.divider,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: 96,
    minHeight: size.row,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: space.hair,
  },
  even: { flexBasis: 0 },
  indicator: { position: 'absolute', top: -1, width: 24, height: 2, backgroundColor: color.orange },
});
