package peer

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"voltine/server/internal/database"
)

func TestOccupantBuckets(t *testing.T) {
	for occupants, expected := range map[int]int{1: 1, 2: 2, 3: 3, 4: 3, 5: 5, 20: 5} {
		assert.Equal(t, expected, findGroup(database.Home{Occupants: occupants, Postcode: "44300"}).minOccupants, occupants)
	}
}

func TestDepartmentHasThreeDigitsOnlyOverseas(t *testing.T) {
	for postcode, expected := range map[string]string{"01000": "01", "20167": "20", "95880": "95", "97110": "971", "98714": "987"} {
		assert.Equal(t, expected, findDepartment(postcode))
	}
}
