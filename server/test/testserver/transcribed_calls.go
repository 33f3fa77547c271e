package testserver

import (
	"cmp"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// LineDurationMs is the length of each line of a TranscribedCall.
const LineDurationMs = 5000

// TranscribedCall describes a ready call to insert without placing it.
type TranscribedCall struct {
	// ContactName selects or creates the contact. Without it the call has none.
	ContactName string
	Company     string
	// StartedAt defaults to the current time.
	StartedAt time.Time
	// Lines start with "rep: " or "contact: ".
	Lines []string
	// Facts and Objections are keyed by the index of their line.
	Facts      map[int]model.DealFactKind
	Objections map[int]model.ObjectionType
}

// InsertTranscribedCall stores a call of the client's user.
func (c *Client) InsertTranscribedCall(source TranscribedCall) model.Call {
	c.T.Helper()
	return InsertTranscribedCall(c.T, c.Server.DB, c.User.ID, source)
}

// InsertTranscribedCall stores a call with its transcript, facts and objections.
func InsertTranscribedCall(t testing.TB, db *gorm.DB, ownerID uuid.UUID, source TranscribedCall) model.Call {
	t.Helper()
	call := model.Call{
		ID: uuid.New(), OwnerID: ownerID, PhoneE164: "+14155550132", Methodology: model.MethodologyGeneral,
		State: model.StateReady, StartedAt: cmp.Or(source.StartedAt, time.Now()),
	}
	if source.ContactName != "" {
		contact := model.Contact{OwnerID: ownerID, Name: source.ContactName}
		attributes := model.Contact{Company: &source.Company, PhoneE164: call.PhoneE164, Extension: new(call.ID.String())}
		require.NoError(t, db.Where(contact).Attrs(attributes).FirstOrCreate(&contact).Error)
		call.ContactID = &contact.ID
	}
	require.NoError(t, db.Create(&call).Error)

	segments := make([]model.TranscriptSegment, len(source.Lines))
	for index, line := range source.Lines {
		speaker, text, _ := strings.Cut(line, ": ")
		startMs := index * LineDurationMs
		segments[index] = model.TranscriptSegment{CallID: call.ID, OwnerID: ownerID, Segment: model.Segment{
			Speaker: model.Speaker(speaker), StartMs: startMs, EndMs: startMs + LineDurationMs, Text: text,
		}}
		if kind, hasFact := source.Facts[index]; hasFact {
			require.NoError(t, db.Create(&model.DealFact{CallID: call.ID, Kind: kind, Text: text, StartMs: startMs}).Error)
		}
		if objectionType, hasObjection := source.Objections[index]; hasObjection {
			require.NoError(t, db.Create(&model.Objection{
				CallID: call.ID, Type: objectionType, Quote: text, SuggestedResponse: "Compared with what?", StartMs: startMs,
			}).Error)
		}
	}
	require.NoError(t, db.CreateInBatches(segments, 1000).Error)
	return call
}
