import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { CACHE_STORAGE_KEY } from '@/api/queryPersistence';
import { ServicesContext } from '@/context/ServicesContext';
import { pressButton } from '@/testing/interactions';

import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './ui';

const RENDER_ERROR = new Error('render failed');

function renderFailingContent() {
  const recordError = jest.fn();
  const Content = jest.fn(() => {
    throw RENDER_ERROR;
  });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <ServicesContext value={{ crashReporter: { recordError } }}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </ServicesContext>,
  );
  return { Content, recordError };
}

test('reports a rendering error', () => {
  const { recordError } = renderFailingContent();

  expect(recordError).toHaveBeenCalledWith(RENDER_ERROR);
});

test('mounts the app again on request', async () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  await pressButton('Restart Voltine');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a restart erases the stored cache', async () => {
  await AsyncStorage.setItem(CACHE_STORAGE_KEY, '{}');
  renderFailingContent();

  await pressButton('Restart Voltine');

  expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toBeNull();
});
