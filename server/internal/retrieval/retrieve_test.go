package retrieval_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ringside/server/internal/model"
	"ringside/server/internal/retrieval"
	"ringside/server/test/testenv"
	"ringside/server/test/testserver"
)

type callSource = testserver.TranscribedCall

var now = time.Date(2026, time.May, 13, 15, 0, 0, 0, time.UTC)

// thread is a user with calls, and the state of one conversation.
type thread struct {
	t        *testing.T
	db       *gorm.DB
	user     model.User
	previous retrieval.Query
}

func newThread(t *testing.T, calls ...callSource) *thread {
	t.Parallel()
	created := &thread{t: t, db: testenv.CreateDatabase(t).DB, user: model.User{DisplayName: "Maya Chen"}}
	require.NoError(t, created.db.Create(&created.user).Error)
	for _, call := range calls {
		created.insertCall(call)
	}
	return created
}

func (h *thread) insertCall(source callSource) uuid.UUID {
	return testserver.InsertTranscribedCall(h.t, h.db, h.user.ID, source).ID
}

func (h *thread) retrieveTexts(question string) []string {
	query, err := retrieval.BuildQuery(h.db, retrieval.Request{User: h.user, Text: question, Now: now, Previous: h.previous})
	require.NoError(h.t, err)
	h.previous = query
	segments, err := retrieval.RetrieveSegments(h.db, h.user.ID, query, 10)
	require.NoError(h.t, err)
	var texts []string
	for _, segment := range segments {
		texts = append(texts, segment.Text)
	}
	return texts
}

func newCall(contactName, company string, lines ...string) callSource {
	return callSource{ContactName: contactName, Company: company, Lines: lines, StartedAt: now}
}

func newDatedCall(month time.Month, day int, line string) callSource {
	return callSource{Lines: []string{line}, StartedAt: time.Date(2026, month, day, 12, 0, 0, 0, time.UTC)}
}

var (
	danaCall   = newCall("Dana Whitfield", "Northwind Logistics", "contact: We run forty trucks.")
	marcusCall = newCall("Marcus Green", "Acme", "contact: We run nine trucks.")
)

func TestRetrieveRanksReplyAboveMatchingQuestion(t *testing.T) {
	thread := newThread(t, newCall("Dana", "", "contact: Hello.", "rep: What's your budget?", "contact: About eighteen thousand."))

	assert.Equal(t, "About eighteen thousand.", thread.retrieveTexts("What budget did Dana give?")[0])
}

func TestRetrieveFindsDealFactWithoutSharedWord(t *testing.T) {
	call := newCall("Dana", "", "contact: Priya has the last word.")
	call.Facts = map[int]model.DealFactKind{0: model.FactDecisionMaker}

	assert.Equal(t, []string{"Priya has the last word."}, newThread(t, call).retrieveTexts("Who signs off?"))
}

func TestRetrieveLimitsToNamedContact(t *testing.T) {
	thread := newThread(t, danaCall, marcusCall, newCall("Dana Lee", "", "contact: We run two trucks."))

	for _, question := range []string{
		"How many trucks does Dana Whitfield run?", "How many trucks at Northwind?", "northwind trucks",
		"Does Dana at Northwind have trucks?", "What about Whitfield's trucks?",
	} {
		thread.previous = retrieval.Query{}
		assert.Equal(t, []string{"We run forty trucks."}, thread.retrieveTexts(question), question)
	}
}

func TestRetrieveMatchesNameWithoutAccents(t *testing.T) {
	thread := newThread(t, danaCall, newCall("Søren Muñoz", "", "contact: We run six trucks."))

	assert.Equal(t, []string{"We run six trucks."}, thread.retrieveTexts("How many trucks does Soren Muñoz run?"))
}

func TestRetrieveKeepsOrdinaryWordThatIsAlsoName(t *testing.T) {
	thread := newThread(t, marcusCall, newCall("Dana", "", "contact: We want green energy."))

	assert.Equal(t, []string{"We want green energy."}, thread.retrieveTexts("Who wants something green?"))
}

func TestRetrieveSearchesForCompanyThatIsMentioned(t *testing.T) {
	thread := newThread(t, marcusCall, newCall("Dana", "", "contact: Acme sent a quote."))

	assert.Equal(t, []string{"Acme sent a quote."}, thread.retrieveTexts("Who mentioned Acme?"))
}

func TestRetrieveRanksNamedSpeakerFirst(t *testing.T) {
	thread := newThread(t, newCall("Dana", "", "rep: Onboarding is quick."), newCall("Dana", "", "contact: Onboarding is slow."))

	assert.Equal(t, "Onboarding is quick.", thread.retrieveTexts("What did I tell Dana about onboarding?")[0])
	assert.Equal(t, "Onboarding is slow.", thread.retrieveTexts("What did Dana tell me about onboarding?")[0])
}

