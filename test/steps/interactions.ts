import { router } from 'expo-router';
import { fireEvent, screen, within } from 'expo-router/testing-library';
import { FlatList, type AppStateStatus } from 'react-native';

import type { FakePhone } from '../fakes/fake-phone';
import { performAction } from '../render-app';

type Name = string | RegExp;
type Element = ReturnType<typeof screen.getByText>;

/** Text query options that ignore the word joiners that Android's Korean text contains. */
export const WITHOUT_WORD_JOINERS = { normalizer: (text: string) => text.replaceAll('\u2060', '') };

export function getButton(name: Name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: Name) {
  return screen.queryByRole('button', { name });
}

export async function pressButton(name: Name) {
  await performAction(() => fireEvent.press(getButton(name)));
}

/** The sheet's Close button is the last one, after any on the screen beneath it. */
export async function closeSheet() {
  const buttons = screen.getAllByRole('button', { name: 'Close' });
  await performAction(() => fireEvent.press(buttons[buttons.length - 1]));
}

export async function selectOption(name: Name) {
  await performAction(() => fireEvent.press(screen.getByRole('radio', { name })));
}

/** Taps an overlay chip on the Camera screen. */
export async function toggleChip(name: Name) {
  await performAction(() => fireEvent.press(screen.getByRole('switch', { name })));
}

export function isSwitchOn(name: string): boolean {
  return screen.getByRole('switch', { name }).props.accessibilityState.checked;
}

export async function setSwitch(name: string, isOn: boolean) {
  const row = screen.getByRole('switch', { name, checked: !isOn });
  await performAction(() => fireEvent.press(row));
}

/** Replaces the whole text of the field that has `label`. */
export async function enterText(label: string, text: string) {
  await performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function getNativeSlider(label: string) {
  return within(screen.getByLabelText(label)).getByTestId('native-slider');
}

/** Swipes up with a screen reader until the slider reaches `value`. */
export async function adjustSlider(label: string, value: number) {
  const event = { nativeEvent: { actionName: 'increment' } };
  for (
    let swipeCount = 0;
    swipeCount < 30 && getNativeSlider(label).props.value < value;
    swipeCount++
  ) {
    await performAction(() =>
      fireEvent(screen.getByLabelText(label), 'accessibilityAction', event),
    );
  }
}

export async function dragSlider(label: string, value: number) {
  await performAction(() => fireEvent(getNativeSlider(label), 'valueChange', value));
  await performAction(() => fireEvent(getNativeSlider(label), 'slidingComplete', value));
}

/** The system's back button or gesture. */
export async function goBack() {
  await performAction(() => router.back());
}

export async function setAppState(phone: FakePhone, status: AppStateStatus) {
  await performAction(() => phone.setAppState(status));
}

/** Gives a size to the nearest view, from `element` upward, that measures itself. */
export async function setLayout(element: Element, width: number, height: number) {
  const nativeEvent = { layout: { x: 0, y: 0, width, height } };
  await performAction(() => fireEvent(element, 'layout', { nativeEvent }));
}

/** Returns the rows that the list around `row` has loaded, of which it renders only the first. */
export function getLoadedRows(row: Element): unknown[] {
  let list = row;
  while (list.type !== FlatList && list.parent !== null) list = list.parent;
  return list.props.data;
}

export async function scrollToEnd(row: Element) {
  await performAction(() => fireEvent(row, 'endReached'));
}

/** Returns all the text inside `element`, in order. */
export function readText(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(readText).join('');
}
