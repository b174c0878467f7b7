import type { Day } from '@cleatbook/domain/days';
import { getDurationSec, type Video } from '@cleatbook/domain/videos/library';
import { formatOffset } from '@cleatbook/domain/videos/offsets';
import { getPlatformName } from '@cleatbook/domain/videos/platforms';
import { capitalized } from '@cleatbook/domain/words';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import Wifi from 'lucide-react-native/icons/wifi';
import { details, shortDate } from '@/components/format';
import type { Glyph } from '@/components/icon';
import type { ClipStatus } from '@/store/upload-status';

export const STAGES: Record<ClipStatus['stage'], { icon: Glyph; label: string; sentence?: string }> = {
  done: { icon: Play, label: 'Clip' },
  preparing: { icon: CloudUpload, label: 'Preparing' },
  uploading: { icon: CloudUpload, label: 'Uploading' },
  waiting: {
    icon: Play,
    label: 'Waiting to upload',
    sentence: 'This clip is safe on this phone. It will upload as soon as it can.',
  },
  needsWifi: { icon: Wifi, label: 'Waiting for Wi-Fi', sentence: 'This clip is large, so it waits for Wi-Fi.' },
  local: {
    icon: Play,
    label: 'On this phone only',
    sentence: 'This clip stays on this phone until you turn on sync in Settings.',
  },
  failed: { icon: CircleAlert, label: 'Upload failed' },
  elsewhere: {
    icon: Clock,
    label: 'Not arrived yet',
    sentence: 'This clip has not arrived yet. Open Cleatbook on the phone that added it.',
  },
  missing: {
    icon: VideoOff,
    label: 'Clip missing',
    sentence: 'This clip is missing. Choose it again on a phone that has it.',
  },
};

/** "Uploading 62%". */
export function formatClipStatus({ stage, percent }: ClipStatus): string {
  return percent === undefined ? STAGES[stage].label : `${STAGES[stage].label} ${percent}%`;
}

/** A link's platform, a stored clip's length, or any other clip's status. */
export function formatCaption(video: Video, clip: ClipStatus | undefined): string {
  if (!clip) return getPlatformName(video.url ?? '');
  const durationSec = getDurationSec(video);
  return clip.stage === 'done' && durationSec ? formatOffset(durationSec) : formatClipStatus(clip);
}

/** "Training, Feb 24". */
export function formatKindAndDate({ kind, date }: Video, today: Day): string {
  return details(capitalized(kind), shortDate(date, today));
}
