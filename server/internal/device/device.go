// Package device manages gateway connections, devices, their commands and their readings.
package device

import (
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"

	"voltine/server/internal/apperror"
	"voltine/server/internal/gateway"
)

// Errors that API clients see.
var (
	ErrNotFound            = apperror.NewNotFound("device")
	ErrOffline             = apperror.New(http.StatusConflict, "device_offline", "the device is offline")
	ErrCommandNotConfirmed = apperror.New(http.StatusGatewayTimeout, "command_not_confirmed", "the command was not acknowledged")
	ErrBrokerUnavailable   = apperror.New(http.StatusServiceUnavailable, "broker_unavailable", "the MQTT broker is unreachable")
)

// Type is the kind of appliance behind a device.
type Type = gateway.DeviceType

// Device is a device that the user has added.
type Device struct {
	ID           uuid.UUID
	HomeID       uuid.UUID
	ConnectionID uuid.UUID
	Type         Type
	Name         string
	GatewayID    string
	Online       bool
	// Inverted marks a relay on a pilot wire: the radiator heats while the relay is open.
	Inverted     bool
	RatedPowerW  *int
	Capabilities gateway.Capabilities
	// State describes the appliance, so On is the opposite of an inverted relay's state.
	State     gateway.State
	CreatedAt time.Time
	UpdatedAt time.Time

	descriptor gateway.Descriptor
	protocol   gateway.Protocol
	username   string
}

// ValidateCommand returns a validation error unless the device's capabilities allow command.
func (d Device) ValidateCommand(command gateway.Command) error {
	switch {
	case d.Capabilities.Switch && (command.Action == gateway.ActionOn || command.Action == gateway.ActionOff):
		return nil
	case d.Capabilities.Setpoint != nil && command.Action == gateway.ActionSetpoint:
		return validateValue("setpointC", command.SetpointC != 0, d.Capabilities.Setpoint.Contains(command.SetpointC))
	case len(d.Capabilities.Modes) > 0 && command.Action == gateway.ActionMode:
		return validateValue("mode", command.Mode != "", slices.Contains(d.Capabilities.Modes, command.Mode))
	default:
		return apperror.NewInvalidField("action", "unsupported")
	}
}

func validateValue(field string, isPresent, isAccepted bool) error {
	if !isPresent {
		return apperror.NewInvalidField(field, "required")
	}
	if !isAccepted {
		return apperror.NewInvalidField(field, "out_of_range")
	}
	return nil
}

// CaptureState returns the command that restores what action would change. It returns false if the
// device has not reported that part of its state.
func (d Device) CaptureState(action gateway.Action) (gateway.Command, bool) {
	state := d.State
	switch {
	case action == gateway.ActionSetpoint && state.SetpointC != nil && d.Capabilities.Setpoint != nil:
		return gateway.Command{Action: action, SetpointC: d.Capabilities.Setpoint.FindNearest(*state.SetpointC)}, true
	case action == gateway.ActionSetpoint || state.On == nil:
		return gateway.Command{}, false
	case slices.Contains(d.Capabilities.Modes, state.Mode):
		return gateway.Command{Action: gateway.ActionMode, Mode: state.Mode}, true
	default:
		command := gateway.NewSwitchCommand(*state.On)
		command.ChargerMode = state.ChargerMode
		return command, true
	}
}
