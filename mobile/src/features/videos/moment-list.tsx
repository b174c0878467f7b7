import { sortMoments } from '@cleatbook/domain/videos/library';
import { formatOffset } from '@cleatbook/domain/videos/offsets';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { RowGroup } from '@/components/page/card';
import { RoundButton } from '@/components/page/round-button';
import { AddRow, Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { Text } from '@/components/text';
import { open } from '@/features/app/navigation';
import { useList } from '@/features/records/use-records';

interface Props {
  videoId: string;
  selectedOffsetSec: number | undefined;
  onSelect(offsetSec: number): void;
  onAdd(): void;
}

export function MomentList({ videoId, selectedOffsetSec, onSelect, onAdd }: Props): ReactNode {
  const videoMoments = sortMoments(useList('videoMoment', videoId));
  return (
    <Section title="Moments">
      <RowGroup>
        {videoMoments.map(({ id, offsetSec, text }) => (
          <Row
            key={id}
            label={`Play from ${formatOffset(offsetSec)}, ${text}`}
            start={
              <Text variant="monoValue" tone="orange">
                {formatOffset(offsetSec)}
              </Text>
            }
            title={text}
            tone={offsetSec === selectedOffsetSec ? 'orange' : 'text'}
            controls={
              <RoundButton
                isBare
                icon={Pencil}
                tone="muted"
                label={`Edit ${text}`}
                onPress={() => open('/moment', { id })}
              />
            }
            onPress={() => onSelect(offsetSec)}
          />
        ))}
        <AddRow title="Add moment" onPress={onAdd} />
      </RowGroup>
    </Section>
  );
}
