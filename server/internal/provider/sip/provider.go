// Package sip implements provider.CallProvider: it bridges the WebRTC audio of
// the rep's phone to a SIP trunk and records both sides.
package sip

import (
	"context"
	"errors"
	"sync"

	"ringside/server/internal/media"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

var errShutDown = errors.New("call provider is shut down")

// Provider places calls through one SIP trunk.
type Provider struct {
	config Config
	timing Timing
	store  provider.ObjectStore
	notice []byte
	engine *media.Engine
	trunk  *trunk

	// ctx bounds the work that outlives a call: uploads, CANCEL and BYE.
	ctx            context.Context
	cancel         context.CancelFunc
	callGroup      sync.WaitGroup
	keepAliveGroup sync.WaitGroup

	mutex      sync.Mutex
	calls      map[string]*call
	isShutDown bool
}

var _ provider.CallProvider = (*Provider)(nil)

// New opens the media and SIP ports. It does not wait for the trunk.
func New(config Config, timing Timing, store provider.ObjectStore) (*Provider, error) {
	notice, err := loadNotice(config.NoticeFile)
	if err := errors.Join(config.validate(), err); err != nil {
		return nil, err
	}
	p := &Provider{config: config, timing: timing, store: store, notice: notice, calls: map[string]*call{}}
	if p.engine, err = media.NewEngine(config.Media); err != nil {
		return nil, err
	}
	if p.trunk, err = openTrunk(config, p.handleRequest); err != nil {
		return nil, errors.Join(err, p.engine.Close())
	}
	p.ctx, p.cancel = context.WithCancel(context.Background())
	p.keepAliveGroup.Go(func() { p.trunk.sendKeepAlives(p.ctx, timing.KeepAliveInterval) })
	return p, nil
}

// Shutdown hangs up the remaining calls, waits until ctx ends for their uploads
// and BYE requests, and closes the ports.
func (p *Provider) Shutdown(ctx context.Context) error {
	p.mutex.Lock()
	p.isShutDown = true
	for _, call := range p.calls {
		call.end(provider.CallEnd{Reason: model.EndConnectionLost})
	}
	p.mutex.Unlock()

	defer context.AfterFunc(ctx, p.cancel)()
	p.callGroup.Wait()
	p.cancel()
	p.keepAliveGroup.Wait()
	return errors.Join(p.trunk.close(), p.engine.Close())
}

// DialNumber implements provider.CallProvider.
func (p *Provider) DialNumber(ctx context.Context, request provider.DialRequest) (provider.DialResult, error) {
	if !e164Pattern.MatchString(request.PhoneE164) {
		return provider.DialResult{}, errors.New("PhoneE164 is not an E.164 number")
	}
	if err := validateDigits(request.Extension); err != nil {
		return provider.DialResult{}, err
	}
	call, err := p.newCall(ctx, request)
	if err != nil {
		return provider.DialResult{}, err
	}
	answerSDP, err := call.session.AnswerOffer(ctx, request.OfferSDP)
	if err == nil {
		err = p.startCall(call)
	}
	if err != nil {
		call.closeMedia()
		call.recorder.Discard()
		return provider.DialResult{}, err
	}
	return provider.DialResult{ProviderCallID: call.id, AnswerSDP: answerSDP}, nil
}

func (p *Provider) startCall(call *call) error {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if p.isShutDown {
		return errShutDown
	}
	p.calls[call.id] = call
	p.callGroup.Go(func() {
		call.run(p.ctx)
		p.mutex.Lock()
		defer p.mutex.Unlock()
		delete(p.calls, call.id)
	})
	return nil
}

// findCall also returns a call that has ended and still awaits its BYE response.
func (p *Provider) findCall(providerCallID string) *call {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.calls[providerCallID]
}

func (p *Provider) runCommand(providerCallID string, command func(*call) error) error {
	call := p.findCall(providerCallID)
	if call == nil || call.ctx.Err() != nil {
		return provider.ErrCallNotFound
	}
	return command(call)
}

// HangUpCall implements provider.CallProvider.
func (p *Provider) HangUpCall(_ context.Context, providerCallID string, reason model.EndReason) error {
	return p.runCommand(providerCallID, func(call *call) error {
		call.end(provider.CallEnd{Reason: reason})
		return nil
	})
}

// HangUpDialog implements provider.CallProvider.
func (p *Provider) HangUpDialog(ctx context.Context, encodedDialog []byte) error {
	dialog, err := decodeDialog(encodedDialog)
	if err != nil {
		return err
	}
	return p.trunk.sendBye(ctx, dialog)
}

// SendDigits implements provider.CallProvider. It returns once they are queued.
func (p *Provider) SendDigits(_ context.Context, providerCallID, digits string) error {
	return p.runCommand(providerCallID, func(call *call) error { return call.queueDigits(digits) })
}

// RestartMedia implements provider.CallProvider.
func (p *Provider) RestartMedia(ctx context.Context, providerCallID, offerSDP string) (answerSDP string, err error) {
	err = p.runCommand(providerCallID, func(call *call) error {
		answerSDP, err = call.session.AnswerOffer(ctx, offerSDP)
		return err
	})
	if errors.Is(err, media.ErrSessionClosed) {
		return "", provider.ErrCallNotFound
	}
	return answerSDP, err
}

// PlayNotice implements provider.CallProvider. It returns once it is queued.
func (p *Provider) PlayNotice(_ context.Context, providerCallID string) error {
	return p.runCommand(providerCallID, (*call).queueNotice)
}

// DiscardRecording implements provider.CallProvider.
func (p *Provider) DiscardRecording(_ context.Context, providerCallID string) error {
	return p.runCommand(providerCallID, (*call).discardRecording)
}
