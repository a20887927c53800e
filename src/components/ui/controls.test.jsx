import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '@/testing/interactions';

import { BottomSheet, Button, Stepper, Switch } from '.';

test('a button ignores a second press while its action is pending', () => {
  const save = jest.fn(() => new Promise(() => {}));
  render(<Button label="Save" onPress={save} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));

  expect(save).toHaveBeenCalledTimes(1);
});

test('a switch reports the opposite value when pressed', async () => {
  const onChange = jest.fn();
  render(<Switch label="Solar panels" value onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Solar panels', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a stepper cannot pass its maximum', () => {
  render(<Stepper label="Occupants" value={20} min={1} max={20} />);

  expect(screen.getByRole('button', { name: 'Increase Occupants' })).toBeDisabled();
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('an edited sheet answered with "%s" closes %i times', async (answer, expected) => {
  const onClose = jest.fn();
  render(<BottomSheet isVisible isDirty title="New schedule" onClose={onClose} />);

  await pressButton('Close');
  await pressButton(answer);

  expect(onClose).toHaveBeenCalledTimes(expected);
});
