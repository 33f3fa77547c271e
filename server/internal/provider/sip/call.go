package sip

import (
	"context"
	"sync"
	"sync/atomic"
	"time"

	"github.com/emiago/sipgo/sip"
	"github.com/google/uuid"

	"ringside/server/internal/media"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/telemetry"
)

const tagLength = 24

// call joins the rep's WebRTC session, the trunk leg and the recorder.
type call struct {
	// id is both the provider call ID and the SIP Call-ID.
	id       string
	localTag string
	request  provider.DialRequest
	timing   Timing
	notice   []byte
	trunk    *trunk
	session  *media.Session
	leg      *trunkLeg
	recorder *media.Recorder
	events   *eventEmitter

	// ctx ends with the call.
	ctx        context.Context
	cancel     context.CancelFunc
	endOnce    sync.Once
	result     provider.CallEnd
	playbacks  chan func()
	audioRoute atomic.Int32

	ringingOnce      sync.Once
	contactHeader    atomic.Pointer[sip.ContactHeader]
	acknowledgedCSeq atomic.Int64
	hasReceivedBye   atomic.Bool

	mutex           sync.Mutex
	answeredAt      time.Time
	isNoticePending bool
	wasNoticePlayed bool
	isDiscarded     bool
}

// newCall keeps the values of ctx, such as log attributes, but not its deadline.
func (p *Provider) newCall(ctx context.Context, request provider.DialRequest) (*call, error) {
	leg, err := openTrunkLeg(p.config)
	if err != nil {
		return nil, err
	}
	c := &call{
		id:        uuid.NewString(),
		localTag:  sip.GenerateTagN(tagLength),
		request:   request,
		timing:    p.timing,
		notice:    p.notice,
		trunk:     p.trunk,
		leg:       leg,
		events:    &eventEmitter{onEvent: request.OnEvent},
		playbacks: make(chan func(), playbackQueueLength),
	}
	c.ctx, c.cancel = context.WithCancel(telemetry.AddLogAttribute(context.WithoutCancel(ctx), "sip_call_id", c.id))
	c.acknowledgedCSeq.Store(-1)
	c.session = p.engine.NewSession(c.relayRepFrame)
	c.recorder = media.NewRecorder(p.ctx, media.RecorderOptions{
		Store:         p.store,
		StoragePrefix: request.StoragePrefix,
		UploadTimeout: p.timing.UploadTimeout,
		OnEvent:       c.events.emit,
	})
	return c, nil
}

// run carries the call from the phone's media to its last upload and BYE.
func (c *call) run(ctx context.Context) {
	var group sync.WaitGroup
	if c.waitForMedia() {
		group.Go(func() { c.runSignaling(ctx) })
		group.Go(func() { c.leg.readFrames(c.relayContactFrame) })
		group.Go(c.runPlaybacks)
		group.Go(c.hangUpWhenPhoneCloses)
		if c.session.WaitUntilLost(c.ctx, c.timing.MediaLossTimeout) == nil {
			c.end(provider.CallEnd{Reason: model.EndConnectionLost})
		}
	}
	c.reportEnd()
	c.closeMedia()
	group.Wait()
	c.recorder.WaitForUploads()
}

// waitForMedia delays dialing, so that nobody answers to silence.
func (c *call) waitForMedia() bool {
	ctx, cancel := context.WithTimeout(c.ctx, c.timing.MediaConnectTimeout)
	defer cancel()
	if c.session.WaitUntilConnected(ctx) != nil {
		c.end(provider.CallEnd{Failure: model.FailureMediaNotConnected})
	}
	return c.ctx.Err() == nil
}

// hangUpWhenPhoneCloses frees the contact's line when the app's hang-up request
// fails, as it does during a database outage.
func (c *call) hangUpWhenPhoneCloses() {
	if c.session.WaitUntilClosedByPhone(c.ctx, c.timing.MediaCloseTimeout) == nil {
		c.end(provider.CallEnd{Reason: model.EndHangup})
	}
}

func (c *call) handleAnswer(d dialog) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.ctx.Err() != nil {
		return
	}
	c.answeredAt = time.Now()
	c.events.emit(provider.CallEvent{Type: provider.EventAnswered, Dialog: d.encode()})
	if c.request.Extension == "" {
		c.markNoticePending()
		c.playbacks <- c.playNotice
	} else {
		c.playbacks <- c.dialExtension
	}
}

// end ends the call. The first result counts.
func (c *call) end(result provider.CallEnd) {
	c.endOnce.Do(func() {
		c.result = result
		c.cancel()
	})
}

func (c *call) reportEnd() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	result := c.result
	result.WasAnswered = !c.answeredAt.IsZero()
	result.WasNoticePlayed = c.wasNoticePlayed
	result.PartCount = c.recorder.Stop()
	if result.WasAnswered {
		result.DurationMs = int(time.Since(c.answeredAt).Milliseconds())
	} else if result.Reason == model.EndHangup {
		result.Reason = model.EndCanceled
	}
	if c.isNoticePending && !c.wasNoticePlayed && !c.isDiscarded {
		c.events.emit(provider.CallEvent{Type: provider.EventNoticeMissing})
	}
	c.events.emit(provider.CallEvent{Type: provider.EventEnded, End: result})
}

func (c *call) closeMedia() {
	c.session.Close()
	// Closing a UDP socket loses nothing.
	_ = c.leg.socket.Close()
}

func (c *call) discardRecording() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isDiscarded = true
	c.recorder.Discard()
	return nil
}
