package retrieval

import (
	"strings"
	"testing"
	"time"
	"unicode"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var wednesday = time.Date(2026, time.May, 13, 15, 0, 0, 0, time.FixedZone("UTC-7", -7*60*60))

func TestParseQuestionReadsPeriod(t *testing.T) {
	expectedByQuestion := map[string]string{
		"Who called today?":                  "2026-05-13 2026-05-14",
		"What happened yesterday?":           "2026-05-12 2026-05-13",
		"Objections this week":               "2026-05-11 2026-05-18",
		"Objections last week":               "2026-05-04 2026-05-11",
		"Who raised price this month?":       "2026-05-01 2026-06-01",
		"Budgets last quarter":               "2026-01-01 2026-04-01",
		"Budgets in the last 30 days":        "2026-04-13 2026-05-14",
		"Budgets in the past two weeks":      "2026-04-29 2026-05-14",
		"Budgets over the last month":        "2026-04-13 2026-05-14",
		"What did she say three days ago?":   "2026-05-10 2026-05-11",
		"What did she say on Monday?":        "2026-05-11 2026-05-12",
		"What did she say last Wednesday?":   "2026-05-06 2026-05-07",
		"What did she say in March?":         "2026-03-01 2026-04-01",
		"What did she say in October?":       "2025-10-01 2025-11-01",
		"What did she say on Jan 4th?":       "2026-01-04 2026-01-05",
		"What did she say on 25 May, 2022?":  "2022-05-25 2022-05-26",
		"What did she say in February 2024?": "2024-02-01 2024-03-01",
		"What changed since March?":          "2026-03-01 2026-05-14",
		"What was agreed before March?":      "0001-01-01 2026-03-01",
		"What was agreed by March?":          "0001-01-01 2026-04-01",
		"What changed after March?":          "2026-04-01 2026-05-14",
		"Who signed in 2025?":                "2025-01-01 2026-01-01",
	}
	for text, expected := range expectedByQuestion {
		t.Run(text, func(t *testing.T) {
			actual := parseQuestion(text, wednesday).period

			require.NotNil(t, actual)
			assert.Equal(t, expected, actual.Start.Format(time.DateOnly)+" "+actual.End.Format(time.DateOnly))
		})
	}
}

func TestParseQuestionStartsDayInUserTimeZone(t *testing.T) {
	actual := parseQuestion("today", wednesday).period

	assert.Equal(t, "2026-05-13T07:00:00Z", actual.Start.UTC().Format(time.RFC3339))
}

func TestParseQuestionFindsNoPeriodInNameOrAmount(t *testing.T) {
	for _, text := range []string{"What did April say?", "How may this affect us?", "Who wants 2000 seats?"} {
		assert.Nil(t, parseQuestion(text, wednesday).period, text)
	}
}

func TestParseQuestionRemovesPeriodFromWords(t *testing.T) {
	actual := parseQuestion("Who raised price in the last 30 days?", wednesday)

	assert.Equal(t, []string{"who", "raised", "price"}, getTexts(actual.words))
}

func TestParseQuestionReadsTopics(t *testing.T) {
	expectedByQuestion := map[string][]Topic{
		"Who signs off?":             {"decision_maker"},
		"What did I promise her?":    {"next_step"},
		"Any price objections?":      {"price"},
		"Which objections came up?":  {"authority", "other", "price", "think_about_it", "timing"},
		"Where is their main depot?": nil,
	}
	for text, expected := range expectedByQuestion {
		assert.Equal(t, expected, parseQuestion(text, wednesday).topics, text)
	}
}

func FuzzParseQuestion(f *testing.F) {
	for _, seed := range []string{"", "since 31 February 2099", "last 999 years", "50%_\\ (a|b)*", "İ \xff\u0301 on May"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		actual := parseQuestion(text, wednesday)

		for _, word := range actual.words {
			assert.NotEmpty(t, word.text)
			assert.False(t, strings.ContainsFunc(word.text, func(character rune) bool {
				return !unicode.IsLetter(character) && !unicode.IsDigit(character)
			}), "word %q holds a pattern character", word.text)
		}
		if actual.period != nil {
			_, err := actual.period.Start.MarshalJSON()
			assert.NoError(t, err)
		}
	})
}
