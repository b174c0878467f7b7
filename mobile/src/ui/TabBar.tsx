import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { feel } from './haptics';
import { type Glyph, Icon } from './Icon';
import { useMetrics } from './metrics';
import { Press } from './Press';
import { Text } from './Text';
import { color, size, space } from './theme';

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
  const selectTab = (): void => {
    feel('selection');
    onSelect(name);
  };
  return (
    <Press role="tab" label={title} aria-selected={isActive} onPress={selectTab} style={styles.tab}>
      <TabContent title={title} icon={icon} isActive={isActive} />
    </Press>
  );
}

const TabContent = memo(function TabContent({
  title,
  icon,
  isActive,
}: Omit<TabButtonProps, 'name' | 'onSelect'>): ReactNode {
  const { isNarrow, isLargeType } = useMetrics();
  const tone = isActive ? 'green' : 'muted';
  return (
    <>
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
    </>
  );
});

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
