/** A mock of the API for the test file that imports it. Every test starts from the fixtures' replies. */
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

import { accountReplies, USER } from './fixtures/account';
import { analysisReplies } from './fixtures/analysis';
import { devicesReplies } from './fixtures/devices';
import { trackingReplies } from './fixtures/tracking';

export const API_URL = 'https://api.voltine.test';

const DEFAULT_REPLIES = { ...accountReplies, ...trackingReplies, ...devicesReplies, ...analysisReplies };

const createResponse = (body, status) =>
  body === undefined ? new HttpResponse(null, { status: 204 }) : HttpResponse.json(body, { status });

/** A null reply stands for a resource that does not exist. */
const createDefaultHandler = ([path, body]) =>
  http.get(API_URL + path, () =>
    body === null ? createResponse({ code: 'not_found' }, 404) : createResponse(body, 200),
  );

// The app sends its language by itself in any test that runs in French.
const localeHandler = http.patch(`${API_URL}/me`, () => HttpResponse.json(USER));

export const server = setupServer(localeHandler, ...Object.entries(DEFAULT_REPLIES).map(createDefaultHandler));

const withheldReplyResolvers = [];

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => server.resetHandlers());
// The timeout of an unanswered request would keep a worker alive after its last test.
afterEach(() => withheldReplyResolvers.splice(0).forEach((resolve) => resolve(HttpResponse.error())));
afterAll(() => server.close());

/** Returns a reply for `mockRoute` that stays pending until the end of the test. */
export function withholdReply() {
  return new Promise((resolve) => withheldReplyResolvers.push(resolve));
}

/**
 * Answers a route until the end of the test.
 * @param {unknown} [reply] A body, or a function from the request to a body or a `Response`. Undefined gives a 204.
 * @returns {{ body: unknown, query: object, params: object, headers: Headers }[]} The requests received so far.
 */
export function mockRoute(method, path, reply, status = 200) {
  const requests = [];
  server.use(
    http[method](API_URL + path, async ({ request, params }) => {
      const { headers } = request;
      const body = headers.get('content-type')?.includes('json') ? await request.json() : undefined;
      const receivedRequest = { body, params, headers, query: Object.fromEntries(new URL(request.url).searchParams) };
      requests.push(receivedRequest);
      const result = typeof reply === 'function' ? await reply(receivedRequest) : reply;
      return result instanceof Response ? result : createResponse(status === 204 ? undefined : result, status);
    }),
  );
  return requests;
}

/** Answers a route with an error of the API's format. Returns the requests received so far. */
export function mockError(method, path, status, code, fieldErrors, details) {
  return mockRoute(method, path, { code, message: code, fieldErrors, details }, status);
}

/** Makes a route fail without a reply, as an unreachable server does. */
export function mockNetworkFailure(method, path) {
  return mockRoute(method, path, () => HttpResponse.error());
}
