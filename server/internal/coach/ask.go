package coach

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
)

const (
	maxTitleLength   = 120
	maxExchangeCount = 6
)

// Question is a question to Coach. Mode and CallID apply to a new thread only.
type Question struct {
	// ID comes from the client, so that a repeated request stores one question.
	ID       uuid.UUID
	ThreadID uuid.UUID
	Text     string
	Mode     model.CoachMode
	CallID   *uuid.UUID
	// SegmentStartMs selects a segment of the thread's call.
	SegmentStartMs *int
	Location       *time.Location
}

// AskQuestion answers a question and returns the whole thread, which its first
// question creates. When it fails, with CoachBusy or otherwise, it stores nothing.
func (s *Service) AskQuestion(ctx context.Context, userID uuid.UUID, question Question) (model.CoachThread, error) {
	question.Text = strings.TrimSpace(question.Text)
	if question.Text == "" {
		return model.CoachThread{}, apperror.NewInvalidInput("text", "must not be blank")
	}
	thread, err := s.GetThread(ctx, userID, question.ThreadID)
	isNewThread := errors.Is(err, gorm.ErrRecordNotFound)
	switch {
	case isNewThread:
		thread = s.newThread(userID, question)
	case err != nil:
		return thread, err
	case slices.ContainsFunc(thread.Messages, func(message model.CoachMessage) bool { return message.ID == question.ID }):
		return thread, nil
	}
	if err := s.Limiter.CountModelRequest(ctx, userID); err != nil {
		return thread, err
	}
	evidence, err := gatherEvidence(s.DB.WithContext(ctx), thread, question, s.Clock.Now().In(question.Location))
	if err != nil {
		return thread, err
	}
	var answer provider.Answer
	if !evidence.request.IsMemoryMode || len(evidence.segments) > 0 {
		if answer, err = requestModel(ctx, s.Settings.Timeout, s.Analyst.AnswerQuestion, evidence.request); err != nil {
			return thread, err
		}
	}
	reply, err := validateAnswer(answer, evidence)
	if err != nil {
		return thread, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return saveExchange(tx, exchange{
			thread: thread, isNewThread: isNewThread, question: question, evidence: evidence, reply: reply, time: s.Clock.Now(),
		})
	})
	if err != nil {
		return thread, err
	}
	return s.GetThread(ctx, userID, thread.ID)
}

func (s *Service) newThread(userID uuid.UUID, question Question) model.CoachThread {
	return model.CoachThread{
		ID: question.ThreadID, OwnerID: userID, Mode: question.Mode, CallID: question.CallID,
		Title:     plaintext.CleanWithEllipsis(plaintext.CollapseSpace(question.Text), maxTitleLength),
		LastQuery: []byte("{}"), CreatedAt: s.Clock.Now(),
	}
}

// getHistory returns the latest exchanges. It skips a question whose answer was
// deleted with a call.
func getHistory(messages []model.CoachMessage) []provider.Exchange {
	var history []provider.Exchange
	for index, message := range messages {
		if message.Role == model.MessageRoleAssistant && index > 0 {
			history = append(history, provider.Exchange{Question: messages[index-1].Text, Answer: message.Text})
		}
	}
	return history[max(len(history)-maxExchangeCount, 0):]
}
