import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList, Platform, type AppStateStatus } from 'react-native';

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

/** Role queries skip Android's native switch, so it is found by its label. */
export function getSwitch(label: string) {
  return screen.getByLabelText(label);
}

export function isSwitchOn(label: string): boolean {
  const { props } = getSwitch(label);
  return Platform.OS === 'android' ? props.on : props.value;
}

export async function setSwitch(label: string, isOn: boolean) {
  await performAction(() => fireEvent(getSwitch(label), 'valueChange', isOn));
}

/** Replaces the whole text of the field that has `label`. */
export async function enterText(label: string, text: string) {
  await performAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Changes a slider's value without ending a drag, as a screen reader does. */
export async function adjustSlider(label: string, value: number) {
  await performAction(() => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

export async function dragSlider(label: string, value: number) {
  await adjustSlider(label, value);
  await performAction(() => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));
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
