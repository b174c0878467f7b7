import type { ReactNode } from 'react';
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

export function TabBar({ tabs, active, bottomInset, onSelect }: Props): ReactNode {
  const { isNarrow, isLargeType } = useMetrics();
  const select = (name: string): void => {
    feel('selection');
    onSelect(name);
  };
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: bottomInset }]}>
      {tabs.map(({ name, title, icon }) => {
        const tone = name === active ? 'green' : 'muted';
        return (
          <Press
            key={name}
            role="tab"
            label={title}
            aria-selected={name === active}
            onPress={() => select(name)}
            style={styles.tab}
          >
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
            {name === active && <View style={styles.mark} />}
          </Press>
        );
      })}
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
