package retrieval

import (
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// Segment is a stored segment with what is known about its call.
type Segment struct {
	ID     uuid.UUID
	CallID uuid.UUID
	model.Segment
	CallStartedAt time.Time
	ContactName   string
	Company       string
	// Topics are the highlights that point to the segment.
	Topics []Topic `gorm:"-"`
}

// location identifies a segment in the index. Two speakers who start in the
// same millisecond share one.
type location struct {
	callID  uuid.UUID
	startMs int
}

func (s Segment) getLocation() location {
	return location{s.CallID, s.StartMs}
}

// contextSegment is a segment at Offset segments from the hit at HitIndex.
type contextSegment struct {
	ID       uuid.UUID
	HitIndex int
	Offset   int
	model.Segment
}

// findContexts returns the segment at each hit with up to radius segments on
// either side. It does not check who owns the calls.
func findContexts(db *gorm.DB, hits []location, radius int) ([]contextSegment, error) {
	callIDs, startTimes := make([]uuid.UUID, len(hits)), make([]int, len(hits))
	for index, hit := range hits {
		callIDs[index], startTimes[index] = hit.callID, hit.startMs
	}
	var segments []contextSegment
	err := db.Raw(`
		SELECT hits.number - 1 AS hit_index, context.*
		FROM unnest(CAST(@callIDs AS uuid[]), CAST(@startTimes AS integer[]))
			WITH ORDINALITY AS hits (call_id, start_ms, number)
		CROSS JOIN LATERAL (
			(SELECT id, speaker, start_ms, end_ms, text, -row_number() OVER (ORDER BY start_ms DESC) AS "offset"
			FROM transcript_segments WHERE call_id = hits.call_id AND start_ms < hits.start_ms
			ORDER BY start_ms DESC LIMIT @radius)
			UNION ALL
			(SELECT id, speaker, start_ms, end_ms, text, rank() OVER (ORDER BY start_ms) - 1
			FROM transcript_segments WHERE call_id = hits.call_id AND start_ms >= hits.start_ms
			ORDER BY start_ms LIMIT @radius + 2)
		) AS context WHERE "offset" <= @radius`,
		map[string]any{"callIDs": database.NewArray(callIDs), "startTimes": database.NewArray(startTimes), "radius": radius},
	).Find(&segments).Error
	return segments, err
}

// describeSegments fills in the call's date and contact and the highlights.
func describeSegments(db *gorm.DB, segments []Segment) error {
	var callIDs []uuid.UUID
	for _, segment := range segments {
		if !slices.Contains(callIDs, segment.CallID) {
			callIDs = append(callIDs, segment.CallID)
		}
	}
	var calls []struct {
		ID            uuid.UUID
		StartedAt     time.Time
		Name, Company string
	}
	err := db.Raw(`
		SELECT calls.id, started_at, name, company FROM calls LEFT JOIN contacts ON contacts.id = contact_id
		WHERE calls.id = ANY (?)`, database.NewArray(callIDs)).Find(&calls).Error
	if err != nil {
		return err
	}
	selectedCalls := db.Table("calls").Select("id, started_at").Where("id = ANY (?)", database.NewArray(callIDs))
	highlights, err := findHighlights(db, selectedCalls, slices.Concat(factTopics, objectionTopics), math.MaxInt32)
	if err != nil {
		return err
	}
	for index := range segments {
		segment := &segments[index]
		for _, call := range calls {
			if call.ID == segment.CallID {
				segment.CallStartedAt, segment.ContactName, segment.Company = call.StartedAt, call.Name, call.Company
			}
		}
		for _, highlight := range highlights {
			if highlight.CallID == segment.CallID && highlight.StartMs == segment.StartMs {
				segment.Topics = append(segment.Topics, highlight.Topic)
			}
		}
	}
	return nil
}