func TestRetrieveMatchesIrregularVerb(t *testing.T) {
	thread := newThread(t, newCall("Dana", "", "contact: We bought a scanner."))

	assert.Equal(t, []string{"We bought a scanner."}, thread.retrieveTexts("What did they buy?"))
}

func TestRetrieveLimitsObjectionsToPeriod(t *testing.T) {
	april, may := newDatedCall(time.April, 30, "contact: That's steep."), newDatedCall(time.May, 2, "contact: Too rich for us.")
	april.Objections = map[int]model.ObjectionType{0: model.ObjectionPrice}
	may.Objections = april.Objections

	assert.Equal(t, []string{"Too rich for us."}, newThread(t, april, may).retrieveTexts("Who raised price this month?"))
}

func TestRetrieveTakesMonthAsCallDateOrSpokenWord(t *testing.T) {
	thread := newThread(t,
		newDatedCall(time.January, 9, "contact: The audit is in March."),
		newDatedCall(time.February, 9, "contact: The audit worries me."),
		newDatedCall(time.March, 9, "contact: The audit has begun."))

	assert.ElementsMatch(t, []string{"The audit is in March.", "The audit has begun."}, thread.retrieveTexts("Who had an audit in March?"))
}

func TestRetrieveLimitsToLatestCall(t *testing.T) {
	thread := newThread(t, newDatedCall(time.May, 1, "contact: Nine trucks."), newDatedCall(time.May, 2, "contact: Ten trucks."))

	assert.Equal(t, []string{"Ten trucks."}, thread.retrieveTexts("How many trucks on my last call?"))
}

func TestRetrieveReturnsHighlightsForOverview(t *testing.T) {
	call := newCall("Dana", "", "contact: We lose two days a week.")
	call.Facts = map[int]model.DealFactKind{0: model.FactPain}

	assert.Equal(t, []string{"We lose two days a week."}, newThread(t, call).retrieveTexts("How did my last call go?"))
}

func TestRetrieveFindsOldRareWordAmongManyNewerCalls(t *testing.T) {
	commonCalls := slices.Repeat([]callSource{newDatedCall(time.May, 1, "contact: The team likes the plan.")}, 160)
	thread := newThread(t, append(commonCalls, newDatedCall(time.January, 1, "contact: The team is in Reykjavik."))...)

	assert.Equal(t, "The team is in Reykjavik.", thread.retrieveTexts("Whose team has a plan for Reykjavik?")[0])
}

func TestRetrieveReturnsNothingWithoutMatch(t *testing.T) {
	assert.Empty(t, newThread(t, danaCall).retrieveTexts("Does Dana own a parrot?"))
}

func TestRetrieveAcceptsCapitalizedWordLongerThanAnyName(t *testing.T) {
	assert.Empty(t, newThread(t, danaCall).retrieveTexts("Is X"+strings.Repeat("語", 990)))
}

func TestFollowUpKeepsContact(t *testing.T) {
	thread := newThread(t, danaCall, marcusCall)
	thread.retrieveTexts("Does Dana own a parrot?")

	assert.Equal(t, []string{"We run forty trucks."}, thread.retrieveTexts("How many trucks?"))
}

func TestFollowUpKeepsSubject(t *testing.T) {
	thread := newThread(t, danaCall, marcusCall)
	thread.retrieveTexts("How many trucks does Dana have?")

	assert.Equal(t, []string{"We run nine trucks."}, thread.retrieveTexts("And Marcus?"))
}

func TestFollowUpAcrossCallsDropsContact(t *testing.T) {
	thread := newThread(t, danaCall, marcusCall)
	thread.retrieveTexts("How many trucks does Dana have?")

	assert.Len(t, thread.retrieveTexts("Who else has trucks?"), 2)
}

func TestIndexAddsSegmentsOfLaterPart(t *testing.T) {
	thread := newThread(t)
	callID := thread.insertCall(newCall("", "", "contact: Nine trucks."))
	later := model.TranscriptSegment{CallID: callID, OwnerID: thread.user.ID, Segment: model.Segment{StartMs: 9000, Text: "Ten trucks."}}
	require.NoError(t, thread.db.Create(&later).Error)

	assert.Equal(t, []string{"Nine trucks.", "Ten trucks."}, thread.retrieveTexts("trucks"))
}

func TestIndexKeepsNoTermAfterDeletion(t *testing.T) {
	for _, table := range []string{"transcript_segments", "calls", "users"} {
		t.Run(table, func(t *testing.T) {
			thread := newThread(t, danaCall)

			require.NoError(t, thread.db.Exec("DELETE FROM "+table).Error)

			var actualTerms []string
			require.NoError(t, thread.db.Table("call_terms").Pluck("term", &actualTerms).Error)
			assert.Empty(t, actualTerms)
		})
	}
}
