import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Children, type ReactNode, type Ref, useEffect, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';
import type { Action } from './button';
import { floating, FloatingAction, useClearance } from './floating-action';
import { RowBoundary } from './row-boundary';

interface BodyProps {
  /** The page's one main action, drawn as the light pill. */
  action?: Action;
  children?: ReactNode;
}

function BodyFrame({ action, children }: BodyProps): ReactNode {
  return (
    <View style={layout.fill}>
      {children}
      {action && (
        <View style={floating.foot}>
          <FloatingAction {...action} />
        </View>
      )}
    </View>
  );
}

export function useBodyPadding(hasAction: boolean): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: useMetrics().margin, paddingBottom: useClearance(hasAction) };
}

function addBoundaries(children: ReactNode): ReactNode {
  return Children.map(children, (child) => child && <RowBoundary>{child}</RowBoundary>);
}

/** A page's content when there is a bounded amount of it. It spaces its children, which are cards and sections. */
export function ScrollBody({ action, children, ref }: BodyProps & { ref?: Ref<ScrollView> }): ReactNode {
  const padding = useBodyPadding(!!action);
  return (
    <BodyFrame action={action}>
      <ScrollView ref={ref} keyboardShouldPersistTaps="handled" contentContainerStyle={[layout.cards, padding]}>
        {addBoundaries(children)}
      </ScrollView>
    </BodyFrame>
  );
}

/** A layout event can arrive after its row has gone, and FlashList throws on an index that it no longer has. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => {
      listener.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}

/** `children` are cards and sections that scroll away above the items. */
export interface ListFrameProps extends BodyProps {
  empty?: ReactNode;
  footer?: ReactNode;
  onEndReached?(): void;
  /** The list scrolls to its top whenever this changes, as for a new search. */
  scrollResetKey?: string;
  keyboardDismissMode?: 'on-drag';
}

interface ListBodyProps<Item> extends ListFrameProps, Pick<FlashListProps<Item>, 'getItemType'> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Views are recycled, so one that holds state resets it with FlashList's `useRecyclingState`. */
  render(item: Item, index: number): ReactNode;
  /** The space under each item. */
  gap?: number;
}

/** Calls `render` under the item's error boundary. */
function ListItem({ render }: { render(): ReactNode }): ReactNode {
  return render();
}

/** Otherwise an item added at the top would push itself out of view. */
const CONTENT_POSITION = { disabled: true };

/** A virtualized list of free-standing items, such as tiles. Rows go in a `GroupedList`. */
export function ListBody<Item>(props: ListBodyProps<Item>): ReactNode {
  const { items, getKey, render, gap, children, empty, footer, action, scrollResetKey, ...list } = props;
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey !== undefined) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);
  const padding = useBodyPadding(!!action);
  const itemStyle = { paddingBottom: gap ?? space.card };
  return (
    <BodyFrame action={action}>
      <FlashList
        {...list}
        ref={listRef}
        data={items}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <View style={itemStyle}>
            <RowBoundary>
              <ListItem render={() => render(item, index)} />
            </RowBoundary>
          </View>
        )}
        CellRendererComponent={Cell}
        ListHeaderComponent={Children.toArray(children).length > 0 ? <>{addBoundaries(children)}</> : null}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={<>{empty}</>}
        ListFooterComponent={<>{footer}</>}
        ListFooterComponentStyle={layout.cards}
        maintainVisibleContentPosition={CONTENT_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={padding}
      />
    </BodyFrame>
  );
}

const styles = StyleSheet.create({ header: { ...layout.cards, paddingBottom: space.card } });
