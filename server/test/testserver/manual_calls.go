package testserver

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake"
	"ringside/server/dev/fake/script"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const manualDialogue = `
rep 19300: What slows your team down?
contact 19300: We plan every route by hand.
rep 19300: How much does that cost you?
contact 19300: About six thousand a month.`

// ManualProvider is a CallProvider that reports only the events that a test
// sends. It serves one dial at a time.
type ManualProvider struct {
	provider.CallProvider
	dials chan provider.DialRequest
}

// UseManualProvider is the Option that StartManualCall requires.
func UseManualProvider(config *Config) {
	config.CallProvider = &ManualProvider{CallProvider: config.CallProvider, dials: make(chan provider.DialRequest, 1)}
}

// DialNumber implements provider.CallProvider.
func (p *ManualProvider) DialNumber(_ context.Context, request provider.DialRequest) (provider.DialResult, error) {
	p.dials <- request
	return provider.DialResult{ProviderCallID: uuid.NewString(), AnswerSDP: "v=0"}, nil
}

// ManualCall is a call of ManualProvider. Its recording has four parts with
// one segment each. The parts start every 20 s.
type ManualCall struct {
	ID      uuid.UUID
	Parts   []script.Part
	request provider.DialRequest
	store   provider.ObjectStore
	t       testing.TB
}

// StartManualCall returns a call that is dialing.
func (c *Client) StartManualCall() *ManualCall {
	c.T.Helper()
	call := &ManualCall{ID: c.StartCall(script.NumberDiscovery), store: c.Server.ObjectStore, t: c.T}
	call.request = <-c.Server.CallProvider.(*ManualProvider).dials
	call.Parts = script.Script{Segments: script.ParseDialogue(manualDialogue)}.SplitIntoParts()
	// A shutdown waits for a call that has not ended, and for its parts.
	c.T.Cleanup(func() { call.SendEvent(provider.CallEvent{Type: provider.EventEnded}) })
	return call
}

// SendEvent reports event to the server.
func (c *ManualCall) SendEvent(event provider.CallEvent) {
	c.request.OnEvent(event)
}

// SendEvents reports events that carry no data.
func (c *ManualCall) SendEvents(eventTypes ...provider.CallEventType) {
	for _, eventType := range eventTypes {
		c.SendEvent(provider.CallEvent{Type: eventType})
	}
}

// UploadPart stores a part and returns its event.
func (c *ManualCall) UploadPart(index int) provider.CallEvent {
	c.t.Helper()
	part, path := c.Parts[index], provider.BuildPartPath(c.request.StoragePrefix, index)
	require.NoError(c.t, fake.StorePart(c.t.Context(), c.store, path, script.Script{}, part))
	recorded := provider.RecordedPart{Index: index, StartMs: part.StartMs, DurationMs: part.EndMs - part.StartMs}
	return provider.CallEvent{Type: provider.EventPartRecorded, Part: recorded}
}

// SendParts uploads and reports parts.
func (c *ManualCall) SendParts(indexes ...int) {
	c.t.Helper()
	for _, index := range indexes {
		c.SendEvent(c.UploadPart(index))
	}
}

// BuildEndEvent returns the end of the fully recorded call.
func (c *ManualCall) BuildEndEvent() provider.CallEvent {
	return provider.CallEvent{Type: provider.EventEnded, End: provider.CallEnd{
		Reason: model.EndHangup, DurationMs: 85_000, WasAnswered: true, WasNoticePlayed: true, PartCount: len(c.Parts),
	}}
}
