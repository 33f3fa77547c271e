// Package apperror defines the failures that the API reports to its clients.
package apperror

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// Error is a failure whose fields are safe to send to the client. Any other
// error is logged and reported as Internal.
type Error struct {
	Code       Code
	Message    string
	Field      string
	Limit      int
	Line       int
	ResourceID *uuid.UUID
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidInput returns an InvalidInput error that names the refused field.
func NewInvalidInput(field, reason string) *Error {
	return &Error{Code: InvalidInput, Field: field, Message: field + " " + reason}
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}
