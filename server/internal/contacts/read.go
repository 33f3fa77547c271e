package contacts

import (
	"context"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
	"ringside/server/internal/model"
)

var (
	numberQueryPattern = regexp.MustCompile(`^[-+(). ]*[0-9][-0-9(). ]*$`)
	nonDigitPattern    = regexp.MustCompile(`[^0-9]`)
)

// Entry is a contact with what other tables say about it.
type Entry struct {
	model.Contact
	SearchText string
	DoNotCall  bool
	LastCallAt *time.Time
}

// Filter narrows a list of contacts. An empty field does not filter.
type Filter struct {
	// Query matches part of a number, or each of its words in the name or company.
	Query     string
	PhoneE164 string
}

type listPosition struct {
	SearchText string    `json:"s"`
	ID         uuid.UUID `json:"id"`
}

// GetContact returns one of the user's contacts.
func (s *Service) GetContact(ctx context.Context, userID, contactID uuid.UUID) (Entry, error) {
	var entry Entry
	err := s.selectEntries(ctx).Where("id = ? AND owner_id = ?", contactID, userID).Take(&entry).Error
	return entry, err
}

// ListContacts returns a page of the user's contacts, sorted by name.
func (s *Service) ListContacts(
	ctx context.Context, userID uuid.UUID, filter Filter, page database.PageRequest,
) (database.Page[Entry], error) {
	// The IDs come from contacts_owner_search_index alone, so a search with few
	// matches does not fetch every contact's row.
	pageIDs := applyFilter(s.DB.Table("contacts").Select("id").Where("owner_id = ?", userID), filter)
	if page.Cursor != "" {
		position, err := database.DecodeCursor[listPosition](page.Cursor)
		if err != nil {
			return database.Page[Entry]{}, err
		}
		pageIDs = pageIDs.Where("(search_text, id) > (?, ?)", position.SearchText, position.ID)
	}
	query := s.selectEntries(ctx).Where("id = ANY (ARRAY(?))", pageIDs.Order("search_text, id").Limit(page.Limit+1))
	return database.FindPage(query.Order("search_text, id"), page.Limit, func(entry Entry) listPosition {
		return listPosition{SearchText: entry.SearchText, ID: entry.ID}
	})
}

func (s *Service) selectEntries(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Table("contacts").Select(`contacts.*,
		EXISTS (
			SELECT FROM blocked_numbers
			WHERE blocked_numbers.owner_id = contacts.owner_id AND blocked_numbers.phone_e164 = contacts.phone_e164
		) AS do_not_call,
		(SELECT max(started_at) FROM calls WHERE calls.contact_id = contacts.id) AS last_call_at`)
}

func applyFilter(query *gorm.DB, filter Filter) *gorm.DB {
	if filter.PhoneE164 != "" {
		query = query.Where("phone_e164 = ?", filter.PhoneE164)
	}
	if numberQueryPattern.MatchString(filter.Query) {
		// E.164 has no trunk or international prefix, so leading zeros cannot match.
		digits := strings.TrimLeft(nonDigitPattern.ReplaceAllString(filter.Query, ""), "0")
		return query.Where("strpos(phone_e164, ?) > 0 OR strpos(search_text, ?) > 0", digits, filter.Query)
	}
	for word := range strings.FieldsSeq(filter.Query) {
		// The subquery folds the word once, and not for each row.
		query = query.Where("strpos(search_text, (SELECT fold_text(?))) > 0", word)
	}
	return query
}
