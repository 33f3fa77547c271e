package testserver

import (
	"fmt"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ringside/server/dev/fake/script"
	"ringside/server/dev/softphone"
	"ringside/server/internal/openapi"
	"ringside/server/test/testenv"
)

var registeredScriptCount atomic.Int32

// CallOption changes the request that starts a call.
type CallOption func(*openapi.StartCallInput)

// WithContact links the call to a contact.
func WithContact(contactID uuid.UUID) CallOption {
	return func(input *openapi.StartCallInput) { input.ContactID = &contactID }
}

// RegisterScript returns a new number that selects callScript.
func (s *Server) RegisterScript(callScript script.Script) string {
	phoneE164 := fmt.Sprintf("+1303555%04d", registeredScriptCount.Add(1))
	s.FakeCalls.SetScript(phoneE164, callScript)
	return phoneE164
}

// NewStartCallInput returns a request with a new ID, whose media never connects.
func (c *Client) NewStartCallInput(phoneE164 string, options ...CallOption) openapi.StartCallInput {
	c.T.Helper()
	offerSDP, err := softphone.GetDetachedOffer()
	require.NoError(c.T, err)
	input := openapi.StartCallInput{ID: uuid.New(), PhoneE164: phoneE164, OfferSdp: offerSDP}
	for _, applyOption := range options {
		applyOption(&input)
	}
	return input
}

// StartCall dials phoneE164 and returns the call's ID at once.
func (c *Client) StartCall(phoneE164 string, options ...CallOption) uuid.UUID {
	c.T.Helper()
	return Decode[openapi.StartedCall](c.Post(c.NewStartCallInput(phoneE164, options...), "/calls")).Call.ID
}

// StartRecordedCall dials phoneE164 and returns once the call is being recorded.
func (c *Client) StartRecordedCall(phoneE164 string, options ...CallOption) uuid.UUID {
	c.T.Helper()
	callID := c.StartCall(phoneE164, options...)
	c.WaitForRecordingState(callID, openapi.RecordingStateRecording)
	return callID
}

// HangUp ends the call.
func (c *Client) HangUp(callID uuid.UUID) openapi.Call {
	c.T.Helper()
	return Decode[openapi.Call](c.Post(nil, "/calls/%s/hang-up", callID))
}

// CompleteCall dials phoneE164, hangs up after the notice, and returns the call
// in its final state.
func (c *Client) CompleteCall(phoneE164 string, options ...CallOption) openapi.CallDetail {
	c.T.Helper()
	callID := c.StartRecordedCall(phoneE164, options...)
	c.HangUp(callID)
	return c.WaitForFinalState(callID)
}

// CompleteDialogue is CompleteCall with a dialogue of script.ParseDialogue. The
// call is ready only with 30 s of speech or more: "rep 30000: Hello." has that.
func (c *Client) CompleteDialogue(dialogue string, options ...CallOption) openapi.CallDetail {
	c.T.Helper()
	return c.CompleteCall(c.Server.RegisterScript(script.Script{Segments: script.ParseDialogue(dialogue)}), options...)
}

// GetCall returns the call's detail.
func (c *Client) GetCall(callID uuid.UUID) openapi.CallDetail {
	c.T.Helper()
	return Decode[openapi.CallDetail](c.Get("/calls/%s", callID))
}

// GetTranscript returns the call's transcript.
func (c *Client) GetTranscript(callID uuid.UUID) openapi.Transcript {
	c.T.Helper()
	return Decode[openapi.Transcript](c.Get("/calls/%s/transcript", callID))
}

// WaitForCall returns the first detail of the call that meets condition.
func (c *Client) WaitForCall(callID uuid.UUID, description string, condition func(openapi.CallDetail) bool) openapi.CallDetail {
	c.T.Helper()
	var detail openapi.CallDetail
	testenv.WaitUntil(c.T, description, func() bool {
		detail = c.GetCall(callID)
		return condition(detail)
	})
	return detail
}

// WaitForState waits until the call is in state.
func (c *Client) WaitForState(callID uuid.UUID, state openapi.CallState) openapi.CallDetail {
	c.T.Helper()
	return c.WaitForCall(callID, "the call is "+string(state), func(detail openapi.CallDetail) bool {
		return detail.Call.State == state
	})
}

// WaitForRecordingState waits until the call's recording is in state.
func (c *Client) WaitForRecordingState(callID uuid.UUID, state openapi.RecordingState) openapi.CallDetail {
	c.T.Helper()
	return c.WaitForCall(callID, "the recording state is "+string(state), func(detail openapi.CallDetail) bool {
		return detail.Call.RecordingState == state
	})
}

// WaitForFinalState waits until the call is neither active nor processing.
func (c *Client) WaitForFinalState(callID uuid.UUID) openapi.CallDetail {
	c.T.Helper()
	return c.WaitForCall(callID, "the call is in a final state", func(detail openapi.CallDetail) bool {
		return detail.Call.Status != openapi.CallStatusActive && detail.Call.Status != openapi.CallStatusProcessing
	})
}

// WaitForAudio waits until the call's playback file is ready.
func (c *Client) WaitForAudio(callID uuid.UUID) openapi.CallDetail {
	c.T.Helper()
	return c.WaitForCall(callID, "the playback file is ready", func(detail openapi.CallDetail) bool {
		return detail.AudioStatus == openapi.AudioStatusReady
	})
}
