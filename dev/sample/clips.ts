import { openAsBlob } from 'node:fs';
import { shiftDay } from '@cleatbook/domain/days';
import type { SampleContext } from './context';
import { sendRequest } from './requests';

export const CLIP_URL = new URL('give-and-go.mp4', import.meta.url);
export const CLIP_DURATION_SEC = 8;

/** Both athletes are in the clip, so each has it, pinned to a drill. */
const CLIPS = [
  {
    id: 'give-and-go',
    drillId: 'lead-the-runner',
    fields: { athleteId: 'sam', title: 'Give and go', tags: ['first touch'], notes: 'At the park, with Mia in goal.' },
    moments: [
      { offsetSec: 2, text: 'Passes and keeps running' },
      { offsetSec: 4, text: 'First touch toward the goal' },
    ],
  },
  {
    id: 'diving-save',
    drillId: 'set-and-save',
    fields: { athleteId: 'mia', title: 'Saving Sam’s shot', tags: ['save'] },
    moments: [{ offsetSec: 5, text: 'Pushes it wide' }],
  },
];

export function addClips({ add, today }: SampleContext): void {
  const date = shiftDay(today, -1);
  const clip = { kind: 'training', source: 'upload', date, durationSec: CLIP_DURATION_SEC, highlight: true } as const;
  for (const { id, drillId, fields, moments } of CLIPS) {
    add('video', date, { ...clip, ...fields }, id);
    const { athleteId } = fields;
    add('drillSetting', date, { athleteId, drillId, videoId: id }, `${athleteId}:${drillId}`);
    for (const moment of moments) add('videoMoment', date, { ...moment, videoId: id });
  }
}

export async function uploadClips(url: string, token: string): Promise<void> {
  const body = new FormData();
  body.set('file', await openAsBlob(CLIP_URL), 'clip.mp4');
  for (const { id } of CLIPS) await sendRequest('POST', `${url}/videos/${id}/upload`, body, token);
}
