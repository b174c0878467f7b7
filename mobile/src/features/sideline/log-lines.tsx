import { getLineMinute } from '@cleatbook/domain/sideline/corrections';
import type { EntryKind, LogLine } from '@cleatbook/domain/sideline/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Press } from '@/components/press';
import { DisplayText } from '@/components/scoreboard/display-text';
import { layout, size, space } from '@/theme/tokens';
import type { SidelineModel } from './sideline-model';
import { formatLine } from './wording';

const SCORING_KINDS: readonly EntryKind[] = ['goal', 'assist', 'teamGoal', 'opponentGoal', 'fullTime'];
const LOG_TEXT_PROPS = { variant: 'log', tone: 'dim', maxFontSizeMultiplier: 1.4 } as const;
/** The font is monospaced, so minutes padded to one length align the titles. */
const MINUTE_LENGTH = 3;
const NO_BREAK_SPACE = '\u00A0';

interface Props {
  model: SidelineModel;
  onCorrect(line: LogLine): void;
}

/** The log, newest line first. */
export function LogLines({ model: { log, timeline, names, canCorrect }, onCorrect }: Props): ReactNode {
  const renderLine = (line: LogLine): ReactNode => {
    const minute = getLineMinute(timeline, line);
    const title = formatLine(line, log.periodCount, names);
    const score = SCORING_KINDS.includes(line.entry.kind) ? `${line.teamScore}–${line.oppScore}` : undefined;
    const label = details(`Minute ${minute}`, title, score);
    const content = (
      <View style={styles.columns}>
        <DisplayText {...LOG_TEXT_PROPS}>{`${minute}'`.padEnd(MINUTE_LENGTH, NO_BREAK_SPACE)}</DisplayText>
        <DisplayText {...LOG_TEXT_PROPS} style={layout.fill}>
          {title}
        </DisplayText>
        {score && <DisplayText {...LOG_TEXT_PROPS}>{score}</DisplayText>}
      </View>
    );
    return canCorrect ? (
      <Press key={line.entry.id} label={label} feedback="fade" onPress={() => onCorrect(line)} style={styles.line}>
        {content}
      </Press>
    ) : (
      <View key={line.entry.id} accessible role="group" aria-label={label} style={styles.line}>
        {content}
      </View>
    );
  };
  return <View>{[...timeline.lines].reverse().map(renderLine)}</View>;
}

const styles = StyleSheet.create({
  line: { minHeight: size.target, justifyContent: 'center' },
  columns: { flexDirection: 'row', gap: space.card, marginHorizontal: space.tight },
});
