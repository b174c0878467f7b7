import type { ReactNode } from 'react';
import { Notice } from '@/components/page/notice';
import { ProgressBar } from '@/components/page/progress-bar';
import { Card } from '@/components/page/card';
import { Text } from '@/components/text';
import type { Clip } from './use-clips';
import { formatClipStatus, STAGES } from './wording';

/** Where a clip is on its way to the family. It renders nothing once the clip is there. */
export function ClipNotice({ clip }: { clip: Clip }): ReactNode {
  const { label, sentence } = STAGES[clip.stage];
  if (clip.percent !== undefined) {
    return (
      <Card>
        <Text variant="strong" tabular>
          {formatClipStatus(clip)}
        </Text>
        <ProgressBar label={label} share={clip.percent / 100} tone="orange" />
      </Card>
    );
  }
  const text = clip.failure ?? sentence;
  return text ? <Notice isError={clip.stage === 'failed'} text={text} action={clip.action} /> : null;
}
