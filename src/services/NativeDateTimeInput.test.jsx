import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '@/testing/interactions';
import { renderApp } from '@/testing/renderApp';

import { NativeDateTimeInput } from './NativeDateTimeInput';

async function confirmInPicker(date) {
  if (Platform.OS === 'android') {
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date));
  } else {
    fireEvent(screen.getByTestId('date-time-picker'), 'valueChange', {}, date);
    await pressButton('Done');
  }
}

test.each([
  ['From', '21:34'],
  ['Start date', '1 Feb 2027'],
])("the field %s takes the value of the platform's picker", async (label, expected) => {
  await renderApp({ path: 'tariff', services: { DateTimeInput: NativeDateTimeInput } });
  await pressButton('Edit tariff');

  await pressButton(label);
  await confirmInPicker(new Date(2027, 1, 1, 21, 34));

  expect(screen.getByRole('button', { name: label })).toHaveAccessibilityValue({ text: expected });
});
