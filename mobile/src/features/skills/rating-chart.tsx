import { type Day, daysBetween, shiftDay } from '@cleatbook/domain/days';
import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { closingRatings } from '@cleatbook/domain/skills/levels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/page/card';
import { shortDate } from '@/components/format';
import { useMetrics } from '@/theme/metrics';
import { spokenStars } from '@/components/page/stars';
import { Text } from '@/components/text';
import { color, font, space } from '@/theme/tokens';

const HEIGHT = 156;
const AXIS = 22;
const EDGE = 8;
const LEVELS = [1, 2, 3, 4, 5];
/** More dots than this would run together into a thick line. */
const MOST_DOTS = 30;

/** Each day's closing level, on a fixed scale and a true time axis. `history` is newest first. */
export function RatingChart({
  history,
  today,
}: {
  history: readonly ActiveRecord<'skillRating'>[];
  today: Day;
}): ReactNode {
  const { width: cardWidth, isLargeType } = useMetrics();
  const days = closingRatings(history);
  const [first, last] = [days[0], days.at(-1)];
  if (!first || !last) return null;

  const width = cardWidth - 2 * space.inset - 2;
  const span = daysBetween(first.ratedAt, last.ratedAt);
  const x = (day: Day): number =>
    AXIS + EDGE + (width - AXIS - 2 * EDGE) * (span ? daysBetween(first.ratedAt, day) / span : 0.5);
  const y = (stars: number): number => EDGE + ((HEIGHT - 2 * EDGE) * (5 - stars)) / 4;
  const points = days.map(({ ratedAt, stars }) => `${x(ratedAt).toFixed(1)} ${y(stars)}`);
  const dots = points.length > MOST_DOTS ? points.slice(-1) : points;
  const middle = span > 6 && !isLargeType ? [shiftDay(first.ratedAt, Math.round(span / 2))] : [];
  const ticks = [...new Set([first.ratedAt, ...middle, last.ratedAt])];
  const spoken = [...new Set([first, last])].map(
    ({ stars, ratedAt }) => `${spokenStars(stars)} on ${shortDate(ratedAt, today)}`,
  );
  return (
    <Card>
      <View accessible role="img" aria-label={`Rating chart: ${spoken.join(' to ')}`}>
        <Svg width={width} height={HEIGHT}>
          <Path d={LEVELS.map((level) => `M${AXIS} ${y(level)}H${width}`).join('')} stroke={color.divider} />
          {LEVELS.map((level) => (
            <SvgText key={level} x={0} y={y(level) + 4} fill={color.muted} fontFamily={font.regular} fontSize={12}>
              {level}
            </SvgText>
          ))}
          <Path d={`M${points.join('L')}`} fill="none" stroke={color.green} strokeWidth={3} strokeLinejoin="round" />
          <Path
            d={dots.map((point) => `M${point}h0.01`).join('')}
            stroke={color.green}
            strokeWidth={10}
            strokeLinecap="round"
          />
        </Svg>
        <View style={[styles.ticks, span === 0 && styles.oneTick]}>
          {ticks.map((day) => (
            <Text key={day} variant="caption" tone="muted">
              {shortDate(day, today)}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  ticks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginLeft: AXIS,
    marginTop: space.hair,
  },
  oneTick: { justifyContent: 'center' },
});
