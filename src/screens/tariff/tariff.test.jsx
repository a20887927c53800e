import { screen, userEvent, within } from '@testing-library/react-native';

import { TARIFF } from '@/testing/fixtures/account';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const EARLIER_VERSION = { ...TARIFF, id: 'earlier', peakRate: 0.27, validFrom: '2025-02-01' };
const UPCOMING_VERSION = { ...TARIFF, id: 'upcoming', peakRate: 0.31, validFrom: '2027-02-01' };

async function openEditor(buttonName = 'Edit tariff', versions = [TARIFF]) {
  mockRoute('get', '/tariff/versions', { items: versions });
  await renderApp({ path: 'tariff' });
  await pressButton(buttonName);
}

/** Saves the form and returns the request that `PUT path` received. */
async function saveForm(path) {
  const requests = mockRoute('put', path, TARIFF);
  await pressButton('Save');
  await screen.findByText(/^(Tariff|Comparison) saved$/);
  return requests[0];
}

describe('versions', () => {
  test("shows today's prices rather than upcoming ones", async () => {
    mockRoute('get', '/tariff/versions', { items: [UPCOMING_VERSION, TARIFF, EARLIER_VERSION] });

    await renderApp({ path: 'tariff' });

    expect(await screen.findByText('€0.2500')).toBeOnTheScreen();
  });

  test('loads after a retry', async () => {
    mockError('get', '/tariff/versions', 500, 'internal_error');
    await renderApp({ path: 'tariff' });
    await screen.findByText("We couldn't load this");
    mockRoute('get', '/tariff/versions', { items: [TARIFF] });

    await pressButton('Try again');

    expect(await screen.findByText('Price history')).toBeOnTheScreen();
  });

  test('adds a new price from the chosen date', async () => {
    await openEditor();

    await fillFields({ 'Start date': '2027-02-01', 'Peak rate': '0.26' });

    expect((await saveForm('/tariff')).body).toMatchObject({ peakRate: 0.26, validFrom: '2027-02-01' });
  });

  test("keeps the version's date in a correction", async () => {
    await openEditor();

    await userEvent.press(screen.getByRole('radio', { name: 'A correction' }));

    expect((await saveForm(`/tariff/versions/${TARIFF.id}`)).body.validFrom).toBe('2026-08-01');
  });

  test('corrects an earlier version from the history', async () => {
    await openEditor('From 1 Feb 2025', [TARIFF, EARLIER_VERSION]);

    await fillFields({ 'Start date': '2025-03-01' });

    expect((await saveForm('/tariff/versions/earlier')).body).toMatchObject({
      peakRate: 0.27,
      validFrom: '2025-03-01',
    });
  });

  test('starts an earlier price a year before the oldest one', async () => {
    await openEditor('Add an earlier price');

    expect((await saveForm('/tariff')).body.validFrom).toBe('2025-08-01');
  });

  test('deletes a version without asking about its unsaved edits', async () => {
    const requests = mockRoute('delete', '/tariff/versions/earlier');
    await openEditor('From 1 Feb 2025', [TARIFF, EARLIER_VERSION]);
    await fillFields({ 'Peak rate': '0.26' });

    await pressButton('Delete this price');
    await pressButton('Delete');

    await screen.findByText('Price history');
    expect(requests).toHaveLength(1);
  });

  test('does not offer to delete the only version', async () => {
    await openEditor('From 1 Aug 2026');

    await screen.findByText('Correct this price');
    expect(screen.queryByText('Delete this price')).toBeNull();
  });
});

describe('off-peak windows', () => {
  test('saves an all-day window limited to a season and to weekdays', async () => {
    await openEditor();
    await pressButton('Add another window');
    await pressButton('Vary by season or day');
    const secondWindow = within(screen.getByLabelText('Window 2'));

    await userEvent.press(secondWindow.getByRole('checkbox', { name: 'All day' }));
    await userEvent.press(secondWindow.getByRole('checkbox', { name: 'Monday' }));
    await userEvent.press(secondWindow.getByRole('radio', { name: 'Summer' }));

    expect((await saveForm('/tariff')).body.offpeakWindows).toEqual([
      { start: '22:00', end: '06:00' },
      { start: '00:00', end: '00:00', allDay: true, season: 'summer', days: [2, 3, 4, 5, 6, 7] },
    ]);
  });

  test('removes a window', async () => {
    await openEditor();
    await pressButton('Add another window');

    await pressButton('Remove window 1');

    expect((await saveForm('/tariff')).body.offpeakWindows).toEqual([{ start: '12:00', end: '14:00' }]);
  });

  test('refuses a window that ends when it starts', async () => {
    await openEditor();

    await fillFields({ To: '22:00' });
    await pressButton('Save');

    expect(await screen.findByText('The end must differ from the start.')).toBeOnTheScreen();
  });
});

test('starts the comparison tariff as the other kind, with the same standing charge', async () => {
  await renderApp({ path: 'comparison-tariff' });

  await fillFields({ 'Price per kWh': '0.2016' });

  const expected = { kind: 'base', baseRate: 0.2016, standingChargeMonthly: 15.5, exportRate: null };
  expect((await saveForm('/comparison-tariff')).body).toEqual(expected);
});
