package retrieval

import (
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

// Topic is a kind of highlight: a model.DealFactKind, a model.ObjectionType or
// a section of the feedback.
type Topic string

const (
	topicNextStep Topic = "next_step"
	topicRefine   Topic = "refine"
	topicLanded   Topic = "landed"
)

// maxHighlightCount bounds the highlights of a question across calls.
const maxHighlightCount = 40

var (
	factTopics      = convertTopics(model.DealFactKinds)
	objectionTopics = convertTopics(model.ObjectionTypes)
	allTopics       = slices.Concat(factTopics, objectionTopics, []Topic{topicNextStep, topicRefine, topicLanded})
)

func convertTopics[T ~string](values []T) []Topic {
	topics := make([]Topic, len(values))
	for index, value := range values {
		topics[index] = Topic(value)
	}
	return topics
}

// IsObjection reports whether the topic is a model.ObjectionType.
func (t Topic) IsObjection() bool { return slices.Contains(objectionTopics, t) }

// IsFact reports whether the topic is a model.DealFactKind.
func (t Topic) IsFact() bool { return slices.Contains(factTopics, t) }

// highlight is a segment that the analysis of its call points to.
type highlight struct {
	CallID  uuid.UUID
	StartMs int
	Topic   Topic
}

// highlightSources selects the start_ms and topic of the highlights of calls.id.
var highlightSources = []struct {
	topics []Topic
	query  string
}{
	{factTopics, "SELECT start_ms, kind FROM deal_facts WHERE call_id = calls.id"},
	{objectionTopics, "SELECT start_ms, type FROM objections WHERE call_id = calls.id"},
	{[]Topic{topicNextStep}, buildFeedbackQuery("next_steps", topicNextStep)},
	{[]Topic{topicRefine}, buildFeedbackQuery("refine", topicRefine)},
	{[]Topic{topicLanded}, buildFeedbackQuery("landed", topicLanded)},
}

func buildFeedbackQuery(column string, topic Topic) string {
	return "SELECT CAST(item ->> 'startMs' AS integer), '" + string(topic) + "' FROM analyses, jsonb_path_query(" +
		column + ", '$[*]') AS item WHERE call_id = calls.id AND item <> 'null'"
}

// findHighlights returns up to limit highlights of scopedCalls, newest call first.
func findHighlights(db, scopedCalls *gorm.DB, topics []Topic, limit int) ([]highlight, error) {
	var queries []string
	for _, source := range highlightSources {
		if slices.ContainsFunc(topics, func(topic Topic) bool { return slices.Contains(source.topics, topic) }) {
			queries = append(queries, source.query)
		}
	}
	if len(queries) == 0 {
		return nil, nil
	}
	var highlights []highlight
	// Sorting the calls first lets the LIMIT stop the lookups early.
	err := db.Raw(`
		SELECT calls.id AS call_id, start_ms, topic FROM (SELECT * FROM (?) AS scoped_calls ORDER BY started_at DESC) AS calls
		CROSS JOIN LATERAL (`+strings.Join(queries, " UNION ALL ")+`) AS highlights (start_ms, topic)
		WHERE topic IN ? ORDER BY calls.started_at DESC LIMIT ?`, scopedCalls, topics, limit).Find(&highlights).Error
	return highlights, err
}
