package httpapi

import (
	"time"
	_ "time/tzdata" // The host may lack the zone database.

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
)

// convertSlice never returns nil, so that an empty list is [] in JSON.
func convertSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// convertEnum converts an optional value between two string enums.
func convertEnum[To, From ~string](value *From) *To {
	if value == nil {
		return nil
	}
	return new(To(*value))
}

func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

func getValueOrZero[T any](pointer *T) T {
	if pointer == nil {
		var zero T
		return zero
	}
	return *pointer
}

// newPageRequest relies on request validation, which fills in the default limit.
func newPageRequest(cursor *string, limit *int) database.PageRequest {
	return database.PageRequest{Cursor: getValueOrZero(cursor), Limit: *limit}
}

func parseTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, apperror.NewInvalidInput("timeZone", "must be an IANA time zone")
	}
	return location, nil
}
