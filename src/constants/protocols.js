/** The icon and tint of each gateway protocol, and whether it can announce a meter reader. */
export const PROTOCOLS = {
  shelly: { icon: 'wifi', tint: 'tintBlue', hasMeterReader: false },
  zigbee2mqtt: { icon: 'git-network-outline', tint: 'tintYellow', hasMeterReader: true },
  evcc: { icon: 'car-sport-outline', tint: 'tintGreen', hasMeterReader: false },
  generic: { icon: 'code-slash', tint: 'tintPurple', hasMeterReader: true },
};
