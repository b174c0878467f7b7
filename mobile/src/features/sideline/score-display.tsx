import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DisplayText } from '@/components/scoreboard/display-text';
import { RollingNumber } from '@/components/scoreboard/rolling-number';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { layout, space } from '@/theme/tokens';
import type { GameNames } from './wording';

interface Props {
  names: GameNames;
  teamScore: number;
  oppScore: number;
  /** The clock. */
  children: ReactNode;
}

export function ScoreDisplay({ names, teamScore, oppScore, children }: Props): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const { team = 'Us', opponent = 'Them' } = names;
  const variant = isCompact || Math.max(teamScore, oppScore) > 9 ? 'smallNumber' : 'number';
  return (
    <View style={styles.container}>
      <View style={styles.names}>
        <DisplayText variant="title" numberOfLines={2} maxFontSizeMultiplier={1} style={layout.fill}>
          {team}
        </DisplayText>
        <DisplayText variant="title" numberOfLines={2} maxFontSizeMultiplier={1} style={styles.opponent}>
          {opponent}
        </DisplayText>
      </View>
      <View style={styles.scores}>
        <RollingNumber variant={variant} value={teamScore} accessibilityLabel={`${team} ${teamScore}`} />
        {children}
        <RollingNumber variant={variant} value={oppScore} accessibilityLabel={`${opponent} ${oppScore}`} />
      </View>
    </View>
  );
}

export function ClockText({ text }: { text: string }): ReactNode {
  return (
    <DisplayText role="timer" variant="clock" maxFontSizeMultiplier={1}>
      {text}
    </DisplayText>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: space.tight },
  names: { flexDirection: 'row', gap: space.card },
  opponent: { ...layout.fill, textAlign: 'right' },
  scores: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
