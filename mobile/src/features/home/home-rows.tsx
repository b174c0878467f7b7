import isEqual from 'fast-deep-equal';
import { memo, type ReactNode, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayButton } from '@/components/scoreboard/display-button';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { joinDisplayParts } from '@/components/scoreboard/display-text';
import { useScrollIntoView } from '@/components/scoreboard/scroll-area';
import type { RowSelection, VisibleRow } from './home-model';
import type { HomeHandler } from './home-row';
import { getRowContent, type RowContent } from './row-content';

type RowGesture = 'select' | 'open' | 'shortcut';

interface RowViewProps {
  content: RowContent;
  isSelected: boolean;
  onGesture(rowId: string, gesture: RowGesture): void;
}

/** The model is rebuilt after each save, so a row re-renders only when its content differs by value. */
const HomeRowView = memo(function HomeRowView({ content, isSelected, onGesture }: RowViewProps): ReactNode {
  const viewRef = useScrollIntoView(isSelected);
  const { id, shortcut } = content;
  // The shortcut is the row's sibling, because a screen reader cannot reach a button within a button.
  return (
    <View ref={viewRef} collapsable={false}>
      <DisplayRow
        title={joinDisplayParts(...content.titleParts)}
        value={content.value}
        details={content.details.map(({ parts, value }) => ({ text: joinDisplayParts(...parts), value }))}
        detailsStyle={shortcut && styles.besideShortcut}
        isDone={content.isDone}
        isSelected={isSelected}
        aria-label={content.accessibilityLabel}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onGesture(id, isSelected ? 'open' : 'select')}
      />
      {shortcut && !isSelected && <DisplayButton {...shortcut} onPress={() => onGesture(id, 'shortcut')} />}
    </View>
  );
}, isEqual);

interface Props {
  rows: readonly VisibleRow[];
  selectedId: string | undefined;
  onSelect(selection: RowSelection): void;
  onRun(handler: HomeHandler): void;
}

export function HomeRows(props: Props): ReactNode {
  const latestPropsRef = useRef(props);
  useLayoutEffect(() => {
    latestPropsRef.current = props;
  });
  const handleGesture = useCallback((rowId: string, gesture: RowGesture) => {
    const { rows, onSelect, onRun } = latestPropsRef.current;
    const row = rows.find(({ id }) => id === rowId);
    if (!row) return;
    if (gesture === 'select') onSelect({ id: row.id, urgency: row.urgency });
    else if (gesture === 'open') onRun(row.open ?? row.action.run);
    else onRun(row.action.run);
  }, []);
  return props.rows.map((row) => (
    <HomeRowView
      key={row.id}
      content={getRowContent(row)}
      isSelected={row.id === props.selectedId}
      onGesture={handleGesture}
    />
  ));
}

const styles = StyleSheet.create({ besideShortcut: { marginRight: 80 } });
