import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useServices } from '@/features/app/context';
import { useSetting } from '@/features/records/use-records';
import { ClipPlayer } from './clip-player';
import type { ClipAddress, ClipPlace } from '@/services/clips';
import { Notice } from '@/components/page/notice';
import { LOCK_ENABLED } from '@/store/settings/lock';

export function LiveClipPlayer({ place }: { place: ClipPlace }): ReactNode {
  const { clips } = useServices();
  const isInFront = useIsFocused();
  // The system's full-screen player lies over the app, where the lock could not cover it.
  const [hasLock] = useSetting(LOCK_ENABLED);
  const [tries, setTries] = useState(0);
  const [source, setSource] = useState<ClipAddress | 'failed'>();
  useEffect(() => void clips.source(place).then(setSource, () => setSource('failed')), [clips, place, tries]);

  const tryAgain = (): void => {
    setSource(undefined);
    setTries(tries + 1);
  };
  const text =
    typeof place === 'string'
      ? 'Can’t play this clip.'
      : 'Can’t play this clip. It is not on this phone, so it needs a connection.';
  const failure = <Notice isError text={text} action={{ title: 'Try again', onPress: tryAgain }} />;
  return source === 'failed' ? (
    failure
  ) : (
    <ClipPlayer key={source?.uri} source={source} isInFront={isInFront} mayFillScreen={!hasLock} failure={failure} />
  );
}
