import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { BareInput } from '@/components/form';
import { Icon } from '@/components/icon';
import { RoundButton } from '@/components/page/round-button';
import { useMetrics } from '@/theme/metrics';
import { color, layout, radius, space } from '@/theme/tokens';

export function SearchBox({ query, onChange }: { query: string; onChange(query: string): void }): ReactNode {
  const { margin } = useMetrics();
  const inputRef = useRef<TextInput>(null);
  const clearQuery = (): void => {
    onChange('');
    inputRef.current?.focus();
  };
  return (
    <View style={[styles.box, { marginHorizontal: margin }]}>
      <Icon glyph={Search} tone="muted" />
      <BareInput
        ref={inputRef}
        label="Search words"
        placeholder="Word or name"
        variant="strong"
        inputMode="search"
        returnKeyType="search"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && <RoundButton isBare icon={X} tone="muted" label="Clear search" onPress={clearQuery} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    ...layout.inline,
    marginBottom: space.card,
    paddingLeft: space.row,
    paddingRight: space.hair,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  input: { ...layout.fill, minHeight: 52 },
});
