package teams

import (
	"context"
	"unicode/utf8"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/apperror"
	"ringside/server/internal/model"
	"ringside/server/internal/plaintext"
)

const minNameLength = 2

// GetTeam returns the user's team with its members, sorted by name.
func (s *Service) GetTeam(ctx context.Context, userID uuid.UUID) (model.Team, error) {
	db := s.DB.WithContext(ctx)
	var team model.Team
	teamID, err := requireMembership(db, userID, model.RoleRep)
	if err != nil {
		return team, err
	}
	err = db.Preload("Members", func(members *gorm.DB) *gorm.DB {
		return members.Select("id", "display_name", "team_id", "team_role", "team_joined_at").Order("lower(display_name), id")
	}).Take(&team, "id = ?", teamID).Error
	return team, err
}

// CreateTeam creates a team that the user leads, or returns AlreadyInTeam.
func (s *Service) CreateTeam(ctx context.Context, userID uuid.UUID, name string) (model.Team, error) {
	name, err := normalizeName(name)
	if err != nil {
		return model.Team{}, err
	}
	team := model.Team{Name: name, CreatedBy: userID, CreatedAt: s.Clock.Now()}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&team).Error; err != nil {
			return err
		}
		return s.addMember(tx, team.ID, userID, model.RoleLead)
	})
	if err != nil {
		return model.Team{}, err
	}
	s.publishChange(userID)
	return s.GetTeam(ctx, userID)
}

// RenameTeam renames the team that the user leads.
func (s *Service) RenameTeam(ctx context.Context, userID uuid.UUID, name string) (model.Team, error) {
	name, err := normalizeName(name)
	if err != nil {
		return model.Team{}, err
	}
	err = s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		return tx.Model(&model.Team{ID: teamID}).Update("name", name).Error
	})
	if err != nil {
		return model.Team{}, err
	}
	return s.GetTeam(ctx, userID)
}

// DissolveTeam deletes the team that the user leads, with its invites and
// shared insights. The members keep their own calls.
func (s *Service) DissolveTeam(ctx context.Context, userID uuid.UUID) error {
	return s.changeTeam(ctx, userID, model.RoleLead, deleteTeam)
}

func deleteTeam(tx *gorm.DB, teamID uuid.UUID) error {
	if err := clearMembership(tx.Where("team_id = ?", teamID)).Error; err != nil {
		return err
	}
	return tx.Delete(&model.Team{ID: teamID}).Error
}

// normalizeName collapses white space, so that a name stays on one line in mail.
func normalizeName(name string) (string, error) {
	name = plaintext.CollapseSpace(name)
	if utf8.RuneCountInString(name) < minNameLength {
		return "", apperror.NewInvalidInput("name", "must have at least 2 characters")
	}
	return name, nil
}
