package device

import (
	"slices"
	"time"

	"voltine/server/internal/database"
	"voltine/server/internal/gateway"
	"voltine/server/internal/meterindex"
)

// MaxAnnouncedPerConnection bounds the rows that one publisher can create.
const MaxAnnouncedPerConnection = 200

// connectionChange applies messages, in memory, to one connection and its devices.
type connectionChange struct {
	now      time.Time
	previous database.GatewayConnection
	current  database.GatewayConnection
	devices  []*deviceChange
	requests []gateway.Message
}

type deviceChange struct {
	previous reportedStatus
	current  reportedStatus
	// added is nil unless the user has added the device.
	added   *database.Device
	indexes []meterindex.Index
	answers []answer
	// isRecordingDue makes the device's readings catch up although nothing changed.
	isRecordingDue bool
}

func (c *connectionChange) applyMessage(message gateway.Message) error {
	if message.Topic == gateway.BridgeStatusTopic {
		c.current.IsBridgeDown = string(message.Payload) == "0"
		return nil
	}
	report, err := gateway.GetAdapter(gateway.Protocol(c.current.Protocol)).DecodeMessage(message, c.listAnnounced())
	if err != nil {
		return err
	}
	if report.Online != nil {
		c.current.IsOnline = *report.Online
	}
	if report.IsInventory {
		c.withdrawOthers(report.Announced)
	}
	for _, descriptor := range report.Announced {
		c.announceDevice(descriptor)
	}
	for _, update := range report.Updates {
		if device := c.findDevice(update.GatewayID); device != nil {
			device.applyUpdate(update, message.IsRetained)
		}
	}
	c.requests = append(c.requests, report.Requests...)
	c.requests = c.requests[:min(len(c.requests), MaxAnnouncedPerConnection)]
	return nil
}

func (c *connectionChange) listAnnounced() []gateway.Descriptor {
	descriptors := make([]gateway.Descriptor, 0, len(c.devices))
	for _, device := range c.devices {
		if device.current.isAnnounced {
			descriptors = append(descriptors, device.current.descriptor)
		}
	}
	return descriptors
}

func (c *connectionChange) findDevice(gatewayID string) *deviceChange {
	for _, device := range c.devices {
		if device.current.descriptor.GatewayID == gatewayID {
			return device
		}
	}
	return nil
}

func (c *connectionChange) withdrawOthers(inventory []gateway.Descriptor) {
	for _, device := range c.devices {
		gatewayID := device.current.descriptor.GatewayID
		if !slices.ContainsFunc(inventory, func(listed gateway.Descriptor) bool { return listed.GatewayID == gatewayID }) {
			device.current.isAnnounced, device.current.isAvailable = false, false
		}
	}
}

func (c *connectionChange) announceDevice(descriptor gateway.Descriptor) {
	device := c.findDevice(descriptor.GatewayID)
	if device == nil {
		if len(c.devices) >= MaxAnnouncedPerConnection {
			return
		}
		device = &deviceChange{}
		c.devices = append(c.devices, device)
	}
	if !device.current.isAnnounced {
		device.current.isAnnounced, device.current.isAvailable = true, true
	}
	device.current.descriptor = descriptor
}

func (d *deviceChange) applyUpdate(update gateway.Update, isRetained bool) {
	if update.Available != nil {
		d.current.isAvailable = *update.Available
	}
	d.current.state = d.current.state.Merge(update.State)
	if isRetained {
		return // Its age is unknown, so it neither measures energy nor acknowledges.
	}
	if update.Index != nil {
		d.indexes = append(d.indexes, *update.Index)
	}
	state := update.State
	if update.ConfirmsState {
		state = d.current.state
	}
	if d.added != nil && (update.IsRejection || state.On != nil || state.SetpointC != nil || state.Mode != "") {
		d.addAnswer(answer{DeviceID: d.added.ID, State: state, CommandID: update.CommandID, IsRejection: update.IsRejection})
	}
}

// addAnswer keeps the latest answers only, so that a flood cannot become a flood of notifications.
func (d *deviceChange) addAnswer(latest answer) {
	const maxAnswerCount = 16
	d.answers = append(d.answers[max(len(d.answers)+1-maxAnswerCount, 0):], latest)
}
