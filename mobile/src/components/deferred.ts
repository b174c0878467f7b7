import {
  Children,
  createContext,
  type ReactNode,
  startTransition,
  useContext,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';

/** False where content appears without a transition, so that a partly mounted first frame would flicker. */
export const IsDeferralEnabledContext = createContext(true);

/** True during a component's first render. React then renders it again with false, without blocking input. */
export function useIsDeferred(): boolean {
  return useDeferredValue(false, useContext(IsDeferralEnabledContext));
}

/** Returns the first `initialCount` children during the first render, and all of them afterwards. */
export function useDeferredChildren(children: ReactNode, initialCount: number): ReactNode {
  const allChildren = Children.toArray(children);
  return useIsDeferred() ? allChildren.slice(0, initialCount) : allChildren;
}

/** False while `value` is new, even in a deferred render. React then renders again with true, without blocking input. */
export function useIsCommitted(value: object | true): boolean {
  const [committedValue, setCommittedValue] = useState<object | true>();
  useEffect(() => startTransition(() => setCommittedValue(value)), [value]);
  return value === committedValue;
}

let nextPaint: Promise<void> | undefined;

/** Resolves after the next frame is painted. Callers in one frame share a promise, so React batches their updates. */
export function waitForPaint(): Promise<void> {
  nextPaint ??= new Promise((resolve) => {
    requestAnimationFrame(() => {
      nextPaint = undefined;
      setTimeout(resolve);
    });
  });
  return nextPaint;
}
