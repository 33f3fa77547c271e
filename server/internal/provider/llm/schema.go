package llm

import (
	"encoding/json"
	"fmt"
	"slices"
)

// schema is the subset of JSON Schema that every server enforces: required
// fields, plain strings, enums, bounded integers and bounded arrays.
type schema struct {
	Type                 string   `json:"type"`
	Enum                 any      `json:"enum,omitempty"`
	Minimum              *int     `json:"minimum,omitempty"`
	Maximum              *int     `json:"maximum,omitempty"`
	Items                *schema  `json:"items,omitempty"`
	MaxItems             int      `json:"maxItems,omitempty"`
	Properties           fields   `json:"properties,omitempty"`
	Required             []string `json:"required,omitempty"`
	AdditionalProperties *bool    `json:"additionalProperties,omitempty"`
}

type field struct {
	name   string
	schema schema
}

// fields keeps its order in JSON, because a model writes the fields in the
// schema's order and must choose its evidence before it comments on it.
type fields []field

var (
	textSchema  = schema{Type: "string"}
	scoreSchema = schema{Type: "integer", Minimum: new(0), Maximum: new(100)}
	indexSchema = schema{Type: "integer", Minimum: new(0), Maximum: new(99_999)}
)

func newEnumSchema[T ~string](values []T) schema {
	return schema{Type: "string", Enum: values}
}

func newArraySchema(items schema, maxItems int) schema {
	return schema{Type: "array", Items: &items, MaxItems: maxItems}
}

func newObjectSchema(properties ...field) schema {
	object := schema{Type: "object", Properties: properties, AdditionalProperties: new(false)}
	for _, property := range properties {
		object.Required = append(object.Required, property.name)
	}
	return object
}

// MarshalJSON implements json.Marshaler.
func (f fields) MarshalJSON() ([]byte, error) {
	encoded := []byte("{")
	for index, property := range f {
		value, err := json.Marshal(property.schema)
		if err != nil {
			return nil, err
		}
		if index > 0 {
			encoded = append(encoded, ',')
		}
		encoded = fmt.Appendf(encoded, "%q:%s", property.name, value)
	}
	return append(encoded, '}'), nil
}

// isComplete reports whether value holds every required field. Bounds are left
// to the feature packages, which clamp and trim.
func (s schema) isComplete(value any) bool {
	switch typed := value.(type) {
	case map[string]any:
		return !slices.ContainsFunc(s.Properties, func(f field) bool { return !f.schema.isComplete(typed[f.name]) })
	case []any:
		return s.Items != nil && !slices.ContainsFunc(typed, func(item any) bool { return !s.Items.isComplete(item) })
	default:
		return value != nil
	}
}
