package httpapi

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voltine/server/api"
)

func TestCodecEscapesTextAsEncodingJSONDoes(t *testing.T) {
	for _, name := range []string{`"Salon" \ été 🔥`, "<script>&", "\x00\t\n\u2028", "invalid \xff UTF-8"} {
		var expected, actual bytes.Buffer
		require.NoError(t, json.NewEncoder(&expected).Encode(api.Device{Name: name}))

		require.NoError(t, jsonCodec{}.MarshalWrite(&actual, api.Device{Name: name}))

		assert.Equal(t, expected.String(), actual.String())
	}
}
