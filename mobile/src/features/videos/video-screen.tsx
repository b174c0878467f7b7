import { shortName } from '@cleatbook/domain/athletes/roster';
import { findGame } from '@cleatbook/domain/games/games';
import type { Video } from '@cleatbook/domain/videos/library';
import { formatOffset, parseOffset } from '@cleatbook/domain/videos/offsets';
import { getOffsetUrl, getPlatformName } from '@cleatbook/domain/videos/platforms';
import { formatTags } from '@cleatbook/domain/videos/tags';
import { useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { details } from '@/components/format';
import { Icon } from '@/components/icon';
import { showFailure } from '@/components/overlay/toast';
import { ScrollBody } from '@/components/page/body';
import type { Action } from '@/components/page/button';
import { RowGroup } from '@/components/page/card';
import { DisplayPanel } from '@/components/page/display-panel';
import { NotFoundScreen } from '@/components/page/not-found-screen';
import { OtherVersionMark } from '@/components/page/other-version-mark';
import { Page } from '@/components/page/page';
import { RoundButton } from '@/components/page/round-button';
import { AddRow, Row } from '@/components/page/row';
import { Toggle } from '@/components/page/toggle';
import { Press } from '@/components/press';
import { Text } from '@/components/text';
import { useSession } from '@/features/app/context';
import { goBack, open } from '@/features/app/navigation';
import { useRecord, useRecordSet, useRecordStore } from '@/features/records/use-records';
import { useServices } from '@/services/context';
import { useToday } from '@/services/use-clock';
import { layout, space } from '@/theme/tokens';
import { ClipNotice } from './clip-notice';
import { ClipPlayer, type ClipPlayerHandle } from './clip-player';
import { MomentList } from './moment-list';
import { useClipExport } from './use-clip-export';
import { useClip } from './use-clips';
import { useOpenVideo } from './use-open-video';
import { formatKindAndDate } from './wording';

function LinkPanel({ url, onPress }: { url: string; onPress(): void }): ReactNode {
  const platformName = getPlatformName(url);
  return (
    <Press role="link" label={`Open ${platformName}`} onPress={onPress}>
      <DisplayPanel style={styles.linkPanel}>
        <Icon glyph={ArrowUpRight} size={32} tone="orange" />
        <View style={layout.lines}>
          <Text variant="displayTitle" tone="orange" numberOfLines={1}>
            {platformName}
          </Text>
          <Text variant="mono" tone="orangeDim" numberOfLines={1}>
            {url.replace(/^https?:\/\/(www\.)?/, '')}
          </Text>
        </View>
      </DisplayPanel>
    </Press>
  );
}

function VideoFacts({ video, onEdit }: { video: Video; onEdit(): void }): ReactNode {
  const { records } = useSession();
  const { id, notes, tags, highlight } = video;
  const game = findGame(useRecordSet(), video.gameId);
  return (
    <RowGroup>
      <Toggle title="Highlight" isOn={highlight} onChange={(isOn) => records.save('video', id, { highlight: isOn })} />
      {game && <Row title="Game" value={game.title} onPress={() => open('/review', { id: game.id })} />}
      {tags.length > 0 && <Row title="Tags" value={formatTags(tags)} onPress={onEdit} />}
      {!!notes && <Row title="Notes" detail={notes} onPress={onEdit} />}
    </RowGroup>
  );
}

function VideoPage({ video, initialOffsetSec }: { video: Video; initialOffsetSec: number | undefined }): ReactNode {
  const { id } = video;
  const { sharing } = useServices();
  const today = useToday();
  const athleteName = useRecordStore(({ recordSet }) => shortName(recordSet, video.athleteId));
  const clip = useClip(video);
  const url = clip ? undefined : video.url;
  const openVideo = useOpenVideo();
  const { shareClip, saveToPhotos, progressPanel } = useClipExport();
  const scrollView = useRef<ScrollView>(null);
  const player = useRef<ClipPlayerHandle>(null);
  const [seekRequest, setSeekRequest] = useState(initialOffsetSec ? { offsetSec: initialOffsetSec } : undefined);

  const editVideo = (): void => open('/video', { id, from: 'player' });
  const addMoment = (): void => open('/moment', { videoId: id, at: player.current?.getOffsetSec().toString() });

  function playFrom(offsetSec: number): void {
    setSeekRequest({ offsetSec });
    if (url) openVideo(video, offsetSec);
    else scrollView.current?.scrollTo({ y: 0 });
  }

  function getMainAction(): Action | undefined {
    if (clip?.stage === 'done') return { title: 'Share clip', onPress: () => shareClip(video) };
    if (!url) return undefined;
    const offsetSec = seekRequest?.offsetSec;
    const canSeek = offsetSec !== undefined && getOffsetUrl(url, offsetSec) !== undefined;
    return {
      title: canSeek ? `Watch from ${formatOffset(offsetSec)}` : 'Watch',
      onPress: () => openVideo(video, offsetSec),
    };
  }

  return (
    <Page
      title={video.title}
      subtitle={details(athleteName, formatKindAndDate(video, today))}
      end={<RoundButton icon={Pencil} label="Edit video" onPress={editVideo} />}
      onBack={goBack}
    >
      <ScrollBody ref={scrollView} action={getMainAction()}>
        {!!url && <LinkPanel url={url} onPress={() => openVideo(video)} />}
        {!!clip?.source && <ClipPlayer ref={player} source={clip.source} seekRequest={seekRequest} />}
        {clip && <ClipNotice clip={clip} />}
        {(clip?.stage === 'missing' || clip?.stage === 'failed') && (
          <AddRow title="Choose the clip again" onPress={editVideo} />
        )}
        <MomentList videoId={id} selectedOffsetSec={seekRequest?.offsetSec} onSelect={playFrom} onAdd={addMoment} />
        <VideoFacts video={video} onEdit={editVideo} />
        <OtherVersionMark record={video} />
        {!!clip?.source && (
          <Row
            title="Save to photos"
            end={<Icon glyph={Download} tone="muted" />}
            onPress={() => saveToPhotos([video])}
          />
        )}
        {!!url && (
          <Row
            title="Share link"
            end={<Icon glyph={Share} tone="muted" />}
            onPress={() => void sharing.shareText(url, video.title).catch(showFailure)}
          />
        )}
      </ScrollBody>
      {progressPanel}
    </Page>
  );
}

/** One video with its moments. `at` is the second to start from. */
export function VideoScreen(): ReactNode {
  const { id, at = '' } = useLocalSearchParams<{ id: string; at?: string }>();
  const video = useRecord('video', id);
  return video ? (
    <VideoPage key={`${id}/${at}`} video={video} initialOffsetSec={parseOffset(at)} />
  ) : (
    <NotFoundScreen />
  );
}

const styles = StyleSheet.create({ linkPanel: { gap: space.section, padding: space.row } });
