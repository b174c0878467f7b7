import type { ActiveRecord } from '@cleatbook/domain/records/registry';
import { STAR_MEANINGS, whatToLookFor } from '@cleatbook/domain/skills/catalogue';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, type ScrollView, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { ScrollBody } from '@/components/page/body';
import { Button } from '@/components/page/button';
import { details } from '@/components/format';
import { feel } from '@/components/haptics';
import { Icon } from '@/components/icon';
import { useMetrics } from '@/theme/metrics';
import { Page } from '@/components/page/page';
import { Press } from '@/components/press';
import { ProgressBar } from '@/components/page/progress-bar';
import { spokenStars, Stars } from '@/components/page/stars';
import { Text } from '@/components/text';
import { color, layout, MOTION_MS, size, space, typeScale } from '@/theme/tokens';

interface Props {
  skill: ActiveRecord<'skill'>;
  index: number;
  count: number;
  /** The skill's level now, if it has one. */
  stars: number | undefined;
  onRate(stars: number): void;
  onSkip(): void;
  onBack(): void;
  onClose(): void;
}

export function AssessmentStep({ skill, index, count, stars, ...on }: Props): ReactNode {
  const { isLargeType, isNarrow } = useMetrics();
  const scroll = useRef<ScrollView>(null);
  // The second half of a double tap would rate a skill that nobody has read yet.
  const [readyId] = useDebounce(skill.id, MOTION_MS);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(skill.name);
  }, [skill.name]);

  const rate = (level: number): void => {
    feel('selection');
    on.onRate(level);
  };
  const hintType = isNarrow || isLargeType ? 'body' : 'lead';
  return (
    <Page title={skill.name} subtitle={details(skill.category, `${index + 1} of ${count}`)} onClose={on.onClose}>
      <ScrollBody ref={scroll}>
        <View style={isNarrow ? styles.levels : layout.sections}>
          <ProgressBar label="Assessment" share={(index + 1) / count} height={8} />
          {/* Room for the longest hint keeps the rows under a waiting thumb. */}
          <Text variant={hintType} style={{ minHeight: typeScale[hintType].lineHeight * 2 }}>
            {whatToLookFor(skill.id) ?? 'One of your family’s own skills. How far along is it?'}
          </Text>
          <View style={styles.levels}>
            {STAR_MEANINGS.map((meaning, below) => {
              const level = below + 1;
              return (
                <Press
                  key={level}
                  label={details(spokenStars(level), meaning, level === stars && 'Current level')}
                  disabled={readyId !== skill.id}
                  onPress={() => rate(level)}
                  style={[styles.level, !isNarrow && styles.roomy, level === stars && styles.current]}
                >
                  <View style={[layout.fill, isLargeType ? layout.lines : layout.row]}>
                    <Stars stars={level} height={isNarrow ? 15 : undefined} />
                    <Text variant="strong" style={layout.shrink}>
                      {meaning}
                    </Text>
                  </View>
                  {level === stars && <Icon glyph={Check} tone="green" />}
                </Press>
              );
            })}
          </View>
          <View style={layout.inline}>
            <View style={layout.fill}>
              <Button title="Back" onPress={on.onBack} />
            </View>
            <View style={layout.fill}>
              <Button title="Skip" onPress={on.onSkip} />
            </View>
          </View>
        </View>
      </ScrollBody>
    </Page>
  );
}

const styles = StyleSheet.create({
  levels: { gap: space.tight },
  level: {
    ...layout.surface,
    ...layout.inline,
    minHeight: size.action + space.hair,
    paddingHorizontal: space.inset,
    paddingVertical: space.tight,
  },
  roomy: { minHeight: size.action + space.inset },
  current: { borderColor: color.green },
});
