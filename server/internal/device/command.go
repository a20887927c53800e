package device

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"voltine/server/api"
	"voltine/server/internal/gateway"
)

// SendManualCommand sends the user's command, and returns the device once it has acknowledged.
func (s *Service) SendManualCommand(ctx context.Context, homeID, deviceID uuid.UUID, input api.CommandInput) (Device, error) {
	device, err := Get(ctx, s.store.Queries, homeID, deviceID)
	if err != nil {
		return Device{}, err
	}
	command := gateway.Command{Action: gateway.Action(input.Action)}
	if command.Action == gateway.ActionSetpoint && input.SetpointC != nil {
		command.SetpointC = *input.SetpointC
	}
	if command.Action == gateway.ActionMode && input.Mode != nil {
		command.Mode = gateway.PilotWireMode(*input.Mode)
	}
	if err := s.sendCommand(ctx, device, command, s.manualCommandListeners); err != nil {
		return Device{}, err
	}
	return Get(ctx, s.store.Queries, homeID, deviceID)
}

// SendCommand publishes command once and waits for its acknowledgement. It returns ErrOffline or
// ErrBrokerUnavailable if nothing was sent, and ErrCommandNotConfirmed after the timeout.
// The caller must not hold the home's row lock, which storing the acknowledgement needs.
func (s *Service) SendCommand(ctx context.Context, device Device, command gateway.Command) error {
	return s.sendCommand(ctx, device, command, nil)
}

func (s *Service) sendCommand(ctx context.Context, device Device, command gateway.Command, listeners []CommandListener) error {
	if !device.Online {
		return ErrOffline
	}
	if err := device.ValidateCommand(command); err != nil {
		return err
	}
	pending := s.pendingCommands.addCommand(device.ID, device.translateCommand(command))
	defer s.pendingCommands.removeCommand(device.ID, pending)

	if err := s.updateRenewal(ctx, device, false); err != nil {
		return err
	}
	if err := s.publishCommand(ctx, device, pending.id, pending.command); err != nil {
		return err
	}
	timeout := time.After(s.options.CommandTimeout)
	for _, listener := range listeners {
		if err := listener(ctx, s.store.Queries, device, command); err != nil {
			return err
		}
	}
	if err := pending.awaitResult(ctx, timeout); err != nil {
		return err
	}
	return s.updateRenewal(ctx, device, pending.command.Action == gateway.ActionOn)
}

func (s *Service) publishCommand(ctx context.Context, device Device, commandID int32, command gateway.Command) error {
	if s.options.Broker == nil {
		return ErrBrokerUnavailable
	}
	message := gateway.GetAdapter(device.protocol).EncodeCommand(device.username, device.descriptor, commandID, command)
	if err := s.options.Broker.Publish(ctx, message); err != nil {
		return fmt.Errorf("%w: %w", ErrBrokerUnavailable, err)
	}
	return nil
}

// translateCommand turns a command for the appliance into one for the module that drives it.
func (d Device) translateCommand(command gateway.Command) gateway.Command {
	isOn, isOff := command.Action == gateway.ActionOn, command.Action == gateway.ActionOff
	if !d.Capabilities.Timer || (!isOn && !isOff) {
		command.RevertAfter = 0
	}
	hasPilotWire := len(d.Capabilities.Modes) > 0
	switch {
	case isOn && hasPilotWire:
		return gateway.Command{Action: gateway.ActionMode, Mode: gateway.ModeComfort}
	case isOff && hasPilotWire:
		return gateway.Command{Action: gateway.ActionMode, Mode: gateway.ModeFrostProtection}
	case isOn && d.hasInvertedRelay():
		command.Action = gateway.ActionOff
	case isOff && d.hasInvertedRelay():
		command.Action = gateway.ActionOn
	}
	return command
}
