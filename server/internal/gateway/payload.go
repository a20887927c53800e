package gateway

import (
	"cmp"
	"encoding/json"
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"voltine/server/internal/energy"
	"voltine/server/internal/meterindex"
)

const (
	maxNameLength = 60
	maxPowerW     = 100_000
	// maxIndex is ten times the capacity of a Linky meter's nine digits.
	maxIndex = 10_000_000 * energy.KilowattHour
)

// filterRange returns nil for a value that is missing, NaN or outside [minimum, maximum].
func filterRange(value *float64, minimum, maximum float64) *float64 {
	if value != nil && *value >= minimum && *value <= maximum {
		return value
	}
	return nil
}

func roundToInt(value *float64) *int {
	if value == nil {
		return nil
	}
	return new(int(math.Round(*value)))
}

func convertPower(watts *float64) *int { return roundToInt(filterRange(watts, -maxPowerW, maxPowerW)) }

func convertPercentage(percentage *float64) *int { return roundToInt(filterRange(percentage, 0, 100)) }

func convertTemperature(celsius *float64) *float64 { return filterRange(celsius, -50, 150) }

func convertIndex(total *float64, unit energy.MilliwattHours, serialNumber string) *meterindex.Index {
	if filterRange(total, 0, float64(maxIndex/unit)) == nil {
		return nil
	}
	return &meterindex.Index{
		Total:        energy.MilliwattHours(math.Round(*total * float64(unit))),
		SerialNumber: sanitizeName(serialNumber, ""),
	}
}

// sanitizeName returns name without unprintable characters and within maxNameLength, or else fallback.
func sanitizeName(name, fallback string) string {
	characters := slices.DeleteFunc([]rune(name), func(character rune) bool { return !unicode.IsGraphic(character) })
	return cmp.Or(strings.TrimSpace(string(characters[:min(len(characters), maxNameLength)])), fallback)
}

// parseBoolean returns nil unless text is trueText or falseText.
func parseBoolean(text, trueText, falseText string) *bool {
	if text != trueText && text != falseText {
		return nil
	}
	return new(text == trueText)
}

func parseNumber(text string) *float64 {
	number, err := strconv.ParseFloat(text, 64)
	if err != nil {
		return nil
	}
	return &number
}

// resolveDescriptor returns the announced device with gatewayID, or else the adapter's description.
func resolveDescriptor(adapter Adapter, announced []Descriptor, gatewayID string) (Descriptor, bool) {
	index := slices.IndexFunc(announced, func(device Descriptor) bool { return device.GatewayID == gatewayID })
	if index < 0 {
		return adapter.DescribeDevice(gatewayID)
	}
	return announced[index], true
}

// NewJSONMessage returns a message with payload as JSON. It panics if payload's type has no JSON form.
func NewJSONMessage(username, topic string, payload any) Message {
	encoded, err := json.Marshal(payload)
	if err != nil {
		panic(err)
	}
	return Message{Username: username, Topic: topic, Payload: encoded}
}
