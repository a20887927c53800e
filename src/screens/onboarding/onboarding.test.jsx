import { screen } from '@testing-library/react-native';

import { HOME, TARIFF, USER } from '@/testing/fixtures/account';
import { fillFields, pressButton } from '@/testing/interactions';
import { mockError, mockRoute } from '@/testing/mockApi';
import { renderApp } from '@/testing/renderApp';

function renderStep(onboardingStep, services) {
  mockRoute('get', '/me', { ...USER, onboardingStep });
  mockError('get', '/tariff', 404, 'tariff_not_found');
  if (onboardingStep === 'home') mockError('get', '/home', 404, 'home_not_found');
  return renderApp({ services });
}

describe('home step', () => {
  test('saves the home and continues to the tariff', async () => {
    const requests = mockRoute('put', '/home', HOME);
    const { user } = await renderStep('home');

    await user.press(screen.getByRole('radio', { name: 'Flat' }));
    await user.press(screen.getByRole('radio', { name: 'Gas' }));
    await user.press(screen.getByRole('switch', { name: 'Solar panels' }));
    await pressButton('Increase Occupants');
    await fillFields({ Surface: '64', Postcode: '44300' });
    await pressButton('Continue');

    await screen.findByText('What do you pay?');
    expect(requests[0].body).toEqual({
      type: 'flat',
      surfaceM2: 64,
      occupants: 3,
      heating: 'gas',
      postcode: '44300',
      hasSolar: true,
      hasBattery: false,
      subscribedPowerKva: null,
    });
  });

  test.each(['', '4', '64,5'])('refuses the surface %j', async (surface) => {
    await renderStep('home');

    await fillFields({ Surface: surface, Postcode: '44300' });
    await pressButton('Continue');

    expect(await screen.findByText('Enter a whole number from 5 to 2,000.')).toBeOnTheScreen();
  });

  test('shows a postcode that the server refuses at its field', async () => {
    mockError('put', '/home', 422, 'validation_failed', { postcode: 'invalid' });
    await renderStep('home');

    await fillFields({ Surface: '64', Postcode: '00000' });
    await pressButton('Continue');

    expect(await screen.findByText('Enter a French postcode of 5 digits.')).toBeOnTheScreen();
  });

  test('prefills the postcode from the location', async () => {
    await renderStep('home', { location: { getCoordinates: async () => ({ latitude: 48.111, longitude: -1.68 }) } });

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue('35000')).toBeOnTheScreen();
  });

  test('asks for the postcode when the location is denied', async () => {
    await renderStep('home', { location: { getCoordinates: async () => null } });

    await pressButton('Use my location');

    expect(await screen.findByText('Location is off for Voltine. Type your postcode instead.')).toBeOnTheScreen();
  });
});

describe('tariff step', () => {
  test('saves a base rate typed with a decimal comma', async () => {
    const requests = mockRoute('put', '/tariff', TARIFF);
    await renderStep('tariff');

    await fillFields({ 'Price per kWh': '0,2516', 'Standing charge': '15,50' });
    await pressButton('Continue');

    await screen.findByText('3 of 3');
    expect(requests[0].body).toEqual({ kind: 'base', baseRate: 0.2516, standingChargeMonthly: 15.5, exportRate: null });
  });

  test('suggests the price in euros for one typed in cents', async () => {
    await renderStep('tariff');

    await fillFields({ 'Price per kWh': '25,16' });
    await pressButton('Continue');

    expect(await screen.findByText('That looks like cents. Did you mean 0.2516?')).toBeOnTheScreen();
  });

  test('ignores an invalid base rate after a switch to peak/off-peak', async () => {
    mockRoute('put', '/tariff', TARIFF);
    const { user } = await renderStep('tariff');
    await fillFields({ 'Price per kWh': '25,16' });
    await pressButton('Continue');

    await user.press(screen.getByRole('radio', { name: 'Peak / off-peak' }));
    await fillFields({ 'Peak rate': '0.25', 'Off-peak rate': '0.17', 'Standing charge': '0' });
    await pressButton('Continue');

    expect(await screen.findByText('3 of 3')).toBeOnTheScreen();
  });

  test('asks a solar home for its export price', async () => {
    mockRoute('get', '/home', { ...HOME, hasSolar: true });

    await renderStep('tariff');

    expect(await screen.findByLabelText('Export price (optional)')).toBeOnTheScreen();
  });

  test('goes back to the saved home after a resume', async () => {
    await renderStep('tariff');
    await screen.findByText('What do you pay?');

    await pressButton('Back');

    expect(await screen.findByDisplayValue(HOME.postcode)).toBeOnTheScreen();
  });
});

test('skipping the meter step opens the Dashboard', async () => {
  mockRoute('patch', '/me', USER);
  await renderStep('meter');

  await pressButton('Skip for now');

  expect(await screen.findByText('Link your meter to see consumption')).toBeVisible();
});
