package gateway

import (
	"math"
	"time"
)

// Action is what a command changes.
type Action string

// The actions.
const (
	ActionOn       Action = "on"
	ActionOff      Action = "off"
	ActionSetpoint Action = "setpoint"
	ActionMode     Action = "mode"
)

// setpointToleranceC absorbs the rounding of devices that store hundredths of a degree.
const setpointToleranceC = 0.05

// Command sets a device to an absolute value, so sending it twice is harmless.
type Command struct {
	Action    Action        `json:"action"`
	SetpointC float64       `json:"setpointC,omitempty"`
	Mode      PilotWireMode `json:"mode,omitempty"`
	// ChargerMode replaces the evcc mode that ActionOn or ActionOff would select.
	ChargerMode string `json:"chargerMode,omitempty"`
	// RevertAfter starts a timer on the device that flips its switch back. Zero cancels the timer.
	RevertAfter time.Duration `json:"-"`
}

// NewSwitchCommand returns the command that turns a device on or off.
func NewSwitchCommand(on bool) Command {
	if on {
		return Command{Action: ActionOn}
	}
	return Command{Action: ActionOff}
}

// IsSatisfiedBy reports whether state holds the value that the command requests.
func (c Command) IsSatisfiedBy(state State) bool {
	switch {
	case c.ChargerMode != "":
		return state.ChargerMode == c.ChargerMode
	case c.Action == ActionSetpoint:
		return state.SetpointC != nil && math.Abs(*state.SetpointC-c.SetpointC) < setpointToleranceC
	case c.Action == ActionMode:
		return state.Mode == c.Mode
	default:
		return state.On != nil && *state.On == (c.Action == ActionOn)
	}
}

// getTimerSeconds rounds RevertAfter up to whole seconds.
func (c Command) getTimerSeconds() int { return int(math.Ceil(c.RevertAfter.Seconds())) }
