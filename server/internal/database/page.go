package database

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
)

// PageRequest selects one page of a list. An empty Cursor selects the first.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// TimePosition is a row's position in a list that is sorted by time and ID.
type TimePosition struct {
	Time time.Time `json:"t"`
	ID   uuid.UUID `json:"id"`
}

// FindNewestFirst returns a page of query, sorted by timeColumn and idColumn,
// descending. The column names must be constants.
func FindNewestFirst[T any](
	query *gorm.DB, request PageRequest, timeColumn, idColumn string, getPosition func(T) TimePosition,
) (Page[T], error) {
	if request.Cursor != "" {
		position, err := DecodeCursor[TimePosition](request.Cursor)
		if err != nil {
			return Page[T]{}, err
		}
		query = query.Where("("+timeColumn+", "+idColumn+") < (?, ?)", position.Time, position.ID)
	}
	return FindPage(query.Order(timeColumn+" DESC, "+idColumn+" DESC"), request.Limit, getPosition)
}

// FindPage returns up to limit rows of a sorted query, and encodes the position
// of the last one as the cursor when more rows follow.
func FindPage[T, Position any](query *gorm.DB, limit int, getPosition func(T) Position) (Page[T], error) {
	var rows []T
	if err := query.Limit(limit + 1).Find(&rows).Error; err != nil {
		return Page[T]{}, err
	}
	if len(rows) <= limit {
		return Page[T]{Items: rows}, nil
	}
	position, err := json.Marshal(getPosition(rows[limit-1]))
	if err != nil {
		return Page[T]{}, err
	}
	return Page[T]{Items: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(position))}, nil
}

// DecodeCursor returns the position that FindPage encoded.
func DecodeCursor[Position any](cursor string) (Position, error) {
	var position Position
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || ContainsEncodedNUL(encoded) || json.Unmarshal(encoded, &position) != nil {
		return position, apperror.NewInvalidInput("cursor", "is not a nextCursor of this list")
	}
	return position, nil
}
