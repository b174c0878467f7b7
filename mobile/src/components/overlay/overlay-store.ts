import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayEntry {
  id: string;
  label: string;
  content: ReactNode;
  /** True to cover the visible overlay instead of waiting for it to close. */
  isUrgent: boolean;
  onClose(): void;
}

interface OverlayState {
  /** The mounted overlays. Only the last is visible. */
  stack: readonly OverlayEntry[];
  /** The overlays that mount, one at a time, once `stack` is empty. */
  queue: readonly OverlayEntry[];
}

export const useOverlayStore = create<OverlayState>(() => ({ stack: [], queue: [] }));

/** Adds `entry`, or replaces the entry that has its `id`. */
export function upsertOverlay(entry: OverlayEntry): void {
  useOverlayStore.setState(({ stack, queue }) => {
    if ([...stack, ...queue].some(({ id }) => id === entry.id)) {
      const replaceEntry = (other: OverlayEntry): OverlayEntry => (other.id === entry.id ? entry : other);
      return { stack: stack.map(replaceEntry), queue: queue.map(replaceEntry) };
    }
    return stack.length === 0 || entry.isUrgent ? { stack: [...stack, entry] } : { queue: [...queue, entry] };
  });
}

export function removeOverlay(id: string): void {
  useOverlayStore.setState((state) => {
    const stack = state.stack.filter((entry) => entry.id !== id);
    const queue = state.queue.filter((entry) => entry.id !== id);
    return stack.length > 0 ? { stack, queue } : { stack: queue.slice(0, 1), queue: queue.slice(1) };
  });
}
