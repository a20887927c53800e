// Package devicesimulator simulates devices that speak the real MQTT payloads, and a broker for them.
package devicesimulator

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"voltine/server/internal/gateway"
)

// Credential is what a user types into a gateway.
type Credential struct {
	Username string
	Password string
}

// Link is a gateway's connection to a broker. Message.IsRetained is the retain flag.
type Link interface {
	Publish(message gateway.Message)
	Close()
}

// Peer is the gateway's side of a Link.
type Peer interface {
	// HandleConnection is called after each connection and reconnection.
	HandleConnection(link Link)
	HandleMessage(message gateway.Message)
}

// Dialer connects peers to a broker.
type Dialer interface {
	// Dial returns after the first call of peer.HandleConnection.
	Dial(ctx context.Context, credential Credential, peer Peer) error
}

// dialect is the device's side of one protocol.
type dialect interface {
	encodeAvailability(online bool) gateway.Message
	encodeInventory(devices []*Device) []gateway.Message
	encodeState(device *Device) []gateway.Message
	// answerRequest passes a command to g.acceptCommand, and returns the replies.
	answerRequest(g *Gateway, request gateway.Message) []gateway.Message
}

var dialectsByProtocol = map[gateway.Protocol]dialect{
	gateway.ProtocolShelly:      shellyDialect{},
	gateway.ProtocolZigbee2MQTT: zigbeeDialect{},
	gateway.ProtocolEvcc:        evccDialect{},
	gateway.ProtocolGeneric:     genericDialect{},
}

// Gateway is the software behind one connection. Its methods panic on an unknown gateway ID.
type Gateway struct {
	username string
	dialect  dialect

	mutex    sync.Mutex
	link     Link
	devices  []*Device
	isOnline bool
}

// Connect starts a gateway, which announces devices.
func Connect(
	ctx context.Context, dialer Dialer, credential Credential, protocol gateway.Protocol, devices ...Device,
) (*Gateway, error) {
	g := &Gateway{username: credential.Username, dialect: dialectsByProtocol[protocol], isOnline: true}
	for _, device := range devices {
		g.devices = append(g.devices, &device)
	}
	if err := dialer.Dial(ctx, credential, g); err != nil {
		return nil, fmt.Errorf("connect simulated %s gateway: %w", protocol, err)
	}
	return g, nil
}

// HandleConnection implements Peer.
func (g *Gateway) HandleConnection(link Link) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.link = link
	g.publishMessages(g.dialect.encodeInventory(g.devices)...)
	for _, device := range g.devices {
		g.publishMessages(g.dialect.encodeState(device)...)
	}
	g.publishMessages(g.dialect.encodeAvailability(g.isOnline))
}

// HandleMessage implements Peer.
func (g *Gateway) HandleMessage(message gateway.Message) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if g.link != nil && g.isOnline {
		g.publishMessages(g.dialect.answerRequest(g, message)...)
	}
}

// SetOnline publishes the availability of the whole gateway.
func (g *Gateway) SetOnline(online bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.isOnline = online
	g.publishMessages(g.dialect.encodeAvailability(online))
}

// UpdateDevice changes a device, as its button or its sensors would, and publishes its state.
func (g *Gateway) UpdateDevice(gatewayID string, update func(*Device)) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	device := g.findDevice(gatewayID)
	update(device)
	g.publishMessages(g.dialect.encodeState(device)...)
}

// SetSilent makes a device record commands without executing or acknowledging them.
func (g *Gateway) SetSilent(gatewayID string, isSilent bool) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.findDevice(gatewayID).IsSilent = isSilent
}

// AdvanceTime lets each reachable device use or produce energy for duration, and publishes its state.
func (g *Gateway) AdvanceTime(duration time.Duration, solarPowerW int) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	for _, device := range g.devices {
		if device.Type == gateway.TypeSolar {
			device.State.PowerW = &solarPowerW
		}
		if g.isOnline && !device.IsOffline && !device.IsSilent {
			device.advanceIndex(duration)
			g.publishMessages(g.dialect.encodeState(device)...)
		}
	}
}

// HasDevice reports whether the gateway simulates gatewayID.
func (g *Gateway) HasDevice(gatewayID string) bool { return g.findDevice(gatewayID) != nil }

// ListCommands returns the commands that one device has received, oldest first.
func (g *Gateway) ListCommands(gatewayID string) []gateway.Command {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return append([]gateway.Command{}, g.findDevice(gatewayID).commands...)
}

// PublishPayload sends any payload on a topic under the connection's prefix.
func (g *Gateway) PublishPayload(topic, payload string) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.publishMessages(gateway.Message{Topic: topic, Payload: []byte(payload)})
}

// Close disconnects the gateway.
func (g *Gateway) Close() {
	g.mutex.Lock()
	link := g.link
	g.mutex.Unlock()
	link.Close()
}

func (g *Gateway) findDevice(gatewayID string) *Device {
	index := slices.IndexFunc(g.devices, func(device *Device) bool { return device.ID == gatewayID })
	if index < 0 {
		return nil
	}
	return g.devices[index]
}

// acceptCommand records command and returns the device that executed it, or nil if none did.
func (g *Gateway) acceptCommand(gatewayID string, command gateway.Command) *Device {
	device := g.findDevice(gatewayID)
	if device == nil {
		return nil
	}
	device.commands = append(device.commands, command)
	if device.IsSilent || device.IsOffline {
		return nil
	}
	device.ApplyCommand(command)
	return device
}

// executeCommand is acceptCommand for protocols that answer with the device's state.
func (g *Gateway) executeCommand(gatewayID string, command gateway.Command) []gateway.Message {
	device := g.acceptCommand(gatewayID, command)
	if device == nil {
		return nil
	}
	return g.dialect.encodeState(device)
}

func (g *Gateway) publishMessages(messages ...gateway.Message) {
	for _, message := range messages {
		message.Username = g.username
		g.link.Publish(message)
	}
}

// object is a JSON object.
type object = map[string]any

func newJSONMessage(topic string, payload any) gateway.Message {
	return gateway.NewJSONMessage("", topic, payload)
}

func newRetainedMessage(topic string, payload any) gateway.Message {
	message := newJSONMessage(topic, payload)
	if text, isText := payload.(string); isText {
		message.Payload = []byte(text)
	}
	message.IsRetained = true
	return message
}

func formatAvailability(online bool) string {
	if online {
		return "online"
	}
	return "offline"
}
