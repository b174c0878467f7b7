import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Clip } from './use-clips';
import { Notice } from '@/components/page/notice';
import { ProgressBar } from '@/components/page/progress-bar';
import { Text } from '@/components/text';
import { layout } from '@/theme/tokens';
import { briefStatus, STAGES } from './stages';

/** Where a clip is on its way to the family. Nothing once it is there. */
export function ClipNotice({ clip }: { clip: Clip }): ReactNode {
  const { brief = '', sentence } = STAGES[clip.stage];
  if (clip.failure) return <Notice isError text={clip.failure} action={{ title: 'Retry', onPress: clip.onRetry }} />;
  if (clip.percent === undefined) return sentence ? <Notice text={sentence} /> : null;
  return (
    <View style={layout.lines}>
      <Text variant="detail" tone="muted" tabular>
        {briefStatus(clip)}
      </Text>
      <ProgressBar label={brief} share={clip.percent / 100} tone="orange" />
    </View>
  );
}
