import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { SCENES } from '../dev/capture/simulated/scenes';
import { replayScene } from '../dev/demo/replay-scene';
import { launchBrowser } from '../dev/scripts/launch-browser.mjs';
import { openApp } from '../dev/scripts/open-app';
import { servePreview } from '../dev/scripts/serve-preview.mjs';

let server, browser, app, page;

before(async () => {
  server = await servePreview();
  browser = await launchBrowser();
});

after(async () => {
  await browser.close();
  await server.close();
});

beforeEach(async () => {
  app = await openApp(browser, server.origin);
  page = app.page;
  page.setDefaultTimeout(60_000);
});

afterEach(async () => {
  await app.close();
  assert.deepEqual(app.foreignRequests, [], 'The app must send no request to another origin.');
  assert.deepEqual(app.errors, [], 'The app must log no error.');
});

async function recordUntil(timerText) {
  await page.getByRole('timer').getByText(timerText).waitFor();
  await app.getButton('camera.stop').click();
  await page.getByLabel(/^Score \d+, grade/).waitFor();
}

async function readScore(labelPattern) {
  const label = await page.getByLabel(labelPattern).last().getAttribute('aria-label');
  return Number(label.match(/\d+/)[0]);
}

async function waitForVideoPosition(seconds) {
  await page.waitForFunction(
    (minimum) => document.querySelector('video').currentTime > minimum,
    seconds,
  );
}

/** Resolves with the video's position, in seconds, when its next seek begins. */
function watchNextSeek() {
  return page.locator('video').evaluateHandle((video) => ({
    position: new Promise((resolve) =>
      video.addEventListener('seeking', () => resolve(video.currentTime), { once: true }),
    ),
  }));
}

test('coaches a 30-second take with both roles, then plays it beside a total that matches its bars', async () => {
  await app.visit('/');
  await app.getButton('scripts.recordWithoutScript').click();
  await app.getButton('camera.start').click();
  await page.getByTestId('director-message').getByText('Move to the center').waitFor();
  await page.getByTestId('sound-message').getByText('Speak up a little').waitFor();
  await recordUntil(/0:3\d/);
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await waitForVideoPosition(1);

  const expectedTotal =
    0.3 * (await readScore(/^Framing: /)) +
    0.2 * (await readScore(/^Lighting: /)) +
    0.25 * (await readScore(/^Audio: /)) +
    0.25 * (await readScore(/^Delivery: /));
  const total = await readScore(/^Score \d+, grade/);
  assert.ok(Math.abs(total - expectedTotal) <= 0.51, `total is ${total}, not ${expectedTotal}`);
});

test('writes a script, records it with the prompter and saves the take', async () => {
  await app.visit('/');

  await app.getButton('scripts.new').click();
  await app.getField('editor.bodyLabel').fill('The first line is short.\nThe second line stays.');
  await app.getButton('common.record').click();
  await page.getByTestId('current-line').getByText('The first line is short.').waitFor();
  await app.getButton('camera.start').click();
  await page.getByTestId('current-line').getByText('The second line stays.').waitFor();
  await recordUntil(/0:0[6-9]/);
  const download = page.waitForEvent('download');
  await app.getButton('review.save').click();

  assert.match((await download).suggestedFilename(), /\.mp4$/);
});

test('seeks the video to the start of the tapped moment', async () => {
  // The demo take's highlights come from this replay.
  const [{ startMs }] = replayScene(SCENES.demo, null, 60_000).highlights;
  await app.visit('/take/demo-ready?demo=1');
  const seek = await watchNextSeek();

  await page.getByRole('button', { name: /^Best moment 1/ }).click();

  const position = await seek.evaluate((watcher) => watcher.position);
  assert.equal(position, startMs / 1000);
  await waitForVideoPosition(position + 0.5);
});

test('plays all moments back to back and stops at the end of the last', async () => {
  const { highlights } = replayScene(SCENES.demo, null, 60_000);
  await app.visit('/take/demo-ready?demo=1');

  await app.getButton('review.playAll').click();
  await app.getButton('review.stopAll').waitFor();
  await app.getButton('review.playAll').waitFor();

  const { paused, playedSeconds } = await page.locator('video').evaluate((video) => ({
    paused: video.paused,
    playedSeconds: Array.from({ length: video.played.length }, (_, index) =>
      video.played.start(index),
    ),
  }));
  assert.equal(paused, true);
  assert.deepEqual(
    playedSeconds,
    highlights.map(({ startMs }) => startMs / 1000).sort((a, b) => a - b),
  );
});

test('seeks the video to a tapped point of the chart', async () => {
  await app.visit('/take/demo-ready?demo=1');
  const chart = page.getByRole('img', { name: /^Score over time/ });
  const seek = await watchNextSeek();

  await chart.click();

  // The middle of the chart is a little before that of the plot, which starts after the score axis.
  const position = await seek.evaluate((watcher) => watcher.position);
  assert.ok(position > 26 && position < 30, `position is ${position}`);
});

test('keeps a script across a restart', async () => {
  await app.visit('/script/new');
  await app.getField('editor.bodyLabel').fill('Kept after a restart');
  await app.getText('editor.saved').waitFor();

  await app.visit('/');

  assert.match(await page.getByTestId('script-row').innerText(), /Kept after a restart/);
});

test('deletes a script by swiping its row', async () => {
  await app.visit('/');
  await app.getButton('scripts.addSample').click();
  const { x, y, width, height } = await page.getByTestId('script-row').boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 100, y + height / 2, { steps: 10 });
  await page.mouse.up();
  // The row has to stay open after it settles.
  await page.waitForTimeout(1000);
  await app.getText('common.delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await app.getText('scripts.emptyTitle').waitFor();
  assert.equal(await page.getByTestId('script-row').count(), 0);
});
