import type { Day } from '@cleatbook/domain/days';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { weekdayDate } from '@/components/format';
import { getFigureType, ticketColor, ticketSize, ticketType } from '@/theme/ticket';
import { layout, space } from '@/theme/tokens';
import { Paper, PaperHeader, PaperLine, type PaperLineProps, PaperText } from './paper';

/** All text is in sentence case. The ticket prints it in capitals. */
export interface TicketContent {
  /** "New record" */
  occasion: string;
  day: Day;
  athleteName: string;
  /** "Juggling" */
  title: string;
  /** The one large figure: "23", "3.8" or "7-3-2". */
  value: string;
  /** The figure that `value` beats. It is struck through. */
  previousValue?: string;
  /** "Touches in a row" */
  unit: string;
  stubLines: readonly PaperLineProps[];
}

const MAX_SHORT_TITLE_LENGTH = 44;
/** The room that the figure leaves for `previousValue`. */
const PREVIOUS_VALUE_WIDTH = 72;

function Perforation({ width }: { width: number }): ReactNode {
  return (
    <View aria-hidden style={styles.perforation}>
      <Svg width={width} height={2} style={styles.dashes}>
        <Line x1={0} x2={width} y1={1} y2={1} stroke={ticketColor.perforation} strokeWidth={2} strokeDasharray="8 4" />
      </Svg>
      <View style={[styles.notch, { left: -ticketSize.notch / 2 }]} />
      <View style={[styles.notch, { right: -ticketSize.notch / 2 }]} />
    </View>
  );
}

/** A paper match ticket with a stub. Its notches have the backdrop's colour. */
export function Ticket({ content, width }: { content: TicketContent; width: number }): ReactNode {
  const { occasion, day, athleteName, title, value, previousValue, unit, stubLines } = content;
  const isCompact = width < ticketSize.width - space.section;
  const isTitleLong = athleteName.length + title.length > MAX_SHORT_TITLE_LENGTH;
  const titleType = isCompact || isTitleLong ? ticketType.smallTitle : ticketType.title;
  const figureWidth = width - 2 * ticketSize.padding - (previousValue ? PREVIOUS_VALUE_WIDTH : 0);
  return (
    <View style={{ width }}>
      <Paper style={styles.body}>
        <PaperHeader title="Cleatbook" detail={weekdayDate(day).replace(',', '')} />
        <View style={styles.occasion}>
          <Star aria-hidden size={15} color={ticketColor.accent} fill={ticketColor.accent} />
          <PaperText role="heading" variant={ticketType.label} tone="accent" style={layout.shrink}>
            {occasion}
          </PaperText>
        </View>
        <PaperText variant={titleType}>{athleteName}</PaperText>
        <PaperText variant={titleType}>{title}</PaperText>
        <View style={styles.figures}>
          {!!previousValue && (
            <PaperText
              accessibilityLabel={`Was ${previousValue}`}
              role="img"
              variant={ticketType.previousValue}
              tone="mutedInk"
              style={styles.previousValue}
            >
              {previousValue}
            </PaperText>
          )}
          <PaperText
            variant={getFigureType(value.length, figureWidth, isCompact)}
            allowFontScaling={false}
            style={styles.value}
          >
            {value}
          </PaperText>
        </View>
        <PaperText variant="monoCaps" style={styles.unit}>
          {unit}
        </PaperText>
      </Paper>
      <Perforation width={width} />
      <Paper style={styles.stub}>
        {stubLines.map((line) => (
          <PaperLine key={line.label} isUppercase {...line} />
        ))}
      </Paper>
    </View>
  );
}

const styles = StyleSheet.create({
  body: {
    paddingHorizontal: ticketSize.padding,
    paddingVertical: ticketSize.padding,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  stub: {
    paddingHorizontal: ticketSize.padding,
    paddingVertical: ticketSize.padding,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  occasion: { ...layout.inline, marginTop: space.card, marginBottom: space.tight },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', marginTop: -space.hair },
  previousValue: { textDecorationLine: 'line-through' },
  value: { flexGrow: 1, textAlign: 'right' },
  unit: { textAlign: 'right' },
  perforation: { zIndex: 1 },
  dashes: { position: 'absolute', top: 0 },
  notch: {
    position: 'absolute',
    top: -ticketSize.notch / 2,
    width: ticketSize.notch,
    height: ticketSize.notch,
    borderRadius: ticketSize.notch / 2,
    backgroundColor: ticketColor.backdrop,
  },
});
