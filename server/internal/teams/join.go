package teams

import (
	"context"
	"errors"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

var codeSeparators = strings.NewReplacer(" ", "", "-", "")

// JoinTeam redeems an invite code, in any letter case. Each reason to refuse a
// code has its own error. It succeeds again while the user who redeemed the code
// is in the team, so that a request can be repeated.
func (s *Service) JoinTeam(ctx context.Context, userID uuid.UUID, code, ipAddress string) (model.Team, error) {
	if err := s.Limiter.CountAttempt(ctx, "join_team", userID.String(), ipAddress); err != nil {
		return model.Team{}, err
	}
	code = strings.ToUpper(codeSeparators.Replace(strings.TrimSpace(code)))
	var memberIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		invite, err := findInvite(tx, code)
		if err != nil {
			return err
		}
		if memberIDs, err = lockTeam(tx, invite.TeamID); err != nil {
			return err
		}
		// The invite may have changed while this waited for the lock.
		if invite, err = findInvite(tx, code); err != nil {
			return err
		}
		var user model.User
		if err := tx.Take(&user, "id = ?", userID).Error; err != nil {
			return err
		}
		if hasJoinedWith(user, invite) {
			return nil
		}
		if err := s.checkRedeemable(invite, user); err != nil {
			return err
		}
		if err := s.addMember(tx, invite.TeamID, userID, model.RoleRep); err != nil {
			return err
		}
		return tx.Model(&invite).Updates(map[string]any{"status": model.InviteAccepted, "mail_due_at": nil}).Error
	})
	if err != nil {
		return model.Team{}, err
	}
	s.publishChange(append(memberIDs, userID)...)
	return s.GetTeam(ctx, userID)
}

func findInvite(tx *gorm.DB, code string) (model.Invite, error) {
	var invite model.Invite
	err := tx.Take(&invite, "code = ?", code).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return invite, apperror.New(apperror.InviteNotFound, "no invite has this code")
	}
	return invite, err
}

// hasJoinedWith reports whether user has redeemed invite and is in its team.
func hasJoinedWith(user model.User, invite model.Invite) bool {
	isMember := user.TeamID != nil && *user.TeamID == invite.TeamID
	return isMember && invite.Status == model.InviteAccepted && invite.Email == user.Email
}

func (s *Service) checkRedeemable(invite model.Invite, user model.User) error {
	switch invite.GetStatus(s.Clock.Now()) {
	case model.InviteAccepted:
		return apperror.New(apperror.InviteUsed, "the invite has been used")
	case model.InviteRevoked:
		return apperror.New(apperror.InviteRevoked, "the invite has been revoked")
	case model.InviteExpired:
		return apperror.New(apperror.InviteExpired, "the invite has expired")
	}
	if user.Email != invite.Email {
		return apperror.New(apperror.InviteWrongEmail, "the invite is for another email")
	}
	return nil
}
