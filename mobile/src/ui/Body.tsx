import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import type { Action } from './Button';
import { useDeferredChildren, useIsInitialRender } from './deferred';
import { floating, FloatingAction, useClearance } from './FloatingAction';
import { useMetrics } from './metrics';
import { layout, space } from './theme';

/** In points. How far outside the viewport a list keeps rows mounted. */
const DRAW_DISTANCE = 250;

function Frame({ action, children }: { action?: Action; children: ReactNode }): ReactNode {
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
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  action?: Action;
  ref?: Ref<FlashListRef<Item>>;
}

/** A page's content when it grows with the family's data. Only the rows in view are drawn. */
export function ListBody<Item>({
  items,
  keyOf,
  render,
  header,
  empty,
  footer,
  action,
  ...list
}: ListProps<Item>): ReactNode {
  // The header mounts first, then the visible rows, then the rows just outside the viewport.
  const isDeferred = useIsInitialRender() && items.length > 0;
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (!isDeferred) startTransition(() => setDrawDistance(DRAW_DISTANCE));
  }, [isDeferred]);
  return (
    <Frame action={action}>
      <FlashList
        {...list}
        data={isDeferred ? [] : items}
        drawDistance={drawDistance}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => <View style={styles.item}>{render(item, index)}</View>}
        ListHeaderComponent={header ? <View style={[layout.sections, styles.item]}>{header}</View> : null}
        CellRendererComponent={Cell}
        ListEmptyComponent={<>{!isDeferred && empty}</>}
        ListFooterComponent={<>{!isDeferred && footer}</>}
        maintainVisibleContentPosition={STAY_PUT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={useBodyPadding(!!action)}
      />
    </Frame>
  );
}

/** Otherwise a row added at the top would push itself out of view. */
const STAY_PUT = { disabled: true };

const styles = StyleSheet.create({ item: { paddingBottom: space.card } });
