package provider

import (
	"context"
	"time"

	"ringside/server/internal/model"
)

// Analyst writes coaching from transcripts. Its output is untrusted: it cites
// segments by index, and the feature packages resolve, clamp and trim it.
type Analyst interface {
	// AnalyseWindow condenses the segments that follow request.Window while
	// the call goes on, so that little is left to read at hang-up.
	AnalyseWindow(ctx context.Context, request AnalysisRequest) (WindowAnalysis, error)
	// AnalyseCall returns the complete analysis, merged with request.Window.
	AnalyseCall(ctx context.Context, request AnalysisRequest) (CallAnalysis, error)
	AnswerQuestion(ctx context.Context, request QuestionRequest) (Answer, error)
	BuildDiscProfile(ctx context.Context, request DiscRequest) (DiscEstimate, error)
	GradeResponse(ctx context.Context, request GradeRequest) (Grade, error)
}

// AnalysisRequest is a call to analyse.
type AnalysisRequest struct {
	Methodology model.Methodology
	// DiscType, ContactName and Company are empty when unknown.
	DiscType    model.DiscType
	RepName     string
	ContactName string
	Company     string
	// Segments is the whole transcript so far. Every SegmentIndex refers to it.
	Segments []model.Segment
	// Window is the latest result of AnalyseWindow, and zero before the first.
	Window WindowAnalysis
}

// CitedText is a remark and the segment that is its evidence.
type CitedText struct {
	Text         string `json:"text"`
	SegmentIndex int    `json:"segmentIndex"`
}

// CitedObjection is an objection and the segment that voices it.
type CitedObjection struct {
	Type              model.ObjectionType `json:"type"`
	SegmentIndex      int                 `json:"segmentIndex"`
	SuggestedResponse string              `json:"suggestedResponse"`
}

// CitedFact is a deal fact and the segment that states it.
type CitedFact struct {
	Kind         model.DealFactKind `json:"kind"`
	Text         string             `json:"text"`
	SegmentIndex int                `json:"segmentIndex"`
}

// CitedElement is a methodology element and the segment that covers it.
type CitedElement struct {
	Element      model.MethodologyElement `json:"element"`
	SegmentIndex int                      `json:"segmentIndex"`
}

// Findings is what the Analyst found in a stretch of a call.
type Findings struct {
	Landed             []CitedText      `json:"landed"`
	Refine             []CitedText      `json:"refine"`
	NextSteps          []CitedText      `json:"nextSteps"`
	Objections         []CitedObjection `json:"objections"`
	DealFacts          []CitedFact      `json:"dealFacts"`
	Coverage           []CitedElement   `json:"coverage"`
	SummaryBullets     []string         `json:"summaryBullets"`
	QuestionQuality    int              `json:"questionQuality"`
	CommitmentLanguage int              `json:"commitmentLanguage"`
}

// WindowAnalysis holds the findings from the start of the call up to, and not
// including, EndIndex. It is stored as JSON until the call is analysed.
type WindowAnalysis struct {
	Findings
	EndIndex int `json:"endIndex"`
}

// CallAnalysis is the Analyst's result for a whole call.
type CallAnalysis struct {
	Findings
	Focus         string
	FollowUpDraft string
	ModelVersion  string
}

// Evidence is a transcript segment that an answer may cite.
type Evidence struct {
	model.Segment
	// CallStartedAt is in the user's time zone, and tells calls apart.
	CallStartedAt time.Time
	ContactName   string
	Company       string
	// Rank orders the evidence by relevance, from 0. When the evidence exceeds
	// the model's context, the highest ranks are left out.
	Rank int
	// FactKinds and ObjectionType are what the analysis found in the segment.
	FactKinds     []model.DealFactKind
	ObjectionType model.ObjectionType
	// IsSelected marks the segment that the user asked about.
	IsSelected bool
}

// Exchange is an earlier question of a thread, with its answer.
type Exchange struct {
	Question string
	Answer   string
}

// QuestionRequest is a question to Coach.
type QuestionRequest struct {
	Question string
	// IsMemoryMode is true for "Ask my calls", which answers only from Evidence.
	IsMemoryMode bool
	Methodology  model.Methodology
	DiscType     model.DiscType
	// Now is in the user's time zone.
	Now     time.Time
	History []Exchange
	// Evidence is grouped by call, newest call first, and in spoken order.
	Evidence []Evidence
}

// Answer is Coach's reply.
type Answer struct {
	Text               string
	EvidenceIndexes    []int
	SuggestedQuestions []string
}

// DiscRequest holds the transcripts of a contact's calls, newest first. It has
// no name, which would invite guesses about the contact's origin.
type DiscRequest struct {
	Transcripts [][]model.Segment
}

// DiscEstimate holds the relative weight of each DISC type, on any scale, and
// phrases that suit the contact.
type DiscEstimate struct {
	D, I, S, C int
	Phrases    []string
}

// GradeRequest is a rep's practice response to an objection.
type GradeRequest struct {
	Methodology   model.Methodology
	DiscType      model.DiscType
	ObjectionType model.ObjectionType
	Objection     string
	Response      string
}

// Grade is the Analyst's judgement of a practice response.
type Grade struct {
	Score          int
	Feedback       string
	BetterResponse string
}
