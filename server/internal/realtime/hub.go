package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	subscriberBufferSize = 128
	outboxSize           = 4096
)

var errOutboxFull = errors.New("event outbox is full")

// Hub delivers events to the subscribers of every instance. Local delivery does
// not depend on Redis.
type Hub struct {
	redis      redis.UniversalClient
	channel    string
	instanceID uuid.UUID
	outbox     chan envelope
	// isDroppingEvents is true from a dropped event until one is published.
	isDroppingEvents atomic.Bool

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[chan Event]struct{}
}

type envelope struct {
	InstanceID uuid.UUID   `json:"instanceId"`
	UserIDs    []uuid.UUID `json:"userIds"`
	Event      Event       `json:"event"`
}

// NewHub returns a Hub whose Redis channel name starts with namespace.
func NewHub(redisClient redis.UniversalClient, namespace string) *Hub {
	return &Hub{
		redis:       redisClient,
		channel:     namespace + ":events",
		instanceID:  uuid.New(),
		outbox:      make(chan envelope, outboxSize),
		subscribers: map[uuid.UUID]map[chan Event]struct{}{},
	}
}

// Publish sends event to each user's connected apps, without blocking. Call it
// after the change has committed.
func (h *Hub) Publish(event Event, userIDs ...uuid.UUID) {
	h.deliverEvent(event, userIDs)
	select {
	case h.outbox <- envelope{InstanceID: h.instanceID, UserIDs: userIDs, Event: event}:
	default:
		h.reportDroppedEvent(errOutboxFull)
	}
}

// Subscribe returns the user's events until unsubscribe is called. The channel
// closes when events may have been missed, so that the app reconnects and
// refetches.
func (h *Hub) Subscribe(userID uuid.UUID) (events <-chan Event, unsubscribe func()) {
	subscriber := make(chan Event, subscriberBufferSize)
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[userID] == nil {
		h.subscribers[userID] = map[chan Event]struct{}{}
	}
	h.subscribers[userID][subscriber] = struct{}{}
	return subscriber, func() {
		h.mutex.Lock()
		defer h.mutex.Unlock()
		h.removeSubscriber(userID, subscriber)
	}
}

// Run exchanges events with the other instances until ctx ends, and then closes
// every subscription.
func (h *Hub) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { h.sendEvents(ctx) })
	h.receiveEvents(ctx)
	group.Wait()
	h.removeAllSubscribers()
}

func (h *Hub) sendEvents(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-h.outbox:
			encoded, err := json.Marshal(message)
			if err == nil {
				err = h.redis.Publish(ctx, h.channel, encoded).Err()
			}
			if err == nil {
				h.isDroppingEvents.Store(false)
			} else if ctx.Err() == nil {
				h.reportDroppedEvent(err)
			}
		}
	}
}

// reportDroppedEvent logs once per outage, because each live call has an event
// every second.
func (h *Hub) reportDroppedEvent(err error) {
	if !h.isDroppingEvents.Swap(true) {
		slog.Warn("events are not reaching other instances", "error", err)
	}
}

func (h *Hub) receiveEvents(ctx context.Context) {
	subscription := h.redis.Subscribe(ctx, h.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	isResubscription := false
	for received := range subscription.ChannelWithSubscriptions() {
		switch received := received.(type) {
		case *redis.Subscription:
			if isResubscription {
				h.removeAllSubscribers()
			}
			isResubscription = true
		case *redis.Message:
			var message envelope
			if json.Unmarshal([]byte(received.Payload), &message) == nil && message.InstanceID != h.instanceID {
				h.deliverEvent(message.Event, message.UserIDs)
			}
		}
	}
}

func (h *Hub) deliverEvent(event Event, userIDs []uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, userID := range userIDs {
		for subscriber := range h.subscribers[userID] {
			select {
			case subscriber <- event:
			default:
				h.removeSubscriber(userID, subscriber)
			}
		}
	}
}

func (h *Hub) removeAllSubscribers() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for userID, subscribers := range h.subscribers {
		for subscriber := range subscribers {
			h.removeSubscriber(userID, subscriber)
		}
	}
}

// removeSubscriber requires h.mutex.
func (h *Hub) removeSubscriber(userID uuid.UUID, subscriber chan Event) {
	if _, isSubscribed := h.subscribers[userID][subscriber]; !isSubscribed {
		return
	}
	close(subscriber)
	delete(h.subscribers[userID], subscriber)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}
