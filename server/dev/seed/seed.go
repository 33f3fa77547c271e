// Package seed fills an empty development database with a team whose calls go
// through the production pipeline, on the fakes.
package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"ringside/server/internal/app"
	"ringside/server/internal/model"
	"ringside/server/internal/provider"
)

const (
	seedTimeout = 5 * time.Minute
	// markerTable exists from the first write of the seed until after its last.
	markerTable = "seed_in_progress"
)

// Environment is where the development server keeps its state. It holds no
// provider that could dial, mail or send a model request.
type Environment struct {
	DB          *gorm.DB
	Redis       redis.UniversalClient
	ObjectStore provider.ObjectStore
	Settings    app.Settings
}

// PopulateOnce seeds a database that has no user, and restarts a seed that was
// interrupted. Call it before the server runs, whose worker would otherwise
// take the seed's tasks to its own providers.
func PopulateOnce(ctx context.Context, environment Environment) error {
	ctx, cancel := context.WithTimeout(ctx, seedTimeout)
	defer cancel()
	db := environment.DB.WithContext(ctx)
	var isRequired bool
	err := db.Raw("SELECT to_regclass(?) IS NOT NULL OR NOT EXISTS (SELECT FROM users)", markerTable).Scan(&isRequired).Error
	if err != nil || !isRequired {
		return err
	}
	fmt.Println("Seeding the database with 90 days of calls.")
	if err := db.Exec("CREATE TABLE IF NOT EXISTS " + markerTable + " ()").Error; err != nil {
		return err
	}
	if err := deleteSeededAccounts(ctx, environment); err != nil {
		return fmt.Errorf("delete the interrupted seed: %w", err)
	}
	if err := runSeeder(ctx, environment); err != nil {
		return err
	}
	return db.Exec("DROP TABLE " + markerTable).Error
}

// PrintLogins prints the test logins.
func PrintLogins() {
	fmt.Printf("Test logins, with the password %s:\n", password)
	fmt.Printf("  %-18sa rep with 90 days of calls\n", repEmail)
	fmt.Printf("  %-18sthe lead of a team of six\n", leadEmail)
	fmt.Printf("  %-18san empty account\n", emptyAccountEmail)
}

func deleteSeededAccounts(ctx context.Context, environment Environment) error {
	db := environment.DB.WithContext(ctx)
	emails := []string{emptyAccountEmail}
	for _, member := range members {
		emails = append(emails, member.email)
	}
	var userIDs []uuid.UUID
	if err := db.Model(&model.User{}).Where("email IN ?", emails).Pluck("id", &userIDs).Error; err != nil {
		return err
	}
	for _, userID := range userIDs {
		if err := environment.ObjectStore.DeleteObjects(ctx, provider.BuildUserPrefix(userID)); err != nil {
			return err
		}
	}
	for _, statement := range []string{
		"DELETE FROM call_leases WHERE owner_id IN ?",
		"UPDATE users SET team_id = NULL WHERE id IN ?",
		"DELETE FROM teams WHERE created_by IN ?",
		"DELETE FROM users WHERE id IN ?",
	} {
		if err := db.Exec(statement, userIDs).Error; err != nil {
			return err
		}
	}
	return nil
}
