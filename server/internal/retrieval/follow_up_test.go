package retrieval_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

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

	for _, question := range []string{"Who else has trucks?", "Who needs trucks?"} {
		thread.retrieveTexts("How many trucks does Dana have?")
		assert.Len(t, thread.retrieveTexts(question), 2, question)
	}
}
