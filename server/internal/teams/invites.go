package teams

import (
	"context"
	"crypto/rand"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

const (
	inviteLifetime = 7 * 24 * time.Hour
	codeLength     = 8
	// codeAlphabet has 32 characters, without the look-alikes 0, O, 1 and I.
	codeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
)

// SkipReason says why an email was not invited.
type SkipReason string

// The skip reasons.
const (
	SkipInvalidEmail   SkipReason = "invalid_email"
	SkipAlreadyMember  SkipReason = "already_member"
	SkipAlreadyInvited SkipReason = "already_invited"
)

// SkippedEmail is an email that was not invited.
type SkippedEmail struct {
	Email  string
	Reason SkipReason
}

// ListInvites returns the unredeemed invites of the team that the user leads.
func (s *Service) ListInvites(ctx context.Context, userID uuid.UUID) ([]model.Invite, error) {
	db := s.DB.WithContext(ctx)
	teamID, err := requireMembership(db, userID, model.RoleLead)
	if err != nil {
		return nil, err
	}
	var invites []model.Invite
	if err := selectUnredeemedInvites(db, teamID).Order("expires_at DESC, email").Find(&invites).Error; err != nil {
		return nil, err
	}
	for index, invite := range invites {
		invites[index].Status = invite.GetStatus(s.Clock.Now())
	}
	return invites, nil
}

// CreateInvites invites each email to the team that the user leads. A new
// invite replaces an expired one.
func (s *Service) CreateInvites(
	ctx context.Context, userID uuid.UUID, emails []string,
) (invites []model.Invite, skipped []SkippedEmail, err error) {
	err = s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) (err error) {
		var newEmails []string
		if newEmails, skipped, err = s.partitionEmails(tx, teamID, emails); err != nil || len(newEmails) == 0 {
			return err
		}
		if err := s.Limiter.CountInvites(ctx, userID, len(newEmails)); err != nil {
			return err
		}
		if err := selectUnredeemedInvites(tx, teamID).Delete(&model.Invite{}, "email IN ?", newEmails).Error; err != nil {
			return err
		}
		now := s.Clock.Now()
		for _, email := range newEmails {
			invites = append(invites, model.Invite{
				TeamID: teamID, InvitedBy: userID, Email: email, Code: generateCode(),
				Status: model.InvitePending, ExpiresAt: now.Add(inviteLifetime), MailDueAt: &now,
			})
		}
		return tx.Create(&invites).Error
	})
	if err != nil {
		return nil, nil, err
	}
	s.enqueueMails(ctx, invites...)
	return invites, skipped, nil
}

// ResendInvite mails an invite's code again and renews it for seven days.
func (s *Service) ResendInvite(ctx context.Context, userID, inviteID uuid.UUID) (model.Invite, error) {
	var invite model.Invite
	err := s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		if err := selectUnredeemedInvites(tx, teamID).Take(&invite, "id = ?", inviteID).Error; err != nil {
			return err
		}
		if err := s.Limiter.CountInvites(ctx, userID, 1); err != nil {
			return err
		}
		now := s.Clock.Now()
		invite.InvitedBy, invite.ExpiresAt = userID, now.Add(inviteLifetime)
		invite.MailDueAt, invite.MailAttemptCount = &now, 0
		return tx.Save(&invite).Error
	})
	if err != nil {
		return model.Invite{}, err
	}
	s.enqueueMails(ctx, invite)
	return invite, nil
}

// RevokeInvite makes an invite of the team that the user leads unusable.
func (s *Service) RevokeInvite(ctx context.Context, userID, inviteID uuid.UUID) error {
	return s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		return apperror.RequireAffectedRow(selectUnredeemedInvites(tx, teamID).Where("id = ?", inviteID).
			Updates(map[string]any{"status": model.InviteRevoked, "mail_due_at": nil}))
	})
}

func selectUnredeemedInvites(db *gorm.DB, teamID uuid.UUID) *gorm.DB {
	return db.Model(&model.Invite{}).Where("team_id = ? AND status = ?", teamID, model.InvitePending)
}

func (s *Service) partitionEmails(
	db *gorm.DB, teamID uuid.UUID, emails []string,
) (newEmails []string, skipped []SkippedEmail, err error) {
	var memberEmails, invitedEmails []string
	if err := db.Model(&model.User{}).Where("team_id = ?", teamID).Pluck("email", &memberEmails).Error; err != nil {
		return nil, nil, err
	}
	err = selectUnredeemedInvites(db, teamID).Where("expires_at > ?", s.Clock.Now()).Pluck("email", &invitedEmails).Error
	if err != nil {
		return nil, nil, err
	}
	for _, input := range emails {
		email, isValid := model.NormalizeEmail(input)
		switch {
		case !isValid:
			skipped = append(skipped, SkippedEmail{input, SkipInvalidEmail})
		case slices.Contains(memberEmails, email):
			skipped = append(skipped, SkippedEmail{input, SkipAlreadyMember})
		case slices.Contains(invitedEmails, email):
			skipped = append(skipped, SkippedEmail{input, SkipAlreadyInvited})
		case !slices.Contains(newEmails, email):
			newEmails = append(newEmails, email)
		}
	}
	return newEmails, skipped, nil
}

func generateCode() string {
	code := make([]byte, codeLength)
	_, _ = rand.Read(code) // It never fails.
	for index, value := range code {
		code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
	}
	return string(code)
}
