import { buildScript } from '../../test/builders/models';
import { FakePhone } from '../../test/fakes/fake-phone';
import { advanceTimers, getToastKey } from '../../test/fixtures/app-process';
import { visitCamera } from '../../test/fixtures/camera-visit';

const SCRIPT = buildScript('a', { wpm: 120 });

let phone: FakePhone;

beforeEach(() => {
  jest.useFakeTimers();
  phone = new FakePhone();
});

afterEach(() => jest.clearAllTimers());

test('starts at the pace of the script', async () => {
  const { getState } = await visitCamera(phone, { script: SCRIPT });
  expect(getState().controls.wpm).toBe(120);
});

test('saves the pace and no other field of the script', async () => {
  const { controller } = await visitCamera(phone, { script: SCRIPT });
  controller.setControls({ wpm: 180 });
  controller.savePace();
  await advanceTimers();
  expect(await phone.repository.getScript('a')).toEqual({ ...SCRIPT, wpm: 180 });
});

test('does not write an unchanged pace', async () => {
  const { leave } = await visitCamera(phone, { script: SCRIPT });
  const upsertScript = jest.spyOn(phone.repository, 'upsertScript');
  leave();
  await advanceTimers();
  expect(upsertScript).not.toHaveBeenCalled();
});

test('creates no script for the pace of a take without one', async () => {
  const { controller, leave } = await visitCamera(phone);
  controller.setControls({ wpm: 180 });
  leave();
  await advanceTimers();
  expect(await phone.repository.countScripts()).toBe(0);
});

test('reports a failed save', async () => {
  const { controller, connection } = await visitCamera(phone, { script: SCRIPT });
  connection.failingMethods = 'all';
  controller.setControls({ wpm: 180 });

  controller.savePace();
  await advanceTimers();

  expect(getToastKey()).toBe('errors.write');
});

test('retries a failed save when the screen is left', async () => {
  const { controller, connection, leave } = await visitCamera(phone, { script: SCRIPT });
  connection.failingMethods = 'all';
  controller.setControls({ wpm: 180 });
  controller.savePace();
  await advanceTimers();

  connection.restore();
  leave();
  await advanceTimers();

  expect(await phone.repository.getScript('a')).toMatchObject({ wpm: 180 });
});
