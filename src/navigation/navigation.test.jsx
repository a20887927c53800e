import { screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/renderApp';

test('opens on the Dashboard tab', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('selects a pressed tab', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('opens the tab of a deep link from a cold start', async () => {
  await renderApp({ path: 'profile' });

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});
