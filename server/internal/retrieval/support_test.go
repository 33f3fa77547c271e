package retrieval_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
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
