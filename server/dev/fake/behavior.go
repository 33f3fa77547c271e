// Package fake holds the stand-ins for the providers, for development and tests.
package fake

import (
	"context"
	"errors"
	"sync"
	"time"
)

// Failure is a way in which a fake fails.
type Failure string

// The failures.
const (
	FailureNone    Failure = ""
	FailureTimeout Failure = "timeout"
	FailureRefuse  Failure = "refuse"
	FailureError   Failure = "error"
)

// Errors of a failing fake.
var (
	ErrRefused = errors.New("fake: connection refused")
	ErrFailed  = errors.New("fake: request failed")
)

// Behavior is the delay and failure of a fake. Its zero value succeeds at once.
type Behavior struct {
	mutex        sync.Mutex
	delay        time.Duration
	failure      Failure
	requestCount int
}

// SetDelay sets how long each request takes.
func (b *Behavior) SetDelay(delay time.Duration) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.delay = delay
}

// SetFailure sets how later requests fail.
func (b *Behavior) SetFailure(failure Failure) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.failure = failure
}

// GetRequestCount returns the number of requests that have started.
func (b *Behavior) GetRequestCount() int {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.requestCount
}

// simulateRequest waits for the delay and returns the configured failure.
func (b *Behavior) simulateRequest(ctx context.Context) error {
	b.mutex.Lock()
	b.requestCount++
	delay, failure := b.delay, b.failure
	b.mutex.Unlock()

	if failure == FailureRefuse {
		return ErrRefused
	}
	elapsed := time.After(delay)
	if failure == FailureTimeout {
		elapsed = nil
	}
	select {
	case <-ctx.Done():
		return ctx.Err()
	case <-elapsed:
	}
	if failure == FailureError {
		return ErrFailed
	}
	return nil
}
