import { screen, waitFor } from '@testing-library/react-native';

import { EMPTY_SUGGESTION_LIST, SUGGESTION, SUGGESTION_LIST } from '@/testing/fixtures/analysis';
import { EMPTY_SCHEDULE_LIST } from '@/testing/fixtures/devices';
import { DASHBOARD } from '@/testing/fixtures/tracking';
import { pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp, setOnline } from '@/testing/renderApp';

const ACCEPTED_SUGGESTION = { ...SUGGESTION, status: 'accepted', acceptedAt: '2027-01-08T10:00:00Z' };

async function renderSuggestion(overrides) {
  mockRoute('get', '/suggestions', { ...SUGGESTION_LIST, items: [{ ...SUGGESTION, ...overrides }] });
  await renderApp({ path: 'suggestions' });
  await screen.findByText(/Every day, 02:30–06:00/);
}

describe('an open suggestion', () => {
  test.each([
    [0, '118 kWh moved'],
    [30, '30 kWh saved'],
  ])('that uses %d kWh of solar surplus reads "%s"', async (savingKWh, expected) => {
    await renderSuggestion({ savingKWh });

    expect(screen.getByText(/kWh (moved|saved)/)).toHaveTextContent(expected);
  });

  test('has spoken hours before and after', async () => {
    await renderSuggestion();

    expect(screen.getByLabelText('Usual hours: 19:00–21:30')).toBeVisible();
    expect(screen.getByLabelText('New hours: 02:30–06:00')).toBeVisible();
  });

  test('of a battery does not call its current hours peak', async () => {
    await renderSuggestion({ deviceType: 'battery' });

    expect(screen.getByText(/Peak|Usual charging/, { includeHiddenElements: true }).props.children).toBe(
      'Usual charging',
    );
  });

  test('names the schedule that it replaces', async () => {
    const schedule = { id: 'old', deviceId: 'tank', days: [1], start: '22:00', end: '01:30', action: 'on' };
    mockRoute('get', '/schedules', { ...EMPTY_SCHEDULE_LIST, items: [schedule] });

    await renderSuggestion({ replacesScheduleId: 'old' });

    expect(await screen.findByText('Replaces your 22:00–01:30 schedule')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Replace' })).toBeEnabled();
  });

  test('waits for its measurement once accepted', async () => {
    await renderSuggestion();
    const requests = mockRoute('post', '/suggestions/night-heating/accept', ACCEPTED_SUGGESTION);
    mockRoute('get', '/suggestions', { ...EMPTY_SUGGESTION_LIST, items: [ACCEPTED_SUGGESTION] });

    await pressButton('Accept');

    expect(await screen.findByLabelText('Measured saving, Not yet')).toBeVisible();
    expect(requests).toHaveLength(1);
  });

  test('is refetched when the server finds it outdated', async () => {
    await renderSuggestion();
    mockError('post', '/suggestions/night-heating/accept', 409, 'suggestion_outdated');
    mockRoute('get', '/suggestions', { ...SUGGESTION_LIST, items: [{ ...SUGGESTION, id: 'next', start: '03:00' }] });

    await pressButton('Accept');

    expect(await screen.findByText('This suggestion is out of date, so nothing was changed.')).toBeOnTheScreen();
    expect(await screen.findByText('Every day, 03:00–06:00')).toBeVisible();
  });

  test('cannot be rejected offline', async () => {
    const requests = mockRoute('post', '/suggestions/night-heating/reject', SUGGESTION);
    await renderSuggestion();
    setOnline(false);

    await pressButton('Reject');

    // One is the banner and one is the toast.
    await waitFor(() => expect(screen.getAllByText("You're offline")).toHaveLength(2));
    expect(requests).toEqual([]);
  });
});

describe('an accepted suggestion', () => {
  test('shows the measured saving beside the predicted one', async () => {
    await renderSuggestion({ ...ACCEPTED_SUGGESTION, measuredSavingEur: 7.3, measuredTotalEur: 2.4 });

    expect(screen.getByLabelText('Predicted saving, €9.40 a month')).toBeVisible();
    expect(screen.getByLabelText('Measured saving, €7.30 a month')).toBeVisible();
  });

  test('reports a negative saving as a cost', async () => {
    await renderSuggestion({ ...ACCEPTED_SUGGESTION, measuredSavingEur: -3, measuredTotalEur: -1 });

    expect(screen.getByText('It has cost €1.00 more since 8 Jan 2027.')).toBeVisible();
  });
});

test.each([
  ['no_device', 'No device to schedule yet', 'Add device', 'Add device'],
  ['rated_power_required', "We need a device's power", 'Choose a device', 'Devices'],
  ['learning', '4 more days of data needed', 'See my devices', 'Devices'],
  ['nothing_to_gain', 'Nothing more to gain for now', 'Check my tariff', 'Tariff'],
])('the empty reason %s leads to its next action', async (emptyReason, title, actionLabel, expectedHeading) => {
  mockRoute('get', '/suggestions', { ...EMPTY_SUGGESTION_LIST, emptyReason, remainingDayCount: 4 });
  await renderApp({ path: 'suggestions' });
  await screen.findByText(title);

  await pressButton(actionLabel);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeVisible();
});

describe('the entry card', () => {
  test('opens the suggestions from the Dashboard', async () => {
    mockRoute('get', '/dashboard', { ...DASHBOARD, suggestions: SUGGESTION_LIST.summary });
    await renderApp();

    await pressButton(/Save about €9 a month/);

    expect(await screen.findByRole('heading', { name: 'Suggestions' })).toBeVisible();
  });

  test('stays on Devices without an open suggestion', async () => {
    await renderApp({ path: 'devices' });

    await pressButton(/Cheaper hours for your devices/);

    expect(await screen.findByText('Nothing more to gain for now')).toBeVisible();
  });
});
