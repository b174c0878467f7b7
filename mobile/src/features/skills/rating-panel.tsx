import { STAR_MEANINGS, whatToLookFor } from '@cleatbook/domain/skills/catalogue';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/page/card';
import { StarPicker } from '@/components/page/stars';
import { Text } from '@/components/text';
import { radius, space } from '@/theme/tokens';

interface Props {
  skillId: string;
  stars: number | undefined;
  onChange(stars: number): void;
}

export function RatingPanel({ skillId, stars, onChange }: Props): ReactNode {
  const lookFor = whatToLookFor(skillId);
  return (
    <Card style={styles.panel}>
      <StarPicker label="Stars" stars={stars} onChange={onChange} />
      <Text aria-live="polite" variant="heading" centered>
        {stars ? STAR_MEANINGS[stars - 1] : 'Tap a star'}
      </Text>
      {lookFor !== undefined && (
        <Text variant="detail" tone="muted" centered>
          {lookFor}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { gap: space.tight, paddingVertical: 20, borderRadius: radius.panel } });
