/** The icon and tint of each device type. */
export const DEVICE_TYPES = {
  thermostat: { icon: 'thermometer', tint: 'tintPink' },
  radiator: { icon: 'flame', tint: 'tintYellow' },
  water_heater: { icon: 'water', tint: 'tintBlue' },
  ev_charger: { icon: 'car-sport', tint: 'tintPurple' },
  solar: { icon: 'sunny', tint: 'tintYellow' },
  battery: { icon: 'battery-half', tint: 'tintGreen' },
  other: { icon: 'flash', tint: 'tintBlue' },
};
