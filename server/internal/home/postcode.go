package home

import (
	"regexp"
	"strings"
)

const mainlandTimeZone = "Europe/Paris"

var postcodePattern = regexp.MustCompile(`^((0[1-9]|[1-8]\d|9[0-5])\d|97[1-8]|98[0678])\d\d$`)

// overseasTimeZones maps postcode prefixes to IANA zones. The longest prefix applies.
var overseasTimeZones = map[string]string{
	"971":   "America/Guadeloupe",
	"97133": "America/St_Barthelemy",
	"97150": "America/Marigot",
	"972":   "America/Martinique",
	"973":   "America/Cayenne",
	"974":   "Indian/Reunion",
	"975":   "America/Miquelon",
	"976":   "Indian/Mayotte",
	"977":   "Indian/Reunion",
	"978":   "Indian/Reunion",
	"986":   "Pacific/Wallis",
	"987":   "Pacific/Tahiti",
	"9874":  "Pacific/Marquesas",
	"98796": "Pacific/Marquesas",
	"98755": "Pacific/Gambier",
	"988":   "Pacific/Noumea",
}

// parsePostcode removes spaces from text and reports whether the rest is a French postcode.
func parsePostcode(text string) (string, bool) {
	postcode := strings.Join(strings.Fields(text), "")
	return postcode, postcodePattern.MatchString(postcode)
}

func findTimeZone(postcode string) string {
	for length := len(postcode); length > 0; length-- {
		if timeZone, found := overseasTimeZones[postcode[:length]]; found {
			return timeZone
		}
	}
	return mainlandTimeZone
}
