import type { FieldsInput } from '@cleatbook/domain/records/registry';
import { Dice } from './dice';

const MOMENT_TEXTS = ['Good first touch', 'Looks up before the pass', 'Wins the ball back', 'Run into space', 'Goal'];

/** Up to three moments, which follow from `videoId` alone. */
export function createSampleMoments(videoId: string): FieldsInput<'videoMoment'>[] {
  const random = new Dice(videoId);
  const firstIndex = random.between(0, 2);
  return MOMENT_TEXTS.slice(firstIndex, firstIndex + random.pick([0, 0, 0, 1, 2, 3])).map((text, index) => ({
    videoId,
    text,
    offsetSec: 60 * index + random.between(5, 55),
  }));
}
