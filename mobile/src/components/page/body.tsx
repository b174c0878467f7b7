import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Children, type ReactNode, type Ref, useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import type { Action } from './button';
import { useDeferredChildren, useIsCommitted, useIsDeferred } from '@/components/deferred';
import { floating, FloatingAction, useClearance } from './floating-action';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';

/** In points. How far outside the viewport a list keeps rows mounted. */
const DRAW_DISTANCE = 250;

function Frame({ action, children }: { action?: Action; children: ReactNode }): ReactNode {
  return (
    <View style={layout.fill}>
      {children}
      {action && (
        <View style={floating.foot}>
          <FloatingAction title={action.title} isBusy={action.isBusy} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

export function useBodyPadding(hasAction: boolean): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: useMetrics().margin, paddingBottom: useClearance(hasAction) };
}

/** A page's content when there is a bounded amount of it. Its children are sections. */
export function ScrollBody({
  action,
  children,
  ref,
}: {
  action?: Action;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}): ReactNode {
  const sections = useDeferredChildren(children, 1);
  return (
    <Frame action={action}>
      <ScrollView
        ref={ref}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.sections, useBodyPadding(!!action)]}
      >
        {sections}
      </ScrollView>
    </Frame>
  );
}

/** A layout event can arrive after its row has gone, and FlashList throws on an index that it no longer has. */
function Cell({ index, onLayout, ...props }: ViewProps & { index: number }): ReactNode {
  const listener = useRef(onLayout);
  useLayoutEffect(() => {
    listener.current = onLayout;
    return () => (listener.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => listener.current?.(event)} />;
}

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'getItemType' | 'onEndReached'> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** Rows are recycled, so one that holds state resets it with FlashList's `useRecyclingState`. */
  render(item: Item, index: number): ReactNode;
  /** Sections that scroll away above the rows. */
  children?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  action?: Action;
  ref?: Ref<FlashListRef<Item>>;
}

function List<Item>({ items, keyOf, render, children, empty, footer, action, ...list }: ListProps<Item>): ReactNode {
  // The visible rows of new items mount first, then the rows near the viewport.
  const drawDistance = useIsCommitted(items) ? DRAW_DISTANCE : 0;
  return (
    <FlashList
      {...list}
      data={items}
      drawDistance={drawDistance}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={styles.item}>{render(item, index)}</View>}
      ListHeaderComponent={Children.toArray(children).length > 0 ? <>{children}</> : null}
      ListHeaderComponentStyle={[layout.sections, styles.item]}
      CellRendererComponent={Cell}
      ListEmptyComponent={<>{empty}</>}
      ListFooterComponent={<>{footer}</>}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useBodyPadding(!!action)}
    />
  );
}

/** A page's content when it grows with the family's data. Only the rows in view are drawn. */
export function ListBody<Item>(props: ListProps<Item>): ReactNode {
  const isDeferred = useIsDeferred();
  return <Frame action={props.action}>{!isDeferred && <List {...props} />}</Frame>;
}

/** Otherwise a row added at the top would push itself out of view. */
const STAY_PUT = { disabled: true };

const styles = StyleSheet.create({ item: { paddingBottom: space.card } });
