package teams

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

var (
	errNotInTeam = apperror.New(apperror.NotInTeam, "the user is not in a team")
	errNotLead   = apperror.New(apperror.Forbidden, "only a team lead may do this")
)

// requireMembership returns the ID of the user's team, or an error unless the
// user has at least minimumRole in it.
func requireMembership(db *gorm.DB, userID uuid.UUID, minimumRole model.Role) (teamID uuid.UUID, err error) {
	var user model.User
	if err := db.Select("team_id", "team_role").Take(&user, "id = ?", userID).Error; err != nil {
		return uuid.Nil, err
	}
	if user.TeamID == nil {
		return uuid.Nil, errNotInTeam
	}
	if minimumRole == model.RoleLead && *user.TeamRole != model.RoleLead {
		return uuid.Nil, errNotLead
	}
	return *user.TeamID, nil
}

// changeTeam runs change with the user's team locked, so that changes to one
// team happen one at a time, and then notifies those who were its members.
func (s *Service) changeTeam(
	ctx context.Context, userID uuid.UUID, minimumRole model.Role, change func(tx *gorm.DB, teamID uuid.UUID) error,
) error {
	var memberIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		teamID, err := requireMembership(tx, userID, minimumRole)
		if err != nil {
			return err
		}
		if memberIDs, err = lockTeam(tx, teamID); err != nil {
			return err
		}
		// The membership may have changed while this waited for the lock.
		lockedTeamID, err := requireMembership(tx, userID, minimumRole)
		if err != nil {
			return err
		}
		if lockedTeamID != teamID {
			return errNotInTeam
		}
		return change(tx, teamID)
	})
	if err == nil {
		s.publishChange(memberIDs...)
	}
	return err
}

func lockTeam(tx *gorm.DB, teamID uuid.UUID) (memberIDs []uuid.UUID, err error) {
	err = tx.Clauses(clause.Locking{Strength: "UPDATE"}).Find(&[]model.Team{}, "id = ?", teamID).Error
	if err != nil {
		return nil, err
	}
	err = tx.Model(&model.User{}).Where("team_id = ?", teamID).Pluck("id", &memberIDs).Error
	return memberIDs, err
}
