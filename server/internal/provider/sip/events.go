package sip

import (
	"sync"

	"ringside/server/internal/provider"
)

// eventEmitter delivers a call's events one at a time, and after EventEnded
// only EventPartRecorded.
type eventEmitter struct {
	mutex    sync.Mutex
	onEvent  func(provider.CallEvent)
	hasEnded bool
}

func (e *eventEmitter) emit(event provider.CallEvent) {
	e.mutex.Lock()
	defer e.mutex.Unlock()
	if e.hasEnded && event.Type != provider.EventPartRecorded {
		return
	}
	e.hasEnded = e.hasEnded || event.Type == provider.EventEnded
	e.onEvent(event)
}
