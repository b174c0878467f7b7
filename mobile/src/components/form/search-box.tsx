import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, type TextInputProps, View } from 'react-native';
import { Icon } from '@/components/icon';
import { RoundButton } from '@/components/page/round-button';
import { color, layout, radius, space } from '@/theme/tokens';
import { BareInput } from './input';

interface Props extends Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  /** Also the default placeholder. */
  label: string;
  query: string;
  onChange(query: string): void;
}

export function SearchBox({ label, query, onChange, ...inputProps }: Props): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const clearQuery = (): void => {
    onChange('');
    inputRef.current?.focus();
  };
  return (
    <View style={styles.box}>
      <Icon glyph={Search} tone="muted" />
      <BareInput
        ref={inputRef}
        label={label}
        placeholder={label}
        {...inputProps}
        variant="strong"
        inputMode="search"
        returnKeyType="search"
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
    paddingLeft: space.row,
    paddingRight: space.hair,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  input: { ...layout.fill, minHeight: 52 },
});
