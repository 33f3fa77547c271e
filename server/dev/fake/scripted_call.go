package fake

import (
	"context"
	"sync/atomic"
	"time"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/media"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const (
	tickInterval     = 100 * time.Millisecond
	activityInterval = time.Second
	mediaLossTimeout = 20 * time.Second
)

// scriptedCall is one call of CallProvider. One goroutine reports all its events.
type scriptedCall struct {
	id      string
	request provider.DialRequest
	script  script.Script
	parts   []script.Part
	session *media.Session
	store   provider.ObjectStore
	timing  CallTiming

	hangUps        chan model.EndReason
	noticeRequests chan struct{}
	isDiscarded    atomic.Bool

	answeredAt         time.Time
	recordingStartedAt time.Time
	activityReportedAt time.Time
	deliveredPartCount int
	stopAudio          context.CancelFunc
}

func (c *scriptedCall) reportEvent(eventType provider.CallEventType) {
	c.request.OnEvent(provider.CallEvent{Type: eventType})
}

func (c *scriptedCall) runUntilHangUp() model.EndReason {
	ctx, cancel := context.WithCancel(context.Background())
	defer cancel()
	defer c.session.Close()
	go c.hangUpWhenMediaIsLost(ctx)

	c.reportEvent(provider.EventRinging)
	ringDuration := c.timing.AnswerDelay
	if c.script.UnansweredReason != "" {
		ringDuration = c.timing.RingTimeout
	}
	select {
	case <-c.hangUps:
		return model.EndCanceled
	case <-time.After(ringDuration):
	}
	if c.script.UnansweredReason != "" {
		return c.script.UnansweredReason
	}
	c.answeredAt = time.Now()
	c.request.OnEvent(provider.CallEvent{Type: provider.EventAnswered, Dialog: []byte(c.id)})
	if c.request.Extension == "" {
		sendIfEmpty(c.noticeRequests, struct{}{})
	}
	return c.runConversation(ctx)
}

// hangUpWhenMediaIsLost lets a call whose media never connects go on.
func (c *scriptedCall) hangUpWhenMediaIsLost(ctx context.Context) {
	if c.session.WaitUntilConnected(ctx) == nil && c.session.WaitUntilLost(ctx, mediaLossTimeout) == nil {
		sendIfEmpty(c.hangUps, model.EndConnectionLost)
	}
}

func (c *scriptedCall) runConversation(ctx context.Context) model.EndReason {
	ticker := time.NewTicker(tickInterval)
	defer ticker.Stop()
	var noticeFinished <-chan time.Time
	for {
		select {
		case reason := <-c.hangUps:
			return reason
		case <-c.noticeRequests:
			c.reportEvent(provider.EventNoticeStarted)
			c.playAudio(ctx, script.Notice)
			noticeFinished = time.After(c.timing.NoticeDuration)
		case <-noticeFinished:
			c.finishNotice(ctx)
		case <-ticker.C:
			if !c.recordingStartedAt.IsZero() {
				c.reportProgress()
			}
		}
	}
}

func (c *scriptedCall) finishNotice(ctx context.Context) {
	if c.script.IsNoticeMissing {
		c.reportEvent(provider.EventNoticeMissing)
		return
	}
	if c.recordingStartedAt.IsZero() {
		c.recordingStartedAt = time.Now()
	}
	c.reportEvent(provider.EventNoticePlayed)
	c.playAudio(ctx, c.script.ExtractAudio(model.SpeakerContact, c.getPositionMs(), c.script.GetDurationMs()))
}

// playAudio replaces what the rep hears.
func (c *scriptedCall) playAudio(ctx context.Context, audio []byte) {
	if c.stopAudio != nil {
		c.stopAudio()
	}
	ctx, c.stopAudio = context.WithCancel(ctx)
	go func() {
		// The only error is the cancellation of ctx.
		_ = media.PlayAudio(ctx, audio, func(frame media.Frame) error {
			c.session.WriteFrame(frame)
			return nil
		})
	}()
}

func (c *scriptedCall) getPositionMs() int {
	return min(int(time.Since(c.recordingStartedAt).Milliseconds())*max(c.script.Speed, 1), c.script.GetDurationMs())
}

// reportProgress holds back the last part, which only the hang-up closes.
func (c *scriptedCall) reportProgress() {
	positionMs := c.getPositionMs()
	for c.deliveredPartCount < len(c.parts)-1 && c.parts[c.deliveredPartCount].EndMs <= positionMs && !c.isDiscarded.Load() {
		c.deliverNextPart()
	}
	if time.Since(c.activityReportedAt) >= activityInterval {
		c.activityReportedAt = time.Now()
		activity := measureActivity(c.script.Segments, positionMs)
		c.request.OnEvent(provider.CallEvent{Type: provider.EventSpeechActivity, Activity: activity})
	}
}

// finishCall reports the whole script as recorded, however early the hang-up came.
func (c *scriptedCall) finishCall(reason model.EndReason) {
	end := provider.CallEnd{
		Reason: reason, WasAnswered: !c.answeredAt.IsZero(), WasNoticePlayed: !c.recordingStartedAt.IsZero(),
		PartCount: c.deliveredPartCount,
	}
	if end.WasAnswered {
		end.DurationMs = int(time.Since(c.answeredAt).Milliseconds())
	}
	if end.WasNoticePlayed && !c.isDiscarded.Load() {
		end.DurationMs, end.PartCount = c.script.GetDurationMs(), len(c.parts)
	}
	c.request.OnEvent(provider.CallEvent{Type: provider.EventEnded, End: end})
	for c.deliveredPartCount < end.PartCount {
		c.deliverNextPart()
	}
}

func measureActivity(segments []model.Segment, positionMs int) provider.SpeechActivity {
	var activity provider.SpeechActivity
	for _, segment := range segments {
		spokenMs := min(segment.EndMs, positionMs) - segment.StartMs
		switch {
		case spokenMs <= 0:
		case segment.Speaker == model.SpeakerRep:
			activity.RepMs += spokenMs
			activity.MonologueMs += spokenMs
		default:
			activity.ContactMs += spokenMs
			activity.MonologueMs = 0
		}
	}
	return activity
}
