import { CONNECTION } from '@/testing/fixtures/devices';

import { formatBrokerAddress, formatConfigurationFile } from './connectionSettings';

test.each([
  ['shelly', 'broker.example:8883'],
  ['evcc', 'tls://broker.example:8883'],
  ['zigbee2mqtt', 'mqtts://broker.example:8883'],
])('writes the broker address for %s as %s', (protocol, expected) => {
  expect(formatBrokerAddress({ ...CONNECTION, protocol })).toBe(expected);
});

test("writes Zigbee2MQTT's configuration with availability enabled", () => {
  const expected = `mqtt:
  server: "mqtts://broker.example:8883"
  user: "gw-user"
  password: "secret"
  base_topic: "gw/gw-user"
availability:
  enabled: true`;

  expect(formatConfigurationFile({ ...CONNECTION, password: 'secret' })).toBe(expected);
});
