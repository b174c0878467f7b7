import { font, type TypeStyle } from './typography';

export const CHART_GRID_COLOR = '#FF6A1A2E';

export const chartSize = { height: 180, insetX: 24, insetY: 26, line: 3, dot: 9, ringRadius: 5 } as const;
export const sparklineSize = { width: 72, height: 24, line: 2 } as const;

export const CHART_AXIS_TYPE: TypeStyle = {
  fontFamily: font.mono,
  fontSize: 11,
  lineHeight: 14,
  textTransform: 'uppercase',
};
