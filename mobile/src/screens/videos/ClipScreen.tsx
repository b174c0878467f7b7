import type { Day } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import { writeTags } from '@cleatbook/domain/videos/tags';
import { capitalized } from '@cleatbook/domain/words';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { Clip } from '../../hooks/clips';
import { ScrollBody } from '../../ui/Body';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/form/Field';
import { details, shortDate } from '../../ui/format';
import { OtherVersionMark } from '../../ui/OtherVersionMark';
import { Page } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { ClipNotice } from './ClipNotice';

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
