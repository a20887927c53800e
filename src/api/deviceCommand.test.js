import { API_URL, mockRoute, withholdReply } from '@/testing/mockApi';

import { setApiUrl } from './client';
import { postCommand } from './deviceCommand';

afterEach(() => jest.useRealTimers());

test('rejects with command_not_confirmed when the server does not answer', async () => {
  setApiUrl(API_URL);
  mockRoute('post', '/devices/:id/command', withholdReply);
  jest.useFakeTimers();

  const rejection = postCommand('tank', { action: 'on' }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(await rejection).toMatchObject({ code: 'command_not_confirmed' });
});
