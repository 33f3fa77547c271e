package model

import (
	"time"

	"github.com/google/uuid"
)

// FeedbackItem is one remark with the timestamp of its evidence.
type FeedbackItem struct {
	Text    string `json:"text"`
	StartMs int    `json:"startMs"`
}

// NextStep is an action that the user can tick off.
type NextStep struct {
	Text        string     `json:"text"`
	StartMs     int        `json:"startMs"`
	CompletedAt *time.Time `json:"completedAt,omitempty"`
}

// Analysis is the written feedback on a call.
type Analysis struct {
	CallID         uuid.UUID `gorm:"primaryKey"`
	Focus          string
	Landed         []FeedbackItem `gorm:"serializer:json"`
	Refine         []FeedbackItem `gorm:"serializer:json"`
	NextSteps      []NextStep     `gorm:"serializer:json"`
	SummaryBullets []string       `gorm:"serializer:json"`
	FollowUpDraft  string
	FollowUpEdited *string
	ModelVersion   string
	CreatedAt      time.Time
}

// Scorecard holds the metrics of a ready call.
type Scorecard struct {
	CallID              uuid.UUID `gorm:"primaryKey"`
	TalkRatio           float64
	QuestionCount       int
	OpenQuestionRatio   *float64
	QuestionQuality     int
	CommitmentLanguage  int
	LongestMonologueSec int
	RepWordsPerMinute   int
	InterruptionCount   int
	ResponseLatencyMs   *int
	Overall             int
}

// ObjectionType classifies an objection.
type ObjectionType string

// The objection types.
const (
	ObjectionPrice        ObjectionType = "price"
	ObjectionTiming       ObjectionType = "timing"
	ObjectionAuthority    ObjectionType = "authority"
	ObjectionThinkAboutIt ObjectionType = "think_about_it"
	ObjectionOther        ObjectionType = "other"
)

// ObjectionTypes lists every ObjectionType.
var ObjectionTypes = []ObjectionType{
	ObjectionPrice, ObjectionTiming, ObjectionAuthority, ObjectionThinkAboutIt, ObjectionOther,
}

// Objection is a reason not to buy, in the contact's words.
type Objection struct {
	ID                uuid.UUID `gorm:"default:gen_random_uuid()"`
	CallID            uuid.UUID
	Type              ObjectionType
	Quote             string
	SuggestedResponse string
	StartMs           int
}

// DealFactKind classifies a deal fact.
type DealFactKind string

// The kinds of deal fact.
const (
	FactBudget        DealFactKind = "budget"
	FactTimeline      DealFactKind = "timeline"
	FactDecisionMaker DealFactKind = "decision_maker"
	FactCompetitor    DealFactKind = "competitor"
	FactPain          DealFactKind = "pain"
)

// DealFactKinds lists every DealFactKind.
var DealFactKinds = []DealFactKind{FactBudget, FactTimeline, FactDecisionMaker, FactCompetitor, FactPain}

// DealFact is something that a call established about the deal.
type DealFact struct {
	ID      uuid.UUID `gorm:"default:gen_random_uuid()"`
	CallID  uuid.UUID
	Kind    DealFactKind
	Text    string
	StartMs int
}

// MethodologyCoverage records that a call covered one element of its methodology.
type MethodologyCoverage struct {
	CallID  uuid.UUID          `gorm:"primaryKey"`
	Element MethodologyElement `gorm:"primaryKey"`
	StartMs int
}
