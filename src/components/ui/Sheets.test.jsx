import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { EMPTY_SCHEDULE_LIST, SCHEDULE } from '@/testing/fixtures/devices';
import { fillFields, openLink, pressButton } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const listPresentedModals = () => screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible);
const pressAndroidBack = () => act(async () => listPresentedModals()[0].props.onRequestClose());
const querySaveButton = () => screen.queryByRole('button', { name: 'Save schedule' });

async function openScheduleSheet() {
  mockRoute('get', '/schedules', { ...EMPTY_SCHEDULE_LIST, items: [SCHEDULE] });
  mockRoute('post', '/schedules/overlap', {});
  await renderApp({ path: 'devices/tank' });
  await pressButton(/22:00–02:00/);
}

describe('a sheet opened from a sheet', () => {
  beforeEach(async () => {
    await openScheduleSheet();
    await pressButton('Delete schedule');
  });

  test('shares its native modal', () => {
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(listPresentedModals()).toHaveLength(1);
  });

  test('hides the covered sheet from screen readers', () => {
    expect(querySaveButton()).toBeNull();
  });

  test("is the only one that Android's back closes", async () => {
    await pressAndroidBack();

    expect(querySaveButton()).toBeOnTheScreen();
  });

  test('shows a toast inside the modal', async () => {
    setOnline(false);

    await pressButton('Delete');

    expect(await within(listPresentedModals()[0]).findByText("You're offline")).toBeOnTheScreen();
  });

  test('sends one request for a double tap', async () => {
    const requests = mockRoute('delete', '/schedules/:id');
    const deleteButton = screen.getByRole('button', { name: 'Delete' });

    fireEvent.press(deleteButton);
    fireEvent.press(deleteButton);

    await screen.findByText('Schedule deleted');
    expect(requests).toHaveLength(1);
  });
});

test.each([
  ['Keep editing', 1],
  ['Discard', 0],
])('closing an edited sheet with "%s" leaves %i modals', async (answer, expected) => {
  await openScheduleSheet();
  await fillFields({ Start: '21:00' });
  await pressAndroidBack();

  await pressButton(answer);

  expect(listPresentedModals()).toHaveLength(expected);
});

test('a sheet does not cover the screen that a link opens', async () => {
  await openScheduleSheet();

  await openLink('profile');

  expect(await screen.findByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  expect(listPresentedModals()).toHaveLength(0);
});
