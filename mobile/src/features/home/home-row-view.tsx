import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { triggerHaptic } from '@/components/haptics';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayText, joinDisplayParts } from '@/components/scoreboard/display-text';
import { useScrollIntoView } from '@/components/scoreboard/scroll-area';
import { KEY_MAX_FONT_SCALE, scoreboardColor } from '@/theme/scoreboard';
import { radius, size, space } from '@/theme/tokens';
import { getRowName, type RowSelection, type VisibleRow } from './home-model';
import type { HomeHandler } from './home-row';

interface Props {
  row: VisibleRow;
  isSelected: boolean;
  onSelect(selection: RowSelection): void;
  onRun(handler: HomeHandler): void;
}

function getAccessibilityLabel(row: VisibleRow): string {
  const detailParts = row.details.flatMap(({ facts, value }) => [...facts, value]);
  return [getRowName(row), row.value, ...detailParts].filter(Boolean).join(', ');
}

/** Lies over the row's corner rather than inside it, because a screen reader cannot reach a button within a button. */
function ShortcutButton({ row, onRun }: Pick<Props, 'row' | 'onRun'>): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={`${row.action.title} ${getRowName(row)}`}
      onPressIn={() => triggerHaptic('key')}
      onPress={() => onRun(row.action.run)}
      style={styles.shortcut}
    >
      {({ pressed }) => (
        <View style={[styles.chip, pressed && styles.pressedChip]}>
          <DisplayText numberOfLines={1} maxFontSizeMultiplier={KEY_MAX_FONT_SCALE}>
            {row.action.title}
          </DisplayText>
        </View>
      )}
    </Pressable>
  );
}

export function HomeRowView({ row, isSelected, onSelect, onRun }: Props): ReactNode {
  const viewRef = useScrollIntoView(isSelected);
  const details = row.details
    .map(({ facts, value }) => ({ text: joinDisplayParts(...facts), value }))
    .filter(({ text, value }) => text !== '' || value !== undefined);
  const handlePress = (): void => {
    if (isSelected) onRun(row.open ?? row.action.run);
    else onSelect({ id: row.id, urgency: row.urgency });
  };
  return (
    <View ref={viewRef} collapsable={false}>
      <DisplayRow
        title={joinDisplayParts(row.athleteName, row.title)}
        value={row.value}
        details={details}
        detailsStyle={row.hasShortcut && styles.besideShortcut}
        isDone={row.isDone}
        isSelected={isSelected}
        aria-label={getAccessibilityLabel(row)}
        accessibilityState={{ selected: isSelected }}
        onPress={handlePress}
      />
      {row.hasShortcut && !isSelected && <ShortcutButton row={row} onRun={onRun} />}
    </View>
  );
}

const styles = StyleSheet.create({
  besideShortcut: { marginRight: 80 },
  shortcut: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    height: size.target,
    padding: space.tight,
  },
  chip: {
    paddingHorizontal: 10,
    paddingVertical: 1,
    borderRadius: radius.round,
    backgroundColor: scoreboardColor.rowPressed,
  },
  pressedChip: { opacity: 0.6 },
});
