import { fireEvent, render, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { Button, Stepper, Switch } from '.';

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

test('a stepper cannot pass its maximum', async () => {
  await renderAsync(<Stepper label="Occupants" value={20} min={1} max={20} />);

  expect(screen.getByRole('button', { name: 'Increase Occupants' })).toBeDisabled();
});
