package provider

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
)

// ErrObjectNotFound reports a path that holds no object.
var ErrObjectNotFound = errors.New("object not found")

// ObjectStore stores recordings.
type ObjectStore interface {
	// PutObject stores the content at path, replacing any object there.
	PutObject(ctx context.Context, path string, content io.ReadSeeker) error
	// OpenObject returns a reader that fetches only the ranges that are read.
	OpenObject(ctx context.Context, path string) (io.ReadSeekCloser, error)
	// DeleteObjects removes every object under prefix, which ends in a slash.
	DeleteObjects(ctx context.Context, prefix string) error
}

// BuildUserPrefix returns the prefix of all of a user's objects.
func BuildUserPrefix(userID uuid.UUID) string {
	return fmt.Sprintf("users/%s/", userID)
}

// BuildCallPrefix returns the prefix of all of a call's objects.
func BuildCallPrefix(userID, callID uuid.UUID) string {
	return fmt.Sprintf("%scalls/%s/", BuildUserPrefix(userID), callID)
}

// BuildPartPath returns the path of a recording part under a call's prefix.
func BuildPartPath(callPrefix string, partIndex int) string {
	return fmt.Sprintf("%sparts/%05d.wav", callPrefix, partIndex)
}
