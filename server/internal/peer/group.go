package peer

import (
	"math"
	"strings"

	"voltine/server/internal/database"
)

const postcodeLength = 5

// group is the criteria that similar homes share.
type group struct {
	homeType     string
	heating      string
	department   string
	minOccupants int
	maxOccupants int
}

func findGroup(profile database.Home) group {
	minOccupants, maxOccupants := findOccupantBucket(profile.Occupants)
	return group{profile.Type, profile.Heating, findDepartment(profile.Postcode), minOccupants, maxOccupants}
}

// findOccupantBucket returns the inclusive bounds of 1, 2, 3-4 or 5 and more.
func findOccupantBucket(occupants int) (minOccupants, maxOccupants int) {
	switch occupants {
	case 1, 2:
		return occupants, occupants
	case 3, 4:
		return 3, 4
	default:
		return 5, math.MaxInt32
	}
}

// findDepartment returns the first two digits of postcode, or three overseas.
func findDepartment(postcode string) string {
	if postcode >= "97" {
		return postcode[:3]
	}
	return postcode[:2]
}

// padPostcode completes the department to a postcode with digit.
func (g group) padPostcode(digit string) string {
	return g.department + strings.Repeat(digit, postcodeLength-len(g.department))
}
