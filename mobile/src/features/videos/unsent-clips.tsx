import { shortName } from '@cleatbook/domain/athletes/roster';
import type { ReactNode } from 'react';
import { details } from '@/components/format';
import { Button } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { Row } from '@/components/page/row';
import { Section } from '@/components/page/section';
import { open } from '@/features/app/navigation';
import { useRecord, useRecordStore } from '@/features/records/use-records';
import { useClip } from './use-clips';
import { useUnsentClips } from './use-unsent-clips';
import { formatClipStatus } from './wording';

function UnsentClipRow({ videoId }: { videoId: string }): ReactNode {
  const video = useRecord('video', videoId);
  const athleteName = useRecordStore(({ recordSet }) => video && shortName(recordSet, video.athleteId));
  const clip = useClip(video);
  if (!video || !clip) return null;
  const { action } = clip;
  return (
    <Row
      title={video.title}
      detail={details(athleteName, formatClipStatus(clip))}
      detailTone={clip.stage === 'failed' ? 'red' : undefined}
      controls={action && <Button kind="accent" shape="pill" label={`${action.title} ${video.title}`} {...action} />}
      onPress={() => open('/clip', { id: videoId })}
    />
  );
}

/** The clips that the sync badge counts. */
export function UnsentClips(): ReactNode {
  const unsentClips = useUnsentClips();
  if (unsentClips.length === 0) return null;
  return (
    <Section title="Clips to upload">
      <RowGroup>
        {unsentClips.map(({ name, videoId }) => (
          <UnsentClipRow key={name} videoId={videoId} />
        ))}
      </RowGroup>
    </Section>
  );
}
