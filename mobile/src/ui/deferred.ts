import { Children, type ReactNode, useDeferredValue } from 'react';

/** True during a component's first render. React then renders it again with false, without blocking input. */
export function useIsInitialRender(): boolean {
  return useDeferredValue(false, true);
}

/** Returns the first `initialCount` children during the first render, and all of them afterwards. */
export function useDeferredChildren(children: ReactNode, initialCount: number): ReactNode {
  const allChildren = Children.toArray(children);
  return useIsInitialRender() ? allChildren.slice(0, initialCount) : allChildren;
}
