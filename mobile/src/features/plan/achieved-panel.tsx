import type { GoalStanding } from '@cleatbook/domain/goals/progress';
import { type ReactNode, useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '@/components/page/button';
import { details } from '@/components/format';
import { feel } from '@/components/haptics';
import { Panel } from '@/components/overlay/panel';
import { Stars } from '@/components/page/stars';
import { Text } from '@/components/text';
import { layout, space } from '@/theme/tokens';
import { measureOf } from './goal-card';

interface Props {
  standing: GoalStanding;
  athleteName: string | undefined;
  onClose(): void;
}

export function AchievedPanel({ standing, athleteName, onClose }: Props): ReactNode {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0.4));
  useEffect(() => {
    feel('success');
    Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: false }).start();
  }, [scale]);
  return (
    <Panel title="Goal Achieved" onClose={onClose}>
      <View style={styles.result}>
        <Animated.View style={[layout.center, { transform: [{ scale }] }]}>
          <Text variant="result" tone="green">
            100
            <Text variant="brand" tone="green">
              %
            </Text>
          </Text>
          {standing.skill && <Stars stars={standing.goal.targetLevel} height={32} />}
        </Animated.View>
        <Text variant="heading" centered>
          {standing.goal.title}
        </Text>
        <Text variant="detail" tone="muted" centered>
          {details(athleteName, measureOf(standing))}
        </Text>
      </View>
      <Button kind="main" title="Done" onPress={onClose} />
    </Panel>
  );
}

const styles = StyleSheet.create({ result: { gap: space.tight, paddingVertical: space.card } });
