package seed

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ringside/server/internal/model"
	"ringside/server/internal/teams"
)

// sharedInsights quote the lead's newest call with the excerpt that is at least minAgeInDays old.
var sharedInsights = []struct {
	note, excerpt string
	minAgeInDays  int
}{
	{
		note:    "When price comes up, ask before you defend. They are usually comparing us with doing nothing.",
		excerpt: "I appreciate that. What are you comparing it with?",
	},
	{
		note:    "Get them to put a number on the problem. Their own figure makes the case better than our deck does.",
		excerpt: "What does that cost you in a month?", minAgeInDays: 2,
	},
	{
		note:    "Find the signer on the first call. Every deal we lost last quarter stalled with someone we never met.",
		excerpt: "Who else has a say in this, and what would they need to see?", minAgeInDays: 6,
	},
	{
		note:         "Open with an agenda and ask for the time. It takes ten seconds, and people relax.",
		excerpt:      "I'd like to ask how you plan deliveries, and then you can tell me if it's worth a second call. Is now still good?",
		minAgeInDays: 15,
	},
}

// createTeam leaves an invite pending for the empty account.
func (s *seeder) createTeam(ctx context.Context, leadID uuid.UUID, reps []account) error {
	team, err := s.services.Teams.CreateTeam(ctx, leadID, "West Coast Sales")
	if err != nil {
		return err
	}
	for _, rep := range reps {
		invites, _, err := s.services.Teams.CreateInvites(ctx, leadID, []string{rep.email})
		if err != nil {
			return err
		}
		if _, err := s.services.Teams.JoinTeam(ctx, rep.userID, invites[0].Code, loopbackIP); err != nil {
			return err
		}
	}
	if _, _, err := s.services.Teams.CreateInvites(ctx, leadID, []string{emptyAccountEmail}); err != nil {
		return err
	}
	// The server's own Mailer would send a mail that is still due.
	if err := s.waitUntil(ctx, "SELECT NOT EXISTS (SELECT FROM invites WHERE mail_due_at IS NOT NULL)"); err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	if err := db.Model(&model.Team{ID: team.ID}).Update("created_at", s.getHistoryStart()).Error; err != nil {
		return err
	}
	return db.Exec("UPDATE users SET team_joined_at = team_joined_at - make_interval(days => ?) WHERE team_id = ?",
		historyDayCount, team.ID).Error
}

func (s *seeder) shareInsights(ctx context.Context, leadID uuid.UUID) error {
	db := s.db.WithContext(ctx)
	for _, source := range sharedInsights {
		var segment struct {
			ID, CallID uuid.UUID
			EndedAt    time.Time
		}
		err := db.Raw(`
			SELECT transcript_segments.id, call_id, ended_at FROM transcript_segments JOIN calls ON calls.id = call_id
			WHERE calls.owner_id = ? AND text = ? AND started_at < ? ORDER BY started_at DESC LIMIT 1`,
			leadID, source.excerpt, s.now.AddDate(0, 0, -source.minAgeInDays)).Take(&segment).Error
		if err != nil {
			return err
		}
		draft := teams.InsightDraft{CallID: segment.CallID, SegmentID: &segment.ID, Note: source.note}
		insight, err := s.services.Teams.ShareInsight(ctx, leadID, draft)
		if err != nil {
			return err
		}
		err = db.Model(&model.SharedInsight{ID: insight.ID}).Update("created_at", segment.EndedAt.Add(10*time.Minute)).Error
		if err != nil {
			return err
		}
	}
	return nil
}
