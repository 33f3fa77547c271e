package disc

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/model"
)

const (
	maxBriefStepCount      = 5
	maxBriefObjectionCount = 5
	// maxBriefFactsPerKind shows a changed fact beside the one that it replaced.
	maxBriefFactsPerKind = 2
)

// Brief is what a rep needs before calling a contact. Each list has the newest
// call first.
type Brief struct {
	// LastCall and DiscType are nil when unknown.
	LastCall      *BriefSummary
	OpenNextSteps []BriefItem
	DealFacts     []BriefItem
	Objections    []BriefItem
	DiscType      *model.DiscType
}

// BriefSummary is the summary of one call.
type BriefSummary struct {
	CallID        uuid.UUID
	CallStartedAt time.Time
	Bullets       []string
}

// BriefItem is a next step, deal fact or objection, and where it was said.
type BriefItem struct {
	CallID        uuid.UUID
	CallStartedAt time.Time
	StartMs       int
	Text          string
	StepIndex     *int
	Kind          *model.DealFactKind
	ObjectionType *model.ObjectionType
}

type datedAnalysis struct {
	model.Analysis
	CallStartedAt time.Time
}

// GetBrief reads stored data only. It returns gorm.ErrRecordNotFound unless
// userID owns the contact.
func (s *Service) GetBrief(ctx context.Context, userID, contactID uuid.UUID) (Brief, error) {
	db := s.DB.WithContext(ctx)
	if err := checkContactOwner(db, userID, contactID); err != nil {
		return Brief{}, err
	}
	selectFromCalls := func(table, columns string) *gorm.DB {
		return db.Table(table).Select("call_id, calls.started_at AS call_started_at, "+columns).
			Joins("JOIN (?) calls ON calls.id = call_id", selectCountedCalls(db, contactID).Select("id", "started_at")).
			Order("calls.started_at DESC, calls.id DESC")
	}

	var analyses []datedAnalysis
	if err := selectFromCalls("analyses", "summary_bullets, next_steps").Find(&analyses).Error; err != nil {
		return Brief{}, err
	}
	var facts, objections []BriefItem
	if err := selectFromCalls("deal_facts", "start_ms, text, kind").Order("start_ms DESC").Find(&facts).Error; err != nil {
		return Brief{}, err
	}
	err := selectFromCalls("objections", "start_ms, quote AS text, type AS objection_type").
		Order("start_ms").Limit(maxBriefObjectionCount).Find(&objections).Error
	if err != nil {
		return Brief{}, err
	}
	profile, err := findProfile(db, contactID)
	if err != nil {
		return Brief{}, err
	}

	brief := Brief{OpenNextSteps: listOpenSteps(analyses), DealFacts: listLatestFacts(facts), Objections: objections}
	if len(analyses) > 0 {
		last := analyses[0]
		brief.LastCall = &BriefSummary{CallID: last.CallID, CallStartedAt: last.CallStartedAt, Bullets: last.SummaryBullets}
	}
	if profile != nil {
		brief.DiscType = &profile.PrimaryType
	}
	return brief, nil
}

func listOpenSteps(analyses []datedAnalysis) []BriefItem {
	var steps []BriefItem
	for _, analysis := range analyses {
		for index, step := range analysis.NextSteps {
			if step.CompletedAt == nil && len(steps) < maxBriefStepCount && !containsText(steps, step.Text) {
				steps = append(steps, BriefItem{
					CallID: analysis.CallID, CallStartedAt: analysis.CallStartedAt,
					StartMs: step.StartMs, Text: step.Text, StepIndex: &index,
				})
			}
		}
	}
	return steps
}

// listLatestFacts groups facts, which are newest first, by kind.
func listLatestFacts(facts []BriefItem) []BriefItem {
	var latest []BriefItem
	for _, kind := range model.DealFactKinds {
		var ofKind []BriefItem
		for _, fact := range facts {
			if *fact.Kind == kind && len(ofKind) < maxBriefFactsPerKind && !containsText(ofKind, fact.Text) {
				ofKind = append(ofKind, fact)
			}
		}
		latest = append(latest, ofKind...)
	}
	return latest
}

func containsText(items []BriefItem, text string) bool {
	return slices.ContainsFunc(items, func(item BriefItem) bool { return item.Text == text })
}
