import { createContext, type ReactNode, useContext, useId, useLayoutEffect } from 'react';
import { removeOverlay, upsertOverlay } from './overlay-store';

export const IsInsideOverlayContext = createContext(false);

export interface OverlayProps {
  /** The dialog's accessible name. */
  label: string;
  /** True to cover the visible overlay instead of waiting for it. An overlay inside another always does. */
  isUrgent?: boolean;
  /** Called on a tap on the backdrop, on Android's Back and on VoiceOver's escape gesture. */
  onClose(): void;
  children: ReactNode;
}

/**
 * While mounted, has `OverlayHost` draw `children` in a full-screen view over a backdrop. `children` mount when the
 * overlay's turn comes, and in the host's tree: they cannot read the context of the calling screen.
 */
export function Overlay({ label, isUrgent = false, onClose, children }: OverlayProps): null {
  const id = useId();
  const isNested = useContext(IsInsideOverlayContext);
  useLayoutEffect(() => {
    upsertOverlay({ id, label, content: children, isUrgent: isUrgent || isNested, onClose });
  }, [id, label, children, isUrgent, isNested, onClose]);
  useLayoutEffect(() => () => removeOverlay(id), [id]);
  return null;
}
