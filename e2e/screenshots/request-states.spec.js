import { test } from './support/test';

const PATHS_BY_AREA = {
  tracking: ['dashboard', 'consumption', 'alerts', 'budget'],
  analysis: ['analysis', 'assessments', 'suggestions'],
  devices: ['devices', 'add-device', 'connections', 'live-reader'],
  settings: ['tariff', 'comparison-tariff', 'meter-link', 'import'],
};
// No screen renders before these have answered.
const SESSION_PATHS = ['/me', '/home', '/features'];

async function captureRequestStates({ app, page, server }, path, name = path) {
  const isScreenRequest = (url) => url.origin === server.apiUrl && !SESSION_PATHS.includes(url.pathname);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(isScreenRequest, (route) => failure.then(() => route.fulfill({ status: 502 })));
  await page.goto(path);
  await app.captureSkeleton(`${name}-loading`);

  failRequests();
  await app.captureScreen(`${name}-error`);

  await page.unroute(isScreenRequest);
  await app.pressButton('actions.retry');
  await app.captureScreen(name);

  await page.context().setOffline(true);
  await app.waitForText('states.lastUpdated', { time: '' });
  await app.captureScreen(`${name}-offline`);
  await page.context().setOffline(false);
}

test.beforeEach(({ app, demoAccount }) => app.restoreSession(demoAccount));

for (const [area, paths] of Object.entries(PATHS_BY_AREA)) {
  test(`${area}: loading, error, full and offline`, async ({ app, page, server }) => {
    for (const path of paths) await captureRequestStates({ app, page, server }, path);
  });
}

test('detail screens: loading, error, full and offline', async ({ app, page, server, demoAccount }) => {
  for (const name of ['device', 'assessment']) {
    const { items } = await demoAccount.api.get(`/${name}s`);
    await captureRequestStates({ app, page, server }, `${name}s/${items[0].id}`, name);
  }
});

test('offline without a cache', async ({ app, page, context }) => {
  await page.goto('profile');
  await app.waitForContent();
  await context.setOffline(true);
  await app.captureScreen('profile-offline');
  await app.openTab('Analysis');
  await app.captureScreen('analysis-offline-uncached');
});
