package calls

import (
	"context"
	"maps"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/telemetry"
)

// eventBufferSize holds every event of a call of two hours, which has up to 480
// parts, so a database outage of any length overflows nothing.
const eventBufferSize = 1024

// liveCall is a call that this instance carries, from the dial until its last
// event is stored.
type liveCall struct {
	id        uuid.UUID
	ownerID   uuid.UUID
	timeLimit time.Duration
	events    chan timedEvent
	// ctx ends when the call is abandoned, which leaves it to orphan recovery.
	ctx     context.Context
	abandon context.CancelFunc
	// answered closes when the provider reports the answer.
	answered   chan struct{}
	answerOnce sync.Once
	// done closes when the call leaves the registry.
	done chan struct{}

	providerCallID   atomic.Pointer[string]
	hangUpSeenAt     atomic.Pointer[time.Time]
	hasEnded         atomic.Bool
	isNoticeReported atomic.Bool
	isDiscarded      atomic.Bool
}

func (c *liveCall) setProviderCallID(providerCallID string) {
	c.providerCallID.Store(&providerCallID)
}

// getProviderCallID returns false until the provider has accepted the call.
func (c *liveCall) getProviderCallID() (string, bool) {
	providerCallID := c.providerCallID.Load()
	if providerCallID == nil {
		return "", false
	}
	return *providerCallID, true
}

// liveCallRegistry holds the calls of this instance. Its zero value is empty.
type liveCallRegistry struct {
	mutex      sync.Mutex
	calls      map[uuid.UUID]*liveCall
	isDraining bool
}

func (r *liveCallRegistry) addCall(call model.Call, maxCallCount int) (*liveCall, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isDraining {
		return nil, apperror.New(apperror.Unavailable, "this instance is shutting down and takes no new calls")
	}
	if len(r.calls) >= maxCallCount {
		return nil, newLimitError(apperror.CapacityReached, maxCallCount, "live calls")
	}
	live := &liveCall{
		id: call.ID, ownerID: call.OwnerID, timeLimit: time.Duration(call.TimeLimitSec) * time.Second,
		events: make(chan timedEvent, eventBufferSize), answered: make(chan struct{}), done: make(chan struct{}),
	}
	live.ctx, live.abandon = context.WithCancel(telemetry.AddLogAttribute(context.Background(), "call_id", call.ID.String()))
	if r.calls == nil {
		r.calls = map[uuid.UUID]*liveCall{}
	}
	r.calls[call.ID] = live
	telemetry.LiveCalls.Inc()
	return live, nil
}

func (r *liveCallRegistry) removeCall(live *liveCall) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.calls, live.id)
	telemetry.LiveCalls.Dec()
	live.abandon()
	close(live.done)
}

// findCall returns nil when this instance does not carry the call.
func (r *liveCallRegistry) findCall(callID uuid.UUID) *liveCall {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.calls[callID]
}

func (r *liveCallRegistry) listCalls() []*liveCall {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Values(r.calls))
}

func (r *liveCallRegistry) startDraining() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isDraining = true
}

// IsDraining reports whether this instance refuses new calls.
func (s *Service) IsDraining() bool {
	s.liveCalls.mutex.Lock()
	defer s.liveCalls.mutex.Unlock()
	return s.liveCalls.isDraining
}
