// Package synclist collects what other goroutines report to a test.
package synclist

import (
	"slices"
	"sync"
	"testing"

	"ringside/server/test/testenv"
)

// List is a slice that goroutines share. Its zero value is empty.
type List[T any] struct {
	mutex sync.Mutex
	items []T
}

// Add appends item.
func (l *List[T]) Add(item T) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.items = append(l.items, item)
}

// Filter returns a copy of the matching items.
func (l *List[T]) Filter(matches func(T) bool) []T {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(l.items), func(item T) bool { return !matches(item) })
}

// GetAll returns a copy of the items.
func (l *List[T]) GetAll() []T {
	return l.Filter(func(T) bool { return true })
}

// WaitForItems returns the matching items once there are at least count.
func (l *List[T]) WaitForItems(t *testing.T, description string, count int, matches func(T) bool) []T {
	t.Helper()
	testenv.WaitUntil(t, description, func() bool { return len(l.Filter(matches)) >= count })
	return l.Filter(matches)
}
