package schedule

import (
	"slices"

	"voltine/server/internal/gateway"
)

// commandSet holds at most one command per control. A device has two controls: its setpoint, and its
// switch, which includes the pilot-wire and charger modes.
type commandSet []gateway.Command

func hasSameControl(a, b gateway.Command) bool {
	return (a.Action == gateway.ActionSetpoint) == (b.Action == gateway.ActionSetpoint)
}

// findSameControl returns the set's command for the control that command changes.
func (s commandSet) findSameControl(command gateway.Command) (gateway.Command, bool) {
	for _, other := range s {
		if hasSameControl(other, command) {
			return other, true
		}
	}
	return gateway.Command{}, false
}

// mergeCommands returns a copy of the set in which each of commands replaces the one for its control.
func (s commandSet) mergeCommands(commands ...gateway.Command) commandSet {
	merged := slices.Clone(s)
	for _, command := range commands {
		merged = slices.DeleteFunc(merged, func(other gateway.Command) bool { return hasSameControl(other, command) })
		merged = append(merged, command)
	}
	return merged
}

// GetStartCommand returns the command that the schedule sends when it starts.
func (s Schedule) GetStartCommand() gateway.Command {
	command := gateway.Command{Action: gateway.Action(s.Action)}
	if s.SetpointC != nil {
		command.SetpointC = *s.SetpointC
	}
	return command
}
