// Runs in Chromium, which has the H.264 encoder. `npm run sample-clip` bundles it.
import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';

const WIDTH = 640;
const HEIGHT = 360;
const FRAME_RATE = 30;
const BITRATE = 120_000;
/** Baseline profile, level 3.0, which every phone decodes. */
const CODEC = 'avc1.42001e';
const STRIPE_WIDTH = 80;

type Keyframe = [timeSec: number, x: number, y: number];

interface Sprite {
  color: string;
  radius: number;
  label?: string;
  keyframes: [Keyframe, ...Keyframe[]];
}

/** Number 8 plays a give and go around a defender and shoots, and the keeper pushes the ball wide. */
// prettier-ignore
const SPRITES: Sprite[] = [
  { color: '#E8590C', radius: 15, label: '8', keyframes: [[0, 50, 230], [2, 190, 220], [4, 400, 240], [5, 450, 220], [6.5, 480, 210]] },
  { color: '#E8590C', radius: 15, label: '10', keyframes: [[0, 330, 70], [2.8, 300, 90], [3.2, 302, 92], [7, 470, 110]] },
  { color: '#1C3F7A', radius: 15, label: '4', keyframes: [[0, 350, 190], [2, 260, 220], [3.2, 290, 200], [6, 420, 190]] },
  { color: '#7B2CBF', radius: 15, label: '1', keyframes: [[0, 580, 180], [5, 566, 192], [5.5, 572, 158], [8, 578, 170]] },
  { color: '#FFFFFF', radius: 7, keyframes: [[0, 72, 230], [2, 212, 216], [2.8, 292, 110], [3.1, 306, 112], [4, 420, 232], [5, 472, 214], [5.5, 556, 146], [7, 622, 50]] },
];

function getPosition({ keyframes }: Sprite, timeSec: number): [x: number, y: number] {
  const previous = keyframes.findLast(([keyframeSec]) => keyframeSec <= timeSec) ?? keyframes[0];
  const [startSec, startX, startY] = previous;
  const [endSec, endX, endY] = keyframes.find(([keyframeSec]) => keyframeSec > timeSec) ?? previous;
  const progress = endSec > startSec ? (timeSec - startSec) / (endSec - startSec) : 0;
  return [startX + (endX - startX) * progress, startY + (endY - startY) * progress];
}

function drawField(context: OffscreenCanvasRenderingContext2D): void {
  for (let index = 0; index * STRIPE_WIDTH < WIDTH; index++) {
    context.fillStyle = index % 2 ? '#3E8E41' : '#47994A';
    context.fillRect(index * STRIPE_WIDTH, 0, STRIPE_WIDTH, HEIGHT);
  }
  Object.assign(context, { strokeStyle: '#E9F5E9', lineWidth: 3 });
  // The touchlines, the penalty area and its arc, the goal area and the goal.
  context.stroke(
    new Path2D(
      'M0 16H600V344H0 M600 66H470V294H600 M470 130a62 62 0 0 0 0 100 M600 120H552V240H600 M600 140h22v80h-22',
    ),
  );
}

function drawSprite(context: OffscreenCanvasRenderingContext2D, sprite: Sprite, timeSec: number): void {
  const [x, y] = getPosition(sprite, timeSec);
  context.fillStyle = sprite.color;
  context.beginPath();
  context.arc(x, y, sprite.radius, 0, 2 * Math.PI);
  context.fill();
  Object.assign(context, {
    fillStyle: '#FFFFFF',
    font: 'bold 16px sans-serif',
    textAlign: 'center',
    textBaseline: 'middle',
  });
  context.fillText(sprite.label ?? '', x, y + 1);
}

/** Returns the bytes of an MP4 file. */
export async function encodeClip(durationSec: number): Promise<number[]> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context.');
  const source = new CanvasSource(canvas, { codec: 'avc', fullCodecString: CODEC, bitrate: BITRATE });
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new BufferTarget() });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();
  for (let frame = 0; frame < durationSec * FRAME_RATE; frame++) {
    drawField(context);
    for (const sprite of SPRITES) drawSprite(context, sprite, frame / FRAME_RATE);
    await source.add(frame / FRAME_RATE, 1 / FRAME_RATE);
  }
  await output.finalize();
  if (!output.target.buffer) throw new Error('The encoder wrote no output.');
  return [...new Uint8Array(output.target.buffer)];
}
