import { size, space } from './tokens';
import { useWindowSize } from './window-size';

export interface Metrics {
  /** The page's side margin. On a tablet it grows to keep a readable column. */
  margin: number;
  /** The width between the margins. */
  width: number;
  isNarrow: boolean;
  isLargeType: boolean;
}

export function useMetrics(): Metrics {
  const { width, fontScale } = useWindowSize();
  const margin = Math.max(space.inset, (width - size.column) / 2);
  return { margin, width: width - 2 * margin, isNarrow: width < 375, isLargeType: fontScale > 1.2 };
}
