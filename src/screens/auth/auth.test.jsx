import { screen } from '@testing-library/react-native';

import { SESSION_STORAGE_KEY } from '@/hooks/useSessionPersistence';
import { SESSION, USER } from '@/testing/fixtures/account';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const findTabs = () => screen.findByRole('tab', { name: 'Dashboard' });

async function submitCredentials(action, overrides) {
  const rendered = await renderApp({ isSignedIn: false });
  await pressButton(action);
  await fillFields({ 'E-mail': USER.email, Password: 'long-password', ...overrides });
  await pressButton(action);
  return rendered;
}

describe('sign-in', () => {
  test('keeps the token in the secure store', async () => {
    mockRoute('post', '/auth/login', SESSION);

    const { services } = await submitCredentials('Sign in');

    await findTabs();
    expect(await services.secureStorage.getItem(SESSION_STORAGE_KEY)).toContain(SESSION.token);
  });

  test('tags crash reports with the user id only', async () => {
    mockRoute('post', '/auth/login', SESSION);

    const { services } = await submitCredentials('Sign in');

    await findTabs();
    expect(services.crashReporter.setUserId.mock.calls).toEqual([[USER.id]]);
  });

  test.each([
    [401, 'invalid_credentials', "That e-mail or password isn't right."],
    [429, 'rate_limited', 'Too many attempts. Please wait a few minutes.'],
    [500, 'internal_error', 'Our server has a problem. Please try again in a moment.'],
  ])('explains status %i', async (status, code, expected) => {
    mockError('post', '/auth/login', status, code);

    await submitCredentials('Sign in');

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('sends nothing offline', async () => {
    const requests = mockRoute('post', '/auth/login', SESSION);
    setOnline(false);

    await submitCredentials('Sign in');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(requests).toHaveLength(0);
  });
});

describe('sign-up', () => {
  const newSession = { ...SESSION, user: { ...USER, onboardingStep: 'home' } };

  test('sends the trimmed address with the language', async () => {
    const requests = mockRoute('post', '/auth/signup', newSession, 201);

    await submitCredentials('Create account', { 'E-mail': ' home@example.com ' });

    await screen.findByText('Tell us about your home');
    expect(requests[0].body).toEqual({ email: 'home@example.com', password: 'long-password', locale: 'en' });
  });

  test('starts onboarding', async () => {
    mockRoute('post', '/auth/signup', newSession, 201);

    await submitCredentials('Create account');

    expect(await screen.findByText('Tell us about your home')).toBeOnTheScreen();
  });

  test.each([
    [{ 'E-mail': 'home.example.com' }, 'Enter an e-mail address such as name@example.com.'],
    [{ Password: 'short' }, 'Use at least 8 characters.'],
    [{ Password: 'é'.repeat(37) }, 'This password is too long.'],
  ])('refuses %j', async (overrides, expected) => {
    await submitCredentials('Create account', overrides);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('says when the account already exists', async () => {
    mockError('post', '/auth/signup', 409, 'email_taken');

    await submitCredentials('Create account');

    expect(await screen.findByText(/An account already exists/)).toBeOnTheScreen();
  });
});

describe('password reset', () => {
  async function submitResetCode() {
    mockRoute('post', '/auth/password-reset');
    await renderApp({ isSignedIn: false });
    await pressButton('Sign in');
    await fillFields({ 'E-mail': USER.email });
    await pressButton('Forgot your password?');
    await pressButton('Send the code');
    await fillFields({ Code: '12345678', 'New password': 'another-password' });
    await pressButton('Save and sign in');
  }

  test('signs in with the code and the address typed at sign-in', async () => {
    const requests = mockRoute('post', '/auth/password-reset/confirm', SESSION);

    await submitResetCode();

    await findTabs();
    expect(requests[0].body).toEqual({ email: USER.email, code: '12345678', password: 'another-password' });
  });

  test('shows a refused code at its field', async () => {
    mockError('post', '/auth/password-reset/confirm', 422, 'validation_failed', { code: 'invalid' });

    await submitResetCode();

    expect(await screen.findByText('This code is wrong or has expired.')).toBeOnTheScreen();
  });
});
