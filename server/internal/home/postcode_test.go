package home

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/calendar"
)

func TestFindTimeZoneUsesLongestPrefix(t *testing.T) {
	for postcode, expected := range map[string]string{
		"44300": "Europe/Paris",
		"98000": "Europe/Paris",
		"97110": "America/Guadeloupe",
		"97133": "America/St_Barthelemy",
		"97400": "Indian/Reunion",
		"98714": "Pacific/Tahiti",
		"98742": "Pacific/Marquesas",
	} {
		assert.Equal(t, expected, findTimeZone(postcode), postcode)
	}
}

func TestEveryOverseasTimeZoneLoads(t *testing.T) {
	for _, name := range overseasTimeZones {
		_, err := calendar.LoadLocation(name)
		assert.NoError(t, err)
	}
}

func TestParsePostcodeRefusesCodesOutsideFrance(t *testing.T) {
	for _, text := range []string{"4430", "443000", "00100", "96000", "99999", "2A000"} {
		_, isValid := parsePostcode(text)
		assert.False(t, isValid, text)
	}
}
