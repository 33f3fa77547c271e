package retrieval_test

import (
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ringside/server/internal/model"
	"ringside/server/internal/retrieval"
	"ringside/server/test/testserver"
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

func TestRetrieveTakesPeriodWithoutMatchAsSpokenWords(t *testing.T) {
	thread := newThread(t,
		newDatedCall(time.May, 1, "contact: We spent forty thousand last year."),
		newDatedCall(time.May, 2, "contact: We spend too long on it."))

	assert.Equal(t, []string{"We spent forty thousand last year."}, thread.retrieveTexts("What did they spend last year?"))
}

func TestRetrieveReturnsNothingOutsidePeriod(t *testing.T) {
	thread := newThread(t, newDatedCall(time.April, 1, "contact: We run nine trucks."))

	assert.Empty(t, thread.retrieveTexts("Who talked about trucks this month?"))
}

func TestBuildQueryListsContactNamedTwiceOnce(t *testing.T) {
	thread := newThread(t, danaCall)

	actual, err := retrieval.BuildQuery(thread.db, retrieval.Request{User: thread.user, Text: "Did Dana say what Northwind runs?", Now: now})

	require.NoError(t, err)
	assert.Len(t, actual.ContactIDs, 1)
}

func TestRetrieveIgnoresScopeThatNamesAnotherUsersRows(t *testing.T) {
	thread := newThread(t)
	source := danaCall
	source.Facts = map[int]model.DealFactKind{0: model.FactPain}
	call := testserver.InsertTranscribedCall(t, thread.db, thread.user.ID, source)

	for _, scope := range []retrieval.Scope{{ContactIDs: []uuid.UUID{*call.ContactID}}, {CallIDs: []uuid.UUID{call.ID}}} {
		actual, err := retrieval.RetrieveSegments(thread.db, uuid.New(), retrieval.Query{Scope: scope, Topics: []retrieval.Topic{"pain"}}, 10)

		require.NoError(t, err)
		assert.Empty(t, actual)
	}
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
