import { useWindowDimensions } from 'react-native';
import { size, space } from './tokens';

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
  const margin = Math.max(space.inset, (width - size.column) / 2);
  return { margin, width: width - 2 * margin, isNarrow: width < 375, isLargeType: fontScale > 1.2 };
}
