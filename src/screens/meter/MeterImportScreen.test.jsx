import { fireEvent, screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { createFakeServices } from '@/testing/fakeServices';
import { pressButton } from '@/testing/interactions';
import { mockError, mockNetworkFailure, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

const SUMMARY = {
  firstDate: '2024-03-18',
  lastDate: '2024-03-24',
  intervalCount: 334,
  skippedRowCount: 2,
  kWhImported: 120.456,
  kWhExported: 0,
  hasDailyTotalsOnly: false,
};
const HOME_METER_REF = '01234567890123';
const OTHER_METER_REF = '99999999999999';

const buildFile = (name, sizeBytes = 1000) => ({ name, sizeBytes, formDataPart: 'content' });

async function importFiles(pickedFiles = [buildFile('week.csv')]) {
  const files = { ...createFakeServices().files, pickFiles: async () => pickedFiles };
  const { user } = await renderApp({ path: 'import', services: { files } });
  await user.press(await screen.findByRole('button', { name: 'Choose files' }));
  return user;
}

/** Refuses each file until its meter is confirmed. `fileMeterRefs` has the files' meters in upload order. */
function mockMeterMismatch(fileMeterRefs = [OTHER_METER_REF]) {
  const requests = mockRoute('post', '/imports', ({ query }) => {
    if (query.confirmMeter) return SUMMARY;
    const details = { fileMeterRef: fileMeterRefs[requests.length - 1], homeMeterRef: HOME_METER_REF };
    return HttpResponse.json({ code: 'meter_mismatch', details }, { status: 409 });
  });
  return requests;
}

async function openRemovalSheet() {
  mockRoute('get', '/imports', { items: [{ firstDate: '2024-02-01', lastDate: '2024-02-29' }] });
  const { user } = await renderApp({ path: 'import' });
  await user.press(await screen.findByRole('button', { name: 'Remove 1–29 Feb 2024' }));
  return user;
}

test('summarises the dates, the energy and the skipped rows of a file', async () => {
  mockRoute('post', '/imports', SUMMARY, 201);

  await importFiles();

  expect(await screen.findByText('120.46 kWh used')).toBeVisible();
  expect(screen.getByText('18–24 Mar 2024')).toBeVisible();
  expect(screen.getByText('334 readings · 2 rows skipped')).toBeVisible();
});

test('a file of exported energy is not summarised as consumption', async () => {
  mockRoute('post', '/imports', { ...SUMMARY, kWhImported: 0, kWhExported: 40 }, 201);

  await importFiles();

  expect(await screen.findByText('40.00 kWh sent to the grid')).toBeVisible();
});

test('a file over 20 MB is not sent and does not stop the others', async () => {
  const requests = mockRoute('post', '/imports', SUMMARY, 201);

  await importFiles([buildFile('video.mp4', 30_000_000), buildFile('week.csv')]);

  expect(await screen.findByText('1 of 2 files imported')).toBeVisible();
  expect(screen.getByText('This file is over 20 MB. Download a shorter period.')).toBeVisible();
  expect(requests).toHaveLength(1);
});

test('names the line and the value that the server refused', async () => {
  mockError('post', '/imports', 422, 'file_invalid_number', undefined, { line: 12, value: 'abc' });

  await importFiles();

  expect(await screen.findByText("Line 12: “abc” isn't a number.")).toBeVisible();
});

test('an upload can be retried after a network failure', async () => {
  mockNetworkFailure('post', '/imports');
  const user = await importFiles();
  await screen.findByText("You're offline");
  mockRoute('post', '/imports', SUMMARY, 201);

  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('1 of 1 file imported')).toBeVisible();
});

test('one confirmation imports every file of another meter', async () => {
  mockMeterMismatch([OTHER_METER_REF, OTHER_METER_REF]);
  const user = await importFiles([buildFile('first.csv'), buildFile('second.csv')]);
  await screen.findByText(/2 files are from meter 9999 9999 9999 99/);

  await user.press(screen.getByRole('button', { name: 'Import anyway' }));

  expect(await screen.findByText('2 of 2 files imported')).toBeVisible();
});

test('a file of another meter is not sent again when the user declines', async () => {
  const requests = mockMeterMismatch();
  const user = await importFiles();

  await user.press(await screen.findByRole('button', { name: "Don't import" }));

  expect(screen.getByText('Not imported: this file is from another meter.')).toBeVisible();
  expect(requests).toHaveLength(1);
});

describe('files of two other meters', () => {
  beforeEach(async () => {
    mockMeterMismatch([OTHER_METER_REF, '88888888888888']);
    await importFiles([buildFile('first.csv'), buildFile('second.csv')]);
    await screen.findByText(/This file is from meter 9999/);
  });

  test('the second question replaces the first without closing the sheet', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Import anyway' }));

    expect(screen.getByText(/This file is from meter 8888/)).toBeOnTheScreen();
  });

  test('the confirmed file is imported when the other is declined', async () => {
    await pressButton('Import anyway');
    await pressButton("Don't import");

    expect(await screen.findByText('1 of 2 files imported')).toBeVisible();
  });
});

test('removes the chosen dates, the last one included', async () => {
  const requests = mockRoute('delete', '/imports', { dayCount: 20 });
  const user = await openRemovalSheet();
  fireEvent.changeText(screen.getByLabelText('First day'), '2024-02-10');

  await user.press(screen.getByRole('button', { name: 'Remove readings' }));

  await screen.findByText('Readings of 20 days removed');
  expect(requests[0].query).toEqual({ from: '2024-02-10', to: '2024-03-01' });
});

test('rejects a last day before the first day', async () => {
  const user = await openRemovalSheet();
  fireEvent.changeText(screen.getByLabelText('Last day'), '2024-01-31');

  await user.press(screen.getByRole('button', { name: 'Remove readings' }));

  expect(await screen.findByText('This is before the first day.')).toBeVisible();
});
