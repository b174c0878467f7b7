import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { size, space } from './tokens';

/** The reader's text size, on a host that does not scale text by itself as iOS and Android do. */
export const TextZoom = createContext(1);

export interface Metrics {
  /** The page's side margin. On a tablet it grows to keep a readable column. */
  margin: number;
  /** The width between the margins. */
  width: number;
  isNarrow: boolean;
  isLargeType: boolean;
}

export function useMetrics(): Metrics {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < 375;
  const margin = Math.max(isNarrow ? space.inset : space.section, (width - size.column) / 2);
  return { margin, width: width - 2 * margin, isNarrow, isLargeType: fontScale * useContext(TextZoom) > 1.2 };
}
