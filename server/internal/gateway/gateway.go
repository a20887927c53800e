// Package gateway translates between the MQTT payloads of device families and one device model.
// Its adapters are pure: they keep no state and do no I/O.
package gateway

import (
	"strings"

	"voltine/server/internal/meterindex"
)

// Protocol names a device family.
type Protocol string

// The supported protocols.
const (
	ProtocolShelly      Protocol = "shelly"
	ProtocolZigbee2MQTT Protocol = "zigbee2mqtt"
	ProtocolEvcc        Protocol = "evcc"
	ProtocolGeneric     Protocol = "generic"
)

// Adapter translates one protocol.
type Adapter interface {
	// DecodeMessage returns what message says, given the devices that its connection has announced.
	// A topic without meaning gives an empty report, and a malformed payload an error.
	DecodeMessage(message Message, announced []Descriptor) (Report, error)
	// EncodeCommand returns the message that sends command, which the device's capabilities allow.
	EncodeCommand(username string, device Descriptor, commandID int32, command Command) Message
	// DescribeDevice returns what a gateway ID alone says about a device that is not announced yet.
	DescribeDevice(gatewayID string) (Descriptor, bool)
}

var adaptersByProtocol = map[Protocol]Adapter{
	ProtocolShelly:      shellyAdapter{},
	ProtocolZigbee2MQTT: zigbeeAdapter{},
	ProtocolEvcc:        evccAdapter{},
	ProtocolGeneric:     genericAdapter{},
}

// GetAdapter returns the adapter of a supported protocol.
func GetAdapter(protocol Protocol) Adapter { return adaptersByProtocol[protocol] }

// TopicRoot is the first level of every connection's topics.
const TopicRoot = "gw"

// BridgeStatusTopic is where a home's Mosquitto bridge reports "1" or "0", under any protocol.
const BridgeStatusTopic = "bridge-status"

// FormatTopicPrefix returns the prefix of the topics that a broker user may use.
func FormatTopicPrefix(username string) string { return TopicRoot + "/" + username }

// Message is an MQTT message of one connection.
type Message struct {
	// Username identifies the connection.
	Username string
	// Topic is relative to the connection's prefix.
	Topic   string
	Payload []byte
	// IsRetained marks a received message as the broker's stored copy, which can be of any age.
	IsRetained bool
}

// FormatFullTopic returns the message's topic on the broker.
func (m Message) FormatFullTopic() string { return FormatTopicPrefix(m.Username) + "/" + m.Topic }

// SplitFullTopic is the inverse of FormatFullTopic. It returns false for a topic outside TopicRoot.
func SplitFullTopic(fullTopic string) (username, topic string, ok bool) {
	remainder, ok := strings.CutPrefix(fullTopic, TopicRoot+"/")
	username, topic, _ = strings.Cut(remainder, "/")
	return username, topic, ok
}

// Descriptor is a device as its connection announces it.
type Descriptor struct {
	GatewayID     string       `json:"gatewayId"`
	Name          string       `json:"name"`
	SuggestedType DeviceType   `json:"suggestedType"`
	Capabilities  Capabilities `json:"capabilities"`
	// IsMeterReader means that the device's index is that of the home's meter.
	IsMeterReader bool `json:"isMeterReader,omitempty"`
	// NeedsRenewal means that the device turns off 60 s after the last ActionOn.
	NeedsRenewal bool          `json:"needsRenewal,omitempty"`
	Zigbee       ZigbeeBinding `json:"zigbee,omitzero"`
}

// Report is the content of one message.
type Report struct {
	// Online is the availability of the whole connection.
	Online    *bool
	Announced []Descriptor
	// IsInventory means that Announced is complete, so any other device is gone.
	IsInventory bool
	Updates     []Update
	// Requests are to be published in response. They only read.
	Requests []Message
}

// Update is what one message says about one device.
type Update struct {
	GatewayID string
	Available *bool
	State     State
	Index     *meterindex.Index
	// CommandID is the command that the update answers, or 0 if it names none.
	CommandID int32
	// IsRejection means that the device refused the command CommandID.
	IsRejection bool
	// ConfirmsState means that the device handled a command and does not repeat an unchanged state.
	ConfirmsState bool
}
