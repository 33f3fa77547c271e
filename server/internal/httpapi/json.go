package httpapi

import (
	"encoding/json"
	"io"

	gojson "github.com/goccy/go-json"
	"github.com/oapi-codegen/runtime"
)

// The codec is process-wide. Setting it here gives every entry point and test the same one.
func init() {
	runtime.SetJSONCodec(responseCodec{})
}

// responseCodec writes responses with go-json, which takes half the time for a
// long transcript or a team's benchmarks. Input is left to encoding/json.
type responseCodec struct{ runtime.StdJSONCodec }

func (responseCodec) MarshalWrite(writer io.Writer, value any) error {
	return gojson.NewEncoder(writer).Encode(value)
}

func (responseCodec) UnmarshalRead(reader io.Reader, value any) error {
	return json.NewDecoder(reader).Decode(value)
}
