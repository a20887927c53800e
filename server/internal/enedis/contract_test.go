package enedis_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/internal/tariff"
)

func TestFetchOffpeakWindows(t *testing.T) {
	expectedByText := map[string][]tariff.Window{
		"":                           {},
		"HC (20H56-4H56)":            {{Start: 20*60 + 56, End: 4*60 + 56}},
		"HC (2H30-6H30;13H00-15H00)": {{Start: 150, End: 390}, {Start: 13 * 60, End: 15 * 60}},
		"HC (0H00-0H00)":             {{AllDay: true}},
	}
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			client := newClientWithReply(t, http.StatusOK, `{"relais": {"plageHeuresCreuses": "`+text+`"}}`)

			actual, err := client.FetchOffpeakWindows(t.Context(), meterRef)

			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}
