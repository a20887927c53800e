import { screen, waitFor } from '@testing-library/react-native';

import { FEATURES, HOME, USER } from '@/testing/fixtures/account';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

/** Returns the requests that `PATCH /me` has received. */
async function selectFrench() {
  const requests = mockRoute('patch', '/me', { ...USER, locale: 'fr' });
  const { user } = await renderApp({ path: 'profile' });
  await pressButton('Language');
  await user.press(screen.getByRole('radio', { name: 'Français' }));
  return requests;
}

describe('Profile', () => {
  test('summarises each setting', async () => {
    mockRoute('get', '/meter-link', { status: 'active', lastSyncAt: '2027-01-18T17:05:00Z' });
    mockRoute('get', '/budget-settings', { monthlyBudgetEur: 150, dailyThresholdKWh: 24 });

    await renderApp({ path: 'profile' });

    expect(await screen.findByText('House · 96 m² · 3 people')).toBeOnTheScreen();
    expect(await screen.findByText('Peak / off-peak since 1 Aug 2026')).toBeOnTheScreen();
    expect(await screen.findByText('Linked · synced 18:05')).toBeOnTheScreen();
    expect(await screen.findByText('€150 a month · 24 kWh a day')).toBeOnTheScreen();
  });

  test('shows the app in the chosen language', async () => {
    await selectFrench();

    expect(await screen.findByText('Mon logement')).toBeOnTheScreen();
  });

  test('sends the chosen language to the server', async () => {
    const requests = await selectFrench();

    await waitFor(() => expect(requests).toMatchObject([{ body: { locale: 'fr' } }]));
  });

  test('shares the exported archive', async () => {
    const bytes = new Uint8Array([0x50, 0x4b, 0x05, 0x06]);
    mockRoute('post', '/exports', { id: 'export-1', fileName: 'voltine.zip' }, 201);
    mockRoute('get', '/exports/export-1', () => new Response(bytes));
    const { services } = await renderApp({ path: 'profile' });

    await pressButton('Export my data');
    await pressButton('Export');

    const expected = { name: 'voltine.zip', mimeType: 'application/zip', bytes };
    await waitFor(() => expect(services.files.shareFile).toHaveBeenCalledWith(expected));
  });

  test('offers no export when the server has no storage', async () => {
    mockRoute('get', '/features', { ...FEATURES, dataExport: false });

    await renderApp({ path: 'profile' });

    await screen.findByText('Peak / off-peak since 1 Aug 2026');
    expect(screen.queryByText('Export my data')).toBeNull();
  });

  test('signs out after the deletion is confirmed', async () => {
    const requests = mockRoute('delete', '/account');
    await renderApp({ path: 'profile' });

    await pressButton('Delete my account');
    await pressButton('Delete everything');

    expect(await screen.findByRole('button', { name: 'Create account' })).toBeOnTheScreen();
    expect(requests).toHaveLength(1);
  });

  test('stays signed in when the deletion fails', async () => {
    mockError('delete', '/account', 500, 'internal_error');
    await renderApp({ path: 'profile' });

    await pressButton('Delete my account');
    await pressButton('Delete everything');

    expect(await screen.findByText(/Our server has a problem/)).toBeOnTheScreen();
    expect(screen.getByText(USER.email)).toBeOnTheScreen();
  });
});

describe('home editor', () => {
  async function editSurface() {
    await renderApp({ path: 'home' });
    await fillFields({ Surface: '120' });
  }

  test('closes without a question after a save', async () => {
    const requests = mockRoute('put', '/home', HOME);
    await editSurface();

    await pressButton('Save');

    await screen.findByRole('tab', { name: 'Profile' });
    expect(requests[0].body).toMatchObject({ surfaceM2: 120, postcode: HOME.postcode });
  });

  test('asks before leaving with unsaved edits', async () => {
    await editSurface();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('leaves once the edits are discarded', async () => {
    await editSurface();

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
  });

  test('blocks a save offline and keeps the edits', async () => {
    await editSurface();
    setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Surface')).toHaveDisplayValue('120');
  });
});

test('shows a wrong current password at its field', async () => {
  mockError('put', '/me/password', 422, 'validation_failed', { currentPassword: 'incorrect' });
  await renderApp({ path: 'password' });

  await fillFields({ 'Current password': 'wrong-password', 'New password': 'another-password' });
  await pressButton('Save');

  expect(await screen.findByText("That isn't your current password.")).toBeOnTheScreen();
});
