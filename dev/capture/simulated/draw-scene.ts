import { FRAME_SIZE } from '../camera-source';
import { DRAWING_SIZE, type Layer, type Layers } from './load-layers';
import { IDEAL_STATE, type SceneState } from './scene';
import { getVoiceEnvelope } from './synthesize-audio';

const BLINK_INTERVAL_MS = 3700;
const BLINK_DURATION_MS = 120;
/** Keeps the drawing's lower edge outside the frame while the presenter sways. */
const PRESENTER_OVERSCAN = 1.01;

/** Draws `layer`, scaled vertically about the fraction `anchor` of its height. */
function drawLayer(context: CanvasRenderingContext2D, layer: Layer, scaleY = 1, anchor = 0): void {
  const { x, y, width, height } = layer.bounds;
  context.drawImage(layer.bitmap, x, y + height * anchor * (1 - scaleY), width, height * scaleY);
}

export function drawScene(
  context: CanvasRenderingContext2D,
  layers: Layers,
  state: SceneState,
  timeMs: number,
): void {
  const { width, height } = DRAWING_SIZE;
  const presenterScale = (PRESENTER_OVERSCAN * state.faceHeight) / IDEAL_STATE.faceHeight;
  const isBlinking = timeMs % BLINK_INTERVAL_MS > BLINK_INTERVAL_MS - BLINK_DURATION_MS;

  context.save();
  context.scale(FRAME_SIZE.width / width, FRAME_SIZE.height / height);
  drawLayer(context, layers.room);
  context.translate(state.faceCenterX * width, state.eyeLineY * height);
  context.scale(presenterScale, presenterScale);
  context.translate(-IDEAL_STATE.faceCenterX * width, -IDEAL_STATE.eyeLineY * height);
  drawLayer(context, layers.presenter);
  drawLayer(context, layers.eyes, isBlinking ? 0.15 : 1, 0.6);
  drawLayer(context, layers.mouth, 0.55 + 0.6 * getVoiceEnvelope(timeMs), 0.15);
  context.restore();

  context.fillStyle = `rgba(0, 0, 0, ${1 - state.brightness})`;
  context.fillRect(0, 0, FRAME_SIZE.width, FRAME_SIZE.height);
}
