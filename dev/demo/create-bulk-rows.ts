import { HOUR_MS, MINUTE_MS } from '../../src/lib/calendar';
import { createPendingTake, type Script, type Take } from '../../src/storage/models';
import { getVideoPath } from '../../src/takes/take-paths';
import { SCENES } from '../capture/simulated/scenes';
import type { DemoScripts } from './create-demo-scripts';
import type { DemoRows } from './demo-rows';
import { replayScene } from './replay-scene';

const TAKE_DURATION_MS = 30_000;
const TAKE_SIZE_BYTES = 36_000_000;
const SCRIPT_INTERVAL_MS = 8 * HOUR_MS;

/** Returns `scriptCount` scripts with two scored takes each, without files or samples. */
export function createBulkRows(
  { intro, recipe }: DemoScripts,
  scriptCount: number,
  now: number,
): DemoRows {
  const scripts = Array.from({ length: scriptCount }, (_, index): Script => {
    const template = index % 2 === 0 ? intro : recipe;
    const updatedAt = now - HOUR_MS - index * SCRIPT_INTERVAL_MS;
    return {
      ...template,
      id: `bulk-script-${index + 1}`,
      title: `${template.title} ${index + 1}`,
      createdAt: updatedAt,
      updatedAt,
    };
  });

  const takes = [SCENES.demo, SCENES.default].flatMap((scene, sceneIndex) => {
    const scores = replayScene(scene, intro, TAKE_DURATION_MS).take;
    return scripts.map((script, scriptIndex): Take => {
      const id = `bulk-take-${2 * scriptIndex + sceneIndex + 1}`;
      const filePath = getVideoPath(id, 'mp4');
      const createdAt = script.updatedAt + (sceneIndex + 1) * MINUTE_MS;
      return {
        ...createPendingTake({ id, scriptId: script.id, filePath, createdAt }),
        ...scores,
        durationMs: TAKE_DURATION_MS,
        sizeBytes: TAKE_SIZE_BYTES,
        state: 'ready',
        stopReason: 'user',
      };
    });
  });

  return { scripts, takes };
}
