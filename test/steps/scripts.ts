import { fireEvent, screen } from 'expo-router/testing-library';

import type { Script } from '../../src/storage/models';
import type { FakePhone } from '../fakes/fake-phone';
import { performAction, renderApp } from '../render-app';
import { pressButton } from './interactions';

/** Presses the first "New script" button: the empty list on iOS has two. */
export async function openNewScript() {
  const [button] = screen.getAllByRole('button', { name: 'New script' });
  await performAction(() => fireEvent.press(button));
}

/** Launches the app in the editor of `script`, or of a new script, above the Scripts screen. */
export async function openEditor(phone: FakePhone, script?: Script) {
  await renderApp(phone, `/script/${script?.id ?? 'new'}`);
}

export async function selectEditorAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}
