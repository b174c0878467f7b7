import { pluralize } from '@cleatbook/domain/words';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { details } from '@/components/format';
import { triggerHaptic } from '@/components/haptics';
import { Press } from '@/components/press';
import { color, layout, size } from '@/theme/tokens';

const LEVELS = [1, 2, 3, 4, 5];
const CELL = 24;

function getStarPath(index: number): string {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const [radius, angle] = [corner % 2 ? 5.6 : 10.6, (corner * Math.PI) / 5];
    return `${((index + 0.5) * CELL + radius * Math.sin(angle)).toFixed(1)} ${(13 - radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

const OUTLINES = LEVELS.map((_, index) => getStarPath(index));

interface DrawingProps {
  filledCount: number;
  starCount: number;
  height: number;
  /** Outlines the empty stars, so that a control has a contrast of at least 3. */
  isOutlined?: boolean;
}

/** Two paths draw a whole row, which keeps a long list of ratings cheap. */
function Drawing({ filledCount, starCount, height, isOutlined }: DrawingProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width={height * starCount}
      height={height}
      viewBox={`0 0 ${CELL * starCount} ${CELL}`}
      style={styles.drawing}
    >
      {filledCount > 0 && (
        <Path
          d={OUTLINES.slice(0, filledCount).join('')}
          fill={color.text}
          stroke={color.text}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      )}
      {filledCount < starCount && (
        <Path
          d={OUTLINES.slice(filledCount, starCount).join('')}
          fill={color.inactive}
          stroke={isOutlined ? color.faint : color.inactive}
          strokeWidth={isOutlined ? 1 : 1.8}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

/** Decoration: its container's accessibility label says the rating. */
export function Stars({ stars = 0, height = 16 }: { stars: number | undefined; height?: number }): ReactNode {
  return <Drawing filledCount={stars} starCount={LEVELS.length} height={height} />;
}

interface PickerProps {
  label: string;
  stars: number | undefined;
  /** For one of many rows. Each star's accessibility label then includes `label`. */
  isCompact?: boolean;
  onChange(stars: number): void;
}

export function StarPicker({ label, stars = 0, isCompact, onChange }: PickerProps): ReactNode {
  const selectLevel = (level: number): void => {
    triggerHaptic('selection');
    onChange(level);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {LEVELS.map((level) => (
        <Press
          key={level}
          role="radio"
          label={details(isCompact && label, pluralize(level, 'star'))}
          aria-checked={level === stars}
          onPress={() => selectLevel(level)}
          style={isCompact ? styles.compactStar : styles.star}
        >
          <Drawing isOutlined filledCount={level <= stars ? 1 : 0} starCount={1} height={isCompact ? 28 : 48} />
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 0 },
  picker: { flexDirection: 'row', justifyContent: 'center' },
  compactStar: { ...layout.center, width: size.target, height: size.target },
  star: { ...layout.center, flex: 1, maxWidth: size.action, height: size.action },
});
