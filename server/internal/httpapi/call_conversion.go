package httpapi

import (
	"slices"

	"ringside/server/internal/calls"
	"ringside/server/internal/model"
	"ringside/server/internal/openapi"
	"ringside/server/internal/scoring"
)

// convertCall requires the call's Contact, Scorecard and Objections to be loaded.
func convertCall(call model.Call) openapi.Call {
	converted := openapi.Call{
		ID:             call.ID,
		ContactID:      call.ContactID,
		PhoneE164:      call.PhoneE164,
		Extension:      call.Extension,
		Direction:      openapi.CallDirection(call.Direction),
		State:          openapi.CallState(call.State),
		Status:         openapi.CallStatus(call.Status),
		RecordingState: openapi.RecordingState(call.RecordingState),
		Methodology:    openapi.Methodology(call.Methodology),
		StartedAt:      call.StartedAt,
		RingingAt:      call.RingingAt,
		AnsweredAt:     call.AnsweredAt,
		EndedAt:        call.EndedAt,
		TimeLimitAt:    call.GetTimeLimitAt(),
		DurationSec:    call.DurationSec,
		EndReason:      convertEnum[openapi.EndReason](call.EndReason),
		FailureReason:  convertEnum[openapi.FailureReason](call.FailureReason),
		Outcome:        convertEnum[openapi.Outcome](call.Outcome),
		ObjectionTypes: []openapi.ObjectionType{},
	}
	if contact := call.Contact; contact != nil {
		converted.Contact = &openapi.ContactReference{ID: contact.ID, Name: contact.Name, Company: contact.Company}
	}
	if scorecard := call.Scorecard; scorecard != nil {
		converted.Overall = &scorecard.Overall
		converted.OverallBand = new(openapi.Band(scoring.RateOverall(scorecard.Overall)))
	}
	for _, objection := range call.Objections {
		if objectionType := openapi.ObjectionType(objection.Type); !slices.Contains(converted.ObjectionTypes, objectionType) {
			converted.ObjectionTypes = append(converted.ObjectionTypes, objectionType)
		}
	}
	return converted
}

func convertCallDetail(detail calls.Detail) openapi.CallDetail {
	converted := openapi.CallDetail{
		Call:             convertCall(detail.Call),
		Metrics:          convertSlice(detail.Metrics, convertMetric),
		AverageOverall:   detail.AverageOverall,
		AudioStatus:      openapi.AudioStatus(detail.AudioStatus),
		AudioDurationMs:  detail.AudioDurationMs,
		CanRetryAnalysis: detail.CanRetryAnalysis,
	}
	if detail.Analysis != nil {
		converted.Analysis = new(convertAnalysis(detail.Call, *detail.Analysis, detail.DealFacts, detail.Coverage))
		converted.Scorecard = new(convertScorecard(*detail.Call.Scorecard))
	}
	return converted
}

func convertAnalysis(
	call model.Call, analysis model.Analysis, facts []model.DealFact, coverage []model.MethodologyCoverage,
) openapi.Analysis {
	return openapi.Analysis{
		Focus:      analysis.Focus,
		Landed:     convertSlice(analysis.Landed, convertFeedbackItem),
		Refine:     convertSlice(analysis.Refine, convertFeedbackItem),
		Objections: convertSlice(call.Objections, convertObjection),
		NextSteps: convertSlice(analysis.NextSteps, func(step model.NextStep) openapi.NextStep {
			return openapi.NextStep{Text: step.Text, StartMs: step.StartMs, CompletedAt: step.CompletedAt}
		}),
		SummaryBullets: analysis.SummaryBullets,
		DealFacts: convertSlice(facts, func(fact model.DealFact) openapi.DealFact {
			return openapi.DealFact{Kind: openapi.DealFactKind(fact.Kind), Text: fact.Text, StartMs: fact.StartMs}
		}),
		Coverage:       convertCoverage(call.Methodology, coverage),
		FollowUpDraft:  analysis.FollowUpDraft,
		FollowUpEdited: analysis.FollowUpEdited,
		ModelVersion:   analysis.ModelVersion,
		CreatedAt:      analysis.CreatedAt,
	}
}

func convertFeedbackItem(item model.FeedbackItem) openapi.FeedbackItem {
	return openapi.FeedbackItem{Text: item.Text, StartMs: item.StartMs}
}

func convertObjection(objection model.Objection) openapi.Objection {
	return openapi.Objection{
		Type:              openapi.ObjectionType(objection.Type),
		Quote:             objection.Quote,
		SuggestedResponse: objection.SuggestedResponse,
		StartMs:           objection.StartMs,
	}
}

// convertCoverage lists every element of the methodology, covered or not.
func convertCoverage(methodology model.Methodology, coverage []model.MethodologyCoverage) []openapi.CoverageItem {
	startMsByElement := map[model.MethodologyElement]*int{}
	for _, covered := range coverage {
		startMsByElement[covered.Element] = &covered.StartMs
	}
	return convertSlice(methodology.Elements(), func(element model.MethodologyElement) openapi.CoverageItem {
		return openapi.CoverageItem{Element: openapi.MethodologyElement(element), StartMs: startMsByElement[element]}
	})
}

func convertScorecard(scorecard model.Scorecard) openapi.Scorecard {
	return openapi.Scorecard{
		TalkRatio:           scorecard.TalkRatio,
		QuestionCount:       scorecard.QuestionCount,
		OpenQuestionRatio:   scorecard.OpenQuestionRatio,
		QuestionQuality:     scorecard.QuestionQuality,
		CommitmentLanguage:  scorecard.CommitmentLanguage,
		LongestMonologueSec: scorecard.LongestMonologueSec,
		RepWordsPerMinute:   scorecard.RepWordsPerMinute,
		InterruptionCount:   scorecard.InterruptionCount,
		ResponseLatencyMs:   scorecard.ResponseLatencyMs,
		Overall:             scorecard.Overall,
	}
}

func convertTranscript(transcript calls.Transcript) openapi.Transcript {
	return openapi.Transcript{
		Segments: convertSlice(transcript.Segments, func(segment calls.TaggedSegment) openapi.TranscriptSegment {
			return openapi.TranscriptSegment{
				ID:              segment.ID,
				Speaker:         openapi.Speaker(segment.Speaker),
				StartMs:         segment.StartMs,
				EndMs:           segment.EndMs,
				Text:            segment.Text,
				HasOpenQuestion: segment.HasOpenQuestion,
				ObjectionType:   convertEnum[openapi.ObjectionType](segment.ObjectionType),
			}
		}),
		Gaps: convertSlice(transcript.Gaps, func(gap calls.Gap) openapi.TranscriptGap {
			return openapi.TranscriptGap{StartMs: gap.StartMs, EndMs: gap.EndMs}
		}),
	}
}
