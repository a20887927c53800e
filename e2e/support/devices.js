/** Steps that the device and schedule journeys share. */
import { openTab } from './navigation';

/** Resolves to the account's device with the given name. */
export async function findDevice(account, name) {
  const { items } = await account.api.get('/devices');
  return items.find((device) => device.name === name);
}

/** Returns the locator of a device's card. Its label is the name, the figure and the caption. */
export const getDeviceCard = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}, `) });

/** Opens a device's screen from the Devices tab. */
export async function openDevice(page, name) {
  await openTab(page, 'Devices');
  await getDeviceCard(page, name).click();
}

/** From the "Connect a gateway" button, creates a connection and closes its credential screen. */
export async function connectGateway(page, protocolName) {
  await page.getByRole('button', { name: 'Connect a gateway' }).click();
  await page.getByRole('radio', { name: protocolName }).click();
  await page.getByRole('button', { name: 'Create connection' }).click();
  await page.getByText('Your gateway is connected.').waitFor();
  await page.getByRole('button', { name: 'Done' }).click();
}
