import { screen } from '@testing-library/react-native';

import { SESSION, USER } from '@/testing/fixtures/account';
import { fillFields, openLink, pressButton } from '@/testing/interactions';
import { mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

async function signIn() {
  mockRoute('post', '/auth/login', SESSION);
  await pressButton('Sign in');
  await fillFields({ 'E-mail': USER.email, Password: 'long-password' });
  await pressButton('Sign in');
}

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

test('opens the link of a signed-out cold start after sign-in', async () => {
  await renderApp({ path: 'profile', isSignedIn: false });

  await signIn();

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('opens a link received while signed out after sign-in', async () => {
  await renderApp({ isSignedIn: false });
  await openLink('profile');

  await signIn();

  expect(await screen.findByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('does not reopen the launch link in the next session', async () => {
  mockRoute('post', '/auth/logout');
  await renderApp({ path: 'profile' });
  await pressButton('Sign out');
  await pressButton('Sign out');

  await signIn();

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
