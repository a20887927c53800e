/** The commands that await an acknowledgement, by device id. Every screen that shows a device reads the same ones. */
import { create } from 'zustand';

const NO_COMMANDS = [];

const useCommandStore = create(() => ({}));

const listCommands = (deviceId) => useCommandStore.getState()[deviceId] ?? NO_COMMANDS;
const isSetpoint = (command) => command.action === 'setpoint';

/** Returns the pending commands of one device: at most a setpoint, and a switch or mode command. */
export function usePendingCommands(deviceId) {
  return useCommandStore((state) => state[deviceId] ?? NO_COMMANDS);
}

/** Adds `command`, and drops the pending one that it supersedes. */
export function addPendingCommand(deviceId, command) {
  const otherCommands = listCommands(deviceId).filter((other) => isSetpoint(other) !== isSetpoint(command));
  useCommandStore.setState({ [deviceId]: [...otherCommands, command] });
}

/** Removes `command`, which is compared by identity. */
export function removePendingCommand(deviceId, command) {
  useCommandStore.setState({ [deviceId]: listCommands(deviceId).filter((other) => other !== command) });
}

/** Returns false once `command` is removed or superseded. */
export function isCommandPending(deviceId, command) {
  return listCommands(deviceId).includes(command);
}
