package memory

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// segmentDurationMs spaces the segments, which have no times in the data set.
const segmentDurationMs = 5000

// conversation is one file: the calls between a rep and a contact, and questions about them.
type conversation struct {
	Speakers struct{ Rep, Contact string }
	Calls    []struct {
		StartedAt time.Time
		Segments  []struct {
			ID      string
			Speaker model.Speaker
			Text    string
		}
	}
	Questions []struct {
		Question           string
		EvidenceSegmentIDs []string
	}
}

// storedConversation is a conversation in the database, under a user of its own.
type storedConversation struct {
	user model.User
	// sourceIDs maps each stored segment to its ID in the file.
	sourceIDs  map[uuid.UUID]string
	lastCallAt time.Time
}

func storeConversation(db *gorm.DB, source conversation) (storedConversation, error) {
	subject := uuid.NewString()
	stored := storedConversation{
		user:      model.User{AuthSubject: subject, Email: subject + "@example.com", DisplayName: source.Speakers.Rep},
		sourceIDs: map[uuid.UUID]string{},
	}
	if err := db.Create(&stored.user).Error; err != nil {
		return stored, err
	}
	contact := model.Contact{OwnerID: stored.user.ID, Name: source.Speakers.Contact, PhoneE164: "+14155550132"}
	if err := db.Create(&contact).Error; err != nil {
		return stored, err
	}
	for _, sourceCall := range source.Calls {
		call := model.Call{
			ID: uuid.New(), OwnerID: stored.user.ID, ContactID: &contact.ID, PhoneE164: contact.PhoneE164,
			Methodology: stored.user.Methodology, State: model.StateReady, StartedAt: sourceCall.StartedAt,
		}
		if err := db.Create(&call).Error; err != nil {
			return stored, err
		}
		segments := make([]model.TranscriptSegment, len(sourceCall.Segments))
		for index, segment := range sourceCall.Segments {
			segments[index] = model.TranscriptSegment{
				ID: uuid.New(), CallID: call.ID, OwnerID: call.OwnerID,
				Segment: model.Segment{
					Speaker: segment.Speaker, Text: segment.Text,
					StartMs: index * segmentDurationMs, EndMs: (index + 1) * segmentDurationMs,
				},
			}
			stored.sourceIDs[segments[index].ID] = segment.ID
		}
		if err := db.CreateInBatches(segments, 1000).Error; err != nil {
			return stored, err
		}
		if call.StartedAt.After(stored.lastCallAt) {
			stored.lastCallAt = call.StartedAt
		}
	}
	return stored, nil
}
