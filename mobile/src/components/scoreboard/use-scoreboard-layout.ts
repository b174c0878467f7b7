import { useMetrics } from '@/theme/metrics';
import { compactSizes, regularSizes, SCOREBOARD_MAX_WIDTH, type ScoreboardSizes } from '@/theme/scoreboard';
import { useWindowSize } from '@/theme/window-size';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;
const MIN_FIXED_BODY_HEIGHT = 620;

interface ScoreboardLayout extends ScoreboardSizes {
  /** The keys and gaps are smaller. */
  isCompact: boolean;
  /** The body scrolls between the pinned header and controls. Otherwise only the display's content scrolls. */
  isBodyScrollable: boolean;
  /** The width between the margins. */
  contentWidth: number;
}

export function useScoreboardLayout(): ScoreboardLayout {
  const { width, height } = useWindowSize();
  const { isLargeType } = useMetrics();
  const isCompact = isLargeType || width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
  const sizes = isCompact ? compactSizes : regularSizes;
  return {
    ...sizes,
    isCompact,
    isBodyScrollable: isLargeType || height < MIN_FIXED_BODY_HEIGHT,
    contentWidth: Math.min(width, SCOREBOARD_MAX_WIDTH) - 2 * sizes.margin,
  };
}
