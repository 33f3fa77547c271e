// Package seed fills an empty development database.
package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"ringside/server/internal/app"
	"ringside/server/internal/model"
)

const (
	repEmail = "rep@example.com"
	password = "ringside-dev"
)

// Environment is the running development server.
type Environment struct {
	app.Dependencies
	Settings app.Settings
	BaseURL  string
}

// PopulateOnce seeds the database unless it has a user.
func PopulateOnce(ctx context.Context, environment Environment) error {
	db := environment.DB.WithContext(ctx)
	var userCount int64
	if err := db.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
		return err
	}
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), environment.Settings.Auth.BcryptCost)
	if err != nil {
		return err
	}
	now := environment.Clock.Now()
	return db.Create(&model.User{
		AuthSubject: uuid.NewString(), Email: repEmail, EmailVerifiedAt: &now, PasswordHash: string(passwordHash),
		DisplayName: "Maya Chen", Region: new("US"), ConsentAcceptedAt: &now,
	}).Error
}

// PrintLogins prints the test logins.
func PrintLogins() {
	fmt.Printf("Test login: %s, password %s\n", repEmail, password)
}
