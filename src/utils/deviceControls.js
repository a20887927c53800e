/** Derives a device's controls from its type and capabilities. */

// The cards of these types lead with a measurement, also when the device has a switch.
const MEASURED_TYPES = ['solar', 'battery'];

/** Returns the state that a device in `state` has after `command`. */
export function applyCommand(state, { action, setpointC, mode }) {
  if (action === 'setpoint') return { ...state, setpointC };
  if (action === 'mode') return { ...state, mode, on: mode !== 'frost_protection' };
  const on = action === 'on';
  return state.mode ? { ...state, on, mode: on ? 'comfort' : 'frost_protection' } : { ...state, on };
}

/** Returns whether the device's card shows a switch instead of a figure. */
export function hasQuickToggle({ type, capabilities }) {
  const leadsWithSetpoint = type === 'thermostat' && Boolean(capabilities.setpoint);
  return capabilities.switch && !leadsWithSetpoint && !MEASURED_TYPES.includes(type);
}

/** Returns the schedule actions that a device accepts. A read-only device has none. */
export function listScheduleActions({ capabilities }) {
  return [...(capabilities.switch ? ['on', 'off'] : []), ...(capabilities.setpoint ? ['setpoint'] : [])];
}

/** Returns whether the device can be a relay on a pilot wire. `capabilities` is undefined until it is announced. */
export function canBePilotWireRelay({ type, capabilities }) {
  if (type !== 'radiator') return false;
  return !capabilities || (capabilities.switch && !capabilities.setpoint && !capabilities.modes?.length);
}

/** Returns the setpoint nearest to `setpointC` that a device with the given range accepts. */
export function roundSetpoint(setpointC, { minC, maxC, stepC }) {
  const roundedSetpointC = minC + Math.round((setpointC - minC) / stepC) * stepC;
  return Math.min(maxC, Math.max(minC, roundedSetpointC));
}

const DEFAULT_SETPOINT_C = 19;

/** Returns the setpoint from which a stepper starts, also for a device that has not reported one. */
export function getInitialSetpoint({ state, capabilities }) {
  return roundSetpoint(state.setpointC ?? DEFAULT_SETPOINT_C, capabilities.setpoint);
}
