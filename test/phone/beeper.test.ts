import { beeper } from '@cleatbook/mobile/src/services/phone/beeper';
import { speaker } from './mocks/audio';

async function playTick() {
  beeper.play('tick');
  await new Promise((resolve) => setImmediate(resolve));
}

beforeEach(() => {
  Object.assign(speaker, { playedSources: [], isInCall: false });
});

test('a beep sounds again on a muted phone', async () => {
  await playTick();
  await playTick();
  expect(speaker.playedSources).toHaveLength(2);
});

test('a beep that a call blocked does not stop the next', async () => {
  speaker.isInCall = true;
  await playTick();
  speaker.isInCall = false;
  await playTick();
  expect(speaker.playedSources).toHaveLength(1);
});
