import type { Day } from '@cleatbook/domain/days';
import type { Video } from '@cleatbook/domain/videos/library';
import { writeTags } from '@cleatbook/domain/videos/tags';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Row } from '@/components/page/row';
import { RowGroup } from '@/components/page/card';
import type { Clip } from './use-clips';
import { ScrollBody } from '@/components/page/body';
import { details, shortDate } from '@/components/format';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { ClipNotice } from './clip-notice';

interface Props {
  video: Video;
  clip: Clip;
  athleteName: string | undefined;
  opponent: string | undefined;
  today: Day;
  player: ReactNode;
  onEdit(): void;
  onBack(): void;
}

export function ClipScreen({ video, clip, athleteName, opponent, today, player, onEdit, onBack }: Props): ReactNode {
  const facts = Object.entries({ Notes: video.notes, Tags: writeTags(video.tags), Opponent: opponent }).filter(
    ([, text]) => text,
  );
  return (
    <Page
      title={video.title}
      subtitle={details(athleteName, video.kind, shortDate(video.date, today), video.highlight && 'highlight')}
      end={<RoundButton icon={Pencil} label="Edit video" onPress={onEdit} />}
      onBack={onBack}
    >
      <ScrollBody>
        {player}
        <ClipNotice clip={clip} />
        {facts.length > 0 && (
          <RowGroup>
            {facts.map(([label, text]) => (
              <Row key={label} title={label} detail={text ?? undefined} onPress={onEdit} />
            ))}
          </RowGroup>
        )}
        <OtherVersionMark record={video} />
      </ScrollBody>
    </Page>
  );
}
