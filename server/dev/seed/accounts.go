package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"ringside/server/internal/contacts"
	"ringside/server/internal/model"
)

// account is a member who has been stored.
type account struct {
	member
	userID uuid.UUID
	// contactIDs is keyed by the index into prospects, and empty unless isTestLogin.
	contactIDs map[int]*uuid.UUID
}

// formatNumber returns a number of the 555-01xx range, which is reserved for fiction.
func (m member) formatNumber(prospectIndex int) string {
	return fmt.Sprintf("+1%s55501%d", m.areaCode, 20+prospectIndex*6)
}

func (s *seeder) getHistoryStart() time.Time {
	return s.now.AddDate(0, 0, -historyDayCount)
}

// createAccounts stores the empty account too, and returns the members' accounts.
func (s *seeder) createAccounts(ctx context.Context) ([]account, error) {
	emptyAccount := member{name: "Alex Rivera", email: emptyAccountEmail}
	if _, err := s.createUser(ctx, emptyAccount); err != nil {
		return nil, err
	}
	var accounts []account
	for _, member := range members {
		userID, err := s.createUser(ctx, member)
		if err != nil {
			return nil, err
		}
		created := account{member: member, userID: userID}
		if member.isTestLogin {
			if created.contactIDs, err = s.createContacts(ctx, created); err != nil {
				return nil, err
			}
		}
		accounts = append(accounts, created)
	}
	return accounts, nil
}

func (s *seeder) createUser(ctx context.Context, member member) (uuid.UUID, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	if err != nil {
		return uuid.Nil, err
	}
	createdAt := s.getHistoryStart()
	user := model.User{
		AuthSubject: uuid.NewString(), Email: member.email, PasswordHash: string(passwordHash),
		DisplayName: member.name, Methodology: member.methodology, Region: new("US"),
		EmailVerifiedAt: &createdAt, ConsentAcceptedAt: &createdAt, CreatedAt: createdAt,
	}
	if member.email == leadEmail {
		user.Role = model.RoleLead
	}
	err = s.db.WithContext(ctx).Create(&user).Error
	return user.ID, err
}

func (s *seeder) createContacts(ctx context.Context, owner account) (map[int]*uuid.UUID, error) {
	contactIDs := map[int]*uuid.UUID{}
	for index, prospect := range prospects {
		_, lastName, _ := strings.Cut(prospect.name, " ")
		entry, err := s.services.Contacts.CreateContact(ctx, owner.userID, uuid.New(), contacts.Fields{
			Name: prospect.name, Company: &prospect.company, PhoneE164: owner.formatNumber(index),
			Email: new(strings.ToLower(lastName) + "@example.org"), Notes: &prospect.notes,
		})
		if err != nil {
			return nil, err
		}
		contactIDs[index] = &entry.ID
	}
	return contactIDs, s.services.Contacts.BlockNumber(ctx, owner.userID, owner.formatNumber(len(prospects)-1))
}
