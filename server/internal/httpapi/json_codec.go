package httpapi

import (
	"io"

	"github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

func init() { runtime.SetJSONCodec(jsonCodec{}) }

// jsonCodec makes the generated handlers encode replies with go-json, which is faster than encoding/json.
type jsonCodec struct{}

func (jsonCodec) Marshal(value any) ([]byte, error) { return json.Marshal(value) }

func (jsonCodec) Unmarshal(data []byte, target any) error { return json.Unmarshal(data, target) }

func (jsonCodec) MarshalWrite(writer io.Writer, value any) error {
	return json.NewEncoder(writer).Encode(value)
}

func (jsonCodec) UnmarshalRead(reader io.Reader, target any) error {
	return json.NewDecoder(reader).Decode(target)
}
