import type { Day } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import { writeTags } from '@cleatbook/domain/videos/tags';
import { capitalized } from '@cleatbook/domain/words';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { Clip } from './use-clips';
import { ScrollBody } from '@/components/page/body';
import { Card } from '@/components/page/card';
import { Field } from '@/components/form/field';
import { details, shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { ClipNotice } from './clip-notice';

interface Props {
  video: Video;
  clip: Clip;
  opponent: string | undefined;
  today: Day;
  player: ReactNode;
  onEdit(): void;
  onBack(): void;
}

export function ClipScreen({ video, clip, opponent, today, player, onEdit, onBack }: Props): ReactNode {
  const facts = Object.entries({ Notes: video.notes, Tags: writeTags(video.tags), Opponent: opponent }).filter(
    ([, text]) => text,
  );
  return (
    <Page
      title={video.title}
      subtitle={details(capitalized(video.kind), shortDate(video.date, today), video.highlight && 'Highlight')}
      end={<RoundButton icon={Pencil} label="Edit Video" onPress={onEdit} />}
      onBack={onBack}
    >
      <ScrollBody>
        {player}
        <ClipNotice clip={clip} />
        {facts.length > 0 && (
          <Card onPress={onEdit} style={layout.cards}>
            {facts.map(([label, text]) => (
              <Field key={label} label={label}>
                <Text>{text}</Text>
              </Field>
            ))}
          </Card>
        )}
        <OtherVersionMark record={video} />
      </ScrollBody>
    </Page>
  );
}
