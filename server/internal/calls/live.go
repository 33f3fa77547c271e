package calls

import (
	"context"
	"log/slog"
	"time"

	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/realtime"
	"ringside/server/internal/scoring"
)

const (
	writeTimeout    = 10 * time.Second
	writeRetryDelay = 500 * time.Millisecond
	// writeRetryLimit is how long one event is retried before the call is abandoned.
	writeRetryLimit = 30 * time.Minute
)

// receiveEvent runs on the provider's goroutine and never blocks.
func (s *Service) receiveEvent(live *liveCall, event provider.CallEvent) {
	switch event.Type {
	case provider.EventSpeechActivity:
		s.publishTalkTime(live, event.Activity)
		return
	case provider.EventAnswered:
		live.answerOnce.Do(func() { close(live.answered) })
	case provider.EventNoticePlayed:
		live.isNoticeReported.Store(true)
	case provider.EventEnded:
		live.hasEnded.Store(true)
	}
	select {
	case live.events <- timedEvent{event, s.Clock.Now()}:
	default:
		slog.ErrorContext(live.ctx, "event buffer is full; abandoning the call", "event", event.Type)
		live.abandon()
	}
}

func (s *Service) publishTalkTime(live *liveCall, activity provider.SpeechActivity) {
	s.Events.Publish(realtime.Event{Type: realtime.TalkTimeChanged, CallID: &live.id, TalkTime: &realtime.TalkTime{
		RepMs: activity.RepMs, ContactMs: activity.ContactMs, MonologueMs: activity.MonologueMs,
		IsLongMonologue: isLongMonologue(activity.MonologueMs),
	}}, live.ownerID)
}

func isLongMonologue(monologueMs int) bool {
	return scoring.MeasureTargetDistance(scoring.LongestMonologueSec, float64(monologueMs)/1000) > 0
}

// carryCall stores the call's events in order, and then releases its lease.
func (s *Service) carryCall(live *liveCall) {
	defer s.liveCalls.removeCall(live)
	go s.enforceTimeLimit(live)
	if !s.storeEvents(live) {
		s.hangUpProviderCall(live, model.EndConnectionLost)
		return
	}
	retryWrite(live.ctx, func(ctx context.Context) error { return s.releaseLease(ctx, live.ownerID, live.id) })
}

// storeEvents returns true once the end and every part are stored, or the parts
// are overdue. It returns false when the call was abandoned.
func (s *Service) storeEvents(live *liveCall) bool {
	var partsOverdue <-chan time.Time
	var end *provider.CallEnd
	reportedParts := map[int]bool{}
	for end == nil || len(reportedParts) < end.PartCount {
		select {
		case <-live.ctx.Done():
			return false
		case <-partsOverdue:
			if len(live.events) == 0 {
				return true
			}
			partsOverdue = time.After(writeRetryDelay)
		case event := <-live.events:
			if !retryWrite(live.ctx, func(ctx context.Context) error { return s.storeEvent(ctx, live.ownerID, live.id, event) }) {
				return false
			}
			switch event.Type {
			case provider.EventPartRecorded:
				reportedParts[event.Part.Index] = true
			case provider.EventNoticeMissing:
				s.pollCall(live.ctx, live)
			case provider.EventEnded:
				end, partsOverdue = &event.End, time.After(s.Settings.LatePartTimeout)
			}
		}
	}
	return true
}

// retryWrite repeats an idempotent write through a database outage, and reports
// whether it succeeded.
func retryWrite(ctx context.Context, write func(context.Context) error) bool {
	ctx, cancel := context.WithTimeout(ctx, writeRetryLimit)
	defer cancel()
	for attempt := 1; ; attempt++ {
		attemptContext, cancelAttempt := context.WithTimeout(ctx, writeTimeout)
		err := write(attemptContext)
		cancelAttempt()
		if err == nil {
			return true
		}
		if attempt == 1 {
			slog.WarnContext(ctx, "call write failed; retrying", "error", err)
		}
		select {
		case <-ctx.Done():
			slog.ErrorContext(ctx, "call write abandoned", "attempt_count", attempt, "error", err)
			return false
		case <-time.After(writeRetryDelay):
		}
	}
}

// enforceTimeLimit needs no database, so the limit also holds during an outage.
func (s *Service) enforceTimeLimit(live *liveCall) {
	select {
	case <-live.answered:
	case <-live.done:
		return
	}
	timer := s.Clock.NewTimer(live.timeLimit)
	defer timer.Stop()
	select {
	case <-timer.Chan():
		s.hangUpProviderCall(live, model.EndTimeLimit)
	case <-live.done:
	}
}
