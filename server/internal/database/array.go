package database

import "github.com/jackc/pgx/v5/pgtype"

// NewArray binds values as one PostgreSQL array. GORM would expand a slice.
func NewArray[T any](values []T) pgtype.Array[T] {
	dimension := pgtype.ArrayDimension{Length: int32(len(values)), LowerBound: 1}
	return pgtype.Array[T]{Elements: values, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
