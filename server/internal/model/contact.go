package model

import (
	"time"

	"github.com/google/uuid"
)

// Contact is a person whom a user calls. It is unique by number plus extension.
type Contact struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	OwnerID   uuid.UUID
	Name      string
	Company   *string
	PhoneE164 string `gorm:"column:phone_e164"`
	Extension *string
	Email     *string
	Notes     *string
	CreatedAt time.Time
	UpdatedAt time.Time
}

// BlockedNumber is a "Do not call" mark. It outlives any contact with the number.
type BlockedNumber struct {
	OwnerID   uuid.UUID `gorm:"primaryKey"`
	PhoneE164 string    `gorm:"primaryKey;column:phone_e164"`
	CreatedAt time.Time
}
