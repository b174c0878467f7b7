import { type ReactNode, startTransition, useEffect, useOptimistic, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { waitForPaint } from '@/components/deferred';
import { feel } from '@/components/haptics';
import { type Glyph, Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { color, size, space } from '@/theme/tokens';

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

function TabButton({ name, title, icon, isActive, onSelect }: TabButtonProps): ReactNode {
  const { isNarrow, isLargeType } = useMetrics();
  const tone = isActive ? 'green' : 'muted';
  const selectTab = (): void => {
    feel('selection');
    onSelect(name);
  };
  return (
    <Press role="tab" label={title} aria-selected={isActive} onPress={selectTab} style={styles.tab}>
      <Icon glyph={icon} size={26} tone={tone} />
      {!isLargeType && (
        <Text
          variant="caption"
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          style={isNarrow && styles.narrow}
        >
          {title}
        </Text>
      )}
      {isActive && <View style={styles.mark} />}
    </Press>
  );
}

export function TabBar({ tabs, active, bottomInset, onSelect }: Props): ReactNode {
  const [highlightedTab, setHighlightedTab] = useOptimistic(active);
  const mountedTabs = useRef(new Set<string | undefined>());
  useEffect(() => void mountedTabs.current.add(active), [active]);

  // Mounting a tab takes several frames, so the highlight moves first and the old tab stays until the new one is whole.
  const selectTab = (name: string): void => {
    if (mountedTabs.current.has(name)) return onSelect(name);
    startTransition(async () => {
      setHighlightedTab(name);
      await waitForPaint();
      onSelect(name);
    });
  };

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {tabs.map((tab) => (
        <TabButton key={tab.name} {...tab} isActive={tab.name === highlightedTab} onSelect={selectTab} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    minHeight: size.tabBar,
    backgroundColor: color.card,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: color.divider,
  },
  tab: {
    flexGrow: 1,
    minWidth: size.target,
    maxWidth: 96,
    minHeight: size.target,
    alignItems: 'center',
    gap: space.hair,
    paddingTop: space.card,
  },
  narrow: { fontSize: 11 },
  mark: { position: 'absolute', top: 0, width: 20, height: 2, backgroundColor: color.green },
});
