package retrieval_test

import (
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/retrieval"
	"ringside/server/test/testenv"
)

const noSegment = "(no segment)"

func (h *thread) searchTexts(text string) []string {
	matches, err := retrieval.SearchCalls(h.db, h.user.ID, retrieval.SearchRequest{Text: text, Limit: 30})
	require.NoError(h.t, err)
	var texts []string
	for _, match := range matches {
		if match.Segment == nil {
			texts = append(texts, noSegment)
		} else {
			texts = append(texts, match.Segment.Text)
		}
	}
	return texts
}

func TestSearchMatchesEveryPrefixOfSpokenWord(t *testing.T) {
	thread := newThread(t, newCall("", "", "rep: Hello.", "contact: The implementation worries me."))

	for length := 2; length <= len("implementation"); length++ {
		prefix := "implementation"[:length]
		assert.Equal(t, []string{"The implementation worries me."}, thread.searchTexts(prefix), prefix)
	}
}

func TestSearchDoesNotMatchShorterWord(t *testing.T) {
	assert.Empty(t, newThread(t, newCall("", "", "rep: Here is the plan.")).searchTexts("planet"))
}

func TestSearchMatchesContactCompanyOrNumberWithoutSegment(t *testing.T) {
	thread := newThread(t, danaCall)

	for _, text := range []string{"d", "Dana Whit", "northw", "555 0132", "+1 (415) 555-0132", "001 415 555 01"} {
		assert.Equal(t, []string{noSegment}, thread.searchTexts(text), text)
	}
}

func TestSearchCombinesContactAndSpokenWord(t *testing.T) {
	assert.Equal(t, []string{"We run nine trucks."}, newThread(t, danaCall, marcusCall).searchTexts("marcus trucks"))
}

func TestSearchRanksContactAboveNewerSpokenMatch(t *testing.T) {
	newerCall := newDatedCall(time.June, 1, "contact: Ask Dana.")

	assert.Equal(t, []string{noSegment, "Ask Dana."}, newThread(t, danaCall, newerCall).searchTexts("dana"))
}

func TestSearchRanksWordsInOneSegmentAboveScatteredWords(t *testing.T) {
	together := newCall("", "", "rep: Security matters.", "contact: We need a security review.")
	scattered := newCall("", "", "contact: Security first.", "rep: I will review it.")
	scattered.StartedAt = now.Add(time.Hour)

	actual := newThread(t, together, scattered).searchTexts("security review")

	assert.Equal(t, []string{"We need a security review.", "Security first."}, actual)
}

func TestSearchTakesPatternCharactersAsText(t *testing.T) {
	thread := newThread(t, danaCall)

	for _, text := range []string{"%", "_", ".*", `\`, "' OR 1=1 --", "(zebra|"} {
		assert.Empty(t, thread.searchTexts(text), text)
	}
}

func FuzzSearchCallsAcceptsAnyText(f *testing.F) {
	for _, seed := range []string{"", "a' & !b | (c:*", `50%_\`, "+1 (415) 555", "İ ½ Ⅷ ß\u0301", strings.Repeat("語", 200)} {
		f.Add(seed)
	}
	db, userID := testenv.CreateDatabase(f).DB, uuid.New()
	f.Fuzz(func(t *testing.T, text string) {
		// Request validation refuses NUL and invalid UTF-8.
		text = strings.ToValidUTF8(strings.ReplaceAll(text, "\x00", ""), "")

		_, err := retrieval.SearchCalls(db, userID, retrieval.SearchRequest{Text: text, Limit: 30})

		assert.NoError(t, err)
	})
}
