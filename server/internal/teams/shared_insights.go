package teams

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ringside/server/internal/apperror"
	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

// InsightDraft is what a lead shares.
type InsightDraft struct {
	CallID uuid.UUID
	Note   string
	// SegmentID is the segment of the call to show as the excerpt, if any.
	SegmentID *uuid.UUID
}

// ListSharedInsights returns a page of the feed of the user's team, newest first.
func (s *Service) ListSharedInsights(
	ctx context.Context, userID uuid.UUID, page database.PageRequest,
) (database.Page[model.SharedInsight], error) {
	db := s.DB.WithContext(ctx)
	teamID, err := requireMembership(db, userID, model.RoleRep)
	if err != nil {
		return database.Page[model.SharedInsight]{}, err
	}
	return database.FindNewestFirst(db.Preload("Author").Where("team_id = ?", teamID), page, "created_at", "id",
		func(insight model.SharedInsight) database.TimePosition {
			return database.TimePosition{Time: insight.CreatedAt, ID: insight.ID}
		})
}

// ShareInsight posts a note on one of the user's own calls to the team that the
// user leads.
func (s *Service) ShareInsight(ctx context.Context, userID uuid.UUID, draft InsightDraft) (model.SharedInsight, error) {
	insight := model.SharedInsight{
		AuthorID: userID, CallID: draft.CallID, Note: strings.TrimSpace(draft.Note), CreatedAt: s.Clock.Now(),
	}
	if insight.Note == "" {
		return insight, apperror.NewInvalidInput("note", "must not be blank")
	}
	err := s.changeTeam(ctx, userID, model.RoleLead, func(tx *gorm.DB, teamID uuid.UUID) error {
		insight.TeamID = teamID
		err := tx.Clauses(clause.Locking{Strength: "KEY SHARE"}).
			Take(&model.Call{}, "id = ? AND owner_id = ? AND state = ?", draft.CallID, userID, model.StateReady).Error
		if err != nil {
			return err
		}
		if draft.SegmentID != nil {
			var segment model.TranscriptSegment
			if err := tx.Take(&segment, "id = ? AND call_id = ?", draft.SegmentID, draft.CallID).Error; err != nil {
				return err
			}
			insight.SegmentStartMs, insight.Excerpt = &segment.StartMs, &segment.Segment
		}
		if err := tx.Omit("Author").Create(&insight).Error; err != nil {
			return err
		}
		return tx.Take(&insight.Author, "id = ?", userID).Error
	})
	return insight, err
}

// DeleteSharedInsight removes an insight from the feed of the user's team. A lead
// may remove any, and a rep only one that they shared as a lead.
func (s *Service) DeleteSharedInsight(ctx context.Context, userID, insightID uuid.UUID) error {
	return s.changeTeam(ctx, userID, model.RoleRep, func(tx *gorm.DB, teamID uuid.UUID) error {
		var insight model.SharedInsight
		if err := tx.Select("author_id").Find(&insight, "id = ?", insightID).Error; err != nil {
			return err
		}
		if insight.AuthorID != userID {
			if _, err := requireMembership(tx, userID, model.RoleLead); err != nil {
				return err
			}
		}
		return apperror.RequireAffectedRow(tx.Delete(&model.SharedInsight{}, "id = ? AND team_id = ?", insightID, teamID))
	})
}
