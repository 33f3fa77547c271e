package teams

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
)

// RemoveUser takes a user who is being erased out of every team record, and must
// precede the deletion of the user's row. The longest-standing member succeeds a
// last lead, and a team with no other member is deleted. It is idempotent.
func (s *Service) RemoveUser(ctx context.Context, userID uuid.UUID) error {
	err := s.changeTeam(ctx, userID, model.RoleRep, func(tx *gorm.DB, teamID uuid.UUID) error {
		var successor model.User
		err := tx.Where("team_id = ? AND id <> ?", teamID, userID).
			Order("team_role = 'lead' DESC, team_joined_at, id").Take(&successor).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return deleteTeam(tx, teamID)
		}
		if err != nil {
			return err
		}
		if err := tx.Model(&successor).Update("team_role", model.RoleLead).Error; err != nil {
			return err
		}
		return removeMember(tx, teamID, userID)
	})
	if err != nil && !apperror.HasCode(err, apperror.NotInTeam) && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}

	db := s.DB.WithContext(ctx)
	err = db.Exec(`
		UPDATE teams SET created_by = (
			SELECT id FROM users WHERE team_id = teams.id AND team_role = 'lead' ORDER BY team_joined_at LIMIT 1
		) WHERE created_by = ?`, userID).Error
	if err != nil {
		return err
	}
	return db.Exec("DELETE FROM invites USING users WHERE users.id = ? AND invites.email = users.email", userID).Error
}
