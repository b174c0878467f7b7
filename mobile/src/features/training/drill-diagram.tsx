import { type Diagram, DIAGRAM_HEIGHT, DIAGRAM_WIDTH, parsePoints } from '@cleatbook/domain/training/diagram';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Svg, Text as SvgText } from 'react-native-svg';
import { Text } from '@/components/text';
import { DIAGRAM_LABEL_TYPE } from '@/theme/diagram';
import { color, layout, space } from '@/theme/tokens';
import { getArrowPaths, GROUND_Y, POSES } from './diagram-model';

const VIEW_BOX = `-1 -1 ${DIAGRAM_WIDTH + 2} ${DIAGRAM_HEIGHT + 2}`;
const BODY_STROKE_WIDTH = 1.6;
const FOOT_OUTLINE =
  'M0,-10 C6,-10 5,-1 3.4,3 C4.4,12 -4.4,12 -3.4,3 C-5,-1 -6,-10 0,-10 Z M-1.6,-4 H1.6 M-1.6,-1 H1.6';

const ARROW_STYLES = {
  passes: { stroke: color.orange, line: {} },
  dribbles: { stroke: color.orange, line: { strokeWidth: 1.9, strokeDasharray: '0.1 3.6' } },
  runs: { stroke: color.muted, line: { strokeDasharray: '2.4 2.6' } },
};

function Arrows({ diagram, kind }: { diagram: Diagram; kind: keyof typeof ARROW_STYLES }): ReactNode {
  const style = ARROW_STYLES[kind];
  return diagram[kind]?.map(getArrowPaths).map(({ line, head }) => (
    <G key={line} stroke={style.stroke}>
      <Path d={line} {...style.line} />
      <Path d={head} />
    </G>
  ));
}

function Target({ diagram: { target, figure } }: { diagram: Diagram }): ReactNode {
  if (target === 'wall') return <Path d={figure ? 'M95,10 V58' : 'M19,4 H81'} strokeWidth={3} />;
  if (target !== 'goal') return null;
  const net = figure
    ? 'M88,28 H95 M88,36 H96 M88,44 H97 M88,52 H98'
    : 'M28,5 H72 M35,1 V9 M42.5,1 V9 M50,1 V9 M57.5,1 V9 M65,1 V9';
  return (
    <>
      <Path d={net} strokeWidth={0.4} />
      <Path d={figure ? 'M88,60 V20 H94 L99,60' : 'M28,10 V1 H72 V10'} strokeWidth={BODY_STROKE_WIDTH} />
    </>
  );
}

function Figure({ figure, isHelper }: { figure: Diagram['figure']; isHelper?: boolean }): ReactNode {
  if (!figure) return null;
  const [pose, x] = figure;
  const { head, limbs } = POSES[pose];
  return (
    <G transform={`translate(${x} 0) scale(${isHelper ? -1 : 1} 1)`} stroke={isHelper ? color.muted : color.orange}>
      <Circle cx={head.x} cy={head.y} r={4} />
      <Path d={limbs} />
    </G>
  );
}

function getBallRadius({ feet, figure }: Diagram): number {
  if (feet) return 7.5;
  return figure ? 3.2 : 2;
}

/** Fills its parent. It is hidden from screen readers, because the drill's cue says the same. */
export const DrillDiagram = memo(function DrillDiagram(props: { diagram: Diagram; isThumbnail?: boolean }): ReactNode {
  const { diagram, isThumbnail } = props;
  const helpers = parsePoints(diagram.helper);
  const labels = [
    ...Object.entries(diagram.labels ?? {}).flatMap(([text, points]) =>
      parsePoints(points).map((point) => ({ ...point, text: text.toUpperCase(), fill: color.orangeDim })),
    ),
    ...helpers.map((point) => ({ ...point, text: 'H', fill: color.muted })),
  ];
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      <G fill="none" stroke={color.orange} strokeWidth={1.2} strokeLinecap="round" strokeLinejoin="round">
        {diagram.figure && <Path d={`M1,${GROUND_Y + 1} H${DIAGRAM_WIDTH - 1}`} stroke={color.inactive} />}
        {diagram.lines?.map((points) => (
          <Path key={points} d={`M${points}`} stroke={color.faint} strokeWidth={0.6} />
        ))}
        <Target diagram={diagram} />
        <Arrows diagram={diagram} kind="runs" />
        <Arrows diagram={diagram} kind="dribbles" />
        <Arrows diagram={diagram} kind="passes" />
        {parsePoints(diagram.cones).map(({ x, y }, index) => (
          <Path key={index} d={`M${x},${y - 3.4} l3.4,6.8 h-6.8 Z`} fill={color.orange} stroke="none" />
        ))}
        {parsePoints(diagram.ball).map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={getBallRadius(diagram)} fill={color.text} stroke="none" />
        ))}
        <G strokeWidth={BODY_STROKE_WIDTH}>
          {parsePoints(diagram.feet).map(({ x, y }, index) => (
            <Path key={index} d={FOOT_OUTLINE} transform={`translate(${x} ${y})`} fill={color.display} />
          ))}
          {parsePoints(diagram.player).map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4.2} />
          ))}
          {helpers.map(({ x, y }, index) => (
            <Circle key={index} cx={x} cy={y} r={4.2} stroke={color.muted} strokeWidth={1} />
          ))}
          <Figure figure={diagram.figure} />
          <Figure figure={diagram.helperFigure} isHelper />
        </G>
      </G>
      {!isThumbnail &&
        labels.map(({ x, y, text, fill }, index) => (
          <SvgText key={index} x={x} y={y + 1.5} textAnchor="middle" fill={fill} {...DIAGRAM_LABEL_TYPE}>
            {text}
          </SvgText>
        ))}
    </Svg>
  );
});

const LEGEND_ENTRIES: [part: keyof Diagram, title: string, symbol: ReactNode][] = [
  ['player', 'You', <Circle key="player" cx={7} cy={3} r={2.2} />],
  ['helper', 'Helper', <Circle key="helper" cx={7} cy={3} r={2.2} stroke={color.muted} />],
  ['passes', 'Ball', <Path key="passes" d="M1,3 H9" />],
  ['dribbles', 'Dribble', <Path key="dribbles" d="M1,3 H9" {...ARROW_STYLES.dribbles.line} />],
  ['runs', 'Move', <Path key="runs" d="M1,3 H9" stroke={ARROW_STYLES.runs.stroke} {...ARROW_STYLES.runs.line} />],
];

/** Names the symbols of a diagram seen from above. The other views explain themselves. */
export function DiagramLegend({ diagram }: { diagram: Diagram }): ReactNode {
  if (!diagram.player) return null;
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ENTRIES.filter(([part]) => diagram[part]).map(([part, title, symbol]) => (
        <View key={part} style={layout.inline}>
          <Svg width={22} height={14} viewBox="0 0 10 6">
            <G fill="none" stroke={color.orange} strokeLinecap="round">
              {symbol}
            </G>
          </Svg>
          <Text variant="monoCaption" tone="muted">
            {title}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.card },
});
