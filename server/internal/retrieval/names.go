package retrieval

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ringside/server/internal/database"
)

// maxNameWordBytes exceeds any company name, and is under the limit of a tsquery word.
const maxNameWordBytes = 500

// namedContact is a contact whose name or company shares a word with a question.
type namedContact struct {
	ID        uuid.UUID
	NameWords string
}

// nameMatch is the contacts that a question names, and the words that name them.
type nameMatch struct {
	contactIDs []uuid.UUID
	words      phraseList
}

// matchNames finds the contacts with calls that the question names. Each run of
// consecutive name words selects the contacts that match most of it, so "Dana
// Whitfield" leaves out Dana Lee, and "Dana and Marcus" selects both.
func matchNames(db *gorm.DB, userID uuid.UUID, parsed question, stems map[string]string) (nameMatch, error) {
	candidates := getNameCandidates(parsed, stems)
	contacts, err := findNamedContacts(db, userID, candidates)
	if err != nil {
		return nameMatch{}, err
	}
	var match nameMatch
	for index := 0; index < len(parsed.words); {
		wordCount, contactIDs := matchLongestName(parsed.words[index:], candidates, contacts)
		first := parsed.words[index]
		isName := wordCount > 1 || (wordCount == 1 && first.isProperNoun)
		if wordCount == 1 && !isName && len(parseTopics(" "+first.text+" ")) == 0 {
			if isName, err = isSpokenMostlyWith(db, userID, stems[first.text], contactIDs); err != nil {
				return nameMatch{}, err
			}
		}
		isMention := parsed.asksAcrossCalls && index > 0 && mentionWords.contains(parsed.words[index-1].text)
		if isName && !isMention {
			match.contactIDs = append(match.contactIDs, contactIDs...)
			match.words = append(match.words, getTexts(parsed.words[index:index+wordCount])...)
		}
		index += max(wordCount, 1)
	}
	slices.SortFunc(match.contactIDs, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	match.contactIDs = slices.Compact(match.contactIDs)
	return match, nil
}

// getNameCandidates admits a stop word only when it is capitalized, as in "Will".
func getNameCandidates(parsed question, stems map[string]string) phraseList {
	var candidates phraseList
	for _, word := range parsed.words {
		hasNameLength := len(word.text) > 1 && len(word.text) <= maxNameWordBytes
		if hasNameLength && (word.isProperNoun || (stems[word.text] != "" && !fillerWords.contains(word.text))) {
			candidates = append(candidates, word.text)
		}
	}
	return candidates
}

// selectContacts selects the user's contacts whose name and company match a
// tsquery. Its words must come from splitWords.
func selectContacts(db *gorm.DB, userID uuid.UUID, nameQuery string) *gorm.DB {
	return db.Table("contacts").Where("extract_name_words(owner_id, search_text) @@ CAST(? AS tsquery)",
		fmt.Sprintf("'@%s' & (%s)", userID, nameQuery))
}

func findNamedContacts(db *gorm.DB, userID uuid.UUID, words []string) ([]namedContact, error) {
	if len(words) == 0 {
		return nil, nil
	}
	var contacts []namedContact
	err := selectContacts(db, userID, strings.Join(words, " | ")).Select("id, search_text AS name_words").
		Joins("CROSS JOIN LATERAL (SELECT FROM calls WHERE contact_id = contacts.id LIMIT 1) AS any_call").
		Find(&contacts).Error
	for index := range contacts {
		contacts[index].NameWords = normalizeWords(contacts[index].NameWords)
	}
	return contacts, err
}

// matchLongestName returns how many leading words name the same contacts, and
// those contacts. It skips a connective, as in "Dana at Northwind".
func matchLongestName(words []word, candidates phraseList, contacts []namedContact) (int, []uuid.UUID) {
	wordCount := 0
	var contactIDs []uuid.UUID
	for index, word := range words {
		if index > 0 && nameConnectives.contains(word.text) {
			continue
		}
		contacts = slices.DeleteFunc(slices.Clone(contacts), func(contact namedContact) bool {
			return !strings.Contains(contact.NameWords, " "+word.text+" ")
		})
		if !candidates.contains(word.text) || len(contacts) == 0 {
			break
		}
		wordCount, contactIDs = index+1, nil
		for _, contact := range contacts {
			contactIDs = append(contactIDs, contact.ID)
		}
	}
	return wordCount, contactIDs
}

// isSpokenMostlyWith tells a name typed in lower case ("dana") from an ordinary
// word that is also part of a name ("green"): a name is rarely spoken in calls
// with other contacts.
func isSpokenMostlyWith(db *gorm.DB, userID uuid.UUID, term string, contactIDs []uuid.UUID) (bool, error) {
	var isName bool
	err := db.Raw(`
		WITH own AS (SELECT id FROM calls WHERE contact_id = ANY (?))
		SELECT count(*) FILTER (WHERE call_id NOT IN (SELECT id FROM own)) < (SELECT count(*) FROM own)
		FROM call_terms WHERE owner_id = ? AND term = ?`, database.NewArray(contactIDs), userID, term).Scan(&isName).Error
	return isName, err
}
