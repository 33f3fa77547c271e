package fake

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"ringside/server/dev/fake/script"
	"ringside/server/internal/media"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

// CallTiming is the timer on which a scripted call runs. Its zero value answers
// and finishes the notice at once.
type CallTiming struct {
	AnswerDelay    time.Duration
	NoticeDuration time.Duration
	// RingTimeout is how long an unanswered call rings.
	RingTimeout time.Duration
}

// DevelopmentCallTiming finishes the notice within 2 s of the dial.
var DevelopmentCallTiming = CallTiming{
	AnswerDelay: 500 * time.Millisecond, NoticeDuration: 1400 * time.Millisecond, RingTimeout: 4 * time.Second,
}

// CallProvider replaces the contact's side of a call with the script that the
// dialled number selects. The rep's side is the production WebRTC session.
type CallProvider struct {
	Behavior
	Engine *media.Engine
	Store  provider.ObjectStore
	Timing CallTiming

	scripts sync.Map
	calls   sync.Map

	historyMutex sync.Mutex
	history      CallHistory
}

// CallHistory is what a CallProvider has been asked to do.
type CallHistory struct {
	SentDigits      []string
	EndedCallCount  int
	HungUpDialogIDs []string
}

// SetScript makes phoneE164 select callScript.
func (p *CallProvider) SetScript(phoneE164 string, callScript script.Script) {
	p.scripts.Store(phoneE164, callScript)
}

// GetHistory returns a copy of the history.
func (p *CallProvider) GetHistory() (history CallHistory) {
	p.updateHistory(func(current *CallHistory) {
		history = CallHistory{slices.Clone(current.SentDigits), current.EndedCallCount, slices.Clone(current.HungUpDialogIDs)}
	})
	return history
}

func (p *CallProvider) updateHistory(update func(*CallHistory)) {
	p.historyMutex.Lock()
	defer p.historyMutex.Unlock()
	update(&p.history)
}

func (p *CallProvider) findScript(phoneE164 string) script.Script {
	if registered, isRegistered := p.scripts.Load(phoneE164); isRegistered {
		return registered.(script.Script)
	}
	return script.Find(phoneE164)
}

// DialNumber implements provider.CallProvider.
func (p *CallProvider) DialNumber(ctx context.Context, request provider.DialRequest) (provider.DialResult, error) {
	if err := p.simulateRequest(ctx); err != nil {
		return provider.DialResult{}, err
	}
	callScript := p.findScript(request.PhoneE164)
	if callScript.IsUnreachable {
		return provider.DialResult{}, ErrRefused
	}
	session := p.Engine.NewSession(func(media.Frame) {})
	answerSDP, err := session.AnswerOffer(ctx, request.OfferSDP)
	if err != nil {
		return provider.DialResult{}, err
	}
	call := &scriptedCall{
		id: "fake-" + uuid.NewString(), request: request, script: callScript, parts: callScript.SplitIntoParts(),
		session: session, store: p.Store, timing: p.Timing,
		hangUps: make(chan model.EndReason, 1), noticeRequests: make(chan struct{}, 1),
	}
	p.calls.Store(call.id, call)
	go func() {
		reason := call.runUntilHangUp()
		p.calls.Delete(call.id)
		p.updateHistory(func(history *CallHistory) { history.EndedCallCount++ })
		call.finishCall(reason)
	}()
	return provider.DialResult{ProviderCallID: call.id, AnswerSDP: answerSDP}, nil
}

func (p *CallProvider) withCall(providerCallID string, use func(*scriptedCall)) error {
	call, isFound := p.calls.Load(providerCallID)
	if !isFound {
		return provider.ErrCallNotFound
	}
	use(call.(*scriptedCall))
	return nil
}

// HangUpCall implements provider.CallProvider.
func (p *CallProvider) HangUpCall(_ context.Context, providerCallID string, reason model.EndReason) error {
	return p.withCall(providerCallID, func(call *scriptedCall) { sendIfEmpty(call.hangUps, reason) })
}

// HangUpDialog implements provider.CallProvider. The dialog is the provider call ID.
func (p *CallProvider) HangUpDialog(_ context.Context, dialog []byte) error {
	p.updateHistory(func(history *CallHistory) { history.HungUpDialogIDs = append(history.HungUpDialogIDs, string(dialog)) })
	return nil
}

// SendDigits implements provider.CallProvider.
func (p *CallProvider) SendDigits(_ context.Context, providerCallID, digits string) error {
	return p.withCall(providerCallID, func(*scriptedCall) {
		p.updateHistory(func(history *CallHistory) { history.SentDigits = append(history.SentDigits, digits) })
	})
}

// RestartMedia implements provider.CallProvider.
func (p *CallProvider) RestartMedia(ctx context.Context, providerCallID, offerSDP string) (string, error) {
	var session *media.Session
	if err := p.withCall(providerCallID, func(call *scriptedCall) { session = call.session }); err != nil {
		return "", err
	}
	return session.AnswerOffer(ctx, offerSDP)
}

// PlayNotice implements provider.CallProvider.
func (p *CallProvider) PlayNotice(_ context.Context, providerCallID string) error {
	return p.withCall(providerCallID, func(call *scriptedCall) { sendIfEmpty(call.noticeRequests, struct{}{}) })
}

// DiscardRecording implements provider.CallProvider.
func (p *CallProvider) DiscardRecording(_ context.Context, providerCallID string) error {
	return p.withCall(providerCallID, func(call *scriptedCall) { call.isDiscarded.Store(true) })
}

func sendIfEmpty[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}
