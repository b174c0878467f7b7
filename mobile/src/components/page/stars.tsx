import { pluralize } from '@cleatbook/domain/words';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { feel } from '@/components/haptics';
import { Press } from '@/components/press';
import { color, layout, size } from '@/theme/tokens';

const LEVELS = [1, 2, 3, 4, 5];
const CELL = 24;

function starAt(index: number): string {
  const corners = Array.from({ length: 10 }, (_, corner) => {
    const [reach, angle] = [corner % 2 ? 5.2 : 10.2, (corner * Math.PI) / 5];
    return `${((index + 0.5) * CELL + reach * Math.sin(angle)).toFixed(1)} ${(13 - reach * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('L')}Z`;
}

const OUTLINES = LEVELS.map((_, index) => starAt(index));

/** Two paths draw a whole row, which keeps a long list of ratings cheap. */
const Drawing = memo(function Drawing({ lit, of, height }: { lit: number; of: number; height: number }): ReactNode {
  return (
    <Svg aria-hidden width={height * of} height={height} viewBox={`0 0 ${CELL * of} ${CELL}`} style={styles.drawing}>
      {lit > 0 && (
        <Path
          d={OUTLINES.slice(0, lit).join('')}
          fill={color.green}
          stroke={color.green}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      )}
      {lit < of && (
        <Path
          d={OUTLINES.slice(lit, of).join('')}
          fill="none"
          stroke={color.faint}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});

export function spokenStars(stars: number | undefined): string {
  return stars ? pluralize(stars, 'star') : 'not rated';
}

/** A picture only. Put `spokenStars` in the label of what holds it. */
export function Stars({ stars = 0, height = 19 }: { stars: number | undefined; height?: number }): ReactNode {
  return <Drawing lit={stars} of={LEVELS.length} height={height} />;
}

interface PickerProps {
  label: string;
  stars: number | undefined;
  onChange(stars: number): void;
}

export function StarPicker({ label, stars = 0, onChange }: PickerProps): ReactNode {
  const pick = (level: number): void => {
    feel('selection');
    onChange(level);
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {LEVELS.map((level) => (
        <Press
          key={level}
          role="radio"
          label={spokenStars(level)}
          aria-checked={level === stars}
          onPress={() => pick(level)}
          style={styles.star}
        >
          <Drawing lit={level <= stars ? 1 : 0} of={1} height={48} />
        </Press>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { flexShrink: 0 },
  picker: { flexDirection: 'row', justifyContent: 'center' },
  star: { ...layout.center, flex: 1, maxWidth: size.action, height: size.action },
});
