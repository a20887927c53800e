package export

import (
	"context"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestCSVCellStaysText(t *testing.T) {
	for cell, expected := range map[string]string{
		"=1+1":           "'=1+1",
		"+33":            "'+33",
		"-1":             "'-1",
		"@name":          "'@name",
		"\t=1":           "'\t=1",
		" =1":            "' =1",
		"Salon;=1":       "Salon;'=1",
		`Chauffe-eau, "`: `"Chauffe-eau, """`,
		"2027-01-16":     "2027-01-16",
	} {
		t.Run(cell, func(t *testing.T) {
			entry := NewCSVEntry("", func(context.Context, Owner) ([][]string, error) { return [][]string{{cell}}, nil })
			var actual strings.Builder

			require.NoError(t, entry.writeContent(t.Context(), &actual, Owner{}))

			assert.Equal(t, expected+"\n", actual.String())
		})
	}
}
