import { groupBy } from '@cleatbook/domain/lists';
import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { Panel } from '@/components/overlay/panel';
import { blockDoubleTap } from '@/components/overlay/touch-blocker';
import { Button } from '@/components/page/button';
import { Row } from '@/components/page/row';
import { Text } from '@/components/text';
import { FieldGroup } from './field-group';
import { SearchBox } from './search-box';
import { filterOptions, type SelectOption } from './select-model';

const MIN_SEARCHABLE_COUNT = 9;
const PAGE_SIZE = 50;

export interface SelectSource<Value> {
  options: readonly SelectOption<Value>[];
  noMatchText?: string;
}

interface Props<Value> extends SelectSource<Value> {
  title: string;
  selection: readonly (Value | undefined)[];
  /** True keeps the panel open after a tap, until Done. */
  isMultiple?: boolean;
  onSelect(value: Value): void;
  onClose(): void;
}

/** Lists `options` in a panel, with a search box if there are many. */
export function SelectPanel<Value>({
  title,
  options,
  noMatchText = 'Nothing matches. Try another word.',
  selection,
  isMultiple,
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const matches = filterOptions(options, query);
  const visibleOptions = matches.slice(0, visibleCount);
  const groups = groupBy(visibleOptions, ({ group }) => group ?? '');

  const closePanel = (): void => {
    Keyboard.dismiss();
    blockDoubleTap();
    onClose();
  };
  const selectValue = (value: Value): void => {
    triggerHaptic('selection');
    onSelect(value);
    if (!isMultiple) closePanel();
  };
  const searchBox = options.length >= MIN_SEARCHABLE_COUNT && (
    <SearchBox label="Search" query={query} onChange={setQuery} />
  );
  const footer = isMultiple ? (
    <Button kind="main" title="Done" onPress={closePanel} />
  ) : (
    <Button title="Cancel" onPress={closePanel} />
  );
  return (
    <Panel title={title} searchBox={searchBox} footer={footer} onClose={closePanel}>
      {[...groups].map(([group, groupOptions]) => (
        <FieldGroup key={group} title={group || undefined}>
          {groupOptions.map((option) => (
            <Row
              key={String(option.value)}
              title={option.title}
              detail={option.detail}
              role={isMultiple ? 'checkbox' : 'radio'}
              aria-checked={selection.includes(option.value)}
              accessory={selection.includes(option.value) ? 'selected' : 'none'}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </FieldGroup>
      ))}
      {matches.length > visibleCount && (
        <Button kind="quiet" title="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
      {visibleOptions.length === 0 && (
        <Text tone="muted" centered>
          {query ? noMatchText : 'There is nothing to choose yet.'}
        </Text>
      )}
    </Panel>
  );
}
