import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { EMPTY_SCHEDULE_LIST, SCHEDULE } from '@/testing/fixtures/devices';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const requireFinalState = ({ query }) =>
  query.finalState ? SCHEDULE : HttpResponse.json({ code: 'final_state_required' }, { status: 409 });

function renderSchedules(overrides) {
  mockRoute('get', '/schedules', { ...EMPTY_SCHEDULE_LIST, items: [SCHEDULE], ...overrides });
  return renderApp({ path: 'devices/tank' });
}

async function openNewSchedule(deviceId) {
  const { user } = await renderApp({ path: `devices/${deviceId}` });
  await pressButton('Add schedule');
  return user;
}

async function saveSchedule() {
  const requests = mockRoute('post', '/schedules', SCHEDULE, 201);
  await pressButton('Save schedule');
  await screen.findByText('Schedule saved');
  return requests[0].body;
}

beforeEach(() => {
  mockRoute('post', '/schedules/overlap', {});
});

test('draws the part after midnight on the next day of the week view', async () => {
  await renderSchedules();

  expect(await screen.findByLabelText('Tuesday, 00:00–02:00 On')).toBeVisible();
});

test('shows the next change', async () => {
  await renderSchedules({ nextChanges: [{ at: '2027-01-18T21:00:00Z', isEnd: false, action: 'on' }] });

  expect(await screen.findByText('Next: turns on at 22:00')).toBeVisible();
});

test("calls a change after the home's midnight tomorrow", async () => {
  await renderSchedules({ nextChanges: [{ at: '2027-01-18T23:30:00Z', isEnd: false, action: 'on' }] });

  expect(await screen.findByText('Next: turns on tomorrow at 00:30')).toBeVisible();
});

test('shows a failed run', async () => {
  await renderSchedules({ failedRuns: [{ at: '2027-01-11T21:00:00Z', errorCode: 'device_offline' }] });

  expect(await screen.findByText(/unreachable on 11 January at 22:00/)).toBeVisible();
});

test('saves a weekly setpoint schedule', async () => {
  const user = await openNewSchedule('thermostat');
  await user.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Increase scheduled temperature');

  const actual = await saveSchedule();

  expect(actual).toMatchObject({ days: [1, 2, 3, 4, 5, 6], action: 'setpoint', setpointC: 19.5 });
});

test('saves a dated schedule without weekdays', async () => {
  const user = await openNewSchedule('tank');
  await user.press(screen.getByRole('radio', { name: 'Once' }));
  await fillFields({ Date: '2027-02-01' });

  const actual = await saveSchedule();

  expect(actual).toMatchObject({ days: [], date: '2027-02-01' });
});

test('marks an end before the start as on the next day', async () => {
  await openNewSchedule('thermostat');

  await fillFields({ Start: '21:00' });

  expect(screen.getByText('next day')).toBeVisible();
});

test('rejects an end equal to the start', async () => {
  await openNewSchedule('tank');
  await fillFields({ Start: '06:00', End: '06:00' });

  await pressButton('Save schedule');

  expect(await screen.findByText('The end must differ from the start.')).toBeVisible();
});

test('names the overlapped schedule and blocks the save', async () => {
  mockRoute('post', '/schedules/overlap', { schedule: SCHEDULE });

  await openNewSchedule('tank');

  expect(await screen.findByText('Overlaps Monday 22:00–02:00.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save schedule' })).toBeDisabled();
});

test('names an overlap that only the save detects', async () => {
  mockError('post', '/schedules', 422, 'schedule_overlap', { start: 'schedule_overlap' }, { schedule: SCHEDULE });
  await openNewSchedule('tank');

  await pressButton('Save schedule');

  expect(await screen.findByText('Overlaps the 22:00–02:00 schedule.')).toBeVisible();
});

test('excludes the edited schedule from the overlap check', async () => {
  const requests = mockRoute('post', '/schedules/overlap', {});
  await renderSchedules();

  await pressButton(/22:00–02:00 · On/);

  await waitFor(() => expect(requests[0].query).toEqual({ scheduleId: SCHEDULE.id }));
});

test('asks for the final state when the last "on" schedule is disabled', async () => {
  const requests = mockRoute('put', '/schedules/:id', requireFinalState);
  const { user } = await renderSchedules();
  await user.press(await screen.findByRole('switch', { name: 'Mon, 22:00–02:00' }));

  await pressButton('Confirm');

  await screen.findByText('Schedule saved');
  expect(requests.at(-1)).toMatchObject({ body: { enabled: false }, query: { finalState: 'on' } });
});

test('deletes a schedule with the chosen final state', async () => {
  const requests = mockRoute('delete', '/schedules/:id', requireFinalState);
  const { user } = await renderSchedules();
  await pressButton(/22:00–02:00 · On/);
  await pressButton('Delete schedule');
  await pressButton('Delete');
  await user.press(await screen.findByRole('radio', { name: /Leave it off/ }));

  await pressButton('Delete');

  await screen.findByText('Schedule deleted');
  expect(requests.at(-1).query).toEqual({ finalState: 'off' });
});
