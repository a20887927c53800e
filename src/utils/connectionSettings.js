/** Writes a connection's credential in the form that each gateway expects. */

const TLS_SCHEMES = ['mqtts', 'ssl', 'tls'];

/** Returns the broker's address as the gateway's settings take it. */
export function formatBrokerAddress({ protocol, url }) {
  const [scheme, hostAndPort] = url.split('://');
  const hasTls = TLS_SCHEMES.includes(scheme);
  if (protocol === 'shelly') return hostAndPort;
  if (protocol === 'evcc') return hasTls ? `tls://${hostAndPort}` : hostAndPort;
  return `${hasTls ? 'mqtts' : 'mqtt'}://${hostAndPort}`;
}

const formatYamlSection = (name, values) =>
  [`${name}:`, ...Object.entries(values).map(([key, value]) => `  ${key}: ${JSON.stringify(value)}`)].join('\n');

/** Returns the lines for the gateway's YAML file, or null for a protocol that has no such file. */
export function formatConfigurationFile(connection) {
  const { protocol, username: user, password, topicPrefix } = connection;
  const address = formatBrokerAddress(connection);
  if (protocol === 'evcc') return formatYamlSection('mqtt', { broker: address, user, password, topic: topicPrefix });
  if (protocol !== 'zigbee2mqtt') return null;
  return [
    formatYamlSection('mqtt', { server: address, user, password, base_topic: topicPrefix }),
    formatYamlSection('availability', { enabled: true }),
  ].join('\n');
}
