import { getLineMinute } from '@cleatbook/domain/sideline/corrections';
import type { EntryKind, LogLine } from '@cleatbook/domain/sideline/timeline';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Press } from '@/components/press';
import { DisplayLine } from '@/components/scoreboard/display-text';
import { size } from '@/theme/tokens';
import type { SidelineModel } from './sideline-model';
import { formatLine } from './wording';

const SCORING_KINDS: readonly EntryKind[] = ['goal', 'assist', 'teamGoal', 'opponentGoal', 'fullTime'];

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
    const content = <DisplayLine variant="log" tone="dim" text={`${minute}'`.padEnd(5) + title} value={score} />;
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

const styles = StyleSheet.create({ line: { minHeight: size.target, justifyContent: 'center' } });
