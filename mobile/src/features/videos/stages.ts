import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ClipStatus } from '@/store/upload-status';
import type { Glyph } from '@/components/icon';

export const STAGES: Record<ClipStatus['stage'], { icon: Glyph; brief?: string; sentence?: string }> = {
  done: { icon: Play },
  compressing: { icon: CloudUpload, brief: 'Preparing' },
  uploading: { icon: CloudUpload, brief: 'Uploading' },
  waiting: {
    icon: Play,
    brief: 'Waiting to upload',
    sentence: 'This clip is safe on this phone. It will upload as soon as it can.',
  },
  local: {
    icon: Play,
    brief: 'On this phone only',
    sentence: 'This clip stays on this phone until you turn on sync in Settings.',
  },
  failed: { icon: CircleAlert, brief: 'Upload failed' },
  elsewhere: {
    icon: Clock,
    brief: 'Not arrived yet',
    sentence: 'This clip has not arrived yet. Open Cleatbook on the phone that added it.',
  },
  missing: {
    icon: VideoOff,
    brief: 'Clip missing',
    sentence: 'This clip is missing. Choose it again on a phone that has it.',
  },
};

/** "Uploading 62%". Nothing once the clip is on the server. */
export function briefStatus({ stage, percent }: ClipStatus): string | undefined {
  const { brief } = STAGES[stage];
  return percent === undefined ? brief : `${brief} ${percent}%`;
}
