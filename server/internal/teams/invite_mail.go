package teams

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/jobs"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
	"ringside/server/internal/provider"
)

const (
	mailTimeout = time.Minute
	// lateRetryDelay applies after the usual retries, until the invite expires.
	lateRetryDelay = time.Hour
)

const inviteBody = `%s invited you to join the team "%s" on Ringside.

Your invite code: %s

Open Ringside and sign in with this email address. Then go to Settings and
choose "Join with a code". The code works once and expires on %s.

Team leads see your call counts and scores. They never see your recordings,
transcripts or contacts.
`

// SendInviteMail makes one attempt to mail an invite, if one is due.
func (s *Service) SendInviteMail(ctx context.Context, inviteID uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var invite model.Invite
	claim := s.selectDueInvites(db.Model(&invite)).Clauses(clause.Returning{}).Where("id = ?", inviteID).
		Updates(map[string]any{
			"mail_due_at":        s.Clock.Now().Add(2 * mailTimeout),
			"mail_attempt_count": gorm.Expr("mail_attempt_count + 1"),
		})
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	var nextDueAt *time.Time
	sendError := s.sendMail(ctx, invite)
	if sendError != nil {
		delay, hasRetry := s.Jobs.GetRetryDelay(invite.MailAttemptCount)
		if !hasRetry {
			delay = lateRetryDelay
		}
		nextDueAt = new(s.Clock.Now().Add(delay))
	}
	// The condition leaves alone an invite that was resent during this attempt.
	err := db.Model(&invite).Where("mail_due_at = ?", invite.MailDueAt).Update("mail_due_at", nextDueAt).Error
	return errors.Join(sendError, err)
}

// EnqueueDueMails enqueues the retries that are due, and the mails that Redis lost.
func (s *Service) EnqueueDueMails(ctx context.Context) error {
	var invites []model.Invite
	if err := s.selectDueInvites(s.DB.WithContext(ctx)).Find(&invites).Error; err != nil {
		return err
	}
	s.enqueueMails(ctx, invites...)
	return nil
}

func (s *Service) selectDueInvites(db *gorm.DB) *gorm.DB {
	now := s.Clock.Now()
	return db.Where("mail_due_at <= ? AND expires_at > ?", now, now)
}

func (s *Service) enqueueMails(ctx context.Context, invites ...model.Invite) {
	for _, invite := range invites {
		s.Jobs.Enqueue(ctx, jobs.Task{
			Type: jobs.SendInvite, Payload: jobs.Payload{UserID: invite.InvitedBy, SubjectID: invite.ID},
		})
	}
}

func (s *Service) sendMail(ctx context.Context, invite model.Invite) error {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	var names struct{ Inviter, Team string }
	err := s.DB.WithContext(ctx).Raw(
		"SELECT users.display_name AS inviter, teams.name AS team FROM users, teams WHERE users.id = ? AND teams.id = ?",
		invite.InvitedBy, invite.TeamID).Take(&names).Error
	if err != nil {
		return err
	}
	inviter := plaintext.CollapseSpace(names.Inviter)
	return s.Mailer.SendMail(ctx, provider.Mail{
		To:      invite.Email,
		Subject: fmt.Sprintf("Join %s on Ringside", names.Team),
		Body:    fmt.Sprintf(inviteBody, inviter, names.Team, invite.Code, invite.ExpiresAt.UTC().Format("January 2 at 15:04 UTC")),
	})
}
