import type { Day } from '@cleatbook/domain/days';
import { getSkillHint } from '@cleatbook/domain/skills/catalogue';
import type { Rating } from '@cleatbook/domain/skills/ratings';
import { getStarMeaning, STAR_LEVELS } from '@cleatbook/domain/skills/star-meanings';
import { pluralize } from '@cleatbook/domain/words';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { details, formatShortMonth } from '@/components/format';
import { DisplayRow } from '@/components/scoreboard/display-row';
import { DisplayLine, DisplayText, joinDisplayParts } from '@/components/scoreboard/display-text';
import { Key, KeyRow } from '@/components/scoreboard/key';
import { useScoreboardLayout } from '@/components/scoreboard/use-scoreboard-layout';
import { Text } from '@/components/text';
import { useMetrics } from '@/theme/metrics';
import { layout, space } from '@/theme/tokens';
import type { AssessmentStep } from './assessment-model';

const MAX_ROW_HEIGHT = 62;
/** Two lines of title and two of hint, so that the rows stay under a waiting thumb from one skill to the next. */
const PROMPT_HEIGHT = 128;

interface Props {
  athleteName: string;
  step: AssessmentStep;
  /** From 1 to `stepCount`. */
  position: number;
  stepCount: number;
  /** The skill's latest rating from outside this assessment. */
  lastRating: Rating | undefined;
  today: Day;
  onRate(stars: number): void;
}

export function StepDisplay({ athleteName, step, position, stepCount, lastRating, today, onRate }: Props): ReactNode {
  const { isCompact } = useScoreboardLayout();
  const { isNarrow } = useMetrics();
  const { skill, rating } = step;
  const hint = getSkillHint(skill.id);
  const lastDate = lastRating && (lastRating.ratedAt === today ? 'Today' : formatShortMonth(lastRating.ratedAt));
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${skill.name}, ${position} of ${stepCount}`);
  }, [skill.name, position, stepCount]);
  return (
    <>
      <DisplayLine
        tone="dim"
        numberOfLines={2}
        text={joinDisplayParts(athleteName, skill.category)}
        value={`${position}/${stepCount}`}
      />
      <View style={[styles.prompt, !isCompact && styles.tallPrompt]}>
        <DisplayLine role="heading" variant={isCompact ? 'title' : 'heading'} text={skill.name} />
        {!!hint && (
          <Text variant="detail" tone="controlText" style={styles.hint}>
            {hint}
          </Text>
        )}
      </View>
      <View style={[styles.levels, isCompact && styles.compactLevels]}>
        {STAR_LEVELS.map((stars) => {
          const meaning = getStarMeaning(skill.category, stars);
          const isLast = stars === lastRating?.stars;
          const isChosen = stars === rating?.stars;
          const textProps = { variant: isNarrow ? 'log' : 'title', tone: isChosen ? 'inverse' : 'bright' } as const;
          return (
            <DisplayRow
              key={stars}
              aria-label={details(meaning, pluralize(stars, 'star'), isLast && 'last rating', isChosen && 'chosen')}
              isSelected={isLast}
              isDone={isChosen}
              onPress={() => onRate(stars)}
              style={[styles.level, !isCompact && styles.growingLevel]}
            >
              <View style={styles.levelLine}>
                <DisplayText {...textProps}>{stars}</DisplayText>
                <View style={layout.fill}>
                  <DisplayLine
                    {...textProps}
                    isFlush
                    text={meaning}
                    value={isLast ? lastDate : undefined}
                    valueVariant="detail"
                  />
                </View>
              </View>
            </DisplayRow>
          );
        })}
      </View>
    </>
  );
}

export function StarKeys({ onRate }: Pick<Props, 'onRate'>): ReactNode {
  return (
    <KeyRow>
      {STAR_LEVELS.map((stars) => (
        <Key
          key={stars}
          shape="tall"
          title={String(stars)}
          icon={Star}
          accessibilityLabel={pluralize(stars, 'star')}
          onPress={() => onRate(stars)}
        />
      ))}
    </KeyRow>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.hair },
  tallPrompt: { minHeight: PROMPT_HEIGHT, marginTop: space.card },
  hint: { marginHorizontal: space.tight },
  levels: { flexGrow: 1, justifyContent: 'flex-end', gap: space.tight },
  compactLevels: { gap: space.hair },
  level: { paddingVertical: 6 },
  levelLine: { flexDirection: 'row', gap: space.row },
  growingLevel: { flexGrow: 1, maxHeight: MAX_ROW_HEIGHT },
});
