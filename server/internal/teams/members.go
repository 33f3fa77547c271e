package teams

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

// LeaveTeam removes the user from their team, or returns LastLead.
func (s *Service) LeaveTeam(ctx context.Context, userID uuid.UUID) error {
	return s.changeTeam(ctx, userID, model.RoleRep, func(tx *gorm.DB, teamID uuid.UUID) error {
		return removeMember(tx, teamID, userID)
	})
}

// RemoveMember removes a member from the team that the user leads.
func (s *Service) RemoveMember(ctx context.Context, userID, memberID uuid.UUID) error {
	return s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		return removeMember(tx, teamID, memberID)
	})
}

// SetMemberRole changes a role in the team that the user leads, or returns LastLead.
func (s *Service) SetMemberRole(ctx context.Context, userID, memberID uuid.UUID, role model.Role) error {
	return s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		result := tx.Model(&model.User{}).Where("id = ? AND team_id = ?", memberID, teamID).Update("team_role", role)
		if err := apperror.RequireAffectedRow(result); err != nil {
			return err
		}
		return requireLead(tx, teamID)
	})
}

func (s *Service) addMember(tx *gorm.DB, teamID, userID uuid.UUID, role model.Role) error {
	result := tx.Model(&model.User{}).Where("id = ? AND team_id IS NULL", userID).
		Updates(model.User{TeamID: &teamID, TeamRole: &role, TeamJoinedAt: new(s.Clock.Now())})
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.New(apperror.AlreadyInTeam, "the user must leave their team first")
	}
	return result.Error
}

// removeMember also withdraws the member's shared insights, because a former
// member could no longer delete the excerpts of their own calls.
func removeMember(tx *gorm.DB, teamID, memberID uuid.UUID) error {
	if err := apperror.RequireAffectedRow(clearMembership(tx.Where("id = ? AND team_id = ?", memberID, teamID))); err != nil {
		return err
	}
	if err := tx.Delete(&model.SharedInsight{}, "author_id = ?", memberID).Error; err != nil {
		return err
	}
	return requireLead(tx, teamID)
}

func clearMembership(users *gorm.DB) *gorm.DB {
	return users.Model(&model.User{}).Updates(map[string]any{"team_id": nil, "team_role": nil, "team_joined_at": nil})
}

func requireLead(tx *gorm.DB, teamID uuid.UUID) error {
	var leadCount int64
	err := tx.Model(&model.User{}).Where("team_id = ? AND team_role = ?", teamID, model.RoleLead).Count(&leadCount).Error
	if err == nil && leadCount == 0 {
		return apperror.New(apperror.LastLead, "the last lead must hand over or dissolve the team")
	}
	return err
}
