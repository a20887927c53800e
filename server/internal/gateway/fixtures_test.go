package gateway

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func decodeReport(t *testing.T, protocol Protocol, topic, payload string, announced ...Descriptor) Report {
	t.Helper()
	report, err := GetAdapter(protocol).DecodeMessage(Message{Username: "user", Topic: topic, Payload: []byte(payload)}, announced)
	require.NoError(t, err)
	return report
}

func decodeUpdate(t *testing.T, protocol Protocol, topic, payload string, announced ...Descriptor) Update {
	t.Helper()
	report := decodeReport(t, protocol, topic, payload, announced...)
	require.Len(t, report.Updates, 1)
	return report.Updates[0]
}

func decodeDescriptor(t *testing.T, protocol Protocol, topic, payload string, announced ...Descriptor) Descriptor {
	t.Helper()
	report := decodeReport(t, protocol, topic, payload, announced...)
	require.Len(t, report.Announced, 1)
	return report.Announced[0]
}

func encodeCommand(protocol Protocol, device Descriptor, command Command) (fullTopic, payload string) {
	message := GetAdapter(protocol).EncodeCommand("user", device, 42, command)
	return message.FormatFullTopic(), string(message.Payload)
}
