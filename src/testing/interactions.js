/** Steps that many screen tests share. */
import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Presses the last button named `name`, which is the sheet's when a sheet repeats its opener's label. */
export async function pressButton(name) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

/** Replaces the content of text, time and date fields, given as `{ label: value }`. */
export async function fillFields(valueByLabel) {
  for (const [label, value] of Object.entries(valueByLabel))
    await fireEventAsync.changeText(await screen.findByLabelText(label), value);
}

/** Delivers the deep link `path` to the running app. */
export async function openLink(path) {
  await act(async () => DeviceEventEmitter.emit('url', { url: `voltine://${path}` }));
}
