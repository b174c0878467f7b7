import type { Day } from '@cleatbook/domain/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { shortDate } from '@/components/format';
import { DisplayPanel } from '@/components/page/display-panel';
import { Text } from '@/components/text';
import { CHART_AXIS_TYPE, CHART_GRID_COLOR, chartSize } from '@/theme/chart';
import { useMetrics } from '@/theme/metrics';
import { color, layout, space, type Tone } from '@/theme/tokens';
import {
  type Box,
  type ChartPoint,
  createScale,
  createTimeScale,
  downsample,
  type Extent,
  getDotsPath,
  getExtent,
  getLinePath,
  pickLabelBox,
  type Position,
  sampleLine,
} from './chart-model';

const { height, insetX, insetY } = chartSize;
const GRID_YS = [0, 1, 2, 3, 4].map(createScale([0, 4], [insetY, height - insetY]));
/** More dots than this would run together into a thick line. */
const MAX_DOT_COUNT = 24;
const MAX_POINT_COUNT = 120;
const LABEL_CHARACTER_WIDTH = 10.5;
const LABEL_HEIGHT = 20;

interface Props {
  /** What the chart shows, in words. */
  accessibilityLabel: string;
  /** The orange line, oldest first. */
  points: readonly ChartPoint[];
  /** Rings beside the line, oldest first, as for a coach's marks. The last one carries `label`. */
  secondSeries?: { label: string; points: readonly ChartPoint[] };
  /** The dashed line. */
  goal?: { label: string; value: number };
  /** A fixed vertical scale. Without it, the scale fits the values and the goal. */
  extent?: Extent;
  emptyText: string;
  today: Day;
}

/** Returns the boxes for `text` below and above `anchor`, kept inside a panel of `panelWidth`. */
function getLabelBoxes(text: string, anchor: Position, gap: number, panelWidth: number): [Box, ...Box[]] {
  const width = text.length * LABEL_CHARACTER_WIDTH;
  const x = Math.max(insetX, Math.min(anchor.x - width / 2, panelWidth - insetX - width));
  const above = { x, y: Math.max(0, anchor.y - gap - LABEL_HEIGHT), width, height: LABEL_HEIGHT };
  const below = { ...above, y: anchor.y + gap };
  return below.y + LABEL_HEIGHT > height - insetY + gap ? [above] : [below, above];
}

function ChartLabel({ text, box, tone }: { text: string; box: Box; tone: Tone }): ReactNode {
  return (
    <Text
      variant="displayLabel"
      tone={tone}
      allowFontScaling={false}
      style={[styles.label, { left: box.x, top: box.y }]}
    >
      {text}
    </Text>
  );
}

/** A line chart with a true time axis, on a display as wide as the page. It sits under a `LargeNumber`. */
export function ChartPanel({ accessibilityLabel, secondSeries, goal, extent, today, ...props }: Props): ReactNode {
  const { width } = useMetrics();
  const points = downsample(props.points, MAX_POINT_COUNT);
  const secondPoints = secondSeries?.points.slice(-MAX_DOT_COUNT) ?? [];
  const allPoints = [...points, ...secondPoints];
  const days = allPoints.map(({ day }) => day).sort();
  const [firstDay, lastDay] = [days[0], days.at(-1)];
  if (!firstDay || !lastDay) {
    return (
      <DisplayPanel style={styles.empty}>
        <Text variant="monoCaps" tone="orangeDim" centered>
          {props.emptyText}
        </Text>
      </DisplayPanel>
    );
  }

  const values = [...allPoints, ...(goal ? [goal] : [])].map(({ value }) => value);
  const getX = createTimeScale(firstDay, lastDay, [insetX, width - insetX]);
  const getY = createScale(extent ?? getExtent(values), [height - insetY, insetY]);
  const getPosition = ({ day, value }: ChartPoint): Position => ({ x: getX(day), y: getY(value) });
  const positions = points.map(getPosition);
  const rings = secondPoints.map(getPosition);
  const lastRing = rings.at(-1);

  const obstacles = [...sampleLine(positions), ...rings];
  const ringBox =
    secondSeries && lastRing && pickLabelBox(getLabelBoxes(secondSeries.label, lastRing, 8, width), obstacles);
  const ringLabelDiagonal = ringBox ? [ringBox, { x: ringBox.x + ringBox.width, y: ringBox.y + ringBox.height }] : [];
  const goalY = getY(goal?.value ?? 0);
  const goalBox =
    goal &&
    pickLabelBox(
      [
        ...getLabelBoxes(goal.label, { x: width, y: goalY }, 4, width),
        ...getLabelBoxes(goal.label, { x: 0, y: goalY }, 4, width),
      ],
      [...obstacles, ...sampleLine(ringLabelDiagonal)],
    );
  return (
    <DisplayPanel accessible role="img" aria-label={accessibilityLabel}>
      <View>
        <Svg width={width} height={height} fill="none">
          <Path d={GRID_YS.map((y) => `M0 ${y}H${width}`).join('')} stroke={CHART_GRID_COLOR} />
          {goal && <Path d={`M0 ${goalY}H${width}`} stroke={color.green} strokeWidth={1.5} strokeDasharray="5 5" />}
          <Path d={getLinePath(positions)} stroke={color.orange} strokeWidth={chartSize.line} strokeLinejoin="round" />
          <Path
            d={getDotsPath(positions.length > MAX_DOT_COUNT ? positions.slice(-1) : positions)}
            stroke={color.orange}
            strokeWidth={chartSize.dot}
            strokeLinecap="round"
          />
          {rings.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={chartSize.ringRadius} stroke={color.text} strokeWidth={2} />
          ))}
        </Svg>
      </View>
      {goal && goalBox && <ChartLabel text={goal.label} box={goalBox} tone="green" />}
      {secondSeries && ringBox && <ChartLabel text={secondSeries.label} box={ringBox} tone="text" />}
      <View style={[styles.axis, firstDay === lastDay && layout.center]}>
        {[...new Set([firstDay, lastDay])].map((day) => (
          <Text key={day} variant={CHART_AXIS_TYPE} tone="orangeDim" allowFontScaling={false}>
            {shortDate(day, today)}
          </Text>
        ))}
      </View>
    </DisplayPanel>
  );
}

const styles = StyleSheet.create({
  empty: { ...layout.center, height, padding: space.section },
  label: { position: 'absolute' },
  axis: {
    position: 'absolute',
    left: insetX - space.hair,
    right: insetX - space.hair,
    bottom: 5,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
});
