package sip

import (
	"errors"
	"log/slog"
	"time"

	"ringside/server/internal/media"
	"ringside/server/internal/provider"
)

const (
	playbackQueueLength = 64
	noticeRetryDelay    = 200 * time.Millisecond
)

var (
	errNotAnswered       = errors.New("call is not answered")
	errPlaybackQueueFull = errors.New("playback queue is full")
)

// runPlaybacks plays notices and digits one at a time, since they share the
// trunk leg's RTP stream.
func (c *call) runPlaybacks() {
	for {
		select {
		case play := <-c.playbacks:
			play()
			if c.ctx.Err() == nil {
				c.audioRoute.Store(routeConversation)
			}
		case <-c.ctx.Done():
			return
		}
	}
}

// queuePlayback requires c.mutex.
func (c *call) queuePlayback(play func()) error {
	if c.answeredAt.IsZero() {
		return errNotAnswered
	}
	select {
	case c.playbacks <- play:
		return nil
	default:
		return errPlaybackQueueFull
	}
}

func (c *call) queueDigits(digits string) error {
	if err := validateDigits(digits); err != nil {
		return err
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.queuePlayback(func() { c.playDigits(digits) })
}

func (c *call) playDigits(digits string) {
	c.audioRoute.Store(routeDTMF)
	if err := c.leg.sendDigits(c.ctx, digits); err != nil && c.ctx.Err() == nil {
		slog.WarnContext(c.ctx, "DTMF digits were not sent", "error", err)
	}
}

func (c *call) dialExtension() {
	c.audioRoute.Store(routeConversation)
	if media.Sleep(c.ctx, c.timing.ExtensionDelay) == nil {
		c.playDigits(c.request.Extension)
	}
}

func (c *call) queueNotice() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isNoticePending {
		return nil
	}
	if err := c.queuePlayback(c.playNotice); err != nil {
		return err
	}
	c.markNoticePending()
	return nil
}

// markNoticePending requires c.mutex.
func (c *call) markNoticePending() {
	c.isNoticePending = true
	c.recorder.Pause()
	c.events.emit(provider.CallEvent{Type: provider.EventNoticeStarted})
}

// playNotice starts over whenever a frame cannot be sent, as when the call is
// on hold, so that recording only ever follows a complete notice.
func (c *call) playNotice() {
	for {
		c.audioRoute.Store(routeNotice)
		if media.PlayAudio(c.ctx, c.notice, c.writeNoticeFrame) == nil {
			c.startRecording()
			return
		}
		c.audioRoute.Store(routeListenOnly)
		if media.Sleep(c.ctx, noticeRetryDelay) != nil {
			return
		}
	}
}

func (c *call) writeNoticeFrame(frame media.Frame) error {
	if err := c.leg.writeAudio(frame); err != nil {
		return err
	}
	c.session.WriteFrame(frame)
	return nil
}

func (c *call) startRecording() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.ctx.Err() != nil {
		return
	}
	c.isNoticePending, c.wasNoticePlayed = false, true
	c.recorder.Resume()
	c.events.emit(provider.CallEvent{Type: provider.EventNoticePlayed})
}
