import { FakePhone } from '../fakes/fake-phone';
import { renderApp } from '../render-app';
import { readCurrentLine, recordTake } from '../steps/camera';
import { enterText, pressButton } from '../steps/interactions';
import { readTotal } from '../steps/review';
import { openNewScript } from '../steps/scripts';
import { createBody, createLine, listStoredTakes } from '../steps/stored-data';

const accessNetwork = jest.fn(() => {
  throw new Error('The network is unavailable in airplane mode.');
});

// Jest gives each test file its own global object, so these need no restoring.
for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  Object.defineProperty(globalThis, name, { value: accessNetwork, configurable: true });
}

describe('acceptance check 10: offline use', () => {
  test('writes, records, reviews and saves a take without the network', async () => {
    const phone = new FakePhone();
    await renderApp(phone);

    await openNewScript();
    await enterText('Script', createBody(2));
    await pressButton('Record');
    expect(readCurrentLine()).toBe(createLine(1));

    await recordTake(12_000);
    expect(readTotal().grade).toBe('A');

    await pressButton('Save to gallery');
    const [take] = await listStoredTakes(phone);
    expect(phone.disk.galleryPaths).toEqual([take.filePath]);
    expect(accessNetwork).not.toHaveBeenCalled();
  });
});
