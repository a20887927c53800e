import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { EMPTY_SCHEDULE_LIST, SCHEDULE } from '@/testing/fixtures/devices';
import { pressButton } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

import { NativeDateTimeInput } from './NativeDateTimeInput';

const services = { DateTimeInput: NativeDateTimeInput };

const getPickerProps = () =>
  Platform.OS === 'android'
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.getByTestId('date-time-picker').props;

async function confirmInPicker(date) {
  await act(async () => getPickerProps().onValueChange({}, date));
  if (Platform.OS === 'ios') await pressButton('Done');
}

async function openTariffPicker(label) {
  await renderApp({ path: 'tariff', services });
  await pressButton('Edit tariff');
  await pressButton(label);
}

test.each([
  ['From', new Date('2001-01-15T21:34Z'), '21:34'],
  ['Start date', new Date(2027, 1, 1, 21, 34), '1 Feb 2027'],
])("the field %s takes the value of the platform's picker", async (label, pickedDate, expected) => {
  await openTariffPicker(label);

  await confirmInPicker(pickedDate);

  expect(screen.getByRole('button', { name: label })).toHaveAccessibilityValue({ text: expected });
});

test("opens the time picker in UTC, whatever the phone's zone", async () => {
  await openTariffPicker('From');

  expect(getPickerProps()).toMatchObject({ timeZoneName: 'UTC', value: new Date('2001-01-15T22:00Z') });
});

test('opens the date picker on the minimum date when the value is earlier', async () => {
  mockRoute('get', '/schedules', { ...EMPTY_SCHEDULE_LIST, items: [{ ...SCHEDULE, days: [], date: '2027-01-04' }] });
  mockRoute('post', '/schedules/overlap', {});
  await renderApp({ path: 'devices/tank', services });
  await pressButton(/22:00–02:00/);

  await pressButton('Date');

  expect(getPickerProps().value).toEqual(new Date(2027, 0, 18));
});
