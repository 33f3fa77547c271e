package coach

import (
	"cmp"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
	"ringside/server/internal/retrieval"
)

const (
	// maxEvidenceCount limits the segments retrieved for a question across calls.
	maxEvidenceCount = 40
	// selectionRadiusMs is the speech around a selected segment that ranks first.
	selectionRadiusMs = 45_000
)

// evidenceSet is a request to the Analyst. segments[i] is the stored form of
// request.Evidence[i].
type evidenceSet struct {
	query    retrieval.Query
	segments []retrieval.Segment
	request  provider.QuestionRequest
}

// gatherEvidence reads the whole transcript for a thread about a call, and
// otherwise retrieves from all of the owner's calls.
func gatherEvidence(db *gorm.DB, thread model.CoachThread, question Question, now time.Time) (evidenceSet, error) {
	var user model.User
	if err := db.Take(&user, thread.OwnerID).Error; err != nil {
		return evidenceSet{}, err
	}
	query, err := buildQuery(db, user, thread, question.Text, now)
	if err != nil {
		return evidenceSet{}, err
	}
	var ranked []retrieval.Segment
	contactIDs := query.ContactIDs
	if thread.CallID == nil {
		ranked, err = retrieval.RetrieveSegments(db, user.ID, query, maxEvidenceCount)
	} else if contactIDs, err = findCallContactIDs(db, user.ID, *thread.CallID); err == nil {
		ranked, err = retrieval.RankTranscript(db, user.ID, *thread.CallID, query)
	}
	if err != nil {
		return evidenceSet{}, err
	}
	var selectedID uuid.UUID
	if question.SegmentStartMs != nil {
		if thread.CallID == nil {
			return evidenceSet{}, apperror.NewInvalidInput("segmentStartMs", "needs a thread about a call")
		}
		selectedID = promoteSelection(ranked, *question.SegmentStartMs)
	}

	evidence := evidenceSet{query: query, request: provider.QuestionRequest{
		Question: question.Text, IsMemoryMode: thread.Mode == model.ModeMemory, Methodology: user.Methodology,
		Now: now, History: getHistory(thread.Messages),
	}}
	evidence.addSegments(ranked, selectedID)
	if len(contactIDs) == 1 {
		evidence.request.DiscType, err = findDiscType(db, user.ID, contactIDs[0])
	}
	return evidence, err
}

func buildQuery(db *gorm.DB, user model.User, thread model.CoachThread, text string, now time.Time) (retrieval.Query, error) {
	request := retrieval.Request{User: user, Text: text, Now: now}
	if err := json.Unmarshal(thread.LastQuery, &request.Previous); err != nil {
		return retrieval.Query{}, fmt.Errorf("decode last_query: %w", err)
	}
	if len(thread.Messages) > 0 {
		for _, citation := range thread.Messages[len(thread.Messages)-1].Citations {
			request.CitedCallIDs = append(request.CitedCallIDs, citation.CallID)
		}
	}
	return retrieval.BuildQuery(db, request)
}

// findCallContactIDs returns the call's contact, if it has one. It fails when the
// call is not the user's.
func findCallContactIDs(db *gorm.DB, userID, callID uuid.UUID) ([]uuid.UUID, error) {
	var call model.Call
	err := db.Select("contact_id").Take(&call, "id = ? AND owner_id = ?", callID, userID).Error
	if call.ContactID == nil {
		return nil, err
	}
	return []uuid.UUID{*call.ContactID}, err
}

// promoteSelection moves the speech around startMs to the front of ranked, and
// returns the ID of the segment that starts nearest to it.
func promoteSelection(ranked []retrieval.Segment, startMs int) uuid.UUID {
	getDistance := func(segment retrieval.Segment) int {
		return min(max(segment.StartMs-startMs, startMs-segment.StartMs), selectionRadiusMs)
	}
	slices.SortStableFunc(ranked, func(a, b retrieval.Segment) int { return cmp.Compare(getDistance(a), getDistance(b)) })
	if len(ranked) == 0 || getDistance(ranked[0]) == selectionRadiusMs {
		return uuid.Nil
	}
	return ranked[0].ID
}

// addSegments orders the segments newest call first, then as spoken, and keeps
// their order in ranked as the Rank.
func (e *evidenceSet) addSegments(ranked []retrieval.Segment, selectedID uuid.UUID) {
	ranks := make(map[uuid.UUID]int, len(ranked))
	for rank, segment := range ranked {
		ranks[segment.ID] = rank
	}
	e.segments = slices.SortedFunc(slices.Values(ranked), func(a, b retrieval.Segment) int {
		return cmp.Or(
			b.CallStartedAt.Compare(a.CallStartedAt), slices.Compare(a.CallID[:], b.CallID[:]), cmp.Compare(a.StartMs, b.StartMs))
	})
	for _, segment := range e.segments {
		evidence := provider.Evidence{
			Segment: segment.Segment, CallStartedAt: segment.CallStartedAt.In(e.request.Now.Location()),
			ContactName: segment.ContactName, Company: segment.Company,
			Rank: ranks[segment.ID], IsSelected: segment.ID == selectedID,
		}
		for _, topic := range segment.Topics {
			if topic.IsFact() {
				evidence.FactKinds = append(evidence.FactKinds, model.DealFactKind(topic))
			} else if topic.IsObjection() {
				evidence.ObjectionType = model.ObjectionType(topic)
			}
		}
		e.request.Evidence = append(e.request.Evidence, evidence)
	}
}
